import { useId, type ReactElement } from 'react';
import { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const RING_PITCH = 22;
const RING_RADIUS = 5;

/** Fills the enclosing Svg with faint rings. */
export function RingPattern(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();

  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          width={RING_PITCH}
          height={RING_PITCH}
          patternUnits="userSpaceOnUse">
          <Circle
            cx={RING_PITCH / 2}
            cy={RING_PITCH / 2}
            r={RING_RADIUS}
            fill="none"
            stroke={colors.text}
            strokeOpacity={0.11}
            strokeWidth={1.2}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
