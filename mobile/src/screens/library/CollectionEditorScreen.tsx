import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '~/components/states/FormSkeleton';
import { QueryStateScreen } from '~/components/states/QueryStateScreen';
import { useOwnCollection } from '~/hooks/library/useOwnCollection';
import type { RootScreenProps } from '~/navigation/routes';
import { CollectionEditorView } from '~/views/library/CollectionEditorView';

export function CollectionEditorScreen({
  route,
}: RootScreenProps<'CollectionEditor'>): ReactElement {
  const { t } = useTranslation('library');
  const { collectionId } = route.params;
  const query = useOwnCollection(collectionId);

  return collectionId === undefined || query.data ? (
    <CollectionEditorView collection={query.data} />
  ) : (
    <QueryStateScreen
      query={query}
      title={t('collection.editTitle')}
      notFoundText={t('collection.notFound', { returnObjects: true })}
      skeleton={<FormSkeleton fieldCount={3} />}
    />
  );
}
