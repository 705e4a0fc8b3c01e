import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow } from '~/atoms/lists/ListRow';
import { useManageSubscription } from '~/hooks/billing/useManageSubscription';
import { useRestorePurchases } from '~/hooks/billing/useRestorePurchases';
import { useOpenReportCount } from '~/hooks/moderation/useOpenReportCount';
import { useAccount } from '~/hooks/useAccount';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import { formatNumber } from '~/utils/formatNumber';

export function SettingsLinksSection(): ReactElement {
  const { t } = useTranslation(['settings', 'billing', 'moderation']);
  const { navigate } = useNavigation();
  const { plan, isModerator } = useAccount();
  const { isRestoring, startRestore } = useRestorePurchases();
  const manageSubscription = useManageSubscription();
  const openPaywall = useOpenPaywall('upgrade');
  const openReportCount = useOpenReportCount();

  return (
    <ListGroup>
      {/* PlanCard has the other of these two actions. */}
      {plan.id === 'free' ? (
        <ListRow
          icon="credit-card-outline"
          label={t('billing:manage.action')}
          onPress={manageSubscription}
        />
      ) : (
        <ListRow icon="crown-outline" label={t('plan.comparePlans')} onPress={openPaywall} />
      )}
      <ListRow
        icon="restore"
        label={t('billing:restore.action')}
        isLoading={isRestoring}
        onPress={startRestore}
      />
      <ListRow
        icon="account-cancel-outline"
        label={t('blocked.title')}
        onPress={() => navigate('BlockedBuilders')}
      />
      {isModerator && (
        <ListRow
          icon="shield-check-outline"
          label={t('moderation:title')}
          value={openReportCount > 0 ? formatNumber(openReportCount) : undefined}
          onPress={() => navigate('ModerationQueue')}
        />
      )}
      <ListRow
        icon="information-outline"
        label={t('about.row')}
        onPress={() => navigate('About')}
      />
    </ListGroup>
  );
}
