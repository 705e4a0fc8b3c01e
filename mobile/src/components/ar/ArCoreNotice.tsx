import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { PressableScale } from '~/atoms/PressableScale';
import { useServices } from '~/contexts/ServicesContext';
import { useOpenWebPage } from '~/hooks/useOpenWebPage';
import { radii, spacing } from '~/styles/theme';

const GOOGLE_PRIVACY_POLICY_URL = 'https://policies.google.com/privacy';

/** The disclosure that ARCore's terms require, in Google's wording. Renders nothing with ARKit. */
export function ArCoreNotice(): ReactElement | null {
  const { t } = useTranslation('ar');
  const { ar } = useServices();
  const openWebPage = useOpenWebPage();

  if (ar.engine !== 'arcore') {
    return null;
  }
  return (
    <Container role="link" onPress={() => openWebPage(GOOGLE_PRIVACY_POLICY_URL)}>
      <AppText variant="small" weight="regular" align="center">
        {`${t('arcoreNotice')} `}
        <AppText variant="small" color="accent">
          {t('arcorePolicy')}
        </AppText>
      </AppText>
    </Container>
  );
}

const Container = styled(PressableScale)`
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.input}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;
