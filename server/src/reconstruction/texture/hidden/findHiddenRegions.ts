import { HIDDEN } from '../sources/sourceMap.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { createGraph, type SurfelGraph } from '../surfels/surfelGraph.js';
import { getCourse } from './brickPattern.js';

export const NO_REGION = -1;

/** The connected groups of hidden surfels that each get one colour. */
export interface HiddenRegions {
  count: number;
  /** Per surfel, its region or `NO_REGION`. */
  surfelRegions: Int32Array;
  /** Has a node per region. */
  graph: SurfelGraph;
  /** Per link of `graph`, the sum of the seam costs along the border of its two regions. */
  seamCosts: Float32Array;
}

/**
 * Splits the hidden surfels at chart borders and between brick courses.
 * A colour can then change only where it would on a real build.
 */
export function findHiddenRegions(surface: Surface, labels: Uint8Array): HiddenRegions {
  const { graph, charts, positions } = surface;
  const { offsets, neighbors } = graph;
  const surfelRegions = new Int32Array(surface.count).fill(NO_REGION);
  const borders: Map<number, number>[] = [];
  for (let seed = 0; seed < surface.count; seed++) {
    if (labels[seed] !== HIDDEN || surfelRegions[seed] !== NO_REGION) continue;
    const border = new Map<number, number>();
    const region = borders.push(border) - 1;
    const course = getCourse(positions[3 * seed + 1]);
    const queue = [seed];
    surfelRegions[seed] = region;
    for (const surfel of queue) {
      for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
        const neighbor = neighbors[link];
        const other = surfelRegions[neighbor];
        if (labels[neighbor] !== HIDDEN || other === region) continue;
        if (other !== NO_REGION) {
          const seamCost = (border.get(other) ?? 0) + surface.seamCosts[link];
          border.set(other, seamCost);
          borders[other].set(region, seamCost);
        } else if (
          charts[neighbor] === charts[seed] &&
          getCourse(positions[3 * neighbor + 1]) === course
        ) {
          surfelRegions[neighbor] = region;
          queue.push(neighbor);
        }
      }
    }
  }
  return {
    count: borders.length,
    surfelRegions,
    graph: createGraph(borders.map((border) => [...border.keys()])),
    seamCosts: new Float32Array(borders.flatMap((border) => [...border.values()])),
  };
}
