import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/hooks/useToast';

/** Returns a function that sends a device API's `error` to crash reporting and shows `message`. */
export function useReportFailure(): (error: unknown, message: string) => void {
  const { crashReporting } = useServices();
  const { showToast } = useToast();

  return (error, message) => {
    crashReporting.reportError(error);
    showToast({ tone: 'error', message });
  };
}
