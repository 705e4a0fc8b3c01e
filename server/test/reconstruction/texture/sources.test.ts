import { Matrix4 } from 'three';
import { describe, expect, it } from 'vitest';

import { projectPoint } from '../../../src/reconstruction/math/projection.js';
import { readVector } from '../../../src/reconstruction/math/vector.js';
import type { TriangleMesh } from '../../../src/reconstruction/mesh/triangleMesh.js';
import { findCounterparts } from '../../../src/reconstruction/texture/sources/findCounterparts.js';
import { findSymmetries } from '../../../src/reconstruction/texture/sources/findSymmetries.js';
import { hideGrazingSurfels } from '../../../src/reconstruction/texture/sources/hideGrazingSurfels.js';
import { mirrorProjection } from '../../../src/reconstruction/texture/sources/mirrorPlane.js';
import {
  computeVisibility,
  scorePoint,
} from '../../../src/reconstruction/texture/sources/photoVisibility.js';
import { HIDDEN } from '../../../src/reconstruction/texture/sources/sourceMap.js';
import { NO_SURFEL } from '../../../src/reconstruction/texture/surfels/createSurfels.js';
import { SurfelIndex } from '../../../src/reconstruction/texture/surfels/SurfelIndex.js';
import {
  createBox,
  createCube,
  createPhoto,
  createSurface,
  listFaceSurfels,
  matchValues,
  weldGeometries,
} from './sceneFactories.js';

function createLeaningBox() {
  return weldGeometries(createBox().applyMatrix4(new Matrix4().makeShear(0, 0, 0, 0.5, 0, 0)));
}

describe('scorePoint', () => {
  const createVisibility = (photographedMesh = createCube()) =>
    computeVisibility(createPhoto(photographedMesh, [0, 0.05, 0.4]), createCube(), 0.1);

  it('is 1 for a point that faces the camera', () => {
    expect(scorePoint(createVisibility(), [0, 0.05, 0.05], [0, 0, 1])).toBeCloseTo(1);
  });

  it('is the cosine of the viewing angle for a slanted point', () => {
    expect(scorePoint(createVisibility(), [0, 0.05, 0.05], [0.8, 0, 0.6])).toBeCloseTo(0.6);
  });

  it('is 0 for an occluded point', () => {
    expect(scorePoint(createVisibility(), [0, 0.05, 0.04], [0, 0, 1])).toBe(0);
  });

  it('is low for a point beside the outline', () => {
    expect(scorePoint(createVisibility(), [0.049, 0.05, 0.05], [0, 0, 1])).toBeCloseTo(0.35);
  });

  it('is low where the predicted depth disagrees with the mesh', () => {
    const visibility = createVisibility(weldGeometries(createBox(0.1, 0.1, 0.16)));

    expect(scorePoint(visibility, [0, 0.05, 0.05], [0, 0, 1])).toBeCloseTo(0.12);
  });
});

describe('mirrorProjection', () => {
  it('projects a point to the pixel of its mirror image', () => {
    const { projection } = createPhoto(createCube(), [0.1, 0.2, 0.4]);

    const mirrored = mirrorProjection({ axis: 0, offset: 0.01 }, projection);

    expect(projectPoint(mirrored, [0.04, 0.02, 0.03])).toEqual(
      matchValues(projectPoint(projection, [-0.02, 0.02, 0.03]), 1e-6)
    );
  });
});

describe('findSymmetries', () => {
  it('finds the plane of a house that stands off-centre on its baseplate', () => {
    const mesh = weldGeometries(createBox(0.2, 0.003, 0.2), createBox().translate(0.04, 0.003, 0));

    const planes = findSymmetries(createSurface(mesh)).map(({ plane }) => plane);

    expect(planes).toContainEqual({ axis: 0, offset: expect.closeTo(0.04, 3) });
  });

  it('finds no plane across the direction in which a build leans', () => {
    const symmetries = findSymmetries(createSurface(createLeaningBox()));

    expect(symmetries.map(({ plane }) => plane.axis)).toEqual([0]);
  });
});

describe('findCounterparts', () => {
  function pairFrontFace(mesh: TriangleMesh, offset: number, isGlobal: boolean) {
    const surface = createSurface(mesh);
    const front = [...surface.charts.keys()].filter(
      (surfel) => surface.normals[3 * surfel + 2] > 0.8
    );
    const { surfels, displacements } = findCounterparts(
      surface,
      { plane: { axis: 2, offset }, isGlobal },
      front
    );
    return front
      .filter((surfel) => surfels[surfel] !== NO_SURFEL)
      .map((surfel) => readVector(displacements, surfel));
  }

  it('displaces a face onto the opposite one when the plane is 1 mm off', () => {
    const [displacement] = pairFrontFace(createCube(), 0.001, true);

    expect(displacement).toEqual(matchValues([0, 0, 0.002], 1e-5));
  });

  it('pairs two parallel walls without global symmetry', () => {
    expect(pairFrontFace(createCube(), 0, false)).not.toHaveLength(0);
  });

  it('pairs the rim of an unmatched face together with the wall beside it', () => {
    const surface = createSurface(createLeaningBox());
    const symmetry = { plane: { axis: 2, offset: 0.025 }, isGlobal: false } as const;

    const { surfels } = findCounterparts(surface, symmetry, [...surface.charts.keys()]);

    const rim = new SurfelIndex(surface, 0.01).findNearest([0.048, 0.03, 0.065], [0, 0, 1]);
    expect(surfels[rim]).toBeGreaterThan(NO_SURFEL);
  });

  it('pairs no part of two differently sloped faces without global symmetry', () => {
    expect(pairFrontFace(createLeaningBox(), 0.025, false)).toHaveLength(0);
  });
});

describe('hideGrazingSurfels', () => {
  /** Returns the labels on the cube's front face when only that face has a score. */
  function listFrontLabels(frontScore: number) {
    const surface = createSurface();
    const frontSurfels = listFaceSurfels(surface, [0, 0, 1]);
    const scores = new Float32Array(surface.count);
    for (const surfel of frontSurfels) scores[surfel] = frontScore;
    const { labels } = hideGrazingSurfels(surface, {
      sources: [{ photoIndex: 0, mirrorPlane: null }],
      labels: Uint8Array.from(scores, (score) => (score > 0 ? 0 : HIDDEN)),
      scores,
      colors: new Float32Array(),
      reflections: new Float32Array(),
      displacements: new Float32Array(),
    });
    return [...new Set(frontSurfels.map((surfel) => labels[surfel]))];
  }

  it('keeps a face that its photo stretches 5 times', () => {
    expect(listFrontLabels(0.2)).toEqual([0]);
  });

  it('hides a face that its photo stretches 10 times', () => {
    expect(listFrontLabels(0.1)).toEqual([HIDDEN]);
  });
});
