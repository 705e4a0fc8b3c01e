import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type NoticeProps } from '~/components/states/Notice';

type RetryNoteProps = Partial<Pick<NoticeProps, 'message' | 'style'>> & { onRetry: () => void };

/** Reports a failed request while cached data stays on screen. */
export function RetryNote({ message, onRetry, style }: RetryNoteProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      icon="alert-circle-outline"
      message={message ?? t('staleData')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
