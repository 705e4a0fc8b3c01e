import { useContext } from 'react';

import { ToastContext, type ToastContextValue } from '~/contexts/ToastContext';

export function useToast(): ToastContextValue {
  const context = useContext(ToastContext);
  if (!context) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return context;
}
