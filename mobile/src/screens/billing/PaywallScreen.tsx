import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { QueryErrorState } from '~/components/states/QueryErrorState';
import { usePaywall } from '~/hooks/billing/usePaywall';
import type { RootScreenProps } from '~/navigation/routes';
import { PaywallView } from '~/views/billing/PaywallView';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('billing');
  const paywall = usePaywall();
  const { plansQuery } = paywall;

  if (plansQuery.error && !plansQuery.data) {
    return (
      <Screen edges={['top', 'bottom']}>
        <ScreenHeader title={t('headerTitle')} backKind="close" onBack={navigation.goBack} />
        <QueryErrorState query={plansQuery} offlineMessage={t('store.offlineWithoutPlans')} />
      </Screen>
    );
  }
  return <PaywallView paywall={paywall} reason={route.params.reason} onClose={navigation.goBack} />;
}
