import { useDebouncedValue } from '~/hooks/forms/useDebouncedValue';
import { type HandleAvailability, inputLimits, useCheckHandleQuery } from '~/store/api';
import { isValidHandle } from '~/utils/profile/handles';

/** `unknown` means that the check failed; saving checks the handle again. */
export type HandleStatus =
  HandleAvailability['status'] | 'incomplete' | 'unchanged' | 'checking' | 'unknown';

/** Checks a normalized `handle` while it is typed. `savedHandle` is absent during Profile setup. */
export function useHandleStatus(handle: string, savedHandle?: string): HandleStatus {
  const isTyping = useDebouncedValue(handle) !== handle;
  const isValid = isValidHandle(handle);
  const { currentData, isFetching, isError } = useCheckHandleQuery(
    { handle },
    { skip: isTyping || !isValid || handle === savedHandle, refetchOnMountOrArgChange: true }
  );

  if (handle === savedHandle) {
    return 'unchanged';
  }
  if (!isValid) {
    return handle.length < inputLimits.Handle.minLength ? 'incomplete' : 'invalid';
  }
  if (isTyping || isFetching) {
    return 'checking';
  }
  return isError ? 'unknown' : (currentData?.status ?? 'checking');
}
