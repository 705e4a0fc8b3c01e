import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { ActionSheet } from '~/components/overlays/ActionSheet';
import { sizes } from '~/styles/theme';
import { SORT_ORDERS, type SortOrder } from '~/utils/library/sortItems';

type SortButtonProps = { sortOrder: SortOrder; onChange: (sortOrder: SortOrder) => void };

export function SortButton({ sortOrder, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'sort' });
  const [isOpen, setIsOpen] = useState(false);
  const orderName = t(`orders.${sortOrder}`);

  return (
    <>
      <Target aria-label={t('label', { order: orderName })} onPress={() => setIsOpen(true)}>
        <AppText variant="caption" color="textMuted">
          {orderName}
        </AppText>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Target>
      <ActionSheet
        isOpen={isOpen}
        title={t('title')}
        actions={SORT_ORDERS.map((order) => ({
          label: t(`orders.${order}`),
          isSelected: order === sortOrder,
          onPress: () => onChange(order),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const Target = styled(PressableScale)`
  flex-direction: row;
  align-items: center;
  gap: 2px;
  min-height: ${sizes.target}px;
`;
