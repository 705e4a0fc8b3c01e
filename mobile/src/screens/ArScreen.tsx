import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { Screen } from '~/components/layout/Screen';
import { ThemedStatusBar } from '~/components/layout/ThemedStatusBar';
import { useArScreen } from '~/hooks/ar/useArScreen';
import { useIsScreenVisible } from '~/hooks/viewer/useIsScreenVisible';
import type { RootScreenProps } from '~/navigation/routes';
import { AppThemeProvider } from '~/styles/AppThemeProvider';
import { ArBlockedView } from '~/views/ar/ArBlockedView';
import { ArSceneView } from '~/views/ar/ArSceneView';
import { ModelErrorView } from '~/views/viewer/ModelErrorView';
import { ModelLoadingView } from '~/views/viewer/ModelLoadingView';

/** The content is unmounted under another screen, which releases the camera. */
export function ArScreen(props: RootScreenProps<'Ar'>): ReactElement {
  const isVisible = useIsScreenVisible();

  return (
    <AppThemeProvider appearance="dark">
      <ThemedStatusBar />
      <Screen edges={[]}>{isVisible && <ArContent {...props} />}</Screen>
    </AppThemeProvider>
  );
}

function ArContent({ navigation, route: { params } }: RootScreenProps<'Ar'>): ReactElement {
  const state = useArScreen(params);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  switch (state.status) {
    case 'blocked':
      return <ArBlockedView {...state} onClose={navigation.goBack} />;
    case 'loading':
      return <ModelLoadingView {...state} onClose={navigation.goBack} />;
    case 'ready':
      return (
        <ArSceneView
          {...state}
          linkToken={params.linkToken}
          initialScalePercent={params.scalePercent}
          onClose={navigation.goBack}
        />
      );
    default:
      return <ModelErrorView state={state} onClose={navigation.goBack} />;
  }
}
