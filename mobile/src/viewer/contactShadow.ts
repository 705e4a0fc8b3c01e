import {
  DataTexture,
  LinearFilter,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  Vector3,
  type BufferGeometry,
} from 'three';

/** Cells along each side of the shadow map. */
export const SHADOW_RESOLUTION = 96;

/** Side of the shadow's square, as a multiple of the longer side of the model's footprint. */
const SHADOW_EXTENT = 1.7;

/**
 * A tight, dark layer where the model touches the floor and a wide, faint one under all of it.
 * `fadeHeight` is a fraction of the footprint's longer side; `blurRadius` is in cells.
 */
const SHADOW_LAYERS = [
  { fadeHeight: 0.08, blurRadius: 1, opacity: 0.5 },
  { fadeHeight: 1.2, blurRadius: 7, opacity: 0.5 },
];

/** Returns the height of the lowest surface above each cell, or Infinity where there is none. */
function measureClearance(geometry: BufferGeometry, sideLength: number): Float32Array {
  const clearance = new Float32Array(SHADOW_RESOLUTION ** 2).fill(Infinity);
  const positions = geometry.getAttribute('position');
  const indices = geometry.getIndex();
  const cellSize = sideLength / SHADOW_RESOLUTION;
  const origin = new Vector3();
  const edgeU = new Vector3();
  const edgeV = new Vector3();
  const readVertex = (target: Vector3, cornerIndex: number): Vector3 =>
    target.fromBufferAttribute(positions, indices ? indices.getX(cornerIndex) : cornerIndex);

  for (let cornerIndex = 0; cornerIndex < (indices ?? positions).count; cornerIndex += 3) {
    readVertex(origin, cornerIndex);
    readVertex(edgeU, cornerIndex + 1).sub(origin);
    readVertex(edgeV, cornerIndex + 2).sub(origin);
    const isFacingDown = edgeU.z * edgeV.x < edgeU.x * edgeV.z;
    if (!isFacingDown) {
      continue;
    }
    // Samples lie at most half a cell apart, so no covered cell is missed.
    const stepCount = Math.ceil((2 * Math.max(edgeU.length(), edgeV.length())) / cellSize);
    edgeU.divideScalar(stepCount);
    edgeV.divideScalar(stepCount);
    for (let u = 0; u <= stepCount; u++) {
      for (let v = 0; v <= stepCount - u; v++) {
        const x = origin.x + u * edgeU.x + v * edgeV.x + sideLength / 2;
        const z = origin.z + u * edgeU.z + v * edgeV.z + sideLength / 2;
        const cellIndex = Math.floor(z / cellSize) * SHADOW_RESOLUTION + Math.floor(x / cellSize);
        const y = origin.y + u * edgeU.y + v * edgeV.y;
        clearance[cellIndex] = Math.min(clearance[cellIndex] ?? Infinity, y);
      }
    }
  }
  return clearance;
}

/** Box-blurs each row and transposes the result, so that two calls blur both axes. */
function blurRowsAndTranspose(cells: Float32Array, radius: number): Float32Array {
  const result = new Float32Array(cells.length);
  for (let rowIndex = 0; rowIndex < SHADOW_RESOLUTION; rowIndex++) {
    const row = cells.subarray(rowIndex * SHADOW_RESOLUTION, (rowIndex + 1) * SHADOW_RESOLUTION);
    let sum = 0;
    for (let columnIndex = -radius; columnIndex < SHADOW_RESOLUTION; columnIndex++) {
      sum += (row[columnIndex + radius] ?? 0) - (row[columnIndex - radius - 1] ?? 0);
      if (columnIndex >= 0) {
        result[columnIndex * SHADOW_RESOLUTION + rowIndex] = sum / (2 * radius + 1);
      }
    }
  }
  return result;
}

/** Two box blurs per axis approximate a Gaussian. */
function blurCells(cells: Float32Array, radius: number): Float32Array {
  let result = cells;
  for (let passIndex = 0; passIndex < 4; passIndex++) {
    result = blurRowsAndTranspose(result, radius);
  }
  return result;
}

/** Returns black RGBA pixels whose alpha is the shadow. Columns run along +x and rows along +z. */
export function computeShadowPixels(geometry: BufferGeometry, footprintLength: number): Uint8Array {
  const clearance = measureClearance(geometry, footprintLength * SHADOW_EXTENT);
  const layers = SHADOW_LAYERS.map(({ fadeHeight, blurRadius, opacity }) => {
    const getOpacity = (height: number): number =>
      opacity * Math.max(0, 1 - height / (fadeHeight * footprintLength));
    return blurCells(clearance.map(getOpacity), blurRadius);
  });

  const pixels = new Uint8Array(clearance.length * 4);
  for (let cellIndex = 0; cellIndex < clearance.length; cellIndex++) {
    const transmittance = layers.reduce(
      (product, layer) => product * (1 - (layer[cellIndex] ?? 0)),
      1
    );
    pixels[cellIndex * 4 + 3] = Math.round(255 * (1 - transmittance));
  }
  return pixels;
}

/** Bakes the floor shadow once on the CPU, so that a frame needs no shadow pass. */
export function createContactShadow(geometry: BufferGeometry, size: Vector3): Mesh {
  const footprintLength = Math.max(size.x, size.z);
  const pixels = computeShadowPixels(geometry, footprintLength);
  const map = new DataTexture(pixels, SHADOW_RESOLUTION, SHADOW_RESOLUTION);
  map.magFilter = LinearFilter;
  map.minFilter = LinearFilter;
  // The v axis of the rotated plane runs along -z.
  map.repeat.y = -1;
  map.offset.y = 1;
  map.needsUpdate = true;

  const sideLength = footprintLength * SHADOW_EXTENT;
  const shadow = new Mesh(
    new PlaneGeometry(sideLength, sideLength).rotateX(-Math.PI / 2),
    new MeshBasicMaterial({ map, transparent: true, depthWrite: false })
  );
  // The gap avoids z-fighting with the model's base in Android's 16-bit depth buffer.
  shadow.position.y = -0.002 * footprintLength;
  return shadow;
}
