import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '~/components/states/EmptyState';

type NotFoundStateProps = Partial<Pick<EmptyStateProps, 'icon' | 'title' | 'message'>> & {
  onBack: () => void;
};

export function NotFoundState({
  onBack,
  icon = 'cube-off-outline',
  title,
  message,
}: NotFoundStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={icon}
      tone="textMuted"
      title={title ?? t('notFound.title')}
      message={message ?? t('notFound.message')}
      action={{ label: t('actions.goBack'), onPress: onBack }}
    />
  );
}
