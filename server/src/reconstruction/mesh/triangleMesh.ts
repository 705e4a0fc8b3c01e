/** An indexed, welded mesh. Triangles are counter-clockwise seen from outside. */
export interface TriangleMesh {
  /** x, y, z per vertex. */
  positions: Float32Array;
  /** Three vertex indices per triangle. */
  indices: Uint32Array;
}
