import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { EmptyState, type EmptyStateProps } from '~/components/states/EmptyState';
import type { ArBlockReason } from '~/hooks/ar/useArScreen';

const ARTWORK: Record<ArBlockReason, Pick<EmptyStateProps, 'icon' | 'tone'>> = {
  locked: { icon: 'lock-outline', tone: 'warning' },
  unsupported: { icon: 'cellphone-off', tone: 'textMuted' },
  needs_install: { icon: 'cellphone-arrow-down', tone: 'accent' },
  camera_denied: { icon: 'camera-off-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

type ArBlockedViewProps = { reason: ArBlockReason; onResolve: () => void; onClose: () => void };

export function ArBlockedView({ reason, onResolve, onClose }: ArBlockedViewProps): ReactElement {
  const { t } = useTranslation('ar');

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader backKind="close" onBack={onClose} />
      <EmptyState
        {...ARTWORK[reason]}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{ variant: 'filled', label: t(`${reason}.action`), onPress: onResolve }}
      />
    </Screen>
  );
}
