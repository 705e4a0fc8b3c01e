import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type NoticeProps } from '~/components/states/Notice';

type OfflineBannerProps = Partial<Pick<NoticeProps, 'message' | 'style'>>;

export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      icon="cloud-off-outline"
      title={t('offline.bannerTitle')}
      message={message ?? t('offline.bannerMessage')}
      style={style}
    />
  );
}
