import { BoxGeometry, CylinderGeometry } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import { encodeModel } from '../src/reconstruction/modelFiles/encodeModel.js';
import { writeUsdz } from '../src/reconstruction/modelFiles/writeUsdz.js';
import { renderThumbnails } from '../src/reconstruction/rendering/renderThumbnails.js';
import type { TexturedMesh } from '../src/reconstruction/texture/texturedMesh.js';
import type { ReconstructionResult } from '../src/reconstruction/types.js';

// A 2x4 brick at five times its real size, in metres.
const PITCH = 0.04;
const BODY_HEIGHT = 0.048;
const STUD_HEIGHT = 0.008;
const STUD_RADIUS = 0.012;
const RED = [201, 26, 9];

let cachedModel: Promise<ReconstructionResult> | undefined;

function createBrickMesh(): TexturedMesh {
  const body = new BoxGeometry(4 * PITCH, BODY_HEIGHT, 2 * PITCH).translate(0, BODY_HEIGHT / 2, 0);
  const studs = [-1.5, -0.5, 0.5, 1.5].flatMap((column) =>
    [-0.5, 0.5].map((row) =>
      new CylinderGeometry(STUD_RADIUS, STUD_RADIUS, STUD_HEIGHT).translate(
        column * PITCH,
        BODY_HEIGHT + STUD_HEIGHT / 2,
        row * PITCH
      )
    )
  );
  const { attributes, index } = mergeGeometries([body, ...studs]);
  return {
    positions: Float32Array.from(attributes.position.array),
    normals: Float32Array.from(attributes.normal.array),
    uvs: Float32Array.from(attributes.uv.array),
    indices: Uint32Array.from(index?.array ?? []),
    baseColor: {
      width: 2,
      height: 2,
      channelCount: 3,
      data: Uint8Array.from([RED, RED, RED, RED].flat()),
    },
    normalMap: null,
  };
}

async function createBrickModel(): Promise<ReconstructionResult> {
  const mesh = createBrickMesh();
  const { model, glb } = await encodeModel(mesh, Infinity);
  return {
    glb,
    usdz: writeUsdz(model),
    ...(await renderThumbnails(mesh, [[1, 0.8, 1]])),
    dimensions: { width: 4 * PITCH, height: BODY_HEIGHT + STUD_HEIGHT, depth: 2 * PITCH },
    usedAngles: ['front', 'back'],
  };
}

/** Returns valid model files of a red brick of 16 x 5.6 x 8 cm, without running the pipeline. */
export function getFakeModel(): Promise<ReconstructionResult> {
  cachedModel ??= createBrickModel();
  return cachedModel;
}
