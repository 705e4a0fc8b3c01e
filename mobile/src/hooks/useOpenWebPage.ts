import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useReportFailure } from '~/hooks/useReportFailure';

/** Returns a function that opens `url` in the in-app browser. */
export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation('errors');
  const reportFailure = useReportFailure();

  return (url) => {
    openBrowserAsync(url).catch((error) => reportFailure(error, t('pageNotOpened')));
  };
}
