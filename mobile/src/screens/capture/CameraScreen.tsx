import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { Screen } from '~/components/layout/Screen';
import { ThemedStatusBar } from '~/components/layout/ThemedStatusBar';
import { useCameraScreen } from '~/hooks/capture/useCameraScreen';
import { useIsScreenVisible } from '~/hooks/viewer/useIsScreenVisible';
import type { RootScreenProps } from '~/navigation/routes';
import { AppThemeProvider } from '~/styles/AppThemeProvider';
import { CameraBlockedView } from '~/views/capture/CameraBlockedView';
import { CameraLiveView } from '~/views/capture/CameraLiveView';

/** Fills the active draft's slots. The content is unmounted under another screen, such as a link's. */
export function CameraScreen(props: RootScreenProps<'Camera'>): ReactElement {
  const isVisible = useIsScreenVisible();

  return (
    <AppThemeProvider appearance="dark">
      <ThemedStatusBar />
      <Screen edges={[]}>{isVisible && <CameraContent {...props} />}</Screen>
    </AppThemeProvider>
  );
}

function CameraContent(props: RootScreenProps<'Camera'>): ReactElement {
  const camera = useCameraScreen(props);
  const { goBack } = props.navigation;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return camera.status === 'denied' || camera.status === 'failed' ? (
    <CameraBlockedView reason={camera.status} camera={camera} onClose={goBack} />
  ) : (
    <CameraLiveView camera={camera} onClose={goBack} />
  );
}
