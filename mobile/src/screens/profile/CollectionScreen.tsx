import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/atoms/IconButton';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ShareLinkButton } from '~/components/profile/ShareLinkButton';
import { QueryStateScreen } from '~/components/states/QueryStateScreen';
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
  const collection = page.collectionQuery.data;

  if (!collection) {
    return (
      <QueryStateScreen
        query={page.collectionQuery}
        notFoundText={{
          title: t('collection.notFoundTitle'),
          message: t('collection.notFoundMessage'),
        }}
        skeleton={<CollectionLoadingView />}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        actions={
          <>
            {collection.shareUrl && (
              <ShareLinkButton
                label={t('collection.share')}
                link={{ url: collection.shareUrl, title: collection.name }}
              />
            )}
            {collection.isOwn && (
              <IconButton
                icon="pencil-outline"
                label={t('collection.edit')}
                onPress={() => navigation.navigate('CollectionEditor', { collectionId })}
              />
            )}
          </>
        }
      />
      <CollectionView collection={collection} page={page} />
    </Screen>
  );
}
