import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Button } from '~/atoms/Button';
import { Column, Row } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { ShutterButton } from '~/atoms/ShutterButton';
import { ArCoreNotice } from '~/components/ar/ArCoreNotice';
import { OverlayPill } from '~/components/viewer/OverlayPill';
import type { ArSessionControls } from '~/hooks/ar/useArSession';
import { spacing } from '~/styles/theme';
import { getCoachingTopic } from '~/utils/ar/arSession';

const TURN_STEP_RADIANS = Math.PI / 4;

type ArBottomBarProps = { controls: ArSessionControls; onShareLink: () => void };

export function ArBottomBar({ controls, onShareLink }: ArBottomBarProps): ReactElement {
  const { t } = useTranslation(['ar', 'sharing']);
  const insets = useSafeAreaInsets();
  const { session, dispatch } = controls;
  const isCoaching = getCoachingTopic(session) !== null;

  return (
    <Bar $gap="lg" style={{ paddingBottom: insets.bottom + spacing.lg }}>
      {session.isPlaced && !isCoaching && !session.hasUsedGesture && (
        <OverlayPill label={t('gestureHint')} />
      )}
      {!session.isPlaced && isCoaching && <ArCoreNotice />}
      {!session.isPlaced && !isCoaching && (
        <>
          <OverlayPill label={t(session.hasSurface ? 'placeHint' : 'surfaceHint')} />
          <PlaceButton
            icon="cube-scan"
            label={t('place')}
            isDisabled={!session.hasSurface}
            onPress={() => dispatch({ type: 'placementRequested' })}
          />
        </>
      )}
      {session.isPlaced && (
        <Buttons>
          <IconButton
            variant="overlay"
            icon="rotate-3d-variant"
            label={t('turn')}
            onPress={() => dispatch({ type: 'modelTurned', deltaYaw: TURN_STEP_RADIANS })}
          />
          <ShutterButton
            label={t('takePhoto')}
            isBusy={controls.isTakingPhoto}
            onPress={controls.sharePhoto}
          />
          <IconButton
            variant="overlay"
            icon="link-variant"
            label={t('sharing:actions.shareLink')}
            onPress={onShareLink}
          />
        </Buttons>
      )}
    </Bar>
  );
}

const Bar = styled(Column)`
  align-items: center;
  padding: 0 ${spacing.screen}px;
  pointer-events: box-none;
`;

const PlaceButton = styled(Button)`
  min-width: 220px;
`;

const Buttons = styled(Row)`
  align-self: stretch;
  justify-content: space-between;
  padding: 0 ${spacing.xl}px;
  pointer-events: box-none;
`;
