export interface Components {
  /** Per cell: 0 for the background, else the component's label from 1. */
  labels: Int32Array;
  /** Cell count per label. Element 0 is 0. */
  sizes: number[];
}

/**
 * Labels the face-connected components of the non-zero `cells` of a square or cubic grid with
 * `side` cells along each axis.
 */
export function labelComponents(cells: Uint8Array, side: number): Components {
  const labels = new Int32Array(cells.length);
  const queue = new Int32Array(cells.length);
  const sizes = [0];
  let queueLength = 0;
  const enqueueCell = (cell: number): void => {
    if (cells[cell] === 0 || labels[cell] !== 0) return;
    labels[cell] = sizes.length;
    queue[queueLength++] = cell;
  };
  for (let seed = 0; seed < cells.length; seed++) {
    queueLength = 0;
    enqueueCell(seed);
    for (let head = 0; head < queueLength; head++) {
      const cell = queue[head];
      for (let stride = 1; stride < cells.length; stride *= side) {
        const coordinate = Math.floor(cell / stride) % side;
        if (coordinate > 0) enqueueCell(cell - stride);
        if (coordinate < side - 1) enqueueCell(cell + stride);
      }
    }
    if (queueLength > 0) sizes.push(queueLength);
  }
  return { labels, sizes };
}
