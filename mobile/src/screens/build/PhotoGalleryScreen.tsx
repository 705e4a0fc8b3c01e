import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '~/atoms/Skeleton';
import { Screen } from '~/components/layout/Screen';
import { ThemedStatusBar } from '~/components/layout/ThemedStatusBar';
import { QueryStateScreen } from '~/components/states/QueryStateScreen';
import { useBuild } from '~/hooks/useBuild';
import type { RootScreenProps } from '~/navigation/routes';
import { AppThemeProvider } from '~/styles/AppThemeProvider';
import { PhotoGalleryView } from '~/views/build/PhotoGalleryView';

export function PhotoGalleryScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PhotoGallery'>): ReactElement {
  const { t } = useTranslation('build');
  const query = useBuild(params);
  const photos = query.data?.photos;

  return (
    <AppThemeProvider appearance="dark">
      <ThemedStatusBar />
      {photos?.length ? (
        <Screen>
          <PhotoGalleryView
            photos={photos}
            initialIndex={params.initialIndex}
            onRefresh={query.refresh}
            onClose={navigation.goBack}
          />
        </Screen>
      ) : (
        <QueryStateScreen
          query={{ ...query, isNotFound: query.isNotFound || photos !== undefined }}
          notFoundText={t('photos.unavailable', { returnObjects: true })}
          skeleton={<Skeleton aspectRatio={1} radius={0} style={{ marginVertical: 'auto' }} />}
        />
      )}
    </AppThemeProvider>
  );
}
