import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/states/EmptyState';

type NotFoundStateProps = { onBack: () => void; title?: string; message?: string };

export function NotFoundState({ onBack, title, message }: NotFoundStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cube-off-outline"
      tone="textMuted"
      title={title ?? t('notFound.title')}
      message={message ?? t('notFound.message')}
      action={{ label: t('actions.goBack'), onPress: onBack }}
    />
  );
}
