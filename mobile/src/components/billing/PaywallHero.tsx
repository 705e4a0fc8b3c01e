import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import type { PaywallReason } from '~/navigation/routes';
import { illustrations } from '~/styles/illustrations';
import { palette, spacing } from '~/styles/theme';

/** Excludes the status bar. */
export const MIN_HERO_HEIGHT = 88;

const ILLUSTRATION_NAMES: Record<PaywallReason, keyof typeof illustrations> = {
  quota: 'cherryBonsai',
  ar: 'cherryBonsai',
  export: 'raceKart',
  photos: 'smallCottage',
  upgrade: 'raceKart',
};

type PaywallHeroProps = { reason: PaywallReason };

/** Takes the height that the rest of the screen leaves, and cancels the screen margins. */
export function PaywallHero({ reason }: PaywallHeroProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Backdrop
      aria-hidden
      color={palette.violet}
      baseColor="background"
      hasFloorShadow={false}
      style={{ minHeight: insets.top + MIN_HERO_HEIGHT }}>
      <Illustration
        source={illustrations[ILLUSTRATION_NAMES[reason]]}
        contentFit="contain"
        style={{ top: insets.top + spacing.sm }}
      />
    </Backdrop>
  );
}

const Backdrop = styled(BuildBackdrop)`
  flex-grow: 1;
  margin: 0 -${spacing.screen}px;
`;

const Illustration = styled(Image)`
  position: absolute;
  right: 20%;
  bottom: 0;
  left: 20%;
`;
