import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '~/components/states/ErrorNotice';
import { HEADER_NOTICE_STYLE } from '~/components/states/Notice';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import type { SaveError } from '~/hooks/profile/useProfileForm';
import { useIsOnline } from '~/hooks/useIsOnline';

type SaveNoticeProps = { error: SaveError | undefined };

/** Says why the profile cannot be, or was not, saved. It goes under the header. */
export function SaveNotice({ error }: SaveNoticeProps): ReactElement | null {
  const { t } = useTranslation('profile');

  if (!useIsOnline()) {
    return <OfflineBanner message={t('editor.offline')} style={HEADER_NOTICE_STYLE} />;
  }
  return error === undefined ? null : <ErrorNotice {...error} style={HEADER_NOTICE_STYLE} />;
}
