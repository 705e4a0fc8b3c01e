import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '~/components/layout/LargeHeader';
import { Screen } from '~/components/layout/Screen';
import type { TabScreenProps } from '~/navigation/routes';

export function MyBuildsScreen(_props: TabScreenProps<'MyBuilds'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <LargeHeader title={t('tabs.myBuilds')} />
    </Screen>
  );
}
