import { transformVector } from '../../math/matrix.js';
import { addScaledVector, scaleVector, subtractVectors } from '../../math/vector.js';
import { computeBounds, transformMesh } from '../../mesh/triangleMesh.js';
import { assignSides, type Side, SIDES } from './assignSides.js';
import { getNextCorner, getTriangle, type MeshTopology, NO_EDGE } from './meshTopology.js';

/** Cells along the model's longest side in the grid that detects a chart overlapping itself. */
const GRID_RESOLUTION = 128;
const GRID_SIZE = GRID_RESOLUTION + 2;
/** Two points of a chart in one cell are on different layers if their depths differ by more cells. */
const MAX_DEPTH_DIFFERENCE = 2.5;

/** Connected triangles whose orthographic projection onto `side` does not overlap itself. */
export interface Chart {
  side: Side;
  triangles: number[];
}

/** The depths of the chart being grown, along its triangles' edges, where any overlap begins. */
class DepthGrid {
  private readonly chartIds = new Int32Array(GRID_SIZE * GRID_SIZE).fill(-1);
  private readonly depths = new Float32Array(GRID_SIZE * GRID_SIZE);
  /** x, y and depth per vertex, in cells from the centre of the grid. */
  private readonly points: Float32Array;

  constructor(
    private readonly mesh: MeshTopology,
    { right, down, normal }: Side
  ) {
    const { min, max } = computeBounds(mesh.positions);
    const extent = subtractVectors(max, min);
    const center = addScaledVector(min, extent, 0.5);
    const scale = GRID_RESOLUTION / Math.max(...extent);
    this.points = transformMesh(mesh, (point) =>
      scaleVector(transformVector([right, down, normal], subtractVectors(point, center)), scale)
    ).positions;
  }

  addTriangle(triangle: number, chartId: number): void {
    this.sampleEdges(triangle, (cell, depth) => {
      this.chartIds[cell] = chartId;
      this.depths[cell] = depth;
    });
  }

  hasOverlap(triangle: number, chartId: number): boolean {
    let hasOverlap = false;
    this.sampleEdges(triangle, (cell, depth) => {
      hasOverlap ||=
        this.chartIds[cell] === chartId &&
        Math.abs(this.depths[cell] - depth) > MAX_DEPTH_DIFFERENCE;
    });
    return hasOverlap;
  }

  private sampleEdges(triangle: number, visitSample: (cell: number, depth: number) => void): void {
    const { points, mesh } = this;
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      const start = 3 * mesh.indices[edge];
      const end = 3 * mesh.indices[getNextCorner(edge)];
      const deltaX = points[end] - points[start];
      const deltaY = points[end + 1] - points[start + 1];
      const stepCount = Math.ceil(Math.abs(deltaX) + Math.abs(deltaY));
      for (let step = 0; step < stepCount; step++) {
        const fraction = step / stepCount;
        const column = Math.floor(points[start] + fraction * deltaX + GRID_SIZE / 2);
        const row = Math.floor(points[start + 1] + fraction * deltaY + GRID_SIZE / 2);
        visitSample(
          row * GRID_SIZE + column,
          points[start + 2] + fraction * (points[end + 2] - points[start + 2])
        );
      }
    }
  }
}

/** Partitions the mesh into charts by flood fill over triangles of one side. */
export function growCharts(mesh: MeshTopology): Chart[] {
  const sides = assignSides(mesh);
  const grids = SIDES.map((side) => new DepthGrid(mesh, side));
  const isAssigned = new Uint8Array(sides.length);
  const charts: Chart[] = [];
  for (let seed = 0; seed < sides.length; seed++) {
    if (isAssigned[seed]) continue;
    const grid = grids[sides[seed]];
    const triangles: number[] = [];
    const queue = [seed];
    for (const triangle of queue) {
      if (
        isAssigned[triangle] ||
        sides[triangle] !== sides[seed] ||
        grid.hasOverlap(triangle, seed)
      )
        continue;
      isAssigned[triangle] = 1;
      triangles.push(triangle);
      grid.addTriangle(triangle, seed);
      for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
        if (mesh.oppositeEdges[edge] !== NO_EDGE) queue.push(getTriangle(mesh.oppositeEdges[edge]));
      }
    }
    charts.push({ side: SIDES[sides[seed]], triangles });
  }
  return charts;
}
