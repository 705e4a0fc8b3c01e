import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { ListRow, type ListRowProps } from '~/atoms/lists/ListRow';
import { radii, spacing } from '~/styles/theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, 'label' | 'description' | 'icon' | 'isDisabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so its label and state form one accessibility element. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <Track $isOn={value}>
          <Thumb $isOn={value} style={thumbStyle} />
        </Track>
      }
    />
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs}px;
  padding: ${spacing.xs}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'accent' : 'track']};
`;

const Thumb = styled(Animated.View)<{ $isOn: boolean }>`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onAccent' : 'textMuted']};
`;
