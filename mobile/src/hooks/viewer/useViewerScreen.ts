import { useState } from 'react';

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
  // A size correction replaces the file. The previous model stays on screen while that one loads.
  const [shownModel, setShownModel] = useState<Model | null>(null);
  const loadedModel = model.status === 'ready' ? model.content : null;
  if (model.status !== 'loading' && shownModel !== loadedModel) {
    setShownModel(loadedModel);
  }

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
  if (!shownModel || !build) {
    return { status: 'loading', build, progress: model.status === 'loading' ? model.progress : 1 };
  }
  return { status: 'ready', build, model: shownModel, onError: model.rejectContent };
}
