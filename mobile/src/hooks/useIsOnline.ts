import { useAppSelector } from '~/store/hooks';
import { selectIsOnline } from '~/store/networkSlice';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
