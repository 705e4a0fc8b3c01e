import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/hooks/useToast';

/** Returns a function that opens the store's subscription page, or says where to find it. */
export function useManageSubscription(): () => void {
  const { t } = useTranslation('billing');
  const { billing, crashReporting } = useServices();
  const { showToast } = useToast();

  const showDirections = (): void => showToast({ tone: 'info', message: t('manage.directions') });

  return () => {
    const url = billing.manageUrl();
    if (url === null) {
      showDirections();
      return;
    }
    Linking.openURL(url).catch((error: unknown) => {
      crashReporting.reportError(error);
      showDirections();
    });
  };
}
