import { subtractVectors } from './math/vector.js';
import { computeBounds } from './mesh/triangleMesh.js';
import { writeModelFiles } from './modelFiles/writeModelFiles.js';
import { withNetworkRunner } from './networks/networkRunner.js';
import { QUALITY_SETTINGS } from './qualitySettings.js';
import { reconstructGeometry } from './reconstructGeometry.js';
import { ReconstructionError } from './ReconstructionError.js';
import { textureMesh } from './texture/textureMesh.js';
import {
  PHOTO_ANGLES,
  type InputPhoto,
  type ReconstructionInput,
  type ReconstructionResult,
} from './types.js';
import { decodePhoto } from './views/decodePhoto.js';
import { predictViews } from './views/predictViews.js';

/**
 * Turns 2 to 4 photos of a build into model files. Rejects with a `ReconstructionError` if the photos
 * are unusable. It blocks the event loop for seconds at a time, so run it in a process of its own.
 */
export async function reconstructModel({
  photos,
  quality,
  onStage,
  networkDirectory,
}: ReconstructionInput): Promise<ReconstructionResult> {
  const settings = QUALITY_SETTINGS[quality];

  onStage?.('locating');
  const sortedPhotos = sortPhotos(photos);
  const decodedPhotos = await Promise.all(sortedPhotos.map(decodePhoto));
  checkDuplicates(sortedPhotos);
  const views = await withNetworkRunner(
    (runNetwork) => predictViews(runNetwork, decodedPhotos),
    networkDirectory
  );

  onStage?.('shaping');
  const geometry = await withNetworkRunner(
    (runNetwork) => reconstructGeometry(runNetwork, views, settings.maxTriangleCount),
    networkDirectory
  );

  onStage?.('texturing');
  const texturedMesh = await textureMesh(geometry, settings);

  onStage?.('finishing');
  const files = await writeModelFiles(texturedMesh, geometry.photos);
  const { min, max } = computeBounds(geometry.mesh.positions);
  const [width, height, depth] = subtractVectors(max, min);
  return {
    ...files,
    dimensions: { width, height, depth },
    usedAngles: geometry.photos.map(({ angle }) => angle),
  };
}

/** Returns `photos` in the order of PHOTO_ANGLES. */
function sortPhotos(photos: InputPhoto[]): InputPhoto[] {
  const angles = photos.map(({ angle }) => angle);
  if (
    !angles.includes('front') ||
    !angles.includes('back') ||
    new Set(angles).size < angles.length
  ) {
    throw new RangeError(
      `photos must have distinct angles that include front and back, got [${angles.join(', ')}]`
    );
  }
  return photos.toSorted((a, b) => PHOTO_ANGLES.indexOf(a.angle) - PHOTO_ANGLES.indexOf(b.angle));
}

/** A photo has no mismatch with itself, so alignment would accept it as a view of another side. */
function checkDuplicates(photos: InputPhoto[]): void {
  photos.forEach(({ angle, image }, index) => {
    const original = photos.slice(0, index).find((other) => other.image.equals(image));
    if (!original) return;
    throw new ReconstructionError(
      'reconstruction_failed',
      angle,
      `The ${angle} photo duplicates the ${original.angle} photo; expected a different photo for each angle`
    );
  });
}
