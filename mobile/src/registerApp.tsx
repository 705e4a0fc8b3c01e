import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '~/App';
import type { Services } from '~/services/Services';

/** Called once by each entry point. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
