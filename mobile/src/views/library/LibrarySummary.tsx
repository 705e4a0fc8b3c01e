import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill, Row } from '~/atoms/Flex';
import { CollectionBanner } from '~/components/library/CollectionBanner';
import { SortButton } from '~/components/library/SortButton';
import { SetThemeChips } from '~/components/setThemes/SetThemeChips';
import type { MyBuildsProps } from '~/hooks/library/useMyBuilds';
import { spacing } from '~/styles/theme';
import { sumPieceCounts } from '~/utils/library/libraryItems';

/** Scrolls with the grid: the theme filter or the selected collection, the totals and the order. */
export function LibrarySummary({ myBuilds }: MyBuildsProps): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters, visibleItems, selectedCollection, setThemes } = myBuilds;
  const pieceCount = sumPieceCounts(visibleItems);
  const totals = [
    t('counts.builds', { count: visibleItems.length }),
    pieceCount > 0 && t('counts.pieces', { count: pieceCount }),
  ];

  return (
    <>
      {filters.isSearchOpen ? (
        <SetThemeChips
          hasAllChip={false}
          setThemes={setThemes}
          selectedSlug={filters.themeSlug}
          onChange={(themeSlug) => changeFilters({ themeSlug })}
        />
      ) : (
        selectedCollection && <CollectionBanner collection={selectedCollection} />
      )}
      {visibleItems.length > 0 && (
        <TotalsRow $gap="sm">
          <Fill>
            <AppText
              aria-live="polite"
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {totals.filter(Boolean).join(' · ')}
            </AppText>
          </Fill>
          <SortButton
            sortOrder={filters.sortOrder}
            onChange={(sortOrder) => changeFilters({ sortOrder })}
          />
        </TotalsRow>
      )}
    </>
  );
}

const TotalsRow = styled(Row)`
  padding: 0 ${spacing.screen}px;
`;
