import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { spacing } from '~/styles/theme';
import { formatNumber } from '~/utils/formatNumber';
import { countStuds, getCentimeters, type BuildDimensions } from '~/utils/viewer/dimensions';
import { DIMENSION_AXES, type DimensionAxis } from '~/viewer/DimensionGuides';
import type { GuideMidpoints } from '~/viewer/ModelStage';

type DimensionLabelsProps = {
  dimensions: BuildDimensions;
  /** A shared value, so that the labels follow each frame without a React render. */
  midpoints: SharedValue<GuideMidpoints | null>;
};

/** Labels the guides of a full-screen canvas. */
export function DimensionLabels(props: DimensionLabelsProps): ReactElement[] {
  return DIMENSION_AXES.map((axis) => <DimensionLabel key={axis} axis={axis} {...props} />);
}

function DimensionLabel({
  axis,
  dimensions,
  midpoints,
}: DimensionLabelsProps & { axis: DimensionAxis }): ReactElement {
  const { t } = useTranslation('viewer');
  const { width: screenWidth } = useWindowDimensions();
  const size = useSharedValue({ width: 0, height: 0 });
  const positionStyle = useAnimatedStyle(() => {
    const midpoint = midpoints.get()?.[axis];
    const { width, height } = size.get();
    const left = Math.min((midpoint?.x ?? 0) - width / 2, screenWidth - width - spacing.sm);
    return {
      opacity: midpoint && width > 0 ? 1 : 0,
      transform: [
        { translateX: Math.max(spacing.sm, left) },
        { translateY: (midpoint?.y ?? 0) - (axis === 'height' ? height / 2 : 0) },
      ],
    };
  });

  const centimeters = getCentimeters(dimensions, axis);
  const lengthText = t('dimensions.centimeters', { value: formatNumber(centimeters) });
  const studText = t('dimensions.studs', { count: countStuds(centimeters) });

  return (
    <Label
      accessible
      aria-label={`${t(`dimensions.${axis}`)}, ${lengthText}, ${studText}`}
      onLayout={({ nativeEvent: { layout } }) =>
        size.set({ width: layout.width, height: layout.height })
      }
      style={positionStyle}>
      <AppText variant="label">{lengthText}</AppText>
      <AppText variant="small" weight="regular">
        {studText}
      </AppText>
    </Label>
  );
}

const Label = styled(Animated.View)`
  position: absolute;
  top: 0;
  left: 0;
  align-items: center;
  padding: ${spacing.xs}px 10px;
  border-radius: ${spacing.md}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
  pointer-events: none;
`;
