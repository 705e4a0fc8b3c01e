import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { styled } from 'styled-components/native';

import { Row } from '~/atoms/Flex';
import { RemoteImage } from '~/atoms/RemoteImage';
import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';
import { palette, radii, sizes, spacing } from '~/styles/theme';

const PANEL_HEIGHT = 168;

type CustomColorSheetProps = {
  initialColor: string | null;
  /** Shown on the colour as it is picked. */
  thumbnailUrl: string | null;
  onConfirm: (color: string) => void;
  onClose: () => void;
};

/** Mount it to open it, so that each opening starts from `initialColor`. */
export function CustomColorSheet({
  initialColor,
  thumbnailUrl,
  onConfirm,
  onClose,
}: CustomColorSheetProps): ReactElement {
  const { t } = useTranslation('viewer');
  const [pickerValue] = useState(initialColor ?? palette.violet);
  const color = useSharedValue(pickerValue);
  const previewStyle = useAnimatedStyle(() => ({ backgroundColor: color.get() }));

  function confirmColor(): void {
    onConfirm(color.get().toUpperCase());
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      isLocked
      title={t('backgrounds.custom')}
      confirmLabel={t('backgrounds.confirm')}
      onConfirm={confirmColor}
      onClose={onClose}>
      <ColorPicker
        value={pickerValue}
        boundedThumb
        thumbShape="circle"
        thumbSize={spacing.xxl}
        sliderThickness={sizes.target}
        onChangeJS={({ hex }) => color.set(hex)}
        style={{ gap: spacing.md }}>
        <Row $gap="md">
          <Preview style={previewStyle}>
            {thumbnailUrl !== null && <Thumbnail url={thumbnailUrl} contentFit="contain" />}
          </Preview>
          <Panel1
            accessibilityLabel={t('backgrounds.shade')}
            style={{ flex: 2, height: PANEL_HEIGHT, borderRadius: radii.input }}
          />
        </Row>
        <HueSlider
          accessibilityLabel={t('backgrounds.hue')}
          style={{ borderRadius: radii.input }}
        />
      </ColorPicker>
    </ConfirmSheet>
  );
}

const Preview = styled(Animated.View)`
  flex: 1;
  height: ${PANEL_HEIGHT}px;
  border-radius: ${radii.input}px;
`;

const Thumbnail = styled(RemoteImage)`
  flex: 1;
  margin: ${spacing.sm}px;
`;
