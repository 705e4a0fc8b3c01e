import type { ReactElement } from 'react';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { RootScreenProps } from '~/navigation/routes';

export function EditProfileScreen({
  navigation,
  route,
}: RootScreenProps<'EditProfile'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
