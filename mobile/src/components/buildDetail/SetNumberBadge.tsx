import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/atoms/Badge';

type SetNumberBadgeProps = { setNumber: string };

export function SetNumberBadge({ setNumber }: SetNumberBadgeProps): ReactElement {
  const { t } = useTranslation('build');

  return (
    <Badge
      icon="package-variant-closed"
      iconColor="textMuted"
      label={t('details.setNumber', { setNumber })}
    />
  );
}
