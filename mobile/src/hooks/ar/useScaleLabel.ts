import { useTranslation } from 'react-i18next';

import { LIFE_SIZE_PERCENT } from '~/utils/ar/arScale';

/** Returns a function that words a scale: "Life size · 100%", "250%". */
export function useScaleLabel(): (percent: number) => string {
  const { t } = useTranslation('ar');

  return (percent) =>
    percent === LIFE_SIZE_PERCENT ? t('scale.lifeSize') : t('scale.percent', { percent });
}
