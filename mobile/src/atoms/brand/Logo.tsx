import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

type LogoProps = { size?: number };

export function Logo({ size = 48 }: LogoProps): ReactElement {
  const { colors, palette } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Path d="M24 9l12 7-12 7-12-7z" fill={palette.paleCyan} />
      <Path d="M12 16l12 7v14l-12-7z" fill={palette.cyan} />
      <Path d="M36 16l-12 7v14l12-7z" fill={palette.violet} />
      <Path
        d="M8.5 25C3 29 1 33 3.5 36c4 4.5 18 2.5 30-3.5S48 20 45 16.5c-1.2-1.4-3-2-5.5-2"
        stroke={colors.text}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
