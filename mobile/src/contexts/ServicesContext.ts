import { createContext, useContext } from 'react';

import type { Services } from '~/services/Services';

export const ServicesContext = createContext<Services | null>(null);

/** Returns the services that the entry point passed to `App`. Their identity never changes. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside a ServicesContext provider');
  }
  return services;
}
