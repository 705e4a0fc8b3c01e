import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Button } from '~/atoms/Button';
import { Wordmark } from '~/atoms/brand/Wordmark';
import { Screen } from '~/components/layout/Screen';
import { ErrorState } from '~/components/states/ErrorState';
import { useAccountRequest } from '~/hooks/session/useAccountRequest';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useAppDispatch } from '~/store/hooks';
import { signOut } from '~/store/sessionThunks';
import { spacing } from '~/styles/theme';

/** Shown between a sign-in and the first account response, which decides the next screen. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { error, refresh } = useAccountRequest();

  return (
    <Screen edges={['top', 'bottom']}>
      {error ? (
        <>
          <ErrorState
            title={t('accountLoading.errorTitle')}
            message={getErrorMessage(error)}
            onRetry={refresh}
          />
          <Button
            variant="text"
            label={t('accountLoading.signOut')}
            onPress={() => dispatch(signOut())}
          />
        </>
      ) : (
        <Loading>
          <Wordmark />
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        </Loading>
      )}
    </Screen>
  );
}

const Loading = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xl}px;
`;
