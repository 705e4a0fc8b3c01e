export interface Components {
  /** Per cell: 0 for the background, else the component's label from 1. */
  labels: Int32Array;
  /** Cell count per label. Element 0 is 0. */
  sizes: number[];
}

/** Consecutive non-zero cells of one row, as a node of a union-find forest. */
interface Run {
  start: number;
  end: number;
  parent: number;
}

/**
 * Labels the face-connected components of the non-zero `cells` of a square or cubic grid with
 * `side` cells along each axis.
 */
export function labelComponents(cells: Uint8Array, side: number): Components {
  const runs = findRuns(cells, side);
  for (let stride = side; stride < cells.length; stride *= side) mergeRuns(runs, stride, side);

  const labels = new Int32Array(cells.length);
  const sizes = [0];
  const rootLabels = new Int32Array(runs.length);
  runs.forEach(({ start, end }, index) => {
    const root = findRoot(runs, index);
    if (rootLabels[root] === 0) rootLabels[root] = sizes.push(0) - 1;
    labels.fill(rootLabels[root], start, end);
    sizes[rootLabels[root]] += end - start;
  });
  return { labels, sizes };
}

function findRuns(cells: Uint8Array, side: number): Run[] {
  const runs: Run[] = [];
  for (let rowEnd = side; rowEnd <= cells.length; rowEnd += side) {
    for (let cell = rowEnd - side; cell < rowEnd; cell++) {
      const start = cell;
      while (cell < rowEnd && cells[cell] !== 0) cell++;
      if (cell > start) runs.push({ start, end: cell, parent: runs.length });
    }
  }
  return runs;
}

/** Merges each run with the runs that it overlaps `stride` cells earlier. */
function mergeRuns(runs: Run[], stride: number, side: number): void {
  let firstCandidate = 0;
  runs.forEach(({ start, end }, index) => {
    if (Math.floor(start / stride) % side === 0) return;
    while (runs[firstCandidate].end <= start - stride) firstCandidate++;
    for (let other = firstCandidate; runs[other].start < end - stride; other++) {
      runs[findRoot(runs, index)].parent = findRoot(runs, other);
    }
  });
}

function findRoot(runs: Run[], index: number): number {
  let root = index;
  while (runs[root].parent !== root) root = runs[root].parent;
  runs[index].parent = root;
  return root;
}
