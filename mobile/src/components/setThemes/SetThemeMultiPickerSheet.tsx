import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';
import { SetThemeOptions } from '~/components/setThemes/SetThemeOptions';
import type { SetTheme, SetThemeSlug } from '~/styles/setThemes';

type SetThemeMultiPickerSheetProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> & {
  setThemes: readonly SetTheme[];
  selectedSlugs: readonly SetThemeSlug[];
  /** Maximum length of `selectedSlugs`. */
  limit: number;
  /** Called on every toggle, so dismissing the sheet keeps the selection. */
  onChange: (slugs: SetThemeSlug[]) => void;
};

export function SetThemeMultiPickerSheet({
  setThemes,
  selectedSlugs,
  limit,
  onChange,
  ...sheetProps
}: SetThemeMultiPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function toggleSlug(slug: SetThemeSlug): void {
    onChange(
      selectedSlugs.includes(slug)
        ? selectedSlugs.filter((selectedSlug) => selectedSlug !== slug)
        : [...selectedSlugs, slug]
    );
  }

  return (
    <Sheet
      {...sheetProps}
      message={t('setThemes.selectionCount', { selected: selectedSlugs.length, limit })}
      footer={<Button label={t('actions.done')} onPress={sheetProps.onClose} />}>
      <SetThemeOptions
        role="checkbox"
        setThemes={setThemes}
        selectedSlugs={selectedSlugs}
        isAtLimit={selectedSlugs.length >= limit}
        onPress={toggleSlug}
      />
    </Sheet>
  );
}
