import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '~/components/discover/SectionHeader';
import { BuilderListItem } from '~/components/profile/BuilderList';
import { EmptyState } from '~/components/states/EmptyState';
import type { Feed } from '~/hooks/discover/useFeed';
import type { FollowSuggestions } from '~/hooks/discover/useFollowSuggestions';
import { useSetThemes } from '~/hooks/useSetThemes';

type FollowSuggestionsViewProps = { feed: Feed; suggestions: FollowSuggestions };

export function FollowSuggestionsView({
  feed,
  suggestions: { builders, closeSuggestions },
}: FollowSuggestionsViewProps): ReactElement {
  const { t } = useTranslation('discover');
  const { getSetTheme } = useSetThemes();

  return (
    <>
      {feed.list.items.length > 0 ? (
        <EmptyState
          title={t('explore.feedReadyTitle')}
          message={t('explore.feedReadyMessage')}
          action={{ variant: 'filled', label: t('explore.showFeed'), onPress: closeSuggestions }}
        />
      ) : (
        <EmptyState
          title={t('empty.title')}
          message={
            feed.themeSlug
              ? t('empty.followingSetTheme', { name: getSetTheme(feed.themeSlug).name })
              : t('empty.following')
          }
          action={{ label: t('empty.seeEveryone'), onPress: () => feed.setAudience('everyone') }}
        />
      )}
      {builders.length > 0 && <SectionHeader title={t('explore.suggestedBuilders')} />}
      {builders.map((builder) => (
        <BuilderListItem key={builder.id} builder={builder} />
      ))}
    </>
  );
}
