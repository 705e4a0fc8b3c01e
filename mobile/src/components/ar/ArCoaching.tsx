import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Column } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { SurfaceSearchIllustration } from '~/components/ar/SurfaceSearchIllustration';
import { radii, spacing } from '~/styles/theme';
import type { ArCoachingTopic } from '~/utils/ar/arSession';

const TRACKING_ICONS = {
  excessive_motion: 'speedometer-slow',
  insufficient_features: 'texture-box',
  insufficient_light: 'lightbulb-on-outline',
  interrupted: 'crosshairs-question',
} as const;

/** Tracking often drops for a few frames, which is not worth a message. */
const DELAYED_FADE_IN = FadeIn.delay(400);

type ArCoachingProps = { topic: ArCoachingTopic };

export function ArCoaching({ topic }: ArCoachingProps): ReactElement {
  const { t } = useTranslation('ar');
  const message = t(`coaching.${topic}.message`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Overlay entering={DELAYED_FADE_IN}>
      <Card $gap="lg">
        {topic === 'searching' ? (
          <SurfaceSearchIllustration />
        ) : (
          <Icon name={TRACKING_ICONS[topic]} size={40} color="warning" />
        )}
        <Column $gap="xs">
          <AppText role="heading" variant="subheading" align="center">
            {t(`coaching.${topic}.title`)}
          </AppText>
          <AppText variant="caption" align="center">
            {message}
          </AppText>
        </Column>
      </Card>
    </Overlay>
  );
}

const Overlay = styled(Animated.View)`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
  pointer-events: none;
`;

const Card = styled(Column)`
  align-items: center;
  width: 264px;
  padding: ${spacing.xl}px;
  border-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;
