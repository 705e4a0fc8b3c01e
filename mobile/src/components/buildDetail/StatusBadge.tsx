import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/atoms/Badge';

const STATUS_ICONS = {
  uploading: { icon: 'cloud-upload-outline', iconColor: 'accent' },
  queued: { icon: 'progress-clock', iconColor: 'accent' },
  processing: { icon: 'progress-clock', iconColor: 'accent' },
  ready: { icon: 'check-circle', iconColor: 'success' },
  failed: { icon: 'alert-circle', iconColor: 'danger' },
  hidden: { icon: 'eye-off', iconColor: 'warning' },
  published: { icon: 'earth', iconColor: 'text' },
} as const;

type StatusBadgeProps = { status: keyof typeof STATUS_ICONS; isIconOnly?: boolean };

export function StatusBadge({ status, isIconOnly }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation('build');

  return <Badge label={t(`status.${status}`)} isIconOnly={isIconOnly} {...STATUS_ICONS[status]} />;
}
