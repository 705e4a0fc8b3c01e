import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from '~/components/states/Notice';

/** Reports a failed action. */
export function ErrorNotice(props: Omit<NoticeProps, 'icon' | 'tone'>): ReactElement {
  return <Notice icon="alert-circle-outline" tone="danger" {...props} />;
}
