import { BoxGeometry, Group, Mesh, MeshBasicMaterial, SphereGeometry, Vector3 } from 'three';

import type { Model } from './parseModel';

export const DIMENSION_AXES = ['width', 'depth', 'height'] as const;

export type DimensionAxis = (typeof DIMENSION_AXES)[number];

export interface Segment {
  start: Vector3;
  end: Vector3;
}

/** Distance between the bounding box and a guide, as a fraction of the box's diagonal. */
const GUIDE_GAP = 0.035;
const END_CAP_SCALE = 2.2;

/**
 * Picks one edge per axis of a box of `size` that stands on the origin: the two floor edges nearest
 * to a camera at `azimuth`, and the leftmost vertical edge, away from the viewer's toolbar.
 */
export function getGuideSegments(size: Vector3, azimuth: number): Record<DimensionAxis, Segment> {
  const gap = GUIDE_GAP * size.length();
  const halfWidth = size.x / 2;
  const halfDepth = size.z / 2;
  const signX = Math.sin(azimuth) < 0 ? -1 : 1;
  const signZ = Math.cos(azimuth) < 0 ? -1 : 1;
  const nearX = signX * (halfWidth + gap);
  const nearZ = signZ * (halfDepth + gap);
  const leftX = -signZ * (halfWidth + gap);
  const leftZ = signX * (halfDepth + gap);
  return {
    width: { start: new Vector3(-halfWidth, 0, nearZ), end: new Vector3(halfWidth, 0, nearZ) },
    depth: { start: new Vector3(nearX, 0, -halfDepth), end: new Vector3(nearX, 0, halfDepth) },
    height: { start: new Vector3(leftX, 0, leftZ), end: new Vector3(leftX, size.y, leftZ) },
  };
}

/** Returns the zoom at which the guides take up the space that the model has at zoom 1. */
export function getGuideZoom({ size, radius, footprintRadius }: Model): number {
  const corner = getGuideSegments(size, 0).height.start;
  const cornerRadius = Math.hypot(corner.length(), size.y / 2);
  return Math.min(footprintRadius / corner.length(), radius / cornerRadius);
}

/** A rod with round ends. GL lines are one pixel wide, which is too thin on a phone's display. */
class Guide extends Group {
  private readonly rod: Mesh;
  private readonly startCap: Mesh;
  private readonly endCap: Mesh;

  constructor(material: MeshBasicMaterial) {
    super();
    this.rod = new Mesh(new BoxGeometry(), material);
    this.startCap = new Mesh(new SphereGeometry(END_CAP_SCALE, 12, 8), material);
    this.endCap = this.startCap.clone();
    this.add(this.rod, this.startCap, this.endCap);
  }

  /** `segment` must run along a positive axis. */
  setSegment({ start, end }: Segment, thickness: number): void {
    this.rod.position.lerpVectors(start, end, 0.5);
    this.rod.scale.subVectors(end, start).addScalar(thickness);
    this.startCap.position.copy(start);
    this.startCap.scale.setScalar(thickness);
    this.endCap.position.copy(end);
    this.endCap.scale.setScalar(thickness);
  }
}

export class DimensionGuides extends Group {
  private readonly guideMaterial = new MeshBasicMaterial();
  private readonly guides = DIMENSION_AXES.map((axis) => ({
    axis,
    guide: new Guide(this.guideMaterial),
  }));

  constructor() {
    super();
    this.add(...this.guides.map(({ guide }) => guide));
    this.visible = false;
  }

  /** Null hides the guides. */
  setColor(color: string | null): void {
    this.visible = color !== null;
    if (color !== null) {
      this.guideMaterial.color.set(color);
    }
  }

  setSegments(segments: Record<DimensionAxis, Segment>, thickness: number): void {
    this.guides.forEach(({ axis, guide }) => guide.setSegment(segments[axis], thickness));
  }
}
