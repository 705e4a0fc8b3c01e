import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { LargeHeader } from '~/components/layout/LargeHeader';
import { Screen } from '~/components/layout/Screen';
import { SetThemeChips } from '~/components/setThemes/SetThemeChips';
import { QueryBanner } from '~/components/states/QueryBanner';
import { useChipSetThemes } from '~/hooks/discover/useChipSetThemes';
import { useFeed } from '~/hooks/discover/useFeed';
import { spacing } from '~/styles/theme';
import { FeedView } from '~/views/discover/FeedView';

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const setThemes = useChipSetThemes();
  const feed = useFeed();

  return (
    <Screen>
      <LargeHeader
        title={t('common:tabs.explore')}
        actions={
          <SegmentedControl
            isCompact
            label={t('explore.audience')}
            options={[
              { value: 'everyone', label: t('explore.everyone') },
              { value: 'following', label: t('explore.following') },
            ]}
            value={feed.audience}
            onChange={feed.setAudience}
          />
        }
      />
      <Filters>
        <SetThemeChips
          setThemes={setThemes}
          selectedSlug={feed.themeSlug}
          onChange={feed.setThemeSlug}
        />
      </Filters>
      <QueryBanner queries={[feed.list]} />
      {/* Each filter starts at the top. */}
      <FeedView key={`${feed.audience}:${feed.themeSlug}`} feed={feed} />
    </Screen>
  );
}

const Filters = styled.View`
  padding-bottom: ${spacing.sm}px;
`;
