import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill, Row } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { spacing } from '~/styles/theme';

export type ListRowProps = Omit<PressableScaleProps, 'children' | 'disabled' | 'onPress'> & {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** Muted text at the end of the row. */
  value?: string;
  /** Replaces the chevron; `null` removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  label,
  onPress,
  description,
  icon,
  value,
  accessory = <Icon name="chevron-right" size={20} color="textMuted" />,
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const color = isDestructive ? 'danger' : 'text';

  return (
    <Container
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}>
      {icon && <Icon name={icon} color={color} />}
      <Fill>
        <AppText color={color}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </Fill>
      <Trailing $gap="sm">
        {value !== undefined && (
          <Value color="textMuted" align="right">
            {value}
          </Value>
        )}
        {isLoading ? <ActivityIndicator aria-hidden color={colors.accent} /> : accessory}
      </Trailing>
    </Container>
  );
}

const Container = styled(PressableScale)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: 52px;
  padding: ${spacing.md}px 14px;
`;

const Trailing = styled(Row)`
  max-width: 60%;
`;

const Value = styled(AppText)`
  flex-shrink: 1;
`;
