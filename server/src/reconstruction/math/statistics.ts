export function sumValues(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function computeMean(values: ArrayLike<number>): number {
  return sumValues(values) / values.length;
}

export function computeWeightedMean(values: ArrayLike<number>, weights: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index] * weights[index];
  return sum / sumValues(weights);
}

export function computeCovariance(a: ArrayLike<number>, b: ArrayLike<number>): number {
  const meanA = computeMean(a);
  const meanB = computeMean(b);
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += (a[index] - meanA) * (b[index] - meanB);
  return sum / a.length;
}

/** Returns the nearest-rank quantile for each of `fractions`, which are in 0..1. */
export function computeQuantiles(values: ArrayLike<number>, fractions: number[]): number[] {
  const sorted = new Float64Array(values).sort();
  return fractions.map((fraction) => sorted[Math.round(fraction * (sorted.length - 1))]);
}

/** Returns the first of the non-empty `items` with the lowest cost. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  let bestItem = items[0];
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}
