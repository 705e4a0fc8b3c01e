import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Field } from '~/atoms/forms/Field';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectAppearance, setAppearance } from '~/store/preferencesSlice';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceField(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);

  return (
    <Field label={t('label')}>
      <SegmentedControl
        label={t('label')}
        options={APPEARANCES.map((value) => ({ value, label: t(`options.${value}`) }))}
        value={appearance}
        onChange={(value) => dispatch(setAppearance(value))}
      />
    </Field>
  );
}
