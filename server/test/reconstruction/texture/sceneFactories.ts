import { BoxGeometry, type BufferGeometry, Triangle, Vector3 as ThreeVector } from 'three';
import { mergeGeometries, mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import { expect } from 'vitest';

import type { CalibratedPhoto } from '../../../src/reconstruction/buildGeometry.js';
import { multiplyMatrices, type Matrix3 } from '../../../src/reconstruction/math/matrix.js';
import { createProjection } from '../../../src/reconstruction/math/projection.js';
import {
  crossVectors,
  dotVectors,
  normalizeVector,
  readVector,
  subtractVectors,
  type Vector3,
} from '../../../src/reconstruction/math/vector.js';
import type { TriangleMesh } from '../../../src/reconstruction/mesh/triangleMesh.js';
import {
  type ByteRaster,
  createFloatRaster,
  sampleRaster,
} from '../../../src/reconstruction/raster/raster.js';
import {
  interpolateAttribute,
  NO_TRIANGLE,
  rasterizeProjection,
} from '../../../src/reconstruction/rendering/rasterizeMesh.js';
import { createAtlas } from '../../../src/reconstruction/texture/atlas/createAtlas.js';
import { measureTriangles } from '../../../src/reconstruction/texture/atlas/meshTopology.js';
import { rasterizeAtlas } from '../../../src/reconstruction/texture/atlas/rasterizeAtlas.js';
import {
  sampleSurface,
  type Surface,
} from '../../../src/reconstruction/texture/surfels/sampleSurface.js';
import { createGraph } from '../../../src/reconstruction/texture/surfels/surfelGraph.js';
import type { TexturedMesh } from '../../../src/reconstruction/texture/texturedMesh.js';

export const RED: Vector3 = [232, 20, 20];
export const BLUE: Vector3 = [20, 40, 232];
export const YELLOW: Vector3 = [232, 200, 20];
export const TABLE_COLOR: Vector3 = [0, 255, 0];

const PHOTO_SIZE = 256;
/** Of half the field of view. It frames the 0.1 m cube from 0.4 m. */
const TANGENT = 0.25;

export function weldGeometries(...geometries: BufferGeometry[]): TriangleMesh {
  const welded = mergeVertices(
    mergeGeometries(geometries).deleteAttribute('normal').deleteAttribute('uv'),
    1e-6
  );
  return {
    positions: new Float32Array(welded.getAttribute('position').array),
    indices: new Uint32Array(welded.getIndex()?.array ?? []),
  };
}

/** A box that stands on y = 0, by default a 0.1 m cube. */
export function createBox(width = 0.1, height = 0.1, depth = 0.1) {
  return new BoxGeometry(width, height, depth).translate(0, height / 2, 0);
}

export function createCube() {
  return weldGeometries(createBox());
}

export function createImage(size: number, getColor: (x: number, y: number) => Vector3): ByteRaster {
  const data = new Uint8Array(3 * size * size);
  for (let pixel = 0; pixel < size * size; pixel++)
    data.set(getColor(pixel % size, Math.floor(pixel / size)), 3 * pixel);
  return { width: size, height: size, channelCount: 3, data };
}

/** A red model. With `normalTexel` it has a normal map of that one value. */
export function createTexturedMesh(mesh = createCube(), normalTexel?: Vector3): TexturedMesh {
  const { positions, indices, normals, uvs, tangents } = createAtlas(mesh);
  const normalMap = normalTexel ? { image: createImage(16, () => normalTexel), tangents } : null;
  return { positions, indices, normals, uvs, baseColor: createImage(16, () => RED), normalMap };
}

export function createSurface(mesh = createCube()) {
  const atlas = createAtlas(mesh);
  return sampleSurface(atlas, rasterizeAtlas(atlas, 512));
}

/** Returns the surfels of the chart that faces along `normal`. */
export function listFaceSurfels({ charts, normals }: Surface, normal: Vector3) {
  const chart = charts.find((_, surfel) => dotVectors(readVector(normals, surfel), normal) > 0.99);
  return [...charts.keys()].filter((surfel) => charts[surfel] === chart);
}

/** Returns the sRGB of a glossy `color` that mirrors `mirroredColor`. */
export function addReflection(color: Vector3, mirroredColor: Vector3, reflectance: number) {
  const values = color.map((value, channel) =>
    Math.sqrt((1 - reflectance) * value ** 2 + reflectance * mirroredColor[channel] ** 2)
  );
  return readVector(values, 0);
}

/** Surfels 0 to `count - 1` in a row. */
export function createChain(count: number) {
  return createGraph(
    Array.from({ length: count }, (_, surfel) =>
      [surfel - 1, surfel + 1].filter((neighbor) => neighbor >= 0 && neighbor < count)
    )
  );
}

/** Renders an unlit photo of `mesh`, with exact crop maps, aimed at the centre of the cube. */
export function createPhoto(
  mesh: TriangleMesh,
  cameraPosition: Vector3,
  getColor: (point: Vector3, normal: Vector3) => Vector3 = () => RED,
  tableColor = TABLE_COLOR
): CalibratedPhoto {
  const forward = normalizeVector(subtractVectors([0, 0.05, 0], cameraPosition));
  const right = normalizeVector(crossVectors(forward, [0, 1, 0]));
  const rotation: Matrix3 = [right, crossVectors(forward, right), forward];
  const createCamera = (scale: number, center: number) =>
    createProjection(
      multiplyMatrices(
        [
          [scale / TANGENT, 0, center],
          [0, scale / TANGENT, center],
          [0, 0, 1],
        ],
        rotation
      ),
      cameraPosition
    );
  const projection = createCamera(PHOTO_SIZE / 2, PHOTO_SIZE / 2);

  const pixels = createImage(PHOTO_SIZE, () => tableColor);
  const [mask, depth, normal] = [1, 1, 3].map((channelCount) =>
    createFloatRaster(PHOTO_SIZE, PHOTO_SIZE, channelCount)
  );
  const fragments = rasterizeProjection(mesh, projection, PHOTO_SIZE);
  const { normals } = measureTriangles(mesh);
  const point = new Float32Array(3);
  fragments.triangles.forEach((triangle, pixel) => {
    if (triangle === NO_TRIANGLE) return;
    interpolateAttribute(fragments, pixel, mesh.indices, mesh.positions, point);
    pixels.data.set(getColor(readVector(point, 0), readVector(normals, triangle)), 3 * pixel);
    mask.data[pixel] = 1;
    depth.data[pixel] = 1 / fragments.inverseDepths[pixel];
    normal.data.set(readVector(normals, triangle), 3 * pixel);
  });
  return {
    angle: 'front',
    pixels,
    projection,
    cameraPosition,
    crop: { projection: createCamera(1, 0), mask, depth, normal },
  };
}

/** Returns the texel of `image` that the mesh maps to the surface point nearest to `point`. */
export function readTexture(mesh: TexturedMesh, point: Vector3, image = mesh.baseColor) {
  const target = new ThreeVector(...point);
  const candidates = Array.from({ length: mesh.indices.length / 3 }, (_, index) => {
    const vertices = readVector(mesh.indices, index);
    const triangle = new Triangle(
      ...vertices.map((vertex) => new ThreeVector().fromArray(mesh.positions, 3 * vertex))
    );
    const nearest = triangle.closestPointToPoint(target, new ThreeVector());
    const [a, b, c] = vertices.map(
      (vertex) => new ThreeVector(mesh.uvs[2 * vertex], mesh.uvs[2 * vertex + 1])
    );
    const uv = new ThreeVector();
    triangle.getInterpolation(nearest, a, b, c, uv);
    return { uv, distance: nearest.distanceTo(target) };
  });
  const [{ uv }] = candidates.sort((a, b) => a.distance - b.distance);
  return [0, 1, 2].map((channel) =>
    Math.round(sampleRaster(image, uv.x * image.width, uv.y * image.height, channel))
  );
}

/** Matches an array whose values are each within `tolerance` of `expected`. */
export function matchValues(expected: readonly number[], tolerance: number) {
  return expected.map((value) => expect.closeTo(value, -Math.log10(2 * tolerance)));
}
