import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { Row } from '~/atoms/Flex';
import { PressableScale } from '~/atoms/PressableScale';
import type { ViewerBackground } from '~/hooks/viewer/useViewerBackground';
import { applyOpacity, palette, radii, sizes } from '~/styles/theme';
import { VIEWER_BACKGROUNDS } from '~/styles/viewerBackgrounds';

const DISC_SIZE = 32;
const WHEEL_HUES = Array.from({ length: 36 }, (_, index) => index * 10);

type BackgroundSwatchesProps = {
  background: ViewerBackground;
  /** Colour of the default backdrop's glow. */
  backdropColor: string;
  onOpenPicker: () => void;
};

export function BackgroundSwatches({
  background,
  backdropColor,
  onOpenPicker,
}: BackgroundSwatchesProps): ReactElement {
  const { t } = useTranslation('viewer');
  const isCustom = VIEWER_BACKGROUNDS.every(({ color }) => color !== background.color);

  return (
    <Bar role="radiogroup" aria-label={t('backgrounds.label')}>
      {VIEWER_BACKGROUNDS.map(({ name, color }) => (
        <Swatch
          key={name}
          label={t(`backgrounds.${name}`)}
          isSelected={color === background.color}
          onPress={() => background.selectColor(color)}>
          <Disc style={{ backgroundColor: color ?? applyOpacity(backdropColor, 0.35) }} />
        </Swatch>
      ))}
      <Swatch label={t('backgrounds.custom')} isSelected={isCustom} onPress={onOpenPicker}>
        <HueWheel centerColor={background.customColor} />
      </Swatch>
    </Bar>
  );
}

type SwatchProps = PropsWithChildren<{ label: string; isSelected: boolean; onPress: () => void }>;

function Swatch({ label, isSelected, onPress, children }: SwatchProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Ring
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ borderColor: isSelected ? colors.accent : 'transparent' }}>
      {children}
    </Ring>
  );
}

/** SVG has no conic gradient, so the wheel is made of overlapping 14° wedges. */
function HueWheel({ centerColor }: { centerColor: string | null }): ReactElement {
  return (
    <Svg width={DISC_SIZE} height={DISC_SIZE} viewBox="-16 -16 32 32">
      {WHEEL_HUES.map((hue) => (
        <Path
          key={hue}
          d="M0 0V-16A16 16 0 0 1 3.87 -15.52Z"
          transform={`rotate(${hue})`}
          fill={`hsl(${hue}, 90%, 55%)`}
        />
      ))}
      {centerColor !== null && (
        <Circle r={10} fill={centerColor} stroke={palette.white} strokeWidth={2} />
      )}
    </Svg>
  );
}

// Seven targets need 308 points, which is 97 % of the narrowest screen.
const Bar = styled(Row)`
  align-self: center;
  justify-content: space-evenly;
  width: 97%;
  max-width: 358px;
  padding: 6px 0;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;

const Ring = styled(PressableScale)`
  align-items: center;
  justify-content: center;
  width: ${sizes.target}px;
  height: ${sizes.target}px;
  border-width: 2px;
  border-radius: ${radii.pill}px;
`;

const Disc = styled.View`
  width: ${DISC_SIZE}px;
  height: ${DISC_SIZE}px;
  border: 1px solid ${({ theme }) => theme.colors.track};
  border-radius: ${radii.pill}px;
`;
