import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Field } from '~/atoms/forms/Field';
import type { ProfileForm } from '~/hooks/profile/useProfileForm';
import { enumValues } from '~/store/api';

export function PatternField({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation('profile');
  const { field } = useController({ control, name: 'bannerPattern' });

  return (
    <Field label={t('patterns.label')}>
      <SegmentedControl
        label={t('patterns.label')}
        options={enumValues.BannerPattern.map((value) => ({
          value,
          label: t(`patterns.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
