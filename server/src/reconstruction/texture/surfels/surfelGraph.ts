import type { Vector2 } from '../../math/vector.js';
import { ATLAS_GRID_SIZE, CELL_UV_SIZE } from '../atlas/atlasGrid.js';
import type { Atlas } from '../atlas/createAtlas.js';
import { interpolateEdge, measureEdge } from '../atlas/rasterizeAtlas.js';
import { NO_SURFEL, type Surfels } from './createSurfels.js';

/** Symmetric adjacency lists. The links of surfel `i` are `offsets[i]` up to `offsets[i + 1]`. */
export interface SurfelGraph {
  offsets: Int32Array;
  /** Per link, the surfel that it leads to. */
  neighbors: Int32Array;
  /** Per link, the link that leads back. */
  reverseLinks: Int32Array;
}

export function createGraph(adjacencyLists: number[][]): SurfelGraph {
  const offsets = new Int32Array(adjacencyLists.length + 1);
  adjacencyLists.forEach((list, surfel) => {
    offsets[surfel + 1] = offsets[surfel] + list.length;
  });
  const neighbors = new Int32Array(offsets[adjacencyLists.length]);
  const reverseLinks = new Int32Array(neighbors.length);
  for (let surfel = 0; surfel < adjacencyLists.length; surfel++) {
    for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
      const neighbor = adjacencyLists[surfel][link - offsets[surfel]];
      neighbors[link] = neighbor;
      reverseLinks[link] = offsets[neighbor] + adjacencyLists[neighbor].indexOf(surfel);
    }
  }
  return { offsets, neighbors, reverseLinks };
}

function locateCell([u, v]: Vector2): number {
  return Math.floor(v / CELL_UV_SIZE) * ATLAS_GRID_SIZE + Math.floor(u / CELL_UV_SIZE);
}

/** Links the surfels that touch on the surface, within a chart and across chart borders. */
export function linkSurfels(atlas: Atlas, { count, charts, cellSurfels }: Surfels): SurfelGraph {
  const adjacencyLists = Array.from({ length: count }, (): number[] => []);
  const addLink = (first: number, second: number): void => {
    if (first === NO_SURFEL || second === NO_SURFEL || adjacencyLists[first].includes(second))
      return;
    adjacencyLists[first].push(second);
    adjacencyLists[second].push(first);
  };

  cellSurfels.forEach((surfel, cell) => {
    if (surfel === NO_SURFEL) return;
    const left = cell % ATLAS_GRID_SIZE > 0 ? cellSurfels[cell - 1] : NO_SURFEL;
    const above = cell >= ATLAS_GRID_SIZE ? cellSurfels[cell - ATLAS_GRID_SIZE] : NO_SURFEL;
    if (left !== NO_SURFEL && charts[left] === charts[surfel]) addLink(surfel, left);
    if (above !== NO_SURFEL && charts[above] === charts[surfel]) addLink(surfel, above);
  });
  for (const [edge, opposite] of atlas.borderEdges) {
    const length = Math.max(measureEdge(atlas, edge), measureEdge(atlas, opposite));
    const stepCount = Math.floor(length / CELL_UV_SIZE) + 1;
    for (let step = 0; step < stepCount; step++) {
      const fraction = (step + 0.5) / stepCount;
      addLink(
        cellSurfels[locateCell(interpolateEdge(atlas, edge, fraction))],
        cellSurfels[locateCell(interpolateEdge(atlas, opposite, 1 - fraction))]
      );
    }
  }
  return createGraph(adjacencyLists);
}

/** Returns one value per link. */
export function mapLinks(
  { offsets, neighbors }: SurfelGraph,
  getValue: (surfel: number, neighbor: number) => number
): Float32Array {
  const values = new Float32Array(neighbors.length);
  for (let surfel = 0; surfel < offsets.length - 1; surfel++) {
    for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
      values[link] = getValue(surfel, neighbors[link]);
    }
  }
  return values;
}

function averageNeighbors({ offsets, neighbors }: SurfelGraph, input: Float32Array): Float32Array {
  const surfelCount = offsets.length - 1;
  const channelCount = input.length / surfelCount;
  const output = new Float32Array(input.length);
  for (let surfel = 0; surfel < surfelCount; surfel++) {
    const firstLink = offsets[surfel];
    const endLink = offsets[surfel + 1];
    for (let channel = 0; channel < channelCount; channel++) {
      let sum = input[surfel * channelCount + channel];
      for (let link = firstLink; link < endLink; link++) {
        sum += input[neighbors[link] * channelCount + channel];
      }
      output[surfel * channelCount + channel] = sum / (1 + endLink - firstLink);
    }
  }
  return output;
}

/** Replaces each surfel's interleaved `values` by their mean with its neighbours', `passCount` times. */
export function smoothValues(
  graph: SurfelGraph,
  values: Float32Array,
  passCount: number
): Float32Array {
  let smoothed = values;
  for (let pass = 0; pass < passCount; pass++) smoothed = averageNeighbors(graph, smoothed);
  return smoothed;
}
