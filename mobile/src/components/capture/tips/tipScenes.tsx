import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Image,
  Line,
  Path,
  Rect,
  Text,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { illustrations } from '~/styles/illustrations';
import { fonts, palette } from '~/styles/theme';

/** Every coordinate in this file is in the units of this view box. */
export const SCENE_VIEW_BOX = '0 0 320 190';

const LABEL_STYLE = { fontFamily: fonts.semibold, fontSize: 13, textAnchor: 'middle' } as const;
const SUN_RAY_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];
const ELEVATION_DEGREES = 30;

export function TableScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <G
        transform="translate(48 44)"
        stroke={palette.yellow}
        strokeWidth={2.5}
        strokeLinecap="round">
        <Circle r={9} fill={palette.yellow} />
        {SUN_RAY_DEGREES.map((degrees) => (
          <Line key={degrees} x1={16} x2={21} transform={`rotate(${degrees})`} />
        ))}
      </G>
      <Ellipse cx={160} cy={142} rx={120} ry={38} fill={colors.track} />
      <Ellipse cx={160} cy={135} rx={120} ry={38} fill={colors.surfaceRaised} />
      <Image href={illustrations.cherryBonsai} x={99} y={10} width={125} height={150} />
    </>
  );
}

type ViewpointProps = { x: number; y: number; headingDegrees: number; step: number; label: string };

function Viewpoint({ x, y, headingDegrees, step, label }: ViewpointProps): ReactElement {
  const { colors } = useTheme();

  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M0 0L54 -22A58 58 0 0 1 54 22Z"
        transform={`rotate(${headingDegrees})`}
        fill={colors.accent}
        fillOpacity={0.25}
      />
      <Circle r={14} fill={colors.accent} />
      <Text {...LABEL_STYLE} y={4.5} fill={colors.onAccent}>
        {step}
      </Text>
      <Text {...LABEL_STYLE} y={step === 1 ? 31 : -22} fill={colors.text}>
        {label}
      </Text>
    </G>
  );
}

export function CornersScene(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <Ellipse
        cx={160}
        cy={118}
        rx={124}
        ry={54}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeDasharray="4 5"
      />
      <Viewpoint x={54} y={90} headingDegrees={15} step={2} label={t('angles.back')} />
      <Image href={illustrations.smallCottage} x={106} y={12} width={108} height={144} />
      <Viewpoint x={266} y={146} headingDegrees={195} step={1} label={t('angles.front')} />
    </>
  );
}

export function HeightScene(): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();

  return (
    <>
      <G transform="translate(104 146)">
        <Path d="M0 0H150A150 150 0 0 0 129.9 -75Z" fill={colors.accent} fillOpacity={0.2} />
        <Line x2={190} stroke={colors.textMuted} strokeWidth={1.5} strokeDasharray="4 5" />
        <G transform={`rotate(${-ELEVATION_DEGREES})`} stroke={colors.accent} strokeWidth={2}>
          <Line x2={170} />
          <Rect x={170} y={-28} width={30} height={56} rx={7} fill={colors.surface} />
          <Circle cx={179} cy={-19} r={2.5} fill={colors.accent} />
        </G>
        <Text {...LABEL_STYLE} x={112} y={-22} fontSize={16} fill={colors.text}>
          {t('tips.degrees', { degrees: ELEVATION_DEGREES })}
        </Text>
      </G>
      <Image href={illustrations.raceKart} x={22} y={58} width={134} height={116} />
    </>
  );
}

type ExamplePhotoProps = { x: number; isCorrect: boolean };

function ExamplePhoto({ x, isCorrect }: ExamplePhotoProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const frame = { width: 116, height: 148, rx: 14 };
  const color = isCorrect ? colors.success : colors.danger;
  const imageBounds = isCorrect
    ? { x: 12, y: 10, width: 90, height: 120 }
    : { x: -10, y: -58, width: 180, height: 240 };

  return (
    <G transform={`translate(${x} 16)`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...frame} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect {...frame} fill={colors.surface} />
        <Image href={illustrations.smallCottage} {...imageBounds} />
      </G>
      <Rect {...frame} fill="none" stroke={color} strokeWidth={2} />
      <G transform="translate(58 148)">
        <Circle r={13} fill={color} />
        <Path
          d={isCorrect ? 'M-5.5 0.5l4 4 7-8' : 'M-4.5 -4.5l9 9m0 -9l-9 9'}
          fill="none"
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </G>
  );
}

export function FrameScene(): ReactElement {
  return (
    <>
      <ExamplePhoto x={34} isCorrect />
      <ExamplePhoto x={170} isCorrect={false} />
    </>
  );
}
