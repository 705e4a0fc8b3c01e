import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '~/atoms/AppText';
import { PressableScale } from '~/atoms/PressableScale';
import { radii, sizes, spacing } from '~/styles/theme';

const SEGMENT_INSET = 3;

export type SegmentOption<Value extends string> = { value: Value; label: string };

type SegmentedControlProps<Value extends string> = {
  /** Accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of dividing the parent's width equally. */
  isCompact?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="tablist" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            $isCompact={isCompact}>
            <Highlight $isSelected={isSelected} $isCompact={isCompact}>
              <AppText
                variant="caption"
                weight="medium"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
                adjustsFontSizeToFit>
                {option.label}
              </AppText>
            </Highlight>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radii.input}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Segment = styled(PressableScale)<{ $isCompact: boolean }>`
  flex: ${({ $isCompact }) => ($isCompact ? '0 1 auto' : '1')};
  min-height: ${sizes.target}px;
  padding: ${SEGMENT_INSET}px;
`;

const Highlight = styled.View<{ $isSelected: boolean; $isCompact: boolean }>`
  flex-grow: 1;
  justify-content: center;
  padding: ${spacing.xs}px ${({ $isCompact }) => ($isCompact ? 10 : spacing.xs)}px;
  border-radius: ${radii.input - SEGMENT_INSET}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.selectedSegment : 'transparent')};
`;
