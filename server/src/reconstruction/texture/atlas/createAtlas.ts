import {
  addScaledVector,
  dotVectors,
  getLength,
  normalizeVector,
  readVector,
  type Vector3,
} from '../../math/vector.js';
import type { TriangleMesh } from '../../mesh/triangleMesh.js';
import type { Side } from './assignSides.js';
import { computeCreaseNormals } from './creaseNormals.js';
import { growCharts } from './growCharts.js';
import { layOutCharts } from './layOutCharts.js';
import { createTopology, getTriangle } from './meshTopology.js';

/** The input mesh, in the same triangle order, with vertices split along creases and chart borders. */
export interface Atlas extends TriangleMesh {
  normals: Float32Array;
  tangents: Float32Array;
  uvs: Float32Array;
  /** The scale of every chart but the undersides. */
  uvsPerMeter: number;
  /** Chart index per triangle. */
  triangleCharts: Int32Array;
  /** The two half-edges of each edge between two charts. */
  borderEdges: [number, number][];
}

/** Returns the chart's x direction in the plane of `normal`, or any direction in it if they are parallel. */
function computeTangent(normal: Vector3, side: Side): Vector3 {
  const tangent = addScaledVector(side.right, normal, -dotVectors(side.right, normal));
  return getLength(tangent) > 1e-4 ? normalizeVector(tangent) : side.down;
}

/**
 * Unwraps a lattice-aligned mesh by projecting it onto the six sides of the lattice. Texel density
 * is even whichever photo paints a region, and brick courses run along texel rows.
 */
export function createAtlas(mesh: TriangleMesh): Atlas {
  const topology = createTopology(mesh);
  const charts = growCharts(topology);
  const { cornerUvs, uvsPerMeter } = layOutCharts(topology, charts);
  const creases = computeCreaseNormals(topology);

  const [positions, normals, tangents, uvs]: number[][] = [[], [], [], []];
  const indices = new Uint32Array(mesh.indices.length);
  const triangleCharts = new Int32Array(indices.length / 3);
  const groupVertices = new Int32Array(indices.length).fill(-1);
  charts.forEach(({ side, triangles }, chart) => {
    const firstVertex = positions.length / 3;
    for (const triangle of triangles) {
      triangleCharts[triangle] = chart;
      for (let corner = 3 * triangle; corner < 3 * triangle + 3; corner++) {
        const group = creases.groups[corner];
        if (groupVertices[group] < firstVertex) {
          const normal = readVector(creases.normals, group);
          groupVertices[group] = positions.length / 3;
          positions.push(...readVector(mesh.positions, mesh.indices[corner]));
          normals.push(...normal);
          tangents.push(...computeTangent(normal, side), 1);
          uvs.push(cornerUvs[2 * corner], cornerUvs[2 * corner + 1]);
        }
        indices[corner] = groupVertices[group];
      }
    }
  });

  return {
    indices,
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    tangents: new Float32Array(tangents),
    uvs: new Float32Array(uvs),
    uvsPerMeter,
    triangleCharts,
    borderEdges: listBorderEdges(topology.oppositeEdges, triangleCharts),
  };
}

function listBorderEdges(
  oppositeEdges: Int32Array,
  triangleCharts: Int32Array
): [number, number][] {
  const borderEdges: [number, number][] = [];
  oppositeEdges.forEach((opposite, edge) => {
    if (
      edge < opposite &&
      triangleCharts[getTriangle(edge)] !== triangleCharts[getTriangle(opposite)]
    ) {
      borderEdges.push([edge, opposite]);
    }
  });
  return borderEdges;
}
