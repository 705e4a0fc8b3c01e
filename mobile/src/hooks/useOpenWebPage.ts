import { openBrowserAsync } from 'expo-web-browser';

import { useServices } from '~/contexts/ServicesContext';

/** Returns a function that opens `url` in the in-app browser. */
export function useOpenWebPage(): (url: string) => void {
  const { crashReporting } = useServices();

  return (url) => {
    openBrowserAsync(url).catch(crashReporting.reportError);
  };
}
