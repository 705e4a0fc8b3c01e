import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Column, Fill, Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { ProgressBar } from '~/atoms/ProgressBar';
import { PLAN_ICONS } from '~/components/PlanBadge';
import { useManageSubscription } from '~/hooks/billing/useManageSubscription';
import { useAccount } from '~/hooks/useAccount';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import { applyOpacity, darkTheme, palette } from '~/styles/theme';
import { formatDayMonth } from '~/utils/formatTime';

const GLOW_COLORS = { free: palette.violet, builder: palette.cyan, master: darkTheme.colors.gold };
const GLOW_OPACITY = 0.2;

export function PlanCard(): ReactElement {
  const { t } = useTranslation(['settings', 'billing', 'common']);
  const { plan, quota } = useAccount();
  const openPaywall = useOpenPaywall('upgrade');
  const manageSubscription = useManageSubscription();
  const { limit, remaining, resetsAt } = quota;
  const glowColor = GLOW_COLORS[plan.id];

  return (
    <Card $gap="md">
      <LinearGradient
        colors={[applyOpacity(glowColor, 0), applyOpacity(glowColor, GLOW_OPACITY)]}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      <Column>
        <Row $gap="sm">
          <Fill>
            <AppText role="heading" variant="heading">
              {t('plan.title', { plan: t(`common:plans.${plan.id}`) })}
            </AppText>
          </Fill>
          <Icon name={PLAN_ICONS[plan.id].icon} size={28} color={PLAN_ICONS[plan.id].iconColor} />
        </Row>
        <AppText variant="caption" color="textMuted">
          {resetsAt
            ? t('plan.monthUsage', { remaining, limit, date: formatDayMonth(resetsAt) })
            : t('plan.lifetimeUsage', { remaining, limit })}
        </AppText>
      </Column>
      <ProgressBar progress={remaining / limit} label={t('plan.usageLabel')} />
      {plan.id === 'free' ? (
        <Button isCompact label={t('plan.seePlans')} onPress={openPaywall} />
      ) : (
        <Button
          isCompact
          variant="outlined"
          label={t('billing:manage.action')}
          onPress={manageSubscription}
        />
      )}
    </Card>
  );
}
