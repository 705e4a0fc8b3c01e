import { createContext, type ReactNode } from 'react';

export const SHORT_TOAST_DURATION_MS = 3500;
/** For a toast with an action or an error. */
export const LONG_TOAST_DURATION_MS = 7000;

export type ToastTone = 'success' | 'error' | 'info';

export type ToastOptions = {
  message: string;
  /** Defaults to `success`. */
  tone?: ToastTone;
  /** Replaces the tone's icon. */
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export type ToastContextValue = {
  /** Replaces the visible toast, if any. */
  showToast: (options: ToastOptions) => void;
};

export const ToastContext = createContext<ToastContextValue | null>(null);
