import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/contexts/ServicesContext';
import { useAccount } from '~/hooks/useAccount';
import { useReportFailure } from '~/hooks/useReportFailure';
import type { SourcePhoto } from '~/services/photos/PhotoService';
import type { Angle } from '~/store/api';
import type { Draft } from '~/store/drafts/Draft';
import { selectActiveDraft } from '~/store/drafts/draftSelectors';
import { addPhoto, getOrStartActiveDraft } from '~/store/drafts/draftThunks';
import { photosRemoved, photosSwapped } from '~/store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import type { PhotoRefusal } from '~/utils/capture/photoRules';
import { listAnglesToFill, listSlotAngles } from '~/utils/capture/photoSlots';

export type SlotRefusal = PhotoRefusal & { angle: Angle };

export interface PhotoSlots {
  /** Undefined until the first photo of a new build is added. */
  draft: Draft | undefined;
  photos: Draft['photos'];
  angles: Angle[];
  /** The slots whose photos are being picked or compressed. */
  importingAngles: Angle[];
  isImporting: boolean;
  /** From the last import. */
  refusals: SlotRefusal[];
  getAnglesToFill: (firstAngle: Angle) => Angle[];
  /** Fills `firstAngle` and then the empty slots. Resolves to the angles that got a photo. */
  importPhotos: (firstAngle: Angle, sources: SourcePhoto[]) => Promise<Angle[]>;
  /** The same, with photos from the gallery. */
  pickPhotos: (firstAngle: Angle) => Promise<Angle[]>;
  removePhoto: (angle: Angle) => void;
  swapPhotos: (firstAngle: Angle, secondAngle: Angle) => void;
  clearRefusals: () => void;
}

/** The active draft's slots on the account's plan, for the Capture tab and the camera. */
export function usePhotoSlots(): PhotoSlots {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const services = useServices();
  const reportFailure = useReportFailure();
  const { maxPhotoCount } = useAccount().plan;
  const draft = useAppSelector(selectActiveDraft);
  const [importingAngles, setImportingAngles] = useState<Angle[]>([]);
  const [refusals, setRefusals] = useState<SlotRefusal[]>([]);
  const photos = draft?.photos ?? {};

  const getAnglesToFill = (angle: Angle): Angle[] => listAnglesToFill(photos, maxPhotoCount, angle);
  const clearRefusals = useCallback(() => setRefusals([]), []);
  useFocusEffect(useCallback(() => clearRefusals, [clearRefusals]));

  async function importPhotos(firstAngle: Angle, sources: SourcePhoto[]): Promise<Angle[]> {
    const imports = getAnglesToFill(firstAngle).flatMap((angle, index) =>
      sources[index] ? [{ angle, source: sources[index] }] : []
    );
    // The user can open another draft before the last photo is done.
    const targetDraft = dispatch(getOrStartActiveDraft());
    const addedAngles: Angle[] = [];
    clearRefusals();
    setImportingAngles(imports.map(({ angle }) => angle));
    // One at a time, because each holds a full-size bitmap.
    for (const { angle, source } of imports) {
      const refusal = await dispatch(addPhoto(targetDraft, angle, source));
      if (refusal) {
        setRefusals((previousRefusals) => [...previousRefusals, { ...refusal, angle }]);
      } else {
        addedAngles.push(angle);
      }
      setImportingAngles((angles) => angles.slice(1));
    }
    return addedAngles;
  }

  async function pickPhotos(firstAngle: Angle): Promise<Angle[]> {
    // The picker closes before it has downloaded a cloud photo, which can take many seconds.
    setImportingAngles([firstAngle]);
    try {
      const sources = await services.photos.pickPhotos(getAnglesToFill(firstAngle).length);
      return await importPhotos(firstAngle, sources);
    } catch (error) {
      reportFailure(error, t('slots.pickFailed'));
      return [];
    } finally {
      setImportingAngles([]);
    }
  }

  return {
    draft,
    photos,
    angles: listSlotAngles(photos, maxPhotoCount),
    importingAngles,
    isImporting: importingAngles.length > 0,
    refusals,
    getAnglesToFill,
    importPhotos,
    pickPhotos,
    removePhoto: (angle) =>
      draft && dispatch(photosRemoved({ draftId: draft.id, angles: [angle] })),
    swapPhotos: (...angles) => draft && dispatch(photosSwapped({ draftId: draft.id, angles })),
    clearRefusals,
  };
}
