import { useEffect } from 'react';

import { useErrorMessage } from '~/hooks/useErrorMessage';
import type { BuildParams } from '~/navigation/routes';
import { useCreateShareLinkMutation, type ShareLink } from '~/store/api';

interface BuildLink {
  link: ShareLink | undefined;
  errorMessage: string | undefined;
  retry: () => void;
}

/** Requests the build's link on mount. `scalePercent` makes it open in AR at that scale. */
export function useBuildLink(
  { buildId, linkToken }: BuildParams,
  scalePercent?: number
): BuildLink {
  const getErrorMessage = useErrorMessage();
  const [createShareLink, { data, error }] = useCreateShareLinkMutation();
  const query = scalePercent === undefined ? '' : `?ar=${scalePercent}`;

  useEffect(() => {
    void createShareLink({ id: buildId, linkToken });
  }, [buildId, createShareLink, linkToken]);

  return {
    link: data && { ...data, url: `${data.url}${query}` },
    errorMessage: error && getErrorMessage(error),
    retry: () => createShareLink({ id: buildId, linkToken }),
  };
}
