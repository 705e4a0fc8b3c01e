import { useState } from 'react';

import { useOpenReportCount } from '~/hooks/moderation/useOpenReportCount';
import { getPageItems, type PagedListState, usePagedList } from '~/hooks/usePagedList';
import { type ReportedBuild, useListReportsPagesInfiniteQuery } from '~/store/api';

type QueueStatus = 'open' | 'hidden';

interface ModerationQueue {
  status: QueueStatus;
  setStatus: (status: QueueStatus) => void;
  list: PagedListState<ReportedBuild>;
  openCount: number;
}

export function useModerationQueue(): ModerationQueue {
  const [status, setStatus] = useState<QueueStatus>('open');
  const list = usePagedList(useListReportsPagesInfiniteQuery({ status }), getPageItems);

  return { status, setStatus, list, openCount: useOpenReportCount() };
}
