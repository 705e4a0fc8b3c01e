import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { ControlledTextField } from '~/atoms/forms/ControlledTextField';
import { CollectionField } from '~/components/capture/CollectionField';
import { SetThemeField } from '~/components/capture/SetThemeField';
import type { BuildDetailsForm } from '~/hooks/capture/useBuildDetailsForm';
import { inputLimits } from '~/store/api';
import { spacing } from '~/styles/theme';

/** In points at 100 % text size. Two fields share a row only where their labels fit. */
const MIN_FIELD_WIDTH = 150;

type BuildDetailsFieldsProps = Pick<BuildDetailsForm, 'control'>;

/** The fields of a new or an edited build, as children of a FormLayout. */
export function BuildDetailsFields({ control }: BuildDetailsFieldsProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexBasis: MIN_FIELD_WIDTH * fontScale };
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
      <FieldRow>
        <FieldCell style={cellStyle}>
          <ControlledTextField
            control={control}
            name="pieceCount"
            label={markOptional(t('form.pieceCount'))}
            inputMode="numeric"
            enterKeyHint="done"
          />
        </FieldCell>
        <FieldCell style={cellStyle}>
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
        </FieldCell>
      </FieldRow>
      <CollectionField control={control} />
    </>
  );
}

const FieldRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.lg}px;
`;

const FieldCell = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;
