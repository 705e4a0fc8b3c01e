import { aimCropCamera, createFullFrameCamera, type CropCamera } from '../views/cropCamera.js';
import type { Photo } from '../views/decodePhoto.js';
import { MAIN_CAMERA_FOCAL_LENGTH_MM } from '../views/focalLength.js';
import { measureBorderContact } from '../views/frameBorders.js';
import { getPhotoOutline, type View } from '../views/view.js';
import { checkLimits } from './checkLimits.js';

/** Side of the padded crop over the photo's longer side. */
const PADDING_FACTOR = 2.1;
/** Width of the confirming crop over the width of the padded crop's mask. */
const CONFIRMATION_CROP_MARGIN = 1.2;
const MAX_BORDER_CONTACT = 0.2;

/**
 * Throws `build_out_of_frame` if a build lies across a border of a photo that failed as
 * `no_build_found`. The view network is trained to ignore builds at the edge of its input, so the photo
 * is padded to bring its borders inwards. A crop around that mask decides, because the padded photo
 * of a room often has a mask on a border too. An empty mask throws `no_build_found`.
 */
export async function checkBorders(
  { angle, pixels }: Photo,
  predictCrop: (crop: CropCamera) => Promise<View>
): Promise<void> {
  const fullFrame = createFullFrameCamera(pixels, MAIN_CAMERA_FOCAL_LENGTH_MM);
  const padded = await predictCrop({ ...fullFrame, tangent: fullFrame.tangent * PADDING_FACTOR });
  const outline = getPhotoOutline(padded);
  const view = await predictCrop(
    aimCropCamera(pixels, outline, fullFrame.focalLengthMm, CONFIRMATION_CROP_MARGIN)
  );
  checkLimits(angle, [
    {
      code: 'build_out_of_frame',
      name: "fraction of the build's outline on the border",
      value: measureBorderContact(view),
      max: MAX_BORDER_CONTACT,
    },
  ]);
}
