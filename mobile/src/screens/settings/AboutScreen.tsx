import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { cardSurface } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { Wordmark } from '~/atoms/brand/Wordmark';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { ListRow } from '~/atoms/lists/ListRow';
import { ArCoreNotice } from '~/components/ar/ArCoreNotice';
import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ScrollLayout } from '~/components/layout/ScrollLayout';
import { IllustrationCredits } from '~/components/settings/IllustrationCredits';
import { useOpenServerPage } from '~/hooks/useOpenServerPage';
import type { RootScreenProps } from '~/navigation/routes';
import { palette, spacing } from '~/styles/theme';
import { APP_VERSION } from '~/utils/appVersion';

const PAGE_LINKS = [
  { page: 'support', icon: 'lifebuoy' },
  { page: 'terms', icon: 'file-document-outline' },
  { page: 'privacy', icon: 'shield-lock-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation('settings');
  const openServerPage = useOpenServerPage();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} onBack={navigation.goBack} />
      <ScrollLayout>
        <Brand color={palette.violet} hasFloorShadow={false}>
          <Wordmark />
          <AppText variant="caption">{t('about.version', { version: APP_VERSION })}</AppText>
        </Brand>
        <ListGroup>
          {PAGE_LINKS.map(({ page, icon }) => (
            <ListRow
              key={page}
              role="link"
              icon={icon}
              label={t(`about.${page}`)}
              accessory={<Icon name="open-in-new" size={18} color="textMuted" />}
              onPress={() => openServerPage(page)}
            />
          ))}
          <ListRow
            icon="code-tags"
            label={t('licenses.label')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <IllustrationCredits />
        <AppText variant="caption" color="textMuted">
          {t('about.independence')}
        </AppText>
        <ArCoreNotice />
      </ScrollLayout>
    </Screen>
  );
}

const Brand = styled(BuildBackdrop)`
  ${cardSurface}
  align-items: center;
  padding: ${spacing.xl}px 0;
`;
