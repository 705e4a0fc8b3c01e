import { type ReactElement, useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '~/atoms/forms/SelectField';
import { SetThemePickerSheet } from '~/components/setThemes/SetThemePickerSheet';
import type { BuildDetailsForm } from '~/hooks/capture/useBuildDetailsForm';
import { useOwnProfile } from '~/hooks/useAccount';
import { useSetThemes } from '~/hooks/useSetThemes';
import { enumValues } from '~/store/api';
import { getSetThemeStyle } from '~/styles/setThemes';

type SetThemeFieldProps = Pick<BuildDetailsForm, 'control'>;

export function SetThemeField({ control }: SetThemeFieldProps): ReactElement {
  const { t } = useTranslation('capture');
  const { field, fieldState } = useController({ control, name: 'theme' });
  const { favoriteThemes } = useOwnProfile();
  const { getSetTheme } = useSetThemes();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const setTheme = field.value && { ...getSetTheme(field.value), ...getSetThemeStyle(field.value) };

  // The form focuses its first invalid field, which may be scrolled out of view.
  useImperativeHandle(field.ref, () => ({ focus: () => setIsPickerOpen(true) }));

  return (
    <>
      <SelectField
        label={t('form.theme')}
        value={setTheme?.name}
        placeholder={t('form.themePlaceholder')}
        icon={setTheme?.icon}
        iconTint={setTheme?.color}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <SetThemePickerSheet
        isOpen={isPickerOpen}
        // The slugs are bundled, so the picker works even if the catalogue has never loaded.
        setThemes={enumValues.ThemeSlug.map(getSetTheme)}
        favoriteSlugs={favoriteThemes}
        selectedSlug={field.value}
        onSelect={field.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
