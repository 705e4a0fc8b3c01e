import { describe, expect, it } from 'vitest';

import { computeMean } from '../../../src/reconstruction/math/statistics.js';
import {
  crossVectors,
  dotVectors,
  readVector,
  subtractVectors,
  type Vector3,
} from '../../../src/reconstruction/math/vector.js';
import { extractSurface } from '../../../src/reconstruction/mesh/extractSurface.js';
import { triangulateQuads } from '../../../src/reconstruction/mesh/quadMesh.js';
import { sharpenMesh } from '../../../src/reconstruction/mesh/sharpenMesh.js';
import { simplifyMesh } from '../../../src/reconstruction/mesh/simplifyMesh.js';
import type { TriangleMesh } from '../../../src/reconstruction/mesh/triangleMesh.js';
import { createTopology, NO_EDGE } from '../../../src/reconstruction/texture/atlas/meshTopology.js';
import { createRoundedBox, createSphere, createVolume, type Solid } from './volumeFactories.js';

const CENTER: Vector3 = [24, 24, 24];

function listVertices({ positions }: { positions: Float32Array }) {
  return Array.from({ length: positions.length / 3 }, (_, vertex) =>
    subtractVectors(readVector(positions, vertex), CENTER)
  );
}

/** Positive when the triangles face outwards. */
function computeEnclosedVolume({ positions, indices }: TriangleMesh) {
  let volume = 0;
  for (let corner = 0; corner < indices.length; corner += 3) {
    const [a, b, c] = [0, 1, 2].map((offset) => readVector(positions, indices[corner + offset]));
    volume += dotVectors(a, crossVectors(b, c)) / 6;
  }
  return volume;
}

function getRange(values: number[]) {
  return Math.max(...values) - Math.min(...values);
}

function sharpenSolid(solid: Solid) {
  return listVertices(sharpenMesh(extractSurface(createVolume([solid]))));
}

describe('extractSurface', () => {
  it('encloses the volume of a sphere with outward faces', () => {
    const mesh = triangulateQuads(extractSurface(createVolume([createSphere(CENTER, 10)])));

    expect(computeEnclosedVolume(mesh)).toBeCloseTo(4189, -2);
  });

  it('closes a solid that reaches the border of the grid', () => {
    const mesh = triangulateQuads(extractSurface(createVolume([() => 1], 4)));

    expect(mesh.indices).toHaveLength(576);
    expect(createTopology(mesh).oppositeEdges).not.toContain(NO_EDGE);
  });
});

describe('sharpenMesh', () => {
  const roundedCube = createRoundedBox(CENTER, [15.3, 15.3, 15.3], 2.5);
  const rod = createRoundedBox([24.5, 24, 24.5], [1, 15, 1], 1);

  it('makes a wavy wall flat', () => {
    const vertices = sharpenSolid((point) => roundedCube(point) + 0.4 * Math.sin(point[1] / 1.5));

    const wall = vertices.filter(([x, y, z]) => x > 0 && Math.abs(y) < 12 && Math.abs(z) < 12);
    expect(getRange(wall.map(([x]) => x))).toBeLessThan(0.01);
  });

  it('makes a rounded edge sharp', () => {
    const middle = sharpenSolid(roundedCube).filter(([, y]) => Math.abs(y) < 5);

    // The rounded edge is 1.04 voxels from the corner.
    expect(Math.min(...middle.map(([x, , z]) => Math.hypot(x - 15.3, z - 15.3)))).toBeLessThan(0.1);
  });

  it('keeps a wheel round', () => {
    const vertices = sharpenSolid(([x, y, z]) =>
      Math.min(10 - Math.hypot(y - 24, z - 24), 6.5 - Math.abs(x - 24))
    );

    const radii = vertices.filter(([x]) => Math.abs(x) < 4).map(([, y, z]) => Math.hypot(y, z));
    expect(getRange(radii)).toBeLessThan(0.25);
    expect(computeMean(radii)).toBeCloseTo(10, 0.5);
  });

  it('keeps the pitch of a roof', () => {
    const vertices = sharpenSolid((point) =>
      Math.min(roundedCube(point), 0.6 * (24 - point[0]) + 0.8 * (24 - point[1]))
    );

    const roof = vertices.filter(([x, y, z]) => Math.abs(x) < 10 && y > -12 && Math.abs(z) < 10);
    expect(getRange(roof.map(([x, y]) => 0.6 * x + 0.8 * y))).toBeLessThan(0.15);
  });

  it('keeps a thin rod more than one voxel thick', () => {
    const vertices = sharpenSolid(rod);

    expect(getRange(vertices.map(([x]) => x))).toBeGreaterThan(1.2);
  });

  it('shortens a thin rod by less than one voxel at each end', () => {
    const vertices = sharpenSolid(rod);

    expect(getRange(vertices.map(([, y]) => y))).toBeGreaterThan(28);
  });
});

describe('simplifyMesh', () => {
  const sphere = triangulateQuads(extractSurface(createVolume([createSphere(CENTER, 20.2)])));

  it('meets the triangle budget and drops unused vertices', async () => {
    const { indices, positions } = await simplifyMesh(sphere, 2000);

    expect([indices.length / 3, positions.length / 3]).toEqual([2000, 1002]);
  });

  it('keeps the enclosed volume', async () => {
    const mesh = await simplifyMesh(sphere, 2000);

    expect(computeEnclosedVolume(mesh) / computeEnclosedVolume(sphere)).toBeGreaterThan(0.98);
  });

  it('keeps every triangle of a mesh within the budget', async () => {
    expect((await simplifyMesh(sphere, 100_000)).indices).toHaveLength(sphere.indices.length);
  });
});
