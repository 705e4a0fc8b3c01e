import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { EmptyState } from '~/components/states/EmptyState';
import { ErrorState } from '~/components/states/ErrorState';
import { NotFoundState } from '~/components/states/NotFoundState';
import { useSharedLink } from '~/hooks/sharing/useSharedLink';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { RootScreenProps } from '~/navigation/routes';

export function SharedLinkScreen({
  navigation,
  route,
}: RootScreenProps<'SharedLink'>): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { error, isNotFound, isRefreshing, refresh } = useSharedLink(route.params);

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader onBack={navigation.goBack} />
      {!error && (
        <EmptyState title={t('link.opening')}>
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        </EmptyState>
      )}
      {error && !isNotFound && (
        <ErrorState isOffline={!isOnline} isRetrying={isRefreshing} onRetry={refresh} />
      )}
      {isNotFound && (
        <NotFoundState
          title={t('link.notFoundTitle')}
          message={t('link.notFoundMessage')}
          onBack={navigation.goBack}
        />
      )}
    </Screen>
  );
}
