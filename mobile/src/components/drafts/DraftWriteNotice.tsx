import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/states/Notice';
import { selectHasUnsavedDrafts } from '~/store/drafts/draftSelectors';
import { draftWriteRetryRequested } from '~/store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { spacing } from '~/styles/theme';

/** Shows, under a screen's header, for as long as the drafts cannot be written to storage. */
export function DraftWriteNotice(): ReactElement | null {
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();

  return useAppSelector(selectHasUnsavedDrafts) ? (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t('drafts.unsavedTitle')}
      message={t('refusals.notSaved.message')}
      action={{
        label: t('common:actions.retry'),
        onPress: () => dispatch(draftWriteRetryRequested()),
      }}
      style={{ marginHorizontal: spacing.screen, marginBottom: spacing.sm }}
    />
  ) : null;
}
