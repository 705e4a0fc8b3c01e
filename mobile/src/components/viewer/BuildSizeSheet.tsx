import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { Fill, Row } from '~/atoms/Flex';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Stat } from '~/atoms/Stat';
import { ControlledTextField } from '~/atoms/forms/ControlledTextField';
import { Sheet } from '~/components/overlays/Sheet';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useBuildSizeForm } from '~/hooks/viewer/useBuildSizeForm';
import type { Build } from '~/store/api';
import { formatNumber } from '~/utils/formatNumber';
import { getCentimeters, type BuildDimensions } from '~/utils/viewer/dimensions';
import { DIMENSION_AXES } from '~/viewer/DimensionGuides';

type BuildSizeSheetProps = { build: Build; isOpen: boolean; onClose: () => void };

/** Lets the owner of a ready build correct its size by typing the length of one side. */
export function BuildSizeSheet({
  build,
  isOpen,
  onClose,
}: BuildSizeSheetProps): ReactElement | null {
  const { t } = useTranslation('viewer');

  return (
    build.dimensions && (
      <Sheet
        isLocked
        isOpen={isOpen}
        title={t('size.title')}
        message={t('size.message')}
        onClose={onClose}>
        <SizeForm buildId={build.id} dimensions={build.dimensions} onClose={onClose} />
      </Sheet>
    )
  );
}

type SizeFormProps = { buildId: string; dimensions: BuildDimensions; onClose: () => void };

function SizeForm({ buildId, dimensions, onClose }: SizeFormProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const form = useBuildSizeForm(buildId, dimensions, onClose);

  return (
    <>
      <SegmentedControl
        label={t('size.axisLabel')}
        options={DIMENSION_AXES.map((axis) => ({ value: axis, label: t(`dimensions.${axis}`) }))}
        value={form.axis}
        onChange={form.selectAxis}
      />
      <ControlledTextField
        control={form.control}
        name="lengthText"
        label={t('size.fieldLabel', { axis: t(`dimensions.${form.axis}`) })}
        hint={t(`size.hints.${form.axis}`)}
        placeholder={formatNumber(getCentimeters(dimensions, form.axis))}
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={() => form.submitForm()}
      />
      <Row $gap="sm">
        {DIMENSION_AXES.map((axis) => (
          <Stat
            key={axis}
            label={t(`dimensions.${axis}`)}
            value={t('dimensions.centimeters', {
              value: formatNumber(getCentimeters(dimensions, axis) * form.scaleFactor),
            })}
          />
        ))}
      </Row>
      {form.saveError !== undefined && <ErrorNotice message={form.saveError} />}
      <Row $gap="sm">
        <Fill>
          <Button variant="neutral" label={t('common:actions.cancel')} onPress={onClose} />
        </Fill>
        <Fill>
          <Button label={t('size.save')} isLoading={form.isSaving} onPress={form.submitForm} />
        </Fill>
      </Row>
    </>
  );
}
