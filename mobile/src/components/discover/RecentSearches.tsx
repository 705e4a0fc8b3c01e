import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '~/atoms/Chip';
import { SectionHeader } from '~/components/discover/SectionHeader';
import { HeaderButton } from '~/components/layout/HeaderButton';
import { clearRecentSearches, selectRecentSearches } from '~/store/discover/recentSearchesSlice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';

type RecentSearchesProps = { onSelect: (text: string) => void };

export function RecentSearches({ onSelect }: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation('discover');
  const dispatch = useAppDispatch();
  const texts = useAppSelector(selectRecentSearches);

  return texts.length === 0 ? null : (
    <>
      <SectionHeader
        title={t('search.recent')}
        action={
          <HeaderButton
            label={t('search.clearRecent')}
            aria-label={t('search.clearRecentLabel')}
            onPress={() => dispatch(clearRecentSearches())}
          />
        }
      />
      <ChipRow>
        {texts.map((text) => (
          <Chip
            key={text}
            icon="history"
            label={text}
            aria-label={t('search.repeatSearch', { text })}
            onPress={() => onSelect(text)}
          />
        ))}
      </ChipRow>
    </>
  );
}
