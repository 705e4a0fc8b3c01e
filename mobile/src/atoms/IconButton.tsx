import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { radii, sizes, type ColorName } from '~/styles/theme';

type IconButtonProps = Omit<PressableScaleProps, 'children' | 'disabled' | 'onPress'> & {
  icon: IconName;
  /** Accessibility label. */
  label: string;
  onPress: () => void;
  /** `overlay` is for use over imagery; `plain` has no fill. */
  variant?: 'raised' | 'overlay' | 'plain';
  color?: ColorName;
  /** State of a toggle. When true, the button is filled with the accent colour. */
  isSelected?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'text',
  isSelected,
  isLoading = false,
  isDisabled = false,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const fills = { raised: colors.surfaceRaised, overlay: colors.overlay, plain: 'transparent' };
  const contentColor = isSelected ? 'onAccent' : color;

  return (
    <Container
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      $fill={isSelected ? colors.accent : fills[variant]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        <Icon name={icon} color={contentColor} />
      )}
    </Container>
  );
}

const Container = styled(PressableScale)<{ $fill: string }>`
  align-items: center;
  justify-content: center;
  width: ${sizes.target}px;
  height: ${sizes.target}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $fill }) => $fill};
`;
