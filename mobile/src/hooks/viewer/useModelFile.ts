import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useModelDownload } from '~/hooks/useModelDownload';

type LoadState<Content> =
  | { status: 'loading'; progress: number }
  | { status: 'failed' }
  | { status: 'ready'; content: Content };

export type ModelFile<Content> = LoadState<Content> & {
  retry: () => void;
  /** For content that cannot be shown. Deletes the cached file, so that a retry downloads it anew. */
  rejectContent: (error: unknown) => void;
};

const INITIAL_STATE = { status: 'loading', progress: 0 } as const;

/**
 * Gets the model at `url` from the cache or the server and passes its local URI to `openFile`.
 * Waits while `url` is null, and retries a failure when the connection returns or the grant changes.
 */
export function useModelFile<Content>(
  buildId: string,
  url: string | null,
  openFile: (uri: string) => Promise<Content>
): ModelFile<Content> {
  const { crashReporting, modelCache } = useServices();
  const downloadModel = useModelDownload();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ loadKey: string; state: LoadState<Content> }>();
  // The query holds a grant that changes between responses; only the path identifies the file.
  const loadKey = `${url?.split('?')[0]}#${attemptCount}`;
  const state = result?.loadKey === loadKey ? result.state : INITIAL_STATE;

  const retry = (): void => setAttemptCount((count) => count + 1);

  function discardFile(error: unknown): void {
    crashReporting.reportError(error);
    modelCache.deleteBuildModels(buildId).catch(crashReporting.reportError);
  }

  function rejectContent(error: unknown): void {
    discardFile(error);
    setResult({ loadKey, state: { status: 'failed' } });
  }

  const loadFile = useEffectEvent(async (signal: AbortSignal) => {
    function setState(nextState: LoadState<Content>): void {
      if (!signal.aborted) {
        setResult({ loadKey, state: nextState });
      }
    }
    if (url === null) {
      return;
    }
    const onProgress = (progress: number): void => setState({ status: 'loading', progress });
    let uri: string;
    try {
      uri = await downloadModel(url, { signal, onProgress });
    } catch {
      setState({ status: 'failed' });
      return;
    }
    // A cached file resolves despite an abort, and parsing it would block the JavaScript thread.
    if (signal.aborted) {
      return;
    }
    try {
      setState({ status: 'ready', content: await openFile(uri) });
    } catch (error) {
      discardFile(error);
      setState({ status: 'failed' });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadFile(controller.signal);
    return () => controller.abort();
  }, [loadKey]);

  const [previousInputs, setPreviousInputs] = useState({ isOnline, url });
  if (isOnline !== previousInputs.isOnline || url !== previousInputs.url) {
    setPreviousInputs({ isOnline, url });
    if (isOnline && state.status === 'failed') {
      retry();
    }
  }

  return { ...state, retry, rejectContent };
}
