import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/states/Notice';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import type { SaveError } from '~/hooks/profile/useProfileForm';
import { useIsOnline } from '~/hooks/useIsOnline';
import { spacing } from '~/styles/theme';

const MARGINS = { marginHorizontal: spacing.screen, marginBottom: spacing.sm };

type SaveNoticeProps = { error: SaveError | undefined };

/** Says why the profile cannot be, or was not, saved. It goes under the header. */
export function SaveNotice({ error }: SaveNoticeProps): ReactElement | null {
  const { t } = useTranslation('profile');

  if (!useIsOnline()) {
    return <OfflineBanner message={t('editor.offline')} style={MARGINS} />;
  }
  return error === undefined ? null : (
    <Notice icon="alert-circle-outline" tone="danger" {...error} style={MARGINS} />
  );
}
