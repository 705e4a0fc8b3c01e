import { type Angle, enumValues } from '~/store/api';

type Slots<Photo> = Partial<Record<Angle, Photo>>;

export const REQUIRED_ANGLES: readonly Angle[] = ['front', 'back'];

export function listFilledSlots<Photo>(photos: Slots<Photo>): { angle: Angle; photo: Photo }[] {
  return enumValues.Angle.flatMap((angle) => {
    const photo = photos[angle];
    return photo ? [{ angle, photo }] : [];
  });
}

export function listFilledAngles(photos: Slots<unknown>): Angle[] {
  return listFilledSlots(photos).map(({ angle }) => angle);
}

/** The first required slot that is empty. */
export function findMissingAngle(photos: Slots<unknown>): Angle | undefined {
  return REQUIRED_ANGLES.find((angle) => !photos[angle]);
}

/**
 * The slots to show: the required ones, every filled one, and empty ones up to `maxPhotoCount`.
 * After a downgrade the result can be longer than `maxPhotoCount`.
 */
export function listSlotAngles(photos: Slots<unknown>, maxPhotoCount: number): Angle[] {
  const angles = new Set([...REQUIRED_ANGLES, ...listFilledAngles(photos)]);
  for (const angle of enumValues.Angle) {
    if (angles.size < maxPhotoCount) {
      angles.add(angle);
    }
  }
  return enumValues.Angle.filter((angle) => angles.has(angle));
}

/** The order in which the camera and the gallery fill slots: `firstAngle`, then the empty ones. */
export function listAnglesToFill(
  photos: Slots<unknown>,
  maxPhotoCount: number,
  firstAngle: Angle
): Angle[] {
  const emptyAngles = listSlotAngles(photos, maxPhotoCount).filter((angle) => !photos[angle]);
  return [...new Set([firstAngle, ...emptyAngles])];
}
