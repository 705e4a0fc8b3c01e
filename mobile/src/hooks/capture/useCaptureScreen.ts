import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type CaptureTips, useCaptureTips } from '~/hooks/capture/useCaptureTips';
import { type PhotoSlots, usePhotoSlots } from '~/hooks/capture/usePhotoSlots';
import { useAccount } from '~/hooks/useAccount';
import type { Angle } from '~/store/api';
import { selectDraftCount } from '~/store/drafts/draftSelectors';
import { useAppSelector } from '~/store/hooks';
import { hasTooManyPhotos } from '~/utils/capture/draftProblem';

type CaptureSheet = { kind: 'slot'; angle: Angle } | { kind: 'drafts' | 'keepPhotos' };

export interface CaptureScreenState {
  slots: PhotoSlots;
  tips: CaptureTips;
  sheet: CaptureSheet | null;
  hasDrafts: boolean;
  closeSheet: () => void;
  openDrafts: () => void;
  openSlot: (angle: Angle) => void;
  openCamera: (angle: Angle) => void;
  openDetails: () => void;
  /** Opens Build details, or first asks which photos to keep. */
  confirmPhotos: () => void;
}

export function useCaptureScreen(): CaptureScreenState {
  const navigation = useNavigation();
  const account = useAccount();
  const slots = usePhotoSlots();
  const tips = useCaptureTips();
  const hasDrafts = useAppSelector(selectDraftCount) > 0;
  const [sheet, setSheet] = useState<CaptureSheet | null>(null);
  const { draft } = slots;

  function openDetails(): void {
    if (draft) {
      navigation.navigate('BuildDetailsForm', { draftId: draft.id });
    }
  }

  return {
    slots,
    tips,
    sheet,
    hasDrafts,
    openDetails,
    closeSheet: () => setSheet(null),
    openDrafts() {
      slots.clearRefusals();
      setSheet({ kind: 'drafts' });
    },
    openSlot: (angle) => tips.runAfterTips(() => setSheet({ kind: 'slot', angle })),
    openCamera: (angle) => tips.runAfterTips(() => navigation.navigate('Camera', { angle })),
    confirmPhotos: () =>
      draft && hasTooManyPhotos(draft, account) ? setSheet({ kind: 'keepPhotos' }) : openDetails(),
  };
}
