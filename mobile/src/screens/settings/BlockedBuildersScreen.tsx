import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { PagedList } from '~/components/layout/PagedList';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { BuilderListSkeleton, BuilderRow } from '~/components/profile/BuilderRow';
import { ListNote } from '~/components/settings/ListNote';
import { UnblockSheet } from '~/components/settings/UnblockSheet';
import { EmptyState } from '~/components/states/EmptyState';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import { useQueryState } from '~/hooks/useQueryState';
import type { RootScreenProps } from '~/navigation/routes';
import { useListBlockedUsersQuery, type UserSummary } from '~/store/api';

export function BlockedBuildersScreen({
  navigation,
}: RootScreenProps<'BlockedBuilders'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const query = useQueryState(useListBlockedUsersQuery());
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const users = query.data?.items ?? [];

  return (
    <Screen>
      <ScreenHeader title={t('blocked.title')} onBack={navigation.goBack} />
      <QueryBanner queries={[query]} />
      <PagedList
        data={users}
        keyExtractor={({ id }) => id}
        isRefreshing={query.isRefreshing}
        onRefresh={query.refresh}
        renderItem={({ item: user }) => (
          <BuilderRow
            user={user}
            accessory={
              <Button
                isCompact
                variant="outlined"
                label={t('blocked.unblock')}
                accessibilityLabel={t('blocked.unblockLabel', { handle: user.handle })}
                onPress={() => setSelectedUser(user)}
              />
            }
          />
        )}
        ListHeaderComponent={users.length > 0 ? <ListNote text={t('blocked.note')} /> : null}
        ListEmptyComponent={
          <ListPlaceholder
            list={{ ...query, hasData: query.data !== undefined }}
            skeleton={<BuilderListSkeleton />}>
            <EmptyState
              icon="account-cancel-outline"
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
              action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
            />
          </ListPlaceholder>
        }
      />
      {selectedUser && <UnblockSheet user={selectedUser} onClose={() => setSelectedUser(null)} />}
    </Screen>
  );
}
