import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import {
  CornersScene,
  FrameScene,
  HeightScene,
  SCENE_VIEW_BOX,
  TableScene,
} from '~/components/capture/tips/tipScenes';
import { palette } from '~/styles/theme';

const SCENES = { table: TableScene, corners: CornersScene, height: HeightScene, frame: FrameScene };

export type TipName = keyof typeof SCENES;

/** `style` sets the height. */
type TipArtworkProps = { tipName: TipName; style: StyleProp<ViewStyle> };

export function TipArtwork({ tipName, style }: TipArtworkProps): ReactElement {
  const Scene = SCENES[tipName];

  return (
    <BuildBackdrop aria-hidden color={palette.violet} hasFloorShadow={false} style={style}>
      <Svg width="100%" height="100%" viewBox={SCENE_VIEW_BOX}>
        <Scene />
      </Svg>
    </BuildBackdrop>
  );
}
