import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '~/atoms/forms/ControlledTextField';
import { CollectionField } from '~/components/capture/CollectionField';
import { SetThemeField } from '~/components/capture/SetThemeField';
import type { BuildDetailsForm } from '~/hooks/capture/useBuildDetailsForm';
import { inputLimits } from '~/store/api';

type BuildDetailsFieldsProps = Pick<BuildDetailsForm, 'control'>;

/** The fields of a new or an edited build, as children of a FormLayout. */
export function BuildDetailsFields({ control }: BuildDetailsFieldsProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const markOptional = (label: string): string => t('common:form.optionalLabel', { label });

  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        characterLimit={inputLimits.BuildTitle.maxLength}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <SetThemeField control={control} />
      <ControlledTextField
        multiline
        control={control}
        name="description"
        label={markOptional(t('form.description'))}
        placeholder={t('form.descriptionPlaceholder')}
        characterLimit={inputLimits.BuildDescription.maxLength}
      />
      <ControlledTextField
        control={control}
        name="pieceCount"
        label={markOptional(t('form.pieceCount'))}
        inputMode="numeric"
        enterKeyHint="done"
      />
      <ControlledTextField
        control={control}
        name="setNumber"
        label={markOptional(t('form.setNumber'))}
        placeholder={t('form.setNumberPlaceholder')}
        // Set numbers can hold letters and hyphens, as in MOC-1234.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <CollectionField control={control} />
    </>
  );
}
