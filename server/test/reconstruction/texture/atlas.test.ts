import { SphereGeometry, TorusKnotGeometry } from 'three';
import { describe, expect, it } from 'vitest';

import {
  dotVectors,
  getLength,
  normalizeVector,
  readVector,
} from '../../../src/reconstruction/math/vector.js';
import { NO_TRIANGLE } from '../../../src/reconstruction/rendering/rasterizeMesh.js';
import { assignSides, SIDES } from '../../../src/reconstruction/texture/atlas/assignSides.js';
import { computeCreaseNormals } from '../../../src/reconstruction/texture/atlas/creaseNormals.js';
import { createAtlas } from '../../../src/reconstruction/texture/atlas/createAtlas.js';
import { growCharts } from '../../../src/reconstruction/texture/atlas/growCharts.js';
import { createTopology, NO_EDGE } from '../../../src/reconstruction/texture/atlas/meshTopology.js';
import { packFootprints } from '../../../src/reconstruction/texture/atlas/packFootprints.js';
import { rasterizeAtlas } from '../../../src/reconstruction/texture/atlas/rasterizeAtlas.js';
import { createBox, createCube, weldGeometries } from './sceneFactories.js';

function createMeshTopology(positions: number[], indices: number[]) {
  return createTopology({
    positions: new Float32Array(positions),
    indices: new Uint32Array(indices),
  });
}

function createFootprint(rows: string[]) {
  const cells = Uint8Array.from(rows.join(''), (character) => Number(character === '#'));
  return { width: rows[0].length, height: rows.length, cells };
}

describe('createTopology', () => {
  it('pairs only the half-edges that two triangles share', () => {
    const { oppositeEdges } = createMeshTopology(
      [0, 0, 0, 1, 0, 0, 1, 1, 0, 0, 1, 0],
      [0, 1, 2, 0, 2, 3]
    );

    expect([...oppositeEdges]).toEqual([NO_EDGE, NO_EDGE, 3, 2, NO_EDGE, NO_EDGE]);
  });
});

describe('computeCreaseNormals', () => {
  it('keeps the faces of a cube flat', () => {
    const cube = createTopology(createCube());

    const { groups, normals } = computeCreaseNormals(cube);

    const cosines = [...groups].map((group, corner) =>
      dotVectors(readVector(normals, group), readVector(cube.normals, Math.floor(corner / 3)))
    );
    expect(new Set(cosines)).toEqual(new Set([1]));
  });

  it('keeps a sphere round', () => {
    const sphere = createTopology(weldGeometries(new SphereGeometry(0.05, 24, 16)));

    const { groups, normals } = computeCreaseNormals(sphere);

    const cosines = [...groups].map((group, corner) =>
      dotVectors(
        readVector(normals, group),
        normalizeVector(readVector(sphere.positions, sphere.indices[corner]))
      )
    );
    expect(Math.min(...cosines)).toBeGreaterThan(0.997);
  });

  it('gives a degenerate triangle a unit normal', () => {
    const { groups, normals } = computeCreaseNormals(
      createMeshTopology([0, 0, 0, 1, 0, 0, 2, 0, 0], [0, 1, 2])
    );

    expect(getLength(readVector(normals, groups[0]))).toBe(1);
  });
});

describe('assignSides', () => {
  it('gives two triangles one side when their slopes are just above and below 45 degrees', () => {
    const mesh = createMeshTopology([0, 0, 0, 1, 0, 0, 0, 1, -1.1, 0, -1.1, 1], [0, 1, 2, 1, 0, 3]);

    const sides = assignSides(mesh);

    expect([...sides].map((side) => SIDES[side].normal)).toEqual([
      [0, 0, 1],
      [0, 0, 1],
    ]);
  });
});

describe('growCharts', () => {
  it('makes one chart per face of a cube', () => {
    const charts = growCharts(createTopology(createCube()));

    expect(charts.map(({ triangles }) => triangles.length)).toEqual([2, 2, 2, 2, 2, 2]);
  });
});

describe('packFootprints', () => {
  it('puts a small footprint into the hole of a large one', () => {
    const footprints = [createFootprint(['#']), createFootprint(['###', '#.#', '###'])];

    expect(packFootprints(footprints, 3)).toEqual([
      [1, 1],
      [0, 0],
    ]);
  });

  it('returns null when the footprints do not fit', () => {
    const square = createFootprint(['##', '##']);

    expect(packFootprints([square, square], 3)).toBeNull();
  });
});

describe('createAtlas', () => {
  it('maps no texel to two triangles when the surface passes over itself', () => {
    const atlas = {
      ...createAtlas(weldGeometries(new TorusKnotGeometry(0.05, 0.012, 96, 12))),
      borderEdges: [],
    };
    const lastTriangle = atlas.indices.length / 3 - 1;

    // The first triangle drawn keeps a texel, so an overlap makes the result depend on the order.
    const forward = rasterizeAtlas(atlas, 512).triangles;
    const backward = rasterizeAtlas(
      { ...atlas, indices: atlas.indices.toReversed() },
      512
    ).triangles;

    const overlaps = forward.filter(
      (triangle, texel) => triangle !== NO_TRIANGLE && triangle !== lastTriangle - backward[texel]
    );
    expect(overlaps).toHaveLength(0);
  });

  it('keeps every UV inside the texture for a long, thin build', () => {
    const { uvs } = createAtlas(weldGeometries(createBox(0.8, 0.01, 0.016)));

    expect(Math.min(...uvs)).toBeGreaterThan(0);
    expect(Math.max(...uvs)).toBeLessThan(1);
  });
});

describe('rasterizeAtlas', () => {
  it('gives texels to a chart that is thinner than a texel', () => {
    const atlas = createAtlas(weldGeometries(createBox(0.1, 0.00001, 0.1)));

    const { triangles } = rasterizeAtlas(atlas, 512);

    const charts = triangles
      .filter((triangle) => triangle !== NO_TRIANGLE)
      .map((triangle) => atlas.triangleCharts[triangle]);
    expect(new Set(charts).size).toBe(6);
  });
});
