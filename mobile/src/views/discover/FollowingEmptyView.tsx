import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '~/components/discover/SectionHeader';
import { BuilderListItem } from '~/components/profile/BuilderList';
import { EmptyState } from '~/components/states/EmptyState';
import type { Feed } from '~/hooks/discover/useFeed';
import { useSetThemes } from '~/hooks/useSetThemes';
import { useListSuggestedBuildersQuery } from '~/store/api';

type FollowingEmptyViewProps = { feed: Feed };

export function FollowingEmptyView({ feed }: FollowingEmptyViewProps): ReactElement {
  const { t } = useTranslation('discover');
  const { getSetTheme } = useSetThemes();
  const suggestedBuilders = useListSuggestedBuildersQuery().data?.items ?? [];

  return (
    <>
      <EmptyState
        title={t('empty.title')}
        message={
          feed.themeSlug
            ? t('empty.followingSetTheme', { name: getSetTheme(feed.themeSlug).name })
            : t('empty.following')
        }
        action={{ label: t('empty.seeEveryone'), onPress: () => feed.setAudience('everyone') }}
      />
      {suggestedBuilders.length > 0 && <SectionHeader title={t('explore.suggestedBuilders')} />}
      {suggestedBuilders.map((builder) => (
        <BuilderListItem key={builder.id} builder={builder} />
      ))}
    </>
  );
}
