import { ATLAS_GRID_SIZE } from '../atlas/atlasGrid.js';
import { REFLECTION_SIZE } from '../color/reflection.js';
import { NO_SURFEL, type Surfels } from '../surfels/createSurfels.js';

/** Indices for `CellBlend.getValue`. The values of gain and reflection are premultiplied by weight. */
export const WEIGHT = 0;
export const GAIN = 1;
export const REFLECTION = 4;
const VALUE_COUNT = REFLECTION + REFLECTION_SIZE;

/** The cells of a 3 x 3 neighbourhood: the centre, the edges, the corners. */
const NEIGHBORHOOD_ORDER = [4, 1, 3, 5, 7, 0, 2, 6, 8];

export interface SurfelAttributes {
  labels: Uint8Array;
  /** Red, green and blue factor on the colour of the surfel's layer. */
  gains: Float32Array;
  /** x, y, z in metres, added to a position before it is projected into the layer. */
  displacements: Float32Array;
  /** The reflection to remove from the colour of the surfel's layer. */
  reflections: Float32Array;
}

/**
 * Interpolates the attributes of one label across one atlas cell. Each corner of the cell sums the
 * adjacent surfels of that label in the same chart, so values are continuous from cell to cell.
 */
export class CellBlend {
  /** The values at the first texel of the selected row, and their change per texel. */
  private readonly values = new Float64Array(VALUE_COUNT);
  private readonly increments = new Float64Array(VALUE_COUNT);
  /** Top left, top right, bottom left, bottom right. */
  private readonly corners = new Float64Array(4 * VALUE_COUNT);
  /** The 3 x 3 surfels around the cell. */
  private readonly neighborhood = new Int32Array(9);

  constructor(
    private readonly surfels: Surfels,
    private readonly attributes: SurfelAttributes,
    private readonly cellSize: number
  ) {}

  /** Returns for each label that has weight in `cell` its surfel that is nearest to the cell. */
  selectCell(cell: number): number[] {
    const { cellSurfels, charts } = this.surfels;
    const { labels } = this.attributes;
    const foundLabels: number[] = [];
    const nearestSurfels: number[] = [];
    for (const index of NEIGHBORHOOD_ORDER) {
      const column = (cell % ATLAS_GRID_SIZE) + (index % 3) - 1;
      const row = Math.floor(cell / ATLAS_GRID_SIZE) + Math.floor(index / 3) - 1;
      const isInGrid = Math.min(column, row) >= 0 && Math.max(column, row) < ATLAS_GRID_SIZE;
      const surfel = isInGrid ? cellSurfels[row * ATLAS_GRID_SIZE + column] : NO_SURFEL;
      const isInChart = surfel !== NO_SURFEL && charts[surfel] === charts[cellSurfels[cell]];
      this.neighborhood[index] = isInChart ? surfel : NO_SURFEL;
      if (!isInChart || foundLabels.includes(labels[surfel])) continue;
      foundLabels.push(labels[surfel]);
      nearestSurfels.push(surfel);
    }
    return nearestSurfels;
  }

  selectLabel(label: number): void {
    const { corners, neighborhood } = this;
    const { labels, gains, reflections } = this.attributes;
    corners.fill(0);
    for (let corner = 0; corner < 4; corner++) {
      const start = corner * VALUE_COUNT;
      for (let quadrant = 0; quadrant < 4; quadrant++) {
        const surfel =
          neighborhood[3 * ((corner >> 1) + (quadrant >> 1)) + (corner & 1) + (quadrant & 1)];
        if (surfel === NO_SURFEL || labels[surfel] !== label) continue;
        corners[start + WEIGHT]++;
        for (let channel = 0; channel < 3; channel++) {
          corners[start + GAIN + channel] += gains[3 * surfel + channel];
        }
        if (reflections[REFLECTION_SIZE * surfel] === 0) continue;
        for (let offset = 0; offset < REFLECTION_SIZE; offset++) {
          corners[start + REFLECTION + offset] += reflections[REFLECTION_SIZE * surfel + offset];
        }
      }
    }
  }

  selectRow(row: number): void {
    const { corners, values, increments, cellSize } = this;
    const fraction = (row + 0.5) / cellSize;
    for (let index = 0; index < VALUE_COUNT; index++) {
      const left = corners[index] * (1 - fraction) + corners[2 * VALUE_COUNT + index] * fraction;
      const right =
        corners[VALUE_COUNT + index] * (1 - fraction) + corners[3 * VALUE_COUNT + index] * fraction;
      increments[index] = (right - left) / cellSize;
      values[index] = left + increments[index] / 2;
    }
  }

  getValue(index: number, column: number): number {
    return this.values[index] + column * this.increments[index];
  }
}
