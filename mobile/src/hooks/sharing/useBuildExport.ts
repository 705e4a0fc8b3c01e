import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/contexts/ServicesContext';
import { useAccount } from '~/hooks/useAccount';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useModelDownload } from '~/hooks/useModelDownload';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import { useToast } from '~/hooks/useToast';
import { api, toApiError, type Build } from '~/store/api';
import { useAppDispatch } from '~/store/hooks';

interface BuildExport {
  /** False when the owner has turned export off, which no plan changes. */
  isAllowed: boolean;
  isLocked: boolean;
  /** The downloaded fraction while an export runs, else null. */
  progress: number | null;
  exportBuild: () => void;
}

export function useBuildExport(build: Build, linkToken?: string): BuildExport {
  const { t } = useTranslation(['common', 'errors']);
  const { sharing } = useServices();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const downloadModel = useModelDownload();
  const getErrorMessage = useErrorMessage();
  const openPaywall = useOpenPaywall('export');
  const isOnline = useIsOnline();
  const { hasExport } = useAccount().plan;
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const isAllowed = build.isOwn || build.allowExport;

  // The share sheet must not open over another screen.
  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  async function shareModelFile(signal: AbortSignal): Promise<void> {
    // The server checks the plan on every export, so the response is never reused.
    const request = api.endpoints.getBuildExport.initiate(
      { id: build.id, linkToken },
      { subscribe: false, forceRefetch: true }
    );
    const { url, fileName } = await dispatch(request).unwrap();
    const uri = await downloadModel(url, { signal, onProgress: setProgress });
    setProgress(1);
    if (!signal.aborted) {
      await sharing.shareFile({ uri, fileName, mimeType: 'model/gltf-binary' });
    }
  }

  async function runExport(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      await shareModelFile(signal);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (toApiError(error).code === 'plan_required') {
        openPaywall();
      } else {
        showToast({ tone: 'error', message: getErrorMessage(error) });
      }
    } finally {
      setProgress(null);
    }
  }

  function exportBuild(): void {
    if (!isAllowed) {
      showToast({ tone: 'info', message: t('errors:api.export_not_allowed') });
    } else if (!hasExport) {
      openPaywall();
    } else if (!isOnline) {
      showToast({ tone: 'info', message: t('offline.note') });
    } else {
      void runExport();
    }
  }

  return { isAllowed, isLocked: isAllowed && !hasExport, progress, exportBuild };
}
