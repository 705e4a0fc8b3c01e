import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { cardSurface } from '~/atoms/Card';
import { Column } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { useLinkActions } from '~/hooks/sharing/useLinkActions';
import type { SharedLink } from '~/services/sharing/SharingService';
import { palette, radii, sizes, spacing } from '~/styles/theme';

const MAX_QR_CARD_SIZE = 176;
/** Leaves a quiet zone of four modules around a code of 33, which a typical link needs. */
const QR_CODE_FRACTION = 33 / 41;

function useQrCardSize(): number {
  return Math.min(MAX_QR_CARD_SIZE, Math.round(0.22 * useWindowDimensions().height));
}

/** A link's QR code, its text to copy and the system share button. Render it inside a Sheet. */
export function LinkPanel({ url, title }: SharedLink): ReactElement {
  const { t } = useTranslation('sharing');
  const { copyLink, shareLink } = useLinkActions({ url, title });
  const cardSize = useQrCardSize();

  return (
    <Column $gap="lg">
      <QrCard
        accessible
        role="img"
        aria-label={t('sheet.qrCode')}
        style={{ width: cardSize, height: cardSize }}>
        <QRCode
          value={url}
          size={Math.round(cardSize * QR_CODE_FRACTION)}
          ecl="L"
          color={palette.ink}
          backgroundColor={palette.white}
        />
      </QrCard>
      <LinkField aria-label={t('sheet.copy')} accessibilityHint={url} onPress={copyLink}>
        <LinkText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {url.replace(/^https?:\/\//, '')}
        </LinkText>
        <Icon name="content-copy" size={20} color="accent" />
      </LinkField>
      <Button icon="share-variant-outline" label={t('actions.shareLink')} onPress={shareLink} />
    </Column>
  );
}

export function LinkPanelSkeleton(): ReactElement {
  const cardSize = useQrCardSize();

  return (
    <SkeletonGroup style={{ alignItems: 'center', gap: spacing.lg }}>
      <Skeleton width={cardSize} height={cardSize} radius={radii.card} />
      <Skeleton height={sizes.input} radius={radii.input} />
      <Skeleton height={sizes.button} radius={radii.button} />
    </SkeletonGroup>
  );
}

const QrCard = styled.View`
  ${cardSurface}
  align-self: center;
  align-items: center;
  justify-content: center;
  background-color: ${palette.white};
`;

const LinkField = styled(PressableScale)`
  ${cardSurface}
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.input}px;
  padding: 0 14px;
  border-radius: ${radii.input}px;
`;

const LinkText = styled(AppText)`
  flex: 1;
`;
