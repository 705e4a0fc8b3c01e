import { mapLinks, type SurfelGraph } from './surfelGraph.js';

/** Sweeps alternate in direction, and each carries evidence across a whole chart. */
const SWEEP_COUNT = 6;
/** Each surfel lies on about two chains of the graph, a row and a column, which share its belief. */
const BELIEF_SHARE = 0.5;

/** Whether one label is so much cheaper that no neighbour can change the surfel or its messages. */
function isDecided(
  { offsets }: SurfelGraph,
  costs: Float32Array[],
  seamCosts: Float32Array,
  surfel: number
): boolean {
  let lowest = Infinity;
  let secondLowest = Infinity;
  for (const labelCosts of costs) {
    secondLowest = Math.min(secondLowest, Math.max(lowest, labelCosts[surfel]));
    lowest = Math.min(lowest, labelCosts[surfel]);
  }
  let margin = secondLowest - lowest;
  for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) margin -= seamCosts[link];
  return margin > 0;
}

/**
 * Gives each surfel a label so as to minimise the sum of `costs[label][surfel]` and of `seamCosts[link]`
 * over the links between different labels (a Potts model), by tree-reweighted message passing.
 */
export function selectLabels(
  graph: SurfelGraph,
  costs: Float32Array[],
  seamCosts: Float32Array
): Uint8Array {
  const { offsets, neighbors } = graph;
  const labelCount = costs.length;
  const labels = new Uint8Array(offsets.length - 1);
  const reverseLinks = new Int32Array(
    mapLinks(graph, (surfel, neighbor) => neighbors.indexOf(surfel, offsets[neighbor]))
  );
  // Per link and label, the message from the link's neighbour to its surfel.
  const messages = new Float32Array(neighbors.length * labelCount);
  const beliefs = new Float32Array(labelCount);

  const updateBeliefs = (surfel: number): void => {
    let bestLabel = 0;
    for (let label = 0; label < labelCount; label++) {
      let belief = costs[label][surfel];
      for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
        belief += messages[link * labelCount + label];
      }
      beliefs[label] = belief;
      if (beliefs[label] < beliefs[bestLabel]) bestLabel = label;
    }
    labels[surfel] = bestLabel;
  };
  const sendMessage = (link: number): void => {
    const incoming = link * labelCount;
    const outgoing = reverseLinks[link] * labelCount;
    let minimum = Infinity;
    for (let label = 0; label < labelCount; label++) {
      const message = BELIEF_SHARE * beliefs[label] - messages[incoming + label];
      messages[outgoing + label] = message;
      if (message < minimum) minimum = message;
    }
    const seamCost = seamCosts[link];
    for (let index = outgoing; index < outgoing + labelCount; index++) {
      const message = messages[index] - minimum;
      messages[index] = message < seamCost ? message : seamCost;
    }
  };

  let surfels = [...labels.keys()];
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const surfel of surfels) {
      updateBeliefs(surfel);
      for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) sendMessage(link);
    }
    if (sweep === 0)
      surfels = surfels.filter((surfel) => !isDecided(graph, costs, seamCosts, surfel));
    surfels.reverse();
  }
  return labels;
}
