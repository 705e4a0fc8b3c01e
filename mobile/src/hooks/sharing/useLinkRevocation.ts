import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useToast } from '~/hooks/useToast';
import { useRevokeShareLinkMutation } from '~/store/api';

interface LinkRevocation {
  isRevoking: boolean;
  errorMessage: string | undefined;
  revokeLink: () => void;
}

export function useLinkRevocation(buildId: string, onRevoked: () => void): LinkRevocation {
  const { t } = useTranslation('sharing');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [revokeShareLink, { isLoading, error }] = useRevokeShareLinkMutation();

  async function revokeLink(): Promise<void> {
    const result = await revokeShareLink({ id: buildId });
    if (!result.error) {
      showToast({ message: t('revoke.done') });
      onRevoked();
    }
  }

  return { isRevoking: isLoading, errorMessage: error && getErrorMessage(error), revokeLink };
}
