import { findBuildSegments } from '../lattice/findBuildSegments.js';
import { refineFocalLength } from '../lattice/refineFocalLength.js';
import type { NetworkRunner } from '../networks/networkRunner.js';
import { runViewNetwork, runViewNetworkWithMirror } from '../networks/viewNetwork.js';
import { ReconstructionError } from '../ReconstructionError.js';
import { checkBorders } from '../validation/checkBorders.js';
import { checkBuild } from '../validation/checkBuild.js';
import { checkPhoto } from '../validation/checkPhoto.js';
import { aimCropCamera, createFullFrameCamera, type CropCamera } from './cropCamera.js';
import type { Photo } from './decodePhoto.js';
import { estimateFocalLength, MAIN_CAMERA_FOCAL_LENGTH_MM } from './focalLength.js';
import { getPhotoOutline, predictView, type BuildView, type View } from './view.js';

/** Crop width over the build's width. The first crop allows for errors of the full-frame mask. */
const INITIAL_CROP_MARGIN = 1.2;
const FINAL_CROP_MARGIN = 1.08;

/**
 * Locates and crops the build in each photo, with 4 runs of the view network per photo. The cheapest
 * checks run first, so that an unusable photo fails early.
 */
export async function predictViews(
  runNetwork: NetworkRunner,
  photos: Photo[]
): Promise<BuildView[]> {
  for (const photo of photos) await checkPhoto(photo);
  const initialViews: BuildView[] = [];
  for (const photo of photos) initialViews.push(await locateBuild(runNetwork, photo));

  const focalLengthMm = refineFocalLength(initialViews, estimateFocalLength(initialViews));
  const views: BuildView[] = [];
  for (const view of initialViews) {
    const crop = aimAtBuild(view, focalLengthMm, FINAL_CROP_MARGIN);
    const finalView = await predictView(view.photo, crop, (image) =>
      runViewNetworkWithMirror(runNetwork, image)
    );
    views.push({ ...finalView, segments: view.segments });
  }
  return views;
}

async function locateBuild(runNetwork: NetworkRunner, photo: Photo): Promise<BuildView> {
  const predictCrop = (crop: CropCamera): Promise<View> =>
    predictView(photo, crop, (image) => runViewNetwork(runNetwork, image));
  const fullFrame = createFullFrameCamera(photo.pixels, MAIN_CAMERA_FOCAL_LENGTH_MM);
  try {
    const fullFrameView = await predictCrop(fullFrame);
    const crop = aimAtBuild(fullFrameView, MAIN_CAMERA_FOCAL_LENGTH_MM, INITIAL_CROP_MARGIN);
    const view = await predictCrop(crop);
    checkBuild(fullFrameView, view);
    return { ...view, segments: findBuildSegments(view) };
  } catch (error) {
    if (error instanceof ReconstructionError && error.code === 'no_build_found') {
      await checkBorders(photo, predictCrop);
    }
    throw error;
  }
}

function aimAtBuild(view: View, focalLengthMm: number, margin: number): CropCamera {
  return aimCropCamera(view.photo.pixels, getPhotoOutline(view), focalLengthMm, margin);
}
