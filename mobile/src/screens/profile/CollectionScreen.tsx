import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/atoms/IconButton';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ShareLinkButton } from '~/components/profile/ShareLinkButton';
import { NotFoundState } from '~/components/states/NotFoundState';
import { QueryErrorState } from '~/components/states/QueryErrorState';
import { useCollectionPage } from '~/hooks/profile/useCollectionPage';
import type { RootScreenProps } from '~/navigation/routes';
import { CollectionLoadingView, CollectionView } from '~/views/profile/CollectionView';

export function CollectionScreen({
  navigation,
  route,
}: RootScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation('profile');
  const { collectionId } = route.params;
  const page = useCollectionPage(collectionId);
  const { data: collection, error, isNotFound } = page.collectionQuery;

  function renderContent(): ReactElement {
    if (isNotFound) {
      return (
        <NotFoundState
          title={t('collection.notFoundTitle')}
          message={t('collection.notFoundMessage')}
          onBack={navigation.goBack}
        />
      );
    }
    if (collection) {
      return <CollectionView collection={collection} page={page} />;
    }
    return error ? <QueryErrorState query={page.collectionQuery} /> : <CollectionLoadingView />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('collection.title')}
        onBack={navigation.goBack}
        actions={
          <>
            {collection?.shareUrl && (
              <ShareLinkButton
                label={t('collection.share')}
                link={{ url: collection.shareUrl, title: collection.name }}
              />
            )}
            {collection?.isOwn && (
              <IconButton
                icon="pencil-outline"
                label={t('collection.edit')}
                onPress={() => navigation.navigate('CollectionEditor', { collectionId })}
              />
            )}
          </>
        }
      />
      {renderContent()}
    </Screen>
  );
}
