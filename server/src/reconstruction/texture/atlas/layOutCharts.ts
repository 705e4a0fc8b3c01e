import { sumValues } from '../../math/statistics.js';
import { dotVectors, readVector } from '../../math/vector.js';
import { UNDERSIDE } from './assignSides.js';
import { ATLAS_GRID_SIZE, CELL_UV_SIZE } from './atlasGrid.js';
import type { Chart } from './growCharts.js';
import type { MeshTopology } from './meshTopology.js';
import { type Footprint, packFootprints } from './packFootprints.js';

/** Around each chart, so two charts are at least twice as far apart. */
const PADDING_CELLS = 0.25;
/** The underside is plain, so it needs few texels. */
const UNDERSIDE_DENSITY = 0.35;
/** Fraction of the cells that first-fit packing usually manages to use. */
const TARGET_OCCUPANCY = 0.9;
/** Chart area per surface area. It is an underestimate, because the search only shrinks the scale. */
const MIN_PROJECTED_AREA_RATIO = 0.75;
const RETRY_SCALE_FACTOR = 0.97;
const MAX_ATTEMPT_COUNT = 40;

export interface ChartLayout {
  /** u, v per mesh corner. */
  cornerUvs: Float32Array;
  uvsPerMeter: number;
}

/** A chart in metres from its top left corner. */
interface FlatChart {
  width: number;
  height: number;
  /** x, y for each corner of each of the chart's triangles. */
  points: Float32Array;
}

function flattenChart({ positions, indices }: MeshTopology, { side, triangles }: Chart): FlatChart {
  const density = side === UNDERSIDE ? UNDERSIDE_DENSITY : 1;
  const points = new Float32Array(6 * triangles.length);
  const [width, height] = [side.right, side.down].map((direction, axis) => {
    let min = Infinity;
    let max = -Infinity;
    for (let corner = 0; corner < points.length / 2; corner++) {
      const vertex = indices[3 * triangles[Math.floor(corner / 3)] + (corner % 3)];
      points[2 * corner + axis] = density * dotVectors(readVector(positions, vertex), direction);
      min = Math.min(min, points[2 * corner + axis]);
      max = Math.max(max, points[2 * corner + axis]);
    }
    for (let index = axis; index < points.length; index += 2) points[index] -= min;
    return max - min;
  });
  return { width, height, points };
}

/** Marks the padded bounding rectangle of each triangle. `scale` is in cells per metre. */
function createFootprint({ points, ...chart }: FlatChart, scale: number): Footprint {
  const getFirstCell = (index: number): number =>
    Math.floor(Math.min(points[index], points[index + 2], points[index + 4]) * scale);
  const getEndCell = (index: number): number =>
    Math.ceil(
      Math.max(points[index], points[index + 2], points[index + 4]) * scale + 2 * PADDING_CELLS
    );
  const width = Math.ceil(chart.width * scale + 2 * PADDING_CELLS);
  const height = Math.ceil(chart.height * scale + 2 * PADDING_CELLS);
  const cells = new Uint8Array(width * height);
  for (let index = 0; index < points.length; index += 6) {
    const firstColumn = getFirstCell(index);
    const endColumn = Math.min(getEndCell(index), width);
    const endRow = Math.min(getEndCell(index + 1), height);
    for (let row = getFirstCell(index + 1); row < endRow; row++) {
      for (let column = firstColumn; column < endColumn; column++) cells[row * width + column] = 1;
    }
  }
  return { width, height, cells };
}

/** Packs the charts at about the largest common scale at which they fit. */
export function layOutCharts(mesh: MeshTopology, charts: Chart[]): ChartLayout {
  const flatCharts = charts.map((chart) => flattenChart(mesh, chart));
  const cellCount = ATLAS_GRID_SIZE * ATLAS_GRID_SIZE;
  const longestSide = flatCharts.reduce(
    (max, chart) => Math.max(max, chart.width, chart.height),
    0
  );
  let scale = Math.min(
    Math.sqrt(cellCount / (MIN_PROJECTED_AREA_RATIO * sumValues(mesh.areas))),
    (ATLAS_GRID_SIZE - 1) / longestSide
  );
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const footprints = flatCharts.map((chart) => createFootprint(chart, scale));
    const occupancy = sumValues(footprints.map(({ cells }) => sumValues(cells))) / cellCount;
    const origins = occupancy <= TARGET_OCCUPANCY && packFootprints(footprints, ATLAS_GRID_SIZE);
    if (!origins) {
      scale *= Math.min(Math.sqrt(TARGET_OCCUPANCY / occupancy), RETRY_SCALE_FACTOR);
      continue;
    }
    const cornerUvs = new Float32Array(2 * mesh.indices.length);
    charts.forEach(({ triangles }, chart) => {
      flatCharts[chart].points.forEach((value, index) => {
        const cell = origins[chart][index % 2] + PADDING_CELLS + value * scale;
        cornerUvs[6 * triangles[Math.floor(index / 6)] + (index % 6)] = cell * CELL_UV_SIZE;
      });
    });
    return { cornerUvs, uvsPerMeter: scale * CELL_UV_SIZE };
  }
  throw new Error(`${charts.length} charts do not fit an atlas of ${cellCount} cells`);
}
