import { readGlb, writeGlb } from './glb.js';
import { writeUsdz } from './writeUsdz.js';

export interface ResizedModel {
  glb: Buffer;
  usdz: Buffer;
}

/**
 * Scales a generated GLB about the origin, so that it stays centred and on y = 0.
 * The textures are copied without re-encoding.
 */
export async function resizeModel(glb: Uint8Array, scaleFactor: number): Promise<ResizedModel> {
  if (!Number.isFinite(scaleFactor) || scaleFactor <= 0) {
    throw new RangeError(`scaleFactor must be a positive finite number, received ${scaleFactor}`);
  }
  const model = await readGlb(glb);
  const resized = { ...model, positions: model.positions.map((value) => value * scaleFactor) };
  return { glb: await writeGlb(resized), usdz: writeUsdz(resized) };
}
