import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '~/components/overlays/ActionSheet';
import { useScaleLabel } from '~/hooks/ar/useScaleLabel';
import { LIFE_SIZE_PERCENT, SCALE_PRESET_PERCENTS } from '~/utils/ar/arScale';
import { formatNumber } from '~/utils/formatNumber';

type ArScaleSheetProps = {
  isOpen: boolean;
  scalePercent: number;
  /** The build's height at life size. */
  heightCm: number | undefined;
  onSelect: (scalePercent: number) => void;
  onClose: () => void;
};

/** Exact scales, and the way to resize for anyone who cannot pinch. */
export function ArScaleSheet({
  scalePercent,
  heightCm,
  onSelect,
  ...sheetProps
}: ArScaleSheetProps): ReactElement {
  const { t } = useTranslation('ar');
  const getScaleLabel = useScaleLabel();

  const actions = SCALE_PRESET_PERCENTS.map((percent) => ({
    label: getScaleLabel(percent),
    value:
      heightCm === undefined
        ? undefined
        : t('scale.height', { value: formatNumber((heightCm * percent) / LIFE_SIZE_PERCENT) }),
    isSelected: percent === scalePercent,
    onPress: () => onSelect(percent),
  }));

  return <ActionSheet title={t('scale.title')} actions={actions} {...sheetProps} />;
}
