/** Partitions `surfels` into groups of equal key. */
export function groupSurfels(
  surfels: Iterable<number>,
  getKey: (surfel: number) => number | string
): number[][] {
  const groups = new Map<number | string, number[]>();
  for (const surfel of surfels) {
    const key = getKey(surfel);
    const group = groups.get(key);
    if (group) group.push(surfel);
    else groups.set(key, [surfel]);
  }
  return [...groups.values()];
}
