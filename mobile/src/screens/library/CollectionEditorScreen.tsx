import type { ReactElement } from 'react';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { RootScreenProps } from '~/navigation/routes';

export function CollectionEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CollectionEditor'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
