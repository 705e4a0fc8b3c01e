import { describe, expect, it } from 'vitest';

import { alignViews } from '../../../src/reconstruction/alignment/alignViews.js';
import { measureAgreement } from '../../../src/reconstruction/alignment/measureAgreement.js';
import {
  createPosedView,
  type PosedView,
} from '../../../src/reconstruction/alignment/posedView.js';
import { createViewSurface } from '../../../src/reconstruction/alignment/viewSurface.js';
import { projectPoint } from '../../../src/reconstruction/math/projection.js';
import { convertToDegrees } from '../../../src/reconstruction/math/scalar.js';
import { readVector, type Vector3 } from '../../../src/reconstruction/math/vector.js';
import { convertToModelFrame } from '../../../src/reconstruction/modelFrame.js';
import { type Box, createView, TRUCK } from './viewFactories.js';

const TOWER: Box[] = [
  [
    [-0.12, 0, -0.12],
    [0.12, 1, 0.12],
  ],
];
const BLUE: Vector3 = [0.1, 0.2, 0.9];
const TRUCK_WITH_SIDE_CRANE: Box[] = [
  ...TRUCK,
  [
    [0.05, 0.2, -0.5],
    [0.2, 0.8, -0.2],
  ],
];

const front = createView({ angle: 'front' });
const back = createView({ angle: 'back' });

function getAzimuthDegrees({ position }: PosedView) {
  return Math.round(convertToDegrees(Math.atan2(position[0], position[2])));
}

describe('alignViews', () => {
  it('puts each of four photos in its quadrant', () => {
    const { views } = alignViews([
      front,
      back,
      createView({ angle: 'left' }),
      createView({ angle: 'top' }),
    ]);

    expect(views.map(getAzimuthDegrees)).toEqual([25, -155, -65, 25]);
  });

  it('recognises a left photo that was taken from the right', () => {
    const { views } = alignViews([front, back, createView({ angle: 'left', azimuthDegrees: 115 })]);

    expect(getAzimuthDegrees(views[2])).toBe(115);
  });

  it('recognises a top photo that was taken from behind', () => {
    const { views } = alignViews([front, back, createView({ angle: 'top', azimuthDegrees: 170 })]);

    expect(getAzimuthDegrees(views[2])).toBe(170);
  });

  it("corrects an error in one camera's height", () => {
    const { views } = alignViews([front, back, createView({ angle: 'left', heightError: 0.06 })]);

    expect(Math.abs(views[2].position[1] - views[0].position[1])).toBeLessThan(0.01);
  });

  it('leaves out a third photo of another build', () => {
    const { views } = alignViews([
      front,
      back,
      createView({ angle: 'left', boxes: TOWER, color: BLUE }),
    ]);

    expect(views.map(({ surface }) => surface.view.photo.angle)).toEqual(['front', 'back']);
  });

  it('throws different_builds when the back photo shows another build', () => {
    const tower = createView({ angle: 'back', boxes: TOWER, color: BLUE });

    expect(() => alignViews([front, tower])).toThrow(
      expect.objectContaining({ code: 'different_builds', angle: 'back' })
    );
  });

  it.each(['front', 'back'])(
    'names the %s photo when the other two show another build',
    (outlierAngle) => {
      const views = (['front', 'back', 'left'] as const).map((angle) =>
        createView(angle === outlierAngle ? { angle, boxes: TOWER, color: BLUE } : { angle })
      );

      expect(() => alignViews(views)).toThrow(
        expect.objectContaining({ code: 'different_builds', angle: outlierAngle })
      );
    }
  );

  it('accepts a build whose back has another colour', () => {
    expect(alignViews([front, createView({ angle: 'back', color: BLUE })]).views).toHaveLength(2);
  });

  it('mirrors the views of a symmetric build in its symmetry plane', () => {
    expect(alignViews([front, back]).mirroredViews.map(getAzimuthDegrees)).toEqual([-25, 155]);
  });

  it('mirrors no view of an asymmetric build', () => {
    const views = (['front', 'back'] as const).map((angle) =>
      createView({ angle, boxes: TRUCK_WITH_SIDE_CRANE })
    );

    expect(alignViews(views).mirroredViews).toEqual([]);
  });
});

describe('measureAgreement', () => {
  it('does not count the part that a photo cuts off as outside its silhouette', () => {
    const whole = createPosedView(createViewSurface(front), 0);
    const cutOff = createPosedView(createViewSurface(createView({ aimOffset: [0.7, 0, -0.3] })), 0);

    expect(measureAgreement([whole], [cutOff]).outsideFraction).toBe(0);
  });
});

describe('convertToModelFrame', () => {
  const diagonal = {
    positions: Float32Array.of(-0.2, 0.1, -0.5, 0.4, 0.6, 0.5),
    indices: new Uint32Array(),
  };
  const sideView = createPosedView(createViewSurface(createView({ azimuthDegrees: 70 })), 1);

  it('centres the mesh on y = 0 in metres and turns the photographed side to +Z', () => {
    const { mesh } = convertToModelFrame(diagonal, [sideView]);

    expect([...mesh.positions]).toEqual(
      [0.1, 0, -0.06, -0.1, 0.1, 0.06].map((value) => expect.closeTo(value, 4))
    );
  });

  it('keeps a vertex on its photo pixel', () => {
    const [u, v] = projectPoint(sideView.projection, readVector(diagonal.positions, 0));

    const { mesh, photos } = convertToModelFrame(diagonal, [sideView]);

    const [x, y] = projectPoint(photos[0].projection, readVector(mesh.positions, 0));
    expect([x, y]).toEqual([expect.closeTo(500 + 500 * u), expect.closeTo(500 + 500 * v)]);
  });
});
