import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Row } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { OverlayPill } from '~/components/viewer/OverlayPill';
import { useScaleLabel } from '~/hooks/ar/useScaleLabel';
import { applyOpacity, palette, spacing } from '~/styles/theme';

/** Keeps the status bar legible over a bright camera image. */
const SCRIM_COLORS = [applyOpacity(palette.black, 0.55), applyOpacity(palette.black, 0)] as const;

type ArTopBarProps = {
  scalePercent: number;
  canReset: boolean;
  onClose: () => void;
  onOpenScale: () => void;
  onReset: () => void;
};

export function ArTopBar({
  scalePercent,
  canReset,
  onClose,
  onOpenScale,
  onReset,
}: ArTopBarProps): ReactElement {
  const { t } = useTranslation(['ar', 'common']);
  const insets = useSafeAreaInsets();
  const getScaleLabel = useScaleLabel();

  return (
    <Bar $gap="sm" style={{ paddingTop: insets.top + spacing.sm }}>
      <Scrim colors={SCRIM_COLORS} />
      <IconButton
        variant="overlay"
        icon="close"
        label={t('common:actions.close')}
        onPress={onClose}
      />
      <OverlayPill
        icon="ruler"
        iconColor="accent"
        label={getScaleLabel(scalePercent)}
        accessibilityLabel={t('scale.label', { value: getScaleLabel(scalePercent) })}
        onPress={onOpenScale}
      />
      <IconButton
        variant="overlay"
        icon="restore"
        label={t('reset')}
        isDisabled={!canReset}
        onPress={onReset}
      />
    </Bar>
  );
}

const Bar = styled(Row)`
  justify-content: space-between;
  padding: 0 ${spacing.screen}px ${spacing.xl}px;
  pointer-events: box-none;
`;

const Scrim = styled(LinearGradient)`
  position: absolute;
  inset: 0;
  pointer-events: none;
`;
