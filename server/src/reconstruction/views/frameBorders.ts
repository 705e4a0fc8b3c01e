import { transformVector, transposeMatrix } from '../math/matrix.js';
import { sumValues } from '../math/statistics.js';
import { dotVectors, type Vector3 } from '../math/vector.js';
import { getCropToPhoto } from './cropCamera.js';
import { getPhotoOutline, type View } from './view.js';

/** An outline point touches a border within this fraction of the photo's longer side. */
const CONTACT_DISTANCE_FRACTION = 0.006;

export interface FrameBorder {
  /** `line . (u, v, 1)` is negative for crop coordinates on or beyond the border. */
  line: Vector3;
  /** Fraction of the build's outline that lies on the border. */
  contactFraction: number;
}

/** Returns the borders of the photo that the build touches, and may therefore continue beyond. */
export function findTouchedBorders(view: View): FrameBorder[] {
  const { width, height } = view.photo.pixels;
  const inset = CONTACT_DISTANCE_FRACTION * Math.max(width, height);
  const photoLines: Vector3[] = [
    [1, 0, -inset],
    [-1, 0, width - inset],
    [0, 1, -inset],
    [0, -1, height - inset],
  ];
  const lineToCrop = transposeMatrix(getCropToPhoto(view.photo.pixels, view.crop));
  const outline = getPhotoOutline(view);

  return photoLines
    .map((line) => ({
      line: transformVector(lineToCrop, line),
      contactFraction:
        outline.filter(([x, y]) => dotVectors(line, [x, y, 1]) < 0).length / outline.length,
    }))
    .filter(({ contactFraction }) => contactFraction > 0);
}

/** Returns the fraction of the build's outline that lies on the photo's borders. */
export function measureBorderContact(view: View): number {
  return sumValues(findTouchedBorders(view).map(({ contactFraction }) => contactFraction));
}
