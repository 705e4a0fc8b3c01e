import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/states/EmptyState';

type ErrorStateProps = {
  onRetry: () => void;
  isRetrying?: boolean;
  /** Selects the offline icon and default text. */
  isOffline?: boolean;
  title?: string;
  message?: string;
};

export function ErrorState({
  onRetry,
  isRetrying,
  isOffline = false,
  title,
  message,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'textMuted' : 'danger'}
      title={title ?? t(isOffline ? 'offline.note' : 'error.title')}
      message={message ?? t(isOffline ? 'offline.message' : 'error.message')}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
