import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast } from '~/components/overlays/Toast';
import {
  LONG_TOAST_DURATION_MS,
  SHORT_TOAST_DURATION_MS,
  ToastContext,
  type ToastOptions,
} from '~/contexts/ToastContext';

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const context = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_TOAST_DURATION_MS : SHORT_TOAST_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={context}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
