import { useTranslation } from 'react-i18next';

import type { PlanDefinition } from '~/store/api';

const ROW_NAMES = ['models', 'photos', 'meshQuality', 'arAndExport', 'priority'] as const;

export type PlanRowName = (typeof ROW_NAMES)[number];

/** A boolean says whether the plan includes the feature. */
export type PlanCellValue = string | boolean;

interface PlanRow {
  name: PlanRowName;
  label: string;
  /** One for each plan. */
  values: PlanCellValue[];
  /** The whole row as a sentence. */
  accessibilityLabel: string;
}

/** The rows of the plan comparison. */
export function usePlanRows(plans: PlanDefinition[]): PlanRow[] {
  const { t } = useTranslation(['billing', 'build', 'common']);

  function getValue(rowName: PlanRowName, plan: PlanDefinition): PlanCellValue {
    switch (rowName) {
      case 'models':
        return t(`table.modelLimits.${plan.quotaPeriod}`, { limit: plan.modelLimit });
      case 'photos':
        return String(plan.maxPhotoCount);
      case 'meshQuality':
        return t(`build:details.qualities.${plan.meshQuality}`);
      case 'arAndExport':
        return plan.hasAr && plan.hasExport;
      case 'priority':
        return plan.hasPriority;
    }
  }

  function describeValue(rowName: PlanRowName, plan: PlanDefinition): string {
    if (rowName === 'models') {
      return t(`table.modelLimitLabels.${plan.quotaPeriod}`, { limit: plan.modelLimit });
    }
    const value = getValue(rowName, plan);
    return typeof value === 'string' ? value : t(value ? 'table.included' : 'table.notIncluded');
  }

  return ROW_NAMES.map((name) => {
    const label = t(`table.rows.${name}`);
    const descriptions = plans.map(
      (plan) => `${t(`common:plans.${plan.id}`)}: ${describeValue(name, plan)}`
    );
    return {
      name,
      label,
      values: plans.map((plan) => getValue(name, plan)),
      accessibilityLabel: [label, ...descriptions].join('. '),
    };
  });
}
