import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Row } from '~/atoms/Flex';
import { Logo } from '~/atoms/brand/Logo';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ScrollLayout } from '~/components/layout/ScrollLayout';
import { AppearanceField } from '~/components/settings/AppearanceField';
import { PlanCard } from '~/components/settings/PlanCard';
import { StaleDataBanner } from '~/components/states/StaleDataBanner';
import { useAccountRequest } from '~/hooks/session/useAccountRequest';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { RootScreenProps } from '~/navigation/routes';
import { APP_VERSION } from '~/utils/appVersion';
import { AccountSection } from '~/views/settings/AccountSection';
import { SettingsLinksSection } from '~/views/settings/SettingsLinksSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { error, isRefreshing, refresh } = useAccountRequest();
  const isOnline = useIsOnline();

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <StaleDataBanner isOffline={!isOnline} hasError={error !== undefined} onRetry={refresh} />
      <ScrollLayout isRefreshing={isRefreshing} onRefresh={refresh}>
        <PlanCard />
        <AppearanceField />
        <SettingsLinksSection />
        <AccountSection />
        <Version $gap="xs">
          <Logo size={26} />
          <AppText variant="caption" color="textMuted">
            {t('version', { version: APP_VERSION })}
          </AppText>
        </Version>
      </ScrollLayout>
    </Screen>
  );
}

const Version = styled(Row)`
  justify-content: center;
`;
