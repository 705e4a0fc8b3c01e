import { addScaledVector, scaleVector, subtractVectors } from '../../math/vector.js';
import { computeBounds, transformMesh, type TriangleMesh } from '../../mesh/triangleMesh.js';
import { findMainAxis } from '../findMainAxis.js';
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

/** Returns the mesh in cells from the centre of the grid. */
function fitMeshToGrid(mesh: TriangleMesh): TriangleMesh {
  const { min, max } = computeBounds(mesh.positions);
  const extent = subtractVectors(max, min);
  const center = addScaledVector(min, extent, 0.5);
  const scale = GRID_RESOLUTION / Math.max(...extent);
  return transformMesh(mesh, (point) => scaleVector(subtractVectors(point, center), scale));
}

/** The depths of the chart being grown, along its triangles' edges, where any overlap begins. */
class DepthGrid {
  private readonly chartIds = new Int32Array(GRID_SIZE * GRID_SIZE).fill(-1);
  private readonly depths = new Float32Array(GRID_SIZE * GRID_SIZE);
  /** The model's axes along the chart's x, y and depth. */
  private readonly axes: number[];

  constructor(
    private readonly mesh: TriangleMesh,
    { right, down, normal }: Side
  ) {
    this.axes = [right, down, normal].map(findMainAxis);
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
    const { positions, indices } = this.mesh;
    const { axes } = this;
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      const start = 3 * indices[edge];
      const end = 3 * indices[getNextCorner(edge)];
      const x = positions[start + axes[0]];
      const y = positions[start + axes[1]];
      const depth = positions[start + axes[2]];
      const deltaX = positions[end + axes[0]] - x;
      const deltaY = positions[end + axes[1]] - y;
      const deltaDepth = positions[end + axes[2]] - depth;
      const stepCount = Math.ceil(Math.abs(deltaX) + Math.abs(deltaY));
      for (let step = 0; step < stepCount; step++) {
        const fraction = step / stepCount;
        const column = Math.floor(x + fraction * deltaX + GRID_SIZE / 2);
        const row = Math.floor(y + fraction * deltaY + GRID_SIZE / 2);
        visitSample(row * GRID_SIZE + column, depth + fraction * deltaDepth);
      }
    }
  }
}

/** Partitions the mesh into charts by flood fill over triangles of one side. */
export function growCharts(mesh: MeshTopology): Chart[] {
  const sides = assignSides(mesh);
  const gridMesh = fitMeshToGrid(mesh);
  const grids = SIDES.map((side) => new DepthGrid(gridMesh, side));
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
