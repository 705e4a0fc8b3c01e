import { useBuild } from '~/hooks/useBuild';
import { useModel } from '~/hooks/viewer/useModel';
import type { BuildParams } from '~/navigation/routes';
import type { Build } from '~/store/api';
import type { Model } from '~/viewer/parseModel';

/** The states in which the viewer and AR have no model to show. */
export type ModelFallbackState =
  | { status: 'notFound' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loading'; build: Build | undefined; progress: number };

type ViewerScreenState =
  | ModelFallbackState
  | { status: 'ready'; build: Build; model: Model; onError: (error: unknown) => void };

export function useViewerScreen(params: BuildParams): ViewerScreenState {
  const { data: build, error, isNotFound, refresh } = useBuild(params);
  const model = useModel(params.buildId, build?.modelUrl ?? null);

  if (isNotFound) {
    return { status: 'notFound' };
  }
  if (model.status === 'failed' || (build ? build.modelUrl === null : error)) {
    return {
      status: 'failed',
      retry() {
        refresh();
        model.retry();
      },
    };
  }
  if (model.status === 'loading' || !build) {
    return { status: 'loading', build, progress: model.status === 'loading' ? model.progress : 1 };
  }
  return { status: 'ready', build, model: model.content, onError: model.rejectContent };
}
