import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type BuildDetails,
  type BuildDetailsValues,
  createBuildDetailsSchema,
} from '~/utils/capture/buildDetails';

export type BuildDetailsForm = UseFormReturn<BuildDetailsValues, unknown, BuildDetails>;

/** The form state of `BuildDetailsFields`. A field is validated once the user has left it. */
export function useBuildDetailsForm(defaultValues: BuildDetailsValues): BuildDetailsForm {
  const { t } = useTranslation('capture');

  return useForm({
    resolver: zodResolver(createBuildDetailsSchema(t)),
    mode: 'onTouched',
    defaultValues,
  });
}
