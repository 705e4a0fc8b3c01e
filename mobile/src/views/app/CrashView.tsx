import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { EmptyState } from '~/components/states/EmptyState';

type CrashViewProps = { onRestart: () => void };

export function CrashView({ onRestart }: CrashViewProps): ReactElement {
  const { t } = useTranslation('errors');

  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="toy-brick-remove-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('crash.restart'),
          icon: 'restart',
          variant: 'filled',
          onPress: onRestart,
        }}
      />
    </Screen>
  );
}
