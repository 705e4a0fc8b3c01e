import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/atoms/lists/ListRow';
import { SetThemeMultiPickerSheet } from '~/components/setThemes/SetThemeMultiPickerSheet';
import type { ProfileForm } from '~/hooks/profile/useProfileForm';
import { useSetThemes } from '~/hooks/useSetThemes';
import { enumValues, inputLimits } from '~/store/api';

export function FavoriteThemesRow({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation('profile');
  const { getSetTheme } = useSetThemes();
  const { field } = useController({ control, name: 'favoriteThemes' });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="shape-outline"
        label={t('editor.favoriteThemes')}
        value={t('editor.selectionCount', { count: field.value.length })}
        onPress={() => setIsOpen(true)}
      />
      <SetThemeMultiPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('editor.favoriteThemes')}
        setThemes={enumValues.ThemeSlug.map(getSetTheme)}
        selectedSlugs={field.value}
        limit={inputLimits.FavoriteThemes.maxItems}
        onChange={field.onChange}
      />
    </>
  );
}
