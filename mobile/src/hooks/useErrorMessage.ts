import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '~/store/api';

/** Returns a function that words a query's error, or anything caught from `unwrap()`, for users. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  // The second key covers a code that the server added after this release.
  return useCallback((error) => t([`api.${toApiError(error).code}`, 'api.unknown_error']), [t]);
}
