import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { cardSurface } from '~/atoms/Card';
import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { ProgressBar } from '~/atoms/ProgressBar';
import { LockMark } from '~/components/sharing/LockMark';
import { radii, spacing } from '~/styles/theme';

const ICON_SIZE = 24;

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLocked?: boolean;
  /** Mutes the tile but keeps it pressable, so that a press can say why. */
  isUnavailable?: boolean;
  /** From 0 to 1. Replaces the icon and ignores presses. */
  progress?: number | null;
};

export function ActionTile({
  icon,
  label,
  onPress,
  isLocked = false,
  isUnavailable = false,
  progress = null,
}: ActionTileProps): ReactElement {
  const { t } = useTranslation(['sharing', 'viewer']);
  const isBusy = progress !== null;

  return (
    <Tile
      aria-label={isLocked ? t('actions.locked', { label }) : label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}>
      <IconSlot>
        {isBusy ? (
          <ProgressBar progress={progress} label={label} />
        ) : (
          <Icon
            name={icon}
            size={ICON_SIZE}
            color={isLocked || isUnavailable ? 'textMuted' : 'accent'}
          />
        )}
      </IconSlot>
      <AppText
        variant="caption"
        weight="medium"
        align="center"
        color={isUnavailable ? 'textMuted' : 'text'}>
        {isBusy ? t('viewer:loading.percent', { percent: Math.round(progress * 100) }) : label}
      </AppText>
      {isLocked && <LockMark offset={6} />}
    </Tile>
  );
}

const Tile = styled(PressableScale)`
  ${cardSurface}
  flex: 1;
  align-self: stretch;
  gap: 2px;
  padding: ${spacing.md}px ${spacing.xs}px;
  border-radius: ${radii.button}px;
`;

const IconSlot = styled.View`
  align-items: center;
  justify-content: center;
  height: ${ICON_SIZE}px;
  padding: 0 ${spacing.md}px;
`;
