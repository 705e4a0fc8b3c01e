import { useAccount } from '~/hooks/useAccount';
import { useListReportsPagesInfiniteQuery } from '~/store/api';

/** The number of builds with an open report. It is 0 while unknown, and for a non-moderator. */
export function useOpenReportCount(): number {
  const { isModerator } = useAccount();
  const { data } = useListReportsPagesInfiniteQuery({ status: 'open' }, { skip: !isModerator });

  return data?.pages.at(-1)?.openCount ?? 0;
}
