import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { cardSurface } from '~/atoms/Card';
import { Fill, Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { TipArtwork } from '~/components/capture/tips/TipArtwork';
import { spacing } from '~/styles/theme';

const ARTWORK_STYLE = { height: 148 };

type TipsCardProps = { onPress: () => void };

/** Shows where to stand for the two required photos, and opens the tips. */
export function TipsCard({ onPress }: TipsCardProps): ReactElement {
  const { t } = useTranslation('capture');

  return (
    <Container
      aria-label={t('tips.cardTitle')}
      accessibilityHint={t('tips.title')}
      onPress={onPress}>
      <TipArtwork tipName="corners" style={ARTWORK_STYLE} />
      <Caption $gap="sm">
        <Fill>
          <AppText variant="label">{t('tips.cardTitle')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('tips.cardMessage')}
          </AppText>
        </Fill>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Caption>
    </Container>
  );
}

const Container = styled(PressableScale)`
  ${cardSurface}
`;

const Caption = styled(Row)`
  padding: 0 14px ${spacing.md}px;
`;
