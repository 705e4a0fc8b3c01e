import type { ReactElement } from 'react';
import { css, styled } from 'styled-components/native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '~/atoms/AppText';
import { PressableScale } from '~/atoms/PressableScale';
import { sizes } from '~/styles/theme';

type StatProps = { value: string; label: string; onPress?: () => void };

/** A figure above its label. Stats in a row share the width. */
export function Stat({ value, label, onPress }: StatProps): ReactElement {
  const accessibilityLabel = `${value} ${label}`;
  const content = (
    <>
      <Value
        variant="subheading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        adjustsFontSizeToFit>
        {value}
      </Value>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <PressableCell aria-label={accessibilityLabel} onPress={onPress}>
      {content}
    </PressableCell>
  ) : (
    <Cell accessible aria-label={accessibilityLabel}>
      {content}
    </Cell>
  );
}

const cellLayout = css`
  flex-grow: 1;
  flex-shrink: 1;
  align-self: flex-start;
  min-width: 25%;
  min-height: ${sizes.target}px;
`;

const Cell = styled.View`
  ${cellLayout}
`;

const PressableCell = styled(PressableScale)`
  ${cellLayout}
`;

const Value = styled(AppText)`
  font-size: 18px;
  line-height: 26px;
`;
