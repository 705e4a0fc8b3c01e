import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/contexts/ServicesContext';
import { useReportFailure } from '~/hooks/useReportFailure';
import { useToast } from '~/hooks/useToast';
import type { SharedLink } from '~/services/sharing/SharingService';

interface LinkActions {
  copyLink: () => void;
  shareLink: () => void;
}

export function useLinkActions(link: SharedLink): LinkActions {
  const { t } = useTranslation('sharing');
  const { sharing } = useServices();
  const { showToast } = useToast();
  const reportFailure = useReportFailure();

  return {
    copyLink: () =>
      setStringAsync(link.url).then(
        () => showToast({ message: t('sheet.copied') }),
        (error) => reportFailure(error, t('sheet.copyFailed'))
      ),
    shareLink: () =>
      sharing.shareLink(link).catch((error) => reportFailure(error, t('sheet.shareFailed'))),
  };
}
