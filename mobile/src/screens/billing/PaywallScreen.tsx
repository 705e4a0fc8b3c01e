import type { ReactElement } from 'react';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { RootScreenProps } from '~/navigation/routes';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
