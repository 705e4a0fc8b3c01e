import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useToast } from '~/hooks/useToast';
import { inputLimits, useResizeBuildMutation, type ResizeBuildApiArg } from '~/store/api';
import { formatNumber } from '~/utils/formatNumber';
import {
  getCentimeters,
  getMaxCentimeters,
  parseCentimeters,
  type BuildDimensions,
} from '~/utils/viewer/dimensions';
import type { DimensionAxis } from '~/viewer/DimensionGuides';

const { minimum: MIN_SIDE_CM, maximum: MAX_SIDE_CM } = inputLimits.BuildSideCm;

type SizeFormValues = { axis: DimensionAxis; lengthText: string };

// Height is the only side that does not depend on which way the build faces.
const DEFAULT_VALUES: SizeFormValues = { axis: 'height', lengthText: '' };

interface BuildSizeForm {
  control: Control<SizeFormValues, unknown, ResizeBuildApiArg['body']>;
  axis: DimensionAxis;
  /** By how much the typed length scales the build; 1 while it is invalid. */
  scaleFactor: number;
  isSaving: boolean;
  saveError: string | undefined;
  selectAxis: (axis: DimensionAxis) => void;
  submitForm: () => void;
}

export function useBuildSizeForm(
  buildId: string,
  dimensions: BuildDimensions,
  onSaved: () => void
): BuildSizeForm {
  const { t } = useTranslation('viewer');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [resizeBuild, { isLoading, error }] = useResizeBuildMutation();

  const schema = z.custom<SizeFormValues>().transform(({ axis, lengthText }, context) => {
    const centimeters = parseCentimeters(lengthText);
    const maxCm = getMaxCentimeters(dimensions, axis, MAX_SIDE_CM);
    if (centimeters !== null && centimeters >= MIN_SIDE_CM && centimeters <= maxCm) {
      return { axis, centimeters };
    }
    const range = { min: formatNumber(MIN_SIDE_CM), max: formatNumber(maxCm) };
    const message = centimeters === null ? t('size.invalid') : t('size.outOfRange', range);
    context.addIssue({ code: 'custom', path: ['lengthText'], message });
    return z.NEVER;
  });
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: DEFAULT_VALUES,
  });
  const [axis, lengthText] = useWatch({ control, name: ['axis', 'lengthText'] });
  const size = schema.safeParse({ axis, lengthText }).data;

  return {
    control,
    axis,
    scaleFactor: size ? size.centimeters / getCentimeters(dimensions, axis) : 1,
    isSaving: isLoading,
    saveError: error && getErrorMessage(error),
    selectAxis(selectedAxis) {
      setValue('axis', selectedAxis);
      clearErrors();
    },
    submitForm: handleSubmit(async (body) => {
      const result = await resizeBuild({ id: buildId, body });
      if (result.data) {
        showToast({ message: t('size.saved') });
        onSaved();
      }
    }),
  };
}
