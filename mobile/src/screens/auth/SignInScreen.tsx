import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Wordmark } from '~/atoms/brand/Wordmark';
import { Screen } from '~/components/layout/Screen';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { Notice } from '~/components/states/Notice';
import { useSignIn } from '~/hooks/session/useSignIn';
import { useIsOnline } from '~/hooks/useIsOnline';
import { spacing } from '~/styles/theme';
import { LegalNote } from '~/views/auth/LegalNote';
import { SignInArtwork } from '~/views/auth/SignInArtwork';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'errors', 'settings']);
  const { isSigningIn, notice, startSignIn } = useSignIn();
  const isOnline = useIsOnline();

  return (
    <Screen edges={['bottom']}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <SignInArtwork />
        <Introduction>
          <Wordmark />
          <AppText role="heading" variant="heading" align="center">
            {t('signIn.headline')}
          </AppText>
          <Description color="textMuted" align="center">
            {t('signIn.description')}
          </Description>
        </Introduction>
        <Actions>
          {!isOnline && (
            <Notice
              icon="cloud-off-outline"
              title={t('common:offline.bannerTitle')}
              message={t('signIn.offline')}
            />
          )}
          {notice === 'accountDeleted' && (
            <Notice
              tone="success"
              icon="check-circle-outline"
              message={t('settings:deleteAccount.done')}
            />
          )}
          {isOnline && notice === 'failed' && (
            <ErrorNotice message={t('errors:api.sign_in_failed')} />
          )}
          <Button
            label={t('signIn.button')}
            isLoading={isSigningIn}
            isDisabled={!isOnline}
            onPress={startSignIn}
          />
          <LegalNote />
        </Actions>
      </ScrollView>
    </Screen>
  );
}

const Introduction = styled.View`
  flex-grow: 1;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.screen}px;
`;

const Description = styled(AppText)`
  max-width: 310px;
`;

const Actions = styled.View`
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px ${spacing.screen}px ${spacing.md}px;
`;
