import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill, Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { PressableScale } from '~/atoms/PressableScale';
import { DraftThumbnail } from '~/components/drafts/DraftThumbnail';
import type { DraftSummary } from '~/hooks/drafts/useDraftSummaries';
import { spacing } from '~/styles/theme';
import { formatDayMonth } from '~/utils/formatTime';

type DraftRowProps = {
  draft: DraftSummary;
  isActive: boolean;
  onOpen: () => void;
  onDelete: () => void;
};

export function DraftRow({ draft, isActive, onOpen, onDelete }: DraftRowProps): ReactElement {
  const { t } = useTranslation('capture');
  const { title, statusText } = draft;

  return (
    <Container>
      <Summary
        aria-label={`${title}, ${statusText}`}
        aria-selected={isActive}
        disabled={draft.isQueued}
        onPress={onOpen}>
        <Thumbnail photo={draft.coverPhoto} />
        <Fill>
          <AppText weight="medium" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color={draft.status === 'problem' ? 'warning' : 'textMuted'}>
            {`${formatDayMonth(draft.createdAt)} · ${statusText}`}
          </AppText>
        </Fill>
        {isActive && <Icon name="check-circle" color="accent" />}
      </Summary>
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        color="textMuted"
        label={t('drafts.deleteLabel', { title })}
        onPress={onDelete}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding-right: ${spacing.xs}px;
`;

const Summary = styled(PressableScale)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: 10px 0 10px 10px;
`;

const Thumbnail = styled(DraftThumbnail)`
  width: 52px;
`;
