import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ErrorState } from '~/components/states/ErrorState';
import { NotFoundState } from '~/components/states/NotFoundState';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { ModelFallbackState } from '~/hooks/viewer/useViewerScreen';

type ModelErrorViewProps = {
  state: Exclude<ModelFallbackState, { status: 'loading' }>;
  onClose: () => void;
};

export function ModelErrorView({ state, onClose }: ModelErrorViewProps): ReactElement {
  const { t } = useTranslation('viewer');
  const isOnline = useIsOnline();
  const errorText = isOnline
    ? { title: t('failure.title') }
    : { message: t('failure.offlineMessage') };

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader backKind="close" onBack={onClose} />
      {state.status === 'notFound' ? (
        <NotFoundState title={t('failure.notFoundTitle')} onBack={onClose} />
      ) : (
        <ErrorState {...errorText} isOffline={!isOnline} onRetry={state.retry} />
      )}
    </Screen>
  );
}
