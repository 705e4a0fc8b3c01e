import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '~/atoms/forms/Field';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';
import { SetThemeOptions } from '~/components/setThemes/SetThemeOptions';
import type { SetTheme, SetThemeSlug } from '~/styles/setThemes';

type SetThemePickerSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  setThemes: readonly SetTheme[];
  /** Listed first, in a section of their own. */
  favoriteSlugs?: readonly SetThemeSlug[];
  selectedSlug: SetThemeSlug | null;
  onSelect: (slug: SetThemeSlug) => void;
};

/** Picks one set theme and closes. */
export function SetThemePickerSheet({
  setThemes,
  favoriteSlugs = [],
  selectedSlug,
  onSelect,
  isOpen,
  onClose,
}: SetThemePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const favorites = setThemes.filter(({ slug }) => favoriteSlugs.includes(slug));
  const others = setThemes.filter(({ slug }) => !favoriteSlugs.includes(slug));

  function handlePress(slug: SetThemeSlug): void {
    onClose();
    onSelect(slug);
  }

  function renderOptions(options: readonly SetTheme[]): ReactElement {
    return (
      <SetThemeOptions
        role="radio"
        setThemes={options}
        selectedSlugs={selectedSlug ? [selectedSlug] : []}
        onPress={handlePress}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('setThemes.pickerTitle')}>
      {favorites.length === 0 ? (
        renderOptions(others)
      ) : (
        <>
          <Field label={t('setThemes.favorites')}>{renderOptions(favorites)}</Field>
          <Field label={t('setThemes.others')}>{renderOptions(others)}</Field>
        </>
      )}
    </Sheet>
  );
}
