import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { Screen } from '~/components/layout/Screen';
import { EmptyState } from '~/components/states/EmptyState';
import { draftReadRetryRequested, draftReadSkipped } from '~/store/drafts/draftsSlice';
import { useAppDispatch } from '~/store/hooks';

export function DraftReadErrorScreen(): ReactElement {
  const { t } = useTranslation(['errors', 'common']);
  const dispatch = useAppDispatch();

  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="folder-alert-outline"
        tone="danger"
        title={t('draftRead.title')}
        message={t('draftRead.message')}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          variant: 'filled',
          onPress: () => dispatch(draftReadRetryRequested()),
        }}>
        <Button
          variant="text"
          label={t('draftRead.skip')}
          onPress={() => dispatch(draftReadSkipped())}
        />
      </EmptyState>
    </Screen>
  );
}
