import { describe, expect, it } from 'vitest';

import { getLength, readVector, subtractVectors } from '../../../src/reconstruction/math/vector.js';
import { NO_SURFEL } from '../../../src/reconstruction/texture/surfels/createSurfels.js';
import { selectLabels } from '../../../src/reconstruction/texture/surfels/selectLabels.js';
import { mapLinks, smoothValues } from '../../../src/reconstruction/texture/surfels/surfelGraph.js';
import { SurfelIndex } from '../../../src/reconstruction/texture/surfels/SurfelIndex.js';
import { createChain, createSurface } from './sceneFactories.js';

describe('sampleSurface', () => {
  it('links each face of a cube to itself and its four neighbours', () => {
    const { graph, charts } = createSurface();

    const chartPairs = mapLinks(graph, (surfel, neighbor) => 6 * charts[surfel] + charts[neighbor]);

    expect(new Set(chartPairs).size).toBe(30);
  });

  it('links only surfels that are close on the surface', () => {
    const { graph, positions } = createSurface();

    const lengths = mapLinks(graph, (surfel, neighbor) =>
      getLength(subtractVectors(readVector(positions, surfel), readVector(positions, neighbor)))
    );

    expect(lengths.filter((length) => length > 0.0075)).toHaveLength(0);
  });

  it('rates the middle of a face as flat and its edge as not', () => {
    const surface = createSurface();
    const index = new SurfelIndex(surface, 0.01);

    const surfels = [0, 0.05].map((x) => index.findNearest([x, 0.05, 0.05], [0, 0, 1]));

    expect(surfels.map((surfel) => surface.flatness[surfel])).toEqual([1, 0]);
  });
});

describe('selectLabels', () => {
  const graph = createChain(5);
  const createCosts = (...costs: number[][]) => costs.map((values) => new Float32Array(values));

  it('overrules a surfel whose preference is weaker than two seams', () => {
    const labels = selectLabels(
      graph,
      createCosts([0, 0, 1, 0, 0], [3, 3, 0, 3, 3]),
      mapLinks(graph, () => 1)
    );

    expect([...labels]).toEqual([0, 0, 0, 0, 0]);
  });

  it('follows a surfel whose preference is stronger than two seams', () => {
    const labels = selectLabels(
      graph,
      createCosts([0, 0, 3, 0, 0], [3, 3, 0, 3, 3]),
      mapLinks(graph, () => 1)
    );

    expect([...labels]).toEqual([0, 0, 1, 0, 0]);
  });

  it('puts a seam on the cheapest link', () => {
    const seamCosts = mapLinks(graph, (surfel, neighbor) => (surfel + neighbor === 3 ? 0.2 : 1));

    const labels = selectLabels(graph, createCosts([0, 0, 0, 0, 9], [9, 0, 0, 0, 0]), seamCosts);

    expect([...labels]).toEqual([0, 0, 1, 1, 1]);
  });
});

describe('smoothValues', () => {
  it('averages each surfel with its neighbours', () => {
    expect([...smoothValues(createChain(3), new Float32Array([0, 6, 0]), 1)]).toEqual([3, 2, 3]);
  });
});

describe('SurfelIndex', () => {
  const index = new SurfelIndex(
    {
      count: 3,
      positions: new Float32Array([-0.9, 0, 0, -0.5, 0, 0, 0.1, 0, 0]),
      normals: new Float32Array([0, 1, 0, 0, 1, 0, 0, -1, 0]),
    },
    1
  );

  it('finds the nearest surfel that faces the same way', () => {
    expect(index.findNearest([0, 0, 0], [0, 1, 0])).toBe(1);
  });

  it('finds a surfel at the limit of its radius', () => {
    expect(index.findNearest([0.49, 0, 0], [0, 1, 0])).toBe(1);
  });

  it('finds nothing beyond its radius', () => {
    expect(index.findNearest([0.6, 0, 0], [0, 1, 0])).toBe(NO_SURFEL);
  });
});
