import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '~/components/states/ErrorNotice';
import { HEADER_NOTICE_STYLE } from '~/components/states/Notice';
import { selectHasUnsavedDrafts } from '~/store/drafts/draftSelectors';
import { draftWriteRetryRequested } from '~/store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';

/** Shows, under a screen's header, for as long as the drafts cannot be written to storage. */
export function DraftWriteNotice(): ReactElement | null {
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();

  return useAppSelector(selectHasUnsavedDrafts) ? (
    <ErrorNotice
      title={t('drafts.unsavedTitle')}
      message={t('refusals.notSaved.message')}
      action={{
        label: t('common:actions.retry'),
        onPress: () => dispatch(draftWriteRetryRequested()),
      }}
      style={HEADER_NOTICE_STYLE}
    />
  ) : null;
}
