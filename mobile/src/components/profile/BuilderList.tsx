import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, type PagedListProps } from '~/components/layout/PagedList';
import { BuilderRow } from '~/components/profile/BuilderRow';
import { FollowButton } from '~/components/profile/FollowButton';
import { useCommunityNavigation } from '~/hooks/discover/useCommunityNavigation';
import type { Builder } from '~/store/api';

type BuilderItemOptions = {
  hasUnfollowUndo?: boolean;
  /** Called before the builder's profile opens. */
  onOpen?: () => void;
};

type BuilderListItemProps = BuilderItemOptions & { builder: Builder };

export function BuilderListItem({
  builder,
  hasUnfollowUndo,
  onOpen,
}: BuilderListItemProps): ReactElement {
  const { t } = useTranslation();
  const { openProfile } = useCommunityNavigation();

  return (
    <BuilderRow
      user={builder}
      detail={t('counts.builds', { count: builder.buildCount })}
      accessory={<FollowButton user={builder} hasUndo={hasUnfollowUndo} />}
      onPress={() => {
        onOpen?.();
        openProfile(builder.handle);
      }}
    />
  );
}

type BuilderListProps = BuilderItemOptions & Omit<PagedListProps<Builder>, 'renderItem'>;

export function BuilderList({
  hasUnfollowUndo,
  onOpen,
  ...listProps
}: BuilderListProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <BuilderListItem builder={item} hasUnfollowUndo={hasUnfollowUndo} onOpen={onOpen} />
      )}
    />
  );
}
