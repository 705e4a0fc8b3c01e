import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '~/atoms/Flex';
import { Field } from '~/atoms/forms/Field';
import { RadioCard } from '~/atoms/forms/RadioCard';
import { enumValues, type Visibility } from '~/store/api';
import { COLLECTION_ICONS } from '~/styles/collectionIcons';

type VisibilityFieldProps = { value: Visibility; onChange: (visibility: Visibility) => void };

export function VisibilityField({ value, onChange }: VisibilityFieldProps): ReactElement {
  const { t } = useTranslation('library');
  const label = t('collection.visibilityLabel');

  return (
    <Field label={label}>
      <Column role="radiogroup" aria-label={label} $gap="md">
        {enumValues.Visibility.map((visibility) => (
          <RadioCard
            key={visibility}
            icon={COLLECTION_ICONS[visibility]}
            label={t(`collection.${visibility}`)}
            description={t(`collection.visibilityDescriptions.${visibility}`)}
            isSelected={visibility === value}
            onPress={() => onChange(visibility)}
          />
        ))}
      </Column>
    </Field>
  );
}
