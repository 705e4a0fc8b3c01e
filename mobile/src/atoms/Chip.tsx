import type { PropsWithChildren, ReactElement, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { PressableScale, type PressableScaleProps } from '~/atoms/PressableScale';
import { radii, sizes, spacing } from '~/styles/theme';
import { formatNumber } from '~/utils/formatNumber';

type ChipProps = Omit<PressableScaleProps, 'children'> & {
  label: string;
  /** Follows the label, and stays visible when the label is truncated. */
  count?: number;
  icon?: IconName;
  iconTint?: string;
  isSelected?: boolean;
};

export function Chip({
  label,
  count,
  icon,
  iconTint,
  isSelected = false,
  ...pressableProps
}: ChipProps): ReactElement {
  const contentColor = isSelected ? 'background' : 'text';

  return (
    <Target aria-label={label} aria-selected={isSelected} {...pressableProps}>
      <Pill $isSelected={isSelected}>
        {icon && <Icon name={icon} size={17} color={contentColor} tint={iconTint} />}
        <Label variant="caption" weight="medium" color={contentColor} numberOfLines={1}>
          {label}
        </Label>
        {count !== undefined && (
          <AppText variant="caption" color={isSelected ? contentColor : 'textMuted'}>
            {formatNumber(count)}
          </AppText>
        )}
      </Pill>
    </Target>
  );
}

type ChipRowProps = PropsWithChildren<{ ref?: Ref<ScrollView> }>;

/** Scrolls horizontally from edge to edge, and applies the screen margin itself. */
export function ChipRow({ ref, children }: ChipRowProps): ReactElement {
  return (
    <Scroll
      ref={ref}
      horizontal
      // iOS ignores a status bar tap while several scroll views on screen accept it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: spacing.screen }}>
      {children}
    </Scroll>
  );
}

const Target = styled(PressableScale)`
  justify-content: center;
  min-height: ${sizes.target}px;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: ${sizes.target}px;
  max-width: 240px;
  min-height: 36px;
  padding: ${spacing.xs}px 14px;
  border: 1px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'text' : 'border']};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'text' : 'surface']};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;

const Scroll = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
`;
