import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '~/components/overlays/ActionSheet';
import { useIsOnline } from '~/hooks/useIsOnline';

type BuildMenuSheetProps = { title: string; actions: SheetAction[]; onClose: () => void };

export function BuildMenuSheet(props: BuildMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return <ActionSheet isOpen message={isOnline ? undefined : t('offline.note')} {...props} />;
}
