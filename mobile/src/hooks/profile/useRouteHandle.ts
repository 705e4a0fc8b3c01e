import { useState } from 'react';

import { useOwnProfile } from '~/hooks/useAccount';
import { normalizeHandle } from '~/utils/profile/handles';

/** If a route was opened with the user's own handle, the result follows later changes to it. */
export function useRouteHandle(routeHandle: string): { handle: string; isOwn: boolean } {
  const ownHandle = useOwnProfile().handle;
  const handle = normalizeHandle(routeHandle);
  const [isOwn] = useState(handle === ownHandle);

  return { handle: isOwn ? ownHandle : handle, isOwn };
}
