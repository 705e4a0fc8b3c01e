import { useServices } from '~/contexts/ServicesContext';
import { useOpenWebPage } from '~/hooks/useOpenWebPage';

export type ServerPage = 'terms' | 'privacy' | 'support';

/** Returns a function that opens one of the server's public pages in the in-app browser. */
export function useOpenServerPage(): (page: ServerPage) => void {
  const { api } = useServices();
  const openWebPage = useOpenWebPage();

  return (page) => openWebPage(`${api.baseUrl}/${page}`);
}
