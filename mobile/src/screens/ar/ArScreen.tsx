import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { Screen } from '~/components/layout/Screen';
import { ThemedStatusBar } from '~/components/layout/ThemedStatusBar';
import { useArScreen } from '~/hooks/ar/useArScreen';
import type { RootScreenProps } from '~/navigation/routes';
import { AppThemeProvider } from '~/styles/AppThemeProvider';
import { ArBlockedView } from '~/views/ar/ArBlockedView';
import { ArSceneView } from '~/views/ar/ArSceneView';
import { ModelErrorView } from '~/views/viewer/ModelErrorView';
import { ModelLoadingView } from '~/views/viewer/ModelLoadingView';

/** Each focus mounts new content, because Android ends the session when navigation detaches it. */
export function ArScreen(props: RootScreenProps<'Ar'>): ReactElement {
  const isFocused = useIsFocused();

  return (
    <AppThemeProvider appearance="dark">
      <ThemedStatusBar />
      <Screen edges={[]}>{isFocused && <ArContent {...props} />}</Screen>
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
