import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/states/Notice';
import { useAccount } from '~/hooks/useAccount';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import type { Draft } from '~/store/drafts/Draft';
import { getOpenProblem } from '~/utils/capture/draftProblem';

type DraftNoticeProps = { draft: Draft };

/** Names the draft that the Capture tab shows, and says why its upload stopped. */
export function DraftNotice({ draft }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation('capture');
  const getErrorMessage = useErrorMessage();
  const problem = getOpenProblem(draft, useAccount());
  const title = draft.values.title.trim();

  if (problem) {
    const { code } = problem;
    const message =
      code === 'upload_expired'
        ? t('problems.expiredMessage')
        : getErrorMessage({ status: null, code });
    return (
      <Notice
        icon="alert-circle-outline"
        title={t('problems.title', { title })}
        message={message}
      />
    );
  }
  return title === '' ? null : (
    <Notice
      tone="accent"
      icon={draft.replacedBuildId ? 'camera-retake-outline' : 'pencil-outline'}
      title={title}
      message={draft.replacedBuildId ? t('retakeMessage') : t('draftMessage')}
    />
  );
}
