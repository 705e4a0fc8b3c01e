import type { SurfelGraph } from './surfelGraph.js';

/** Sweeps alternate in direction, and each carries evidence across a whole chart. */
const SWEEP_COUNT = 6;

interface Labeling {
  graph: SurfelGraph;
  costs: Float32Array[];
  seamCosts: Float32Array;
  /** Per link and label, the message from the link's neighbour to its surfel. */
  messages: Float32Array;
  /** Scratch buffer with a value per label. */
  beliefs: Float64Array;
}

/** Whether one label is so much cheaper that no neighbour can change the surfel or its messages. */
function isDecided({ graph, costs, seamCosts }: Labeling, surfel: number): boolean {
  const { offsets } = graph;
  let minCost = Infinity;
  let secondMinCost = Infinity;
  for (const labelCosts of costs) {
    secondMinCost = Math.min(secondMinCost, Math.max(minCost, labelCosts[surfel]));
    minCost = Math.min(minCost, labelCosts[surfel]);
  }
  let margin = secondMinCost - minCost;
  for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) margin -= seamCosts[link];
  return margin > 0;
}

/** Sends the messages of `surfel` to the neighbours that follow it in the sweep's `direction`. */
function sendMessages(
  { graph, costs, seamCosts, messages, beliefs }: Labeling,
  surfel: number,
  direction: number
): void {
  const { offsets, neighbors, reverseLinks } = graph;
  const labelCount = costs.length;
  const firstLink = offsets[surfel];
  const endLink = offsets[surfel + 1];
  let nextCount = 0;
  for (let link = firstLink; link < endLink; link++) if (neighbors[link] > surfel) nextCount++;
  // The chains of the graph that pass through the surfel, such as a row and a column, share its belief.
  const chainCount = Math.max(nextCount, endLink - firstLink - nextCount);
  for (let label = 0; label < labelCount; label++) {
    let belief = costs[label][surfel];
    for (let link = firstLink; link < endLink; link++)
      belief += messages[link * labelCount + label];
    beliefs[label] = belief / chainCount;
  }
  for (let link = firstLink; link < endLink; link++) {
    if (direction * (neighbors[link] - surfel) < 0) continue;
    const incoming = link * labelCount;
    const outgoing = reverseLinks[link] * labelCount;
    const seamCost = seamCosts[link];
    let minimum = Number.MAX_VALUE;
    for (let label = 0; label < labelCount; label++) {
      const message = beliefs[label] - messages[incoming + label];
      if (message < minimum) minimum = message;
    }
    for (let label = 0; label < labelCount; label++) {
      const message = beliefs[label] - messages[incoming + label] - minimum;
      messages[outgoing + label] = message < seamCost ? message : seamCost;
    }
  }
}

/**
 * Returns the best label of `surfel`, given the `labels` of the surfels before it and the messages of
 * those after it. Messages alone would leave speckles where two labels are about equally good.
 */
function findBestLabel(
  { graph, costs, seamCosts, messages }: Labeling,
  labels: Uint8Array,
  surfel: number
): number {
  const { offsets, neighbors } = graph;
  let bestLabel = 0;
  let minCost = Number.MAX_VALUE;
  for (let label = 0; label < costs.length; label++) {
    let cost = costs[label][surfel];
    for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
      if (neighbors[link] > surfel) cost += messages[link * costs.length + label];
      else if (labels[neighbors[link]] !== label) cost += seamCosts[link];
    }
    if (cost >= minCost) continue;
    bestLabel = label;
    minCost = cost;
  }
  return bestLabel;
}

/**
 * Gives each surfel a label so as to minimise the sum of `costs[label][surfel]` and of `seamCosts[link]`
 * over the links between different labels (a Potts model), by tree-reweighted message passing.
 * `sweepCount` must be even.
 */
export function selectLabels(
  graph: SurfelGraph,
  costs: Float32Array[],
  seamCosts: Float32Array,
  sweepCount = SWEEP_COUNT
): Uint8Array {
  const labels = new Uint8Array(graph.offsets.length - 1);
  const messages = new Float32Array(graph.neighbors.length * costs.length);
  const labeling = { graph, costs, seamCosts, messages, beliefs: new Float64Array(costs.length) };
  let surfels = [...labels.keys()];
  for (let sweep = 0; sweep < sweepCount; sweep++) {
    const direction = sweep % 2 === 0 ? 1 : -1;
    for (const surfel of surfels) sendMessages(labeling, surfel, direction);
    if (sweep === 1) surfels = surfels.filter((surfel) => !isDecided(labeling, surfel));
    surfels.reverse();
  }
  for (let surfel = 0; surfel < labels.length; surfel++) {
    labels[surfel] = findBestLabel(labeling, labels, surfel);
  }
  return labels;
}
