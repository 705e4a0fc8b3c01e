import { useNavigation } from '@react-navigation/native';

import { useServices } from '~/contexts/ServicesContext';
import { useArAccess, type ArAccessStatus } from '~/hooks/ar/useArAccess';
import { useAccount } from '~/hooks/useAccount';
import { useBuild } from '~/hooks/useBuild';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import { useQueryState } from '~/hooks/useQueryState';
import { useModelFile } from '~/hooks/viewer/useModelFile';
import type { ModelFallbackState } from '~/hooks/viewer/useViewerScreen';
import type { BuildParams, RootScreenProps } from '~/navigation/routes';
import type { ArFailure } from '~/services/ar/ArService';
import { useGetBuildArQuery, type Build } from '~/store/api';

export type ArBlockReason = 'locked' | Exclude<ArAccessStatus, 'checking' | 'granted'>;

type ArScreenState =
  | ModelFallbackState
  | { status: 'blocked'; reason: ArBlockReason; onResolve: () => void }
  | { status: 'ready'; build: Build; modelUri: string; onFailure: (failure: ArFailure) => void };

export function useArScreen({ buildId, linkToken }: BuildParams): ArScreenState {
  const { ar } = useServices();
  const navigation = useNavigation<RootScreenProps<'Ar'>['navigation']>();
  const openPaywall = useOpenPaywall('ar');
  const { hasAr } = useAccount().plan;
  const buildQuery = useBuild({ buildId, linkToken });
  const urlQuery = useQueryState(useGetBuildArQuery({ id: buildId, linkToken }, { skip: !hasAr }));
  const isLocked = !hasAr || urlQuery.error?.code === 'plan_required';
  const access = useArAccess(!isLocked);
  const modelUrl = urlQuery.data?.[ar.engine === 'arkit' ? 'usdzUrl' : 'glbUrl'] ?? null;
  const model = useModelFile(
    buildId,
    access.status === 'granted' ? modelUrl : null,
    async (uri) => uri
  );

  function openViewer(): void {
    if (navigation.getState().routes.at(-2)?.name === 'Viewer') {
      navigation.goBack();
    } else {
      navigation.replace('Viewer', { buildId, linkToken });
    }
  }

  if (buildQuery.isNotFound || urlQuery.isNotFound) {
    return { status: 'notFound' };
  }
  const reason = isLocked ? 'locked' : access.status;
  if (reason !== 'checking' && reason !== 'granted') {
    const resolvers = {
      locked: openPaywall,
      unsupported: openViewer,
      needs_install: access.installEngine,
      camera_denied: access.openSettings,
      failed: access.checkAgain,
    };
    return { status: 'blocked', reason, onResolve: resolvers[reason] };
  }
  if (
    model.status === 'failed' ||
    [buildQuery, urlQuery].some(({ data, error }) => error && !data)
  ) {
    return {
      status: 'failed',
      retry() {
        buildQuery.refresh();
        urlQuery.refresh();
        model.retry();
      },
    };
  }
  if (model.status === 'loading' || !buildQuery.data) {
    const progress = model.status === 'loading' ? model.progress : 1;
    return { status: 'loading', build: buildQuery.data, progress };
  }
  return {
    status: 'ready',
    build: buildQuery.data,
    modelUri: model.content,
    onFailure({ code, message }) {
      const handleError = code === 'model_failed' ? model.rejectContent : access.reportFailure;
      handleError(new Error(`AR ${code}: ${message}`));
    },
  };
}
