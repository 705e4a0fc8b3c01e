/** Side of an atlas cell in UV units. A cell belongs to at most one chart. */
export const CELL_UV_SIZE = 3 / 512;
/** Cells along a side of the atlas. The last few texels of each row and column are in no cell. */
export const ATLAS_GRID_SIZE = Math.floor(1 / CELL_UV_SIZE);

/** Returns the side of a cell in texels. `textureSize` must be a multiple of 512. */
export function getCellSize(textureSize: number): number {
  return Math.round(textureSize * CELL_UV_SIZE);
}

/** Returns the index of the top left texel of a cell. */
export function getFirstTexel(cell: number, textureSize: number): number {
  const row = Math.floor(cell / ATLAS_GRID_SIZE);
  return (row * textureSize + (cell % ATLAS_GRID_SIZE)) * getCellSize(textureSize);
}
