import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '~/hooks/useAccount';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { OwnBuild, ThemeSlug } from '~/store/api';
import type { Draft, DraftPhoto, DraftProblem } from '~/store/drafts/Draft';
import { selectDrafts } from '~/store/drafts/draftSelectors';
import { selectUploads, type UploadState } from '~/store/drafts/uploadQueueSlice';
import { useAppSelector } from '~/store/hooks';
import { parsePieceCount } from '~/utils/capture/buildDetails';
import { getOpenProblem } from '~/utils/capture/draftProblem';
import { listFilledSlots } from '~/utils/capture/photoSlots';

export type DraftStatus = 'draft' | 'uploading' | 'waiting' | 'problem';

interface StatusSummary {
  status: DraftStatus;
  statusText: string;
  /** The uploaded fraction, from 0 to 1. */
  progress: number;
}

export interface DraftSummary
  extends
    StatusSummary,
    Pick<OwnBuild, 'id' | 'title' | 'setNumber' | 'pieceCount' | 'collectionId' | 'createdAt'> {
  theme: ThemeSlug | null;
  coverPhoto: DraftPhoto | undefined;
  /** In the upload queue: the status is `uploading` or `waiting`. */
  isQueued: boolean;
}

function getProblemLabel(t: TFunction<'capture'>, { code, angle }: DraftProblem): string {
  switch (code) {
    case 'quota_exceeded':
    case 'too_many_photos':
    case 'upload_expired':
    case 'daily_job_limit_reached':
      return t(`problems.label.${code}`);
    default:
      return angle
        ? t('problems.label.photo', { name: t(`slots.name.${angle}`) })
        : t('problems.label.other');
  }
}

function summarizeLocalDraft(
  t: TFunction<'capture'>,
  draft: Draft,
  problem: DraftProblem | null
): StatusSummary {
  if (problem) {
    return { status: 'problem', statusText: getProblemLabel(t, problem), progress: 0 };
  }
  const count = listFilledSlots(draft.photos).length;
  return { status: 'draft', statusText: t('drafts.photoCount', { count }), progress: 0 };
}

function summarizeUpload(
  t: TFunction<'capture'>,
  isOnline: boolean,
  { progress, isInterrupted }: UploadState = { progress: 0, isInterrupted: false }
): StatusSummary {
  if (!isOnline || isInterrupted) {
    const statusText = isOnline ? t('drafts.waitingRetry') : t('drafts.waitingOffline');
    return { status: 'waiting', statusText, progress };
  }
  const statusText = t('drafts.uploading', { percent: Math.floor(progress * 100) });
  return { status: 'uploading', statusText, progress };
}

/** The signed-in account's drafts as lists show them, newest first. */
export function useDraftSummaries(): DraftSummary[] {
  const { t } = useTranslation('capture');
  const account = useAccount();
  const isOnline = useIsOnline();
  const drafts = useAppSelector(selectDrafts);
  const uploads = useAppSelector(selectUploads);

  return useMemo(() => {
    const summaries = drafts.map((draft) => ({
      id: draft.id,
      createdAt: draft.createdAt,
      title: draft.values.title.trim() || t('drafts.untitled'),
      theme: draft.values.theme,
      setNumber: draft.values.setNumber.trim() || null,
      pieceCount: parsePieceCount(draft.values.pieceCount) || null,
      collectionId: draft.values.collectionId,
      coverPhoto: listFilledSlots(draft.photos)[0]?.photo,
      isQueued: draft.submission !== null,
      ...(draft.submission
        ? summarizeUpload(t, isOnline, uploads[draft.id])
        : summarizeLocalDraft(t, draft, getOpenProblem(draft, account))),
    }));
    return summaries.reverse();
  }, [account, drafts, isOnline, t, uploads]);
}
