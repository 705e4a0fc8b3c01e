import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled } from 'styled-components/native';

import { PressableScale } from '~/atoms/PressableScale';
import { palette, radii, spacing } from '~/styles/theme';

const SHUTTER_SIZE = 80;

type ShutterButtonProps = {
  /** Accessibility label. */
  label: string;
  /** Shows a spinner and ignores presses. */
  isBusy: boolean;
  onPress: () => void;
};

export function ShutterButton({ label, isBusy, onPress }: ShutterButtonProps): ReactElement {
  return (
    <Ring aria-label={label} aria-busy={isBusy} disabled={isBusy} onPress={() => onPress()}>
      <Disc>{isBusy && <ActivityIndicator aria-hidden color={palette.ink} />}</Disc>
    </Ring>
  );
}

const Ring = styled(PressableScale)`
  width: ${SHUTTER_SIZE}px;
  height: ${SHUTTER_SIZE}px;
  padding: ${spacing.xs}px;
  border: 3px solid ${palette.white};
  border-radius: ${radii.pill}px;
`;

const Disc = styled.View`
  flex: 1;
  justify-content: center;
  border-radius: ${radii.pill}px;
  background-color: ${palette.white};
`;
