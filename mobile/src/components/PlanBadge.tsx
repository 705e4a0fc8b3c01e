import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/atoms/Badge';

export const PLAN_ICONS = {
  free: { icon: 'cube-outline', iconColor: 'textMuted' },
  builder: { icon: 'hammer-wrench', iconColor: 'accent' },
  master: { icon: 'crown', iconColor: 'gold' },
} as const;

type PlanBadgeProps = { plan: keyof typeof PLAN_ICONS };

export function PlanBadge({ plan }: PlanBadgeProps): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`plans.${plan}`)} {...PLAN_ICONS[plan]} />;
}
