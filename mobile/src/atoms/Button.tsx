import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewStyle } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { applyOpacity, radii, sizes, spacing, type AppTheme, type ColorName } from '~/styles/theme';

export type ButtonVariant = 'filled' | 'outlined' | 'neutral' | 'danger' | 'text' | 'dangerText';

type VariantColors = { content: ColorName; fill?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  filled: { content: 'onAccent', fill: 'accent' },
  outlined: { content: 'accent', border: 'accent' },
  neutral: { content: 'text', border: 'track' },
  danger: { content: 'danger', border: 'danger' },
  text: { content: 'accent' },
  dangerText: { content: 'danger' },
};

export type ButtonProps = Omit<PressableScaleProps, 'children' | 'disabled' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner instead of `icon` and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** 44 points high instead of 54. */
  isCompact?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const colors = VARIANT_COLORS[variant];

  return (
    <Container
      aria-label={pressableProps.accessibilityLabel ?? label}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[getSurfaceStyle(theme, colors, !isDisabled && !isCompact), style]}
      $isCompact={isCompact}>
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[colors.content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={colors.content} />}
      <Label variant={isCompact ? 'label' : 'subheading'} color={colors.content} align="center">
        {label}
      </Label>
    </Container>
  );
}

function getSurfaceStyle(
  theme: AppTheme,
  { fill, border }: VariantColors,
  hasGlow: boolean
): ViewStyle {
  if (fill) {
    const backgroundColor = theme.colors[fill];
    const glow = `0px 4px 20px ${applyOpacity(backgroundColor, 0.3)}`;
    return { backgroundColor, boxShadow: hasGlow ? glow : undefined };
  }
  return border ? { borderWidth: 1, borderColor: theme.colors[border] } : {};
}

const Container = styled(PressableScale)<{ $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: ${({ $isCompact }) => ($isCompact ? sizes.target : sizes.button)}px;
  padding: ${spacing.xs}px ${spacing.lg}px;
  border-radius: ${radii.button}px;
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
