import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '~/atoms/Chip';
import { getSetThemeStyle, type SetTheme, type SetThemeSlug } from '~/styles/setThemes';

type SetThemeChipsProps = {
  setThemes: readonly SetTheme[];
  selectedSlug: SetThemeSlug | null;
  /** Receives null for "All" and for a press on the selected chip. */
  onChange: (slug: SetThemeSlug | null) => void;
  hasAllChip?: boolean;
};

export function SetThemeChips({
  setThemes,
  selectedSlug,
  onChange,
  hasAllChip = true,
}: SetThemeChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow>
      {hasAllChip && (
        <Chip
          label={t('setThemes.all')}
          isSelected={selectedSlug === null}
          onPress={() => onChange(null)}
        />
      )}
      {setThemes.map(({ slug, name }) => {
        const { color, icon } = getSetThemeStyle(slug);
        const isSelected = slug === selectedSlug;
        return (
          <Chip
            key={slug}
            label={name}
            icon={icon}
            iconTint={color}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : slug)}
          />
        );
      })}
    </ChipRow>
  );
}
