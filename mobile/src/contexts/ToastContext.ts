import { createContext } from 'react';

export type ToastTone = 'success' | 'error' | 'info';

export type ToastOptions = {
  message: string;
  /** Defaults to `success`. */
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
};

export type ToastContextValue = {
  /** Replaces the visible toast, if any. */
  showToast: (options: ToastOptions) => void;
};

export const ToastContext = createContext<ToastContextValue | null>(null);
