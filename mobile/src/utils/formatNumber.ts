import { LOCALE } from '~/i18n';

const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 1 });

/** Groups thousands and rounds to at most one decimal: "4,210", "14.5". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}
