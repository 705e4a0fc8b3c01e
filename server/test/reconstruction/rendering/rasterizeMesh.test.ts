import { describe, expect, it } from 'vitest';

import {
  interpolateAttribute,
  NO_TRIANGLE,
  rasterizeMesh,
} from '../../../src/reconstruction/rendering/rasterizeMesh.js';

/** Each triangle is pixel x, pixel y and depth of its three vertices. */
function createMesh(...triangles: number[][]) {
  const positions = new Float32Array(triangles.flat());
  return { positions, indices: new Uint32Array(positions.length / 3).map((_, index) => index) };
}

describe('rasterizeMesh', () => {
  it('leaves no gap where a shared edge passes through pixel centres', () => {
    const { triangles } = rasterizeMesh(
      createMesh([0, 0, 1, 2, 0, 1, 2, 2, 1], [0, 0, 1, 2, 2, 1, 0, 2, 1]),
      2
    );

    expect([...triangles]).not.toContain(NO_TRIANGLE);
  });

  it('keeps the nearest of three triangles that extend beyond the image', () => {
    const mesh = createMesh(
      ...[3, 1, 2].map((depth) => [-5, -5, depth, 20, -5, depth, -5, 20, depth])
    );

    expect([...rasterizeMesh(mesh, 2).triangles]).toEqual([1, 1, 1, 1]);
  });

  it('skips a triangle behind the camera', () => {
    const { triangles } = rasterizeMesh(createMesh([0, 0, -1, 4, 0, -1, 0, 4, -1]), 1);

    expect([...triangles]).toEqual([NO_TRIANGLE]);
  });
});

describe('interpolateAttribute', () => {
  it('corrects for perspective', () => {
    const mesh = createMesh([0, 0, 1, 2, 0, 3, 0, 2, 1]);
    const output = new Float32Array(1);

    interpolateAttribute(
      rasterizeMesh(mesh, 1),
      0,
      mesh.indices,
      new Float32Array([0, 1, 0]),
      output
    );

    expect(output[0]).toBeCloseTo(0.1);
  });
});
