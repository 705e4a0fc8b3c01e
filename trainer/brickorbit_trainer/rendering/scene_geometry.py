"""Prepares builds for ray tracing in host memory.

Each build has its own world frame: metres, +Y up, X and Z along the brick lattice, and the origin
on the table under the centre of the bounding box.
"""

from collections.abc import Sequence

import numpy as np
import torch

from brickorbit_trainer.color import convert_srgb_to_linear
from brickorbit_trainer.dataset.build import Build
from brickorbit_trainer.dataset.geometry_archive import GeometryArchive
from brickorbit_trainer.dataset.instances import compute_offsets, concatenate_instances
from brickorbit_trainer.dataset.ldraw_format import METERS_PER_LDU
from brickorbit_trainer.dataset.palette import Finish
from brickorbit_trainer.rendering.native_library import NativeLibrary
from brickorbit_trainer.rendering.part_trees import create_part_trees
from brickorbit_trainer.rendering.structs import BVH_NODE, INSTANCE
from brickorbit_trainer.spatial import create_support_directions

LDRAW_TO_WORLD_SIGNS = np.array([[1], [-1], [-1]], np.float32)
SUPPORT_DIRECTIONS = create_support_directions(128)
# Parts shrink by 0.1 mm on each side, as real ones do, so that seams are visible.
SEAM_INSET_LDU = 0.25
MIN_SEAM_SCALE = 0.965


class SceneGeometry:
    """The geometry of B builds with a total of N part instances."""

    builds: Sequence[Build]
    support_points: np.ndarray  # float32 [B, 128, 3]
    bounds: np.ndarray  # float32 [B, 2, 3]
    root_nodes: np.ndarray  # int32 [B]
    nodes: np.ndarray  # BVH_NODE: the trees of all parts, then those of all builds
    instances: np.ndarray  # INSTANCE [N]
    seamless_instances: np.ndarray  # INSTANCE [N]
    palette: np.ndarray  # float32 [color_count, 4]: linear RGB and Finish

    def __init__(self, archive: GeometryArchive, builds: Sequence[Build]) -> None:
        self.builds = builds
        self.palette = archive.palette.astype(np.float32)
        self.palette[:, :3] = convert_srgb_to_linear(archive.palette[:, :3] / 255)

        instances = concatenate_instances([build.instances for build in builds])
        mesh_indices, instance_parts = np.unique(instances.mesh_indices, return_inverse=True)
        self._builder = NativeLibrary("geometry_builder.cpp", torch.device("cpu"))
        self._instance_offsets = compute_offsets(build.instances for build in builds)
        self._instance_parts = instance_parts.astype(np.int32)
        self._part_to_world = instances.transforms * LDRAW_TO_WORLD_SIGNS * METERS_PER_LDU
        self.parts = create_part_trees(self._builder, archive, mesh_indices)

        self.support_points = self._center_builds(self._find_support_points())
        self.bounds = np.stack([self.support_points.min(1), self.support_points.max(1)], 1)
        self.nodes, self.root_nodes = self._create_instance_trees()
        self.seamless_instances = self._create_instances(instances.color_indices)
        self.instances = self._shrink_instances(self.seamless_instances)

    def compute_world_triangles(self, build_index: int) -> tuple[np.ndarray, np.ndarray]:
        """Return the first vertex [T, 3] and both edges [2, T, 3] of each triangle of a build."""
        vertices, edges = [], []
        for index in range(*self._instance_offsets[build_index : build_index + 2]):
            triangles = self.parts.get_triangles(self._instance_parts[index])
            matrix = self._part_to_world[index, :, :3]
            translation = self._part_to_world[index, :, 3]
            vertices.append(triangles["vertex"] @ matrix.T + translation)
            edges.append(np.stack([triangles["edge1"], triangles["edge2"]]) @ matrix.T)
        return np.concatenate(vertices), np.concatenate(edges, 1)

    def _find_support_points(self) -> np.ndarray:
        """Return float32 [B, 128, 3] in metres, before the builds are centred."""
        points = np.empty((len(self.builds), *SUPPORT_DIRECTIONS.shape), np.float32)
        self._builder.call_function(
            "find_support_points",
            len(self.builds),
            self._instance_offsets,
            self._instance_parts,
            self._part_to_world,
            self.parts.bounds,
            self.parts.triangle_offsets,
            self.parts.triangles,
            len(SUPPORT_DIRECTIONS),
            SUPPORT_DIRECTIONS,
            points,
        )
        return points

    def _center_builds(self, support_points: np.ndarray) -> np.ndarray:
        """Translate each build into its world frame and return the translated support points."""
        origins = (support_points.min(1) + support_points.max(1)) / 2
        origins[:, 1] = support_points[:, :, 1].min(1)
        self._part_to_world[:, :, 3] -= np.repeat(origins, np.diff(self._instance_offsets), axis=0)
        return support_points - origins[:, None]

    def _get_part_boxes(self) -> tuple[np.ndarray, np.ndarray]:
        """Return the centre and half size, both [N, 3], of each instance in part space."""
        lower, upper = self.parts.bounds[self._instance_parts].swapaxes(0, 1)
        return (lower + upper) / 2, (upper - lower) / 2

    def _compute_world_boxes(self) -> np.ndarray:
        """Return the bounds [N, 2, 3] of each instance, in metres."""
        part_centers, part_half_sizes = self._get_part_boxes()
        matrices, translations = self._part_to_world[:, :, :3], self._part_to_world[:, :, 3]
        centers = np.einsum("nij,nj->ni", matrices, part_centers) + translations
        half_sizes = np.einsum("nij,nj->ni", np.abs(matrices), part_half_sizes)
        return np.ascontiguousarray(np.stack([centers - half_sizes, centers + half_sizes], 1))

    def _create_instance_trees(self) -> tuple[np.ndarray, np.ndarray]:
        """Return the BVH_NODE array of all parts and builds, and each build's root index [B]."""
        boxes = self._compute_world_boxes()
        nodes = np.concatenate([self.parts.nodes, np.empty(len(boxes), BVH_NODE)])
        root_nodes = np.empty(len(self.builds), np.int32)
        node_count = self._builder.call_function(
            "create_instance_trees",
            len(self.builds),
            self._instance_offsets,
            boxes,
            len(self.parts.nodes),
            nodes,
            root_nodes,
        )
        return nodes[:node_count], root_nodes

    def _create_instances(self, color_indices: np.ndarray) -> np.ndarray:
        inverses = np.linalg.inv(self._part_to_world[:, :, :3])
        translations = -np.einsum("nij,nj->ni", inverses, self._part_to_world[:, :, 3])
        instances = np.zeros(len(color_indices), INSTANCE)
        instances["world_to_part"] = np.concatenate([inverses, translations[:, :, None]], 2)
        instances["root_node"] = self.parts.root_nodes[self._instance_parts]
        instances["color_index"] = color_indices
        instances["is_transparent"] = self.palette[color_indices, 3] == Finish.TRANSPARENT
        return instances

    def _shrink_instances(self, instances: np.ndarray) -> np.ndarray:
        """Return a copy of INSTANCE [N] with each part scaled about its centre to leave a seam."""
        centers, half_sizes = self._get_part_boxes()
        scales = np.maximum(1 - SEAM_INSET_LDU / half_sizes, MIN_SEAM_SCALE)
        shrunk = instances.copy()
        shrunk["world_to_part"] /= scales[:, :, None]
        shrunk["world_to_part"][:, :, 3] += centers * (1 - 1 / scales)
        return shrunk
