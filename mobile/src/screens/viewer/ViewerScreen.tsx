import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { ViewerBackdrop } from '~/components/viewer/ViewerBackdrop';
import { useViewerScreen } from '~/hooks/viewer/useViewerScreen';
import type { RootScreenProps } from '~/navigation/routes';
import { ModelErrorView } from '~/views/viewer/ModelErrorView';
import { ModelLoadingView } from '~/views/viewer/ModelLoadingView';
import { ViewerReadyView } from '~/views/viewer/ViewerReadyView';

export function ViewerScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Viewer'>): ReactElement {
  const state = useViewerScreen(params);
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  switch (state.status) {
    case 'loading':
      return (
        <ViewerBackdrop themeSlug={state.build?.theme}>
          <ModelLoadingView {...state} onClose={navigation.goBack} />
        </ViewerBackdrop>
      );
    case 'ready':
      return (
        <ViewerReadyView {...state} linkToken={params.linkToken} onClose={navigation.goBack} />
      );
    default:
      return <ModelErrorView state={state} onClose={navigation.goBack} />;
  }
}
