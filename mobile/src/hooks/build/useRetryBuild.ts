import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useToast } from '~/hooks/useToast';
import { useRetryBuildMutation } from '~/store/api';

interface BuildRetry {
  retryBuild: (buildId: string) => Promise<void>;
  isRetrying: boolean;
}

export function useRetryBuild(): BuildRetry {
  const { t } = useTranslation('build');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [sendRetry, { isLoading }] = useRetryBuildMutation();

  return {
    isRetrying: isLoading,
    async retryBuild(buildId) {
      const { error } = await sendRetry({ id: buildId });
      showToast(
        error
          ? { tone: 'error', message: getErrorMessage(error) }
          : { tone: 'info', message: t('failure.retryStarted') }
      );
    },
  };
}
