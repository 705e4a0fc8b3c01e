"""The triangles and bounding volume hierarchy (BVH) of each distinct part, in LDU."""

from dataclasses import dataclass

import numpy as np

from brickorbit_trainer.dataset.geometry_archive import GeometryArchive
from brickorbit_trainer.rendering.native_library import NativeLibrary
from brickorbit_trainer.rendering.structs import BVH_NODE, TRIANGLE


@dataclass(frozen=True)
class PartTrees:
    """The geometry of P parts."""

    nodes: np.ndarray  # BVH_NODE [node_count]
    root_nodes: np.ndarray  # int32 [P]
    triangles: np.ndarray  # TRIANGLE [triangle_count]
    triangle_offsets: np.ndarray  # int32 [P + 1]
    bounds: np.ndarray  # float32 [P, 2, 3]

    def get_triangles(self, part_index: int) -> np.ndarray:
        start, end = self.triangle_offsets[part_index : part_index + 2]
        return self.triangles[start:end]


def create_part_trees(
    builder: NativeLibrary, archive: GeometryArchive, mesh_indices: np.ndarray
) -> PartTrees:
    """Flatten and index the meshes `mesh_indices` (int32 [P]) of `archive`."""
    triangle_offsets = np.cumsum([0, *archive.triangle_counts[mesh_indices]], dtype=np.int32)
    triangles = np.empty(triangle_offsets[-1], TRIANGLE)
    nodes = np.empty(len(triangles), BVH_NODE)  # a tree has at most one node per primitive
    root_nodes = np.empty(len(mesh_indices), np.int32)
    bounds = np.empty((len(mesh_indices), 2, 3), np.float32)
    mesh_pointers = np.array([array.ctypes.data for array in archive.meshes], np.uintp)
    node_count = builder.call_function(
        "create_part_trees",
        mesh_pointers,
        len(mesh_indices),
        mesh_indices,
        triangle_offsets,
        triangles,
        nodes,
        root_nodes,
        bounds,
    )
    return PartTrees(nodes[:node_count], root_nodes, triangles, triangle_offsets, bounds)
