import { HIDDEN } from '../sources/sourceMap.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { createGraph, type SurfelGraph } from '../surfels/surfelGraph.js';
import { getCourse } from './brickPattern.js';

export const NO_SEGMENT = -1;

/** The connected groups of hidden surfels that each get one colour. */
export interface Segments {
  count: number;
  /** Per surfel, its segment or `NO_SEGMENT`. */
  surfelSegments: Int32Array;
  /** Has a node per segment. */
  graph: SurfelGraph;
  /** Per link of `graph`, the sum of the seam costs along the border of its two segments. */
  seamCosts: Float32Array;
}

/**
 * Splits the hidden surfels at chart borders and between brick courses.
 * A colour can then change only where it would on a real build.
 */
export function findSegments(surface: Surface, labels: Uint8Array): Segments {
  const { graph, charts, positions } = surface;
  const { offsets, neighbors } = graph;
  const surfelSegments = new Int32Array(surface.count).fill(NO_SEGMENT);
  const borders: Map<number, number>[] = [];
  for (let seed = 0; seed < surface.count; seed++) {
    if (labels[seed] !== HIDDEN || surfelSegments[seed] !== NO_SEGMENT) continue;
    const border = new Map<number, number>();
    const segment = borders.push(border) - 1;
    const course = getCourse(positions[3 * seed + 1]);
    const queue = [seed];
    surfelSegments[seed] = segment;
    for (const surfel of queue) {
      for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
        const neighbor = neighbors[link];
        const other = surfelSegments[neighbor];
        if (labels[neighbor] !== HIDDEN || other === segment) continue;
        if (other !== NO_SEGMENT) {
          const seamCost = (border.get(other) ?? 0) + surface.seamCosts[link];
          border.set(other, seamCost);
          borders[other].set(segment, seamCost);
        } else if (
          charts[neighbor] === charts[seed] &&
          getCourse(positions[3 * neighbor + 1]) === course
        ) {
          surfelSegments[neighbor] = segment;
          queue.push(neighbor);
        }
      }
    }
  }
  return {
    count: borders.length,
    surfelSegments,
    graph: createGraph(borders.map((border) => [...border.keys()])),
    seamCosts: new Float32Array(borders.flatMap((border) => [...border.values()])),
  };
}
