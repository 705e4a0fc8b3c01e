import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { radii, sizes, spacing, type ColorName } from '~/styles/theme';

type OverlayPillProps = {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Without it, the pill is a hint that lets touches through. */
  onPress?: () => void;
};

/** A hint or a button over a model or the camera image. */
export function OverlayPill({
  label,
  accessibilityLabel = label,
  icon,
  iconColor,
  onPress,
}: OverlayPillProps): ReactElement {
  const pill = (
    <Pill>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Label variant="caption" weight="medium" align="center">
        {label}
      </Label>
    </Pill>
  );

  return onPress ? (
    <Target aria-label={accessibilityLabel} onPress={() => onPress()}>
      {pill}
    </Target>
  ) : (
    pill
  );
}

const Target = styled(PressableScale)`
  flex-shrink: 1;
  justify-content: center;
  min-height: ${sizes.target}px;
`;

const Pill = styled(Row)`
  flex-shrink: 1;
  gap: 6px;
  padding: ${spacing.sm}px 14px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.overlay};
  pointer-events: none;
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
