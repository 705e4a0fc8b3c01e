import { openBrowserAsync } from 'expo-web-browser';

import { useServices } from '~/contexts/ServicesContext';

export type ServerPage = 'terms' | 'privacy' | 'support';

/** Returns a function that opens one of the server's public pages in the in-app browser. */
export function useOpenServerPage(): (page: ServerPage) => void {
  const { api, crashReporting } = useServices();

  return (page) => {
    openBrowserAsync(`${api.baseUrl}/${page}`).catch(crashReporting.reportError);
  };
}
