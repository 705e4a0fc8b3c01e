import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { BuilderList } from '~/components/profile/BuilderList';
import { BuilderNotFoundState } from '~/components/profile/BuilderNotFoundState';
import { BuilderListSkeleton } from '~/components/profile/BuilderRow';
import { EmptyState } from '~/components/states/EmptyState';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import { useFollowList } from '~/hooks/profile/useFollowList';
import { useRouteHandle } from '~/hooks/profile/useRouteHandle';
import type { RootScreenProps } from '~/navigation/routes';
import { spacing } from '~/styles/theme';

const LIST_NAMES = ['followers', 'following'] as const;

export function FollowListScreen({
  navigation,
  route,
}: RootScreenProps<'FollowList'>): ReactElement {
  const { t } = useTranslation('profile');
  const { handle, isOwn } = useRouteHandle(route.params.handle);
  const listName = route.params.list;
  const list = useFollowList({ handle, list: listName });

  if (list.isNotFound) {
    return (
      <Screen>
        <ScreenHeader onBack={navigation.goBack} />
        <BuilderNotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={`@${handle}`} onBack={navigation.goBack} />
      <Segments>
        <SegmentedControl
          label={t('followList.segments')}
          options={LIST_NAMES.map((value) => ({ value, label: t(`followList.${value}.label`) }))}
          value={listName}
          onChange={(value) => navigation.setParams({ list: value })}
        />
      </Segments>
      <QueryBanner queries={[list]} />
      <BuilderList
        key={listName}
        {...list.listProps}
        data={list.items}
        hasUnfollowUndo={isOwn && listName === 'following'}
        ListEmptyComponent={
          <ListPlaceholder list={list} skeleton={<BuilderListSkeleton />}>
            <EmptyState
              icon="account-multiple-outline"
              title={t(`followList.${listName}.title`)}
              message={t(`followList.${listName}.${isOwn ? 'own' : 'other'}`, { handle })}
              action={{
                label: t('empty.action.other'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
              }}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}

const Segments = styled.View`
  padding: ${spacing.xs}px ${spacing.screen}px ${spacing.sm}px;
`;
