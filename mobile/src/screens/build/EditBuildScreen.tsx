import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { FormSkeleton } from '~/components/states/FormSkeleton';
import { QueryStateScreen } from '~/components/states/QueryStateScreen';
import { useBuild } from '~/hooks/useBuild';
import type { RootScreenProps } from '~/navigation/routes';
import { EditBuildView } from '~/views/build/EditBuildView';

export function EditBuildScreen({ navigation, route }: RootScreenProps<'EditBuild'>): ReactElement {
  const { t } = useTranslation('build');
  const query = useBuild(route.params);

  return query.data ? (
    <Screen>
      <ScreenHeader title={t('edit.title')} onBack={navigation.goBack} />
      <EditBuildView build={query.data} />
    </Screen>
  ) : (
    <QueryStateScreen
      query={query}
      title={t('edit.title')}
      notFoundText={t('notFound', { returnObjects: true })}
      skeleton={<FormSkeleton fieldCount={5} />}
    />
  );
}
