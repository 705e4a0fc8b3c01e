import { describe, expect, it } from 'vitest';

import { computeDistanceTransform } from '../../../src/reconstruction/raster/distanceTransform.js';
import {
  blurRaster,
  dilateRaster,
  downsampleRaster,
  mirrorRaster,
} from '../../../src/reconstruction/raster/filters.js';
import { createFloatRaster, sampleRaster } from '../../../src/reconstruction/raster/raster.js';

function createRaster(rows: number[][]) {
  return {
    width: rows[0].length,
    height: rows.length,
    channelCount: 1,
    data: Float32Array.from(rows.flat()),
  };
}

describe('sampleRaster', () => {
  const raster = createRaster([
    [0, 4],
    [8, 12],
  ]);

  it('interpolates between pixel centres', () => {
    expect(sampleRaster(raster, 1, 0.75)).toBe(4);
  });

  it('clamps coordinates beyond the border', () => {
    expect(sampleRaster(raster, 9, 9)).toBe(12);
  });
});

describe('filters', () => {
  it('blurs with a box that is clamped at the border', () => {
    expect([...blurRaster(createRaster([[9, 0, 0, 3]]), 1).data]).toEqual([6, 3, 1, 2]);
  });

  it('dilates by the radius', () => {
    expect([...dilateRaster(createRaster([[0, 0, 5, 0, 0]]), 1).data]).toEqual([0, 5, 5, 5, 0]);
  });

  it('downsamples to the mean of each 2 x 2 block', () => {
    expect([
      ...downsampleRaster(
        createRaster([
          [1, 3, 0, 0],
          [5, 7, 0, 4],
        ])
      ).data,
    ]).toEqual([4, 1]);
  });

  it('mirrors each row', () => {
    expect([
      ...mirrorRaster(
        createRaster([
          [1, 2],
          [3, 4],
        ])
      ).data,
    ]).toEqual([2, 1, 4, 3]);
  });
});

describe('computeDistanceTransform', () => {
  it('gives the Euclidean distance and the index of the nearest foreground pixel', () => {
    const raster = createFloatRaster(10, 10);
    raster.data[34] = 1;
    raster.data[99] = 1;

    const { distances, nearestIndices } = computeDistanceTransform(raster, 0.5);

    expect([distances.data[0], nearestIndices[0]]).toEqual([5, 34]);
    expect([distances.data[97], nearestIndices[97]]).toEqual([2, 99]);
  });
});
