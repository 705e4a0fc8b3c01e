"""Loads LDraw parts on demand into a hierarchy of meshes."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from brickorbit_trainer.dataset import ldraw_format
from brickorbit_trainer.dataset.instances import Instance, Instances, stack_instances
from brickorbit_trainer.dataset.palette import Palette
from brickorbit_trainer.spatial import create_support_directions

SUPPORT_DIRECTIONS = create_support_directions(64)
# Vertices are quantised to these steps, in LDU. Parts scale up unit-sized primitives.
PART_VERTEX_STEP = 0.02
PRIMITIVE_VERTEX_STEP = 0.0005
MAX_PRIMITIVE_COORDINATE = 3
# Models embed copies of parts under names such as "10001 - 3001.dat".
SET_PREFIX_PATTERN = re.compile(r"^(s/|48/)?\d+(-\d)? - ")


@dataclass(frozen=True)
class PartMesh:
    """One LDraw part, sub-part or primitive."""

    vertex_step: float  # LDU per unit of `vertices`
    vertices: np.ndarray  # int32 [V, 3]
    polygons: np.ndarray  # int32 [P, 4]; a triangle repeats its third index
    polygon_colors: np.ndarray  # int32 [P]
    children: Instances
    support_points: np.ndarray  # float32 [64, 3], LDU, descendants included
    triangle_count: int  # descendants included
    is_piece: bool


def choose_vertex_step(text: str, corners: np.ndarray) -> float:
    """Return the quantisation step in LDU for a file with `corners` [N, 3]."""
    is_unit_sized = np.abs(corners).max(initial=0) < MAX_PRIMITIVE_COORDINATE
    if is_unit_sized or ldraw_format.is_primitive(text):
        return PRIMITIVE_VERTEX_STEP
    return PART_VERTEX_STEP


def index_vertices(corners: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Return the distinct vertices [V, 3] and the polygons [P, 4] of int64 `corners` [4 P, 3].

    Vertices are numbered in order of first use, which compresses well.
    """
    keys = corners @ np.array([1 << 42, 1 << 21, 1])
    _, first_uses, key_indices = np.unique(keys, return_index=True, return_inverse=True)
    order = np.argsort(first_uses)
    polygons = np.argsort(order)[key_indices].reshape(-1, 4)
    return corners[first_uses[order]].astype(np.int32), polygons.astype(np.int32)


def create_embedded_key(name: str, text: str) -> str:
    """Return a cache key that is equal for copies of a part that differ only in header fields."""
    line_count = text.count("\n")
    return f"{name}\n{line_count}\n{text[-300:]}"


class PartLibrary:
    """The meshes loaded so far. A mesh's children always precede it in `meshes`."""

    def __init__(self, ldraw_directory: Path) -> None:
        self.palette = Palette(ldraw_format.read_ldraw_file(ldraw_directory / "LDConfig.ldr"))
        self.meshes: list[PartMesh] = []
        self._mesh_indices: dict[str, int | None] = {}
        self._paths = {
            ldraw_format.normalize_file_name(str(path.relative_to(root))): path
            for root in (ldraw_directory / "p", ldraw_directory / "parts")
            for path in root.rglob("*.dat")
        }
        if not self._paths:
            raise FileNotFoundError(f"ldraw_directory {ldraw_directory} has no parts/*.dat")

    def has_file(self, name: str) -> bool:
        return name in self._paths

    def load_mesh(self, name: str, embedded_files: Mapping[str, str]) -> int | None:
        """Return the mesh index of a file, or None if the file is missing or has no geometry.

        The library's version of a part takes precedence over a copy in `embedded_files`.
        """
        official_name = SET_PREFIX_PATTERN.sub(r"\1", name)
        if official_name in self._mesh_indices:
            return self._mesh_indices[official_name]
        if official_name in self._paths:
            text = ldraw_format.read_ldraw_file(self._paths[official_name])
            return self._register_mesh(official_name, text, {})
        if name in embedded_files:
            text = embedded_files[name]
            key = create_embedded_key(official_name, text)
            return self._register_mesh(key, text, embedded_files)
        return None

    def load_instance(
        self, reference: ldraw_format.Reference, embedded_files: Mapping[str, str]
    ) -> Instance | None:
        """Return None if the referenced file is missing or has no geometry."""
        mesh_index = self.load_mesh(reference.file_name, embedded_files)
        if mesh_index is None:
            return None
        color_index = self.palette.resolve_code(reference.color_code)
        return Instance(mesh_index, color_index, reference.transform)

    def get_meshes(self, instances: Instances) -> list[PartMesh]:
        return [self.meshes[index] for index in instances.mesh_indices]

    def compute_support_points(self, instances: Instances) -> np.ndarray:
        """Return the transformed support points [N, 64, 3] of `instances`, in LDU."""
        points = np.array([mesh.support_points for mesh in self.get_meshes(instances)], np.float32)
        points = points.reshape(len(instances), *SUPPORT_DIRECTIONS.shape)
        return points @ instances.transforms[:, :, :3].mT + instances.transforms[:, None, :, 3]

    def list_tire_meshes(self) -> list[int]:
        """Return the indices of the loaded library parts whose description starts with "Tyre"."""
        return [
            index
            for name, index in self._mesh_indices.items()
            if index is not None
            and name in self._paths
            and ldraw_format.read_ldraw_file(self._paths[name]).startswith("0 Tyre")
        ]

    def _register_mesh(self, key: str, text: str, embedded_files: Mapping[str, str]) -> int | None:
        if key not in self._mesh_indices:
            self._mesh_indices[key] = None  # terminates cyclic references
            if mesh := self._parse_mesh(text, embedded_files):
                self._mesh_indices[key] = len(self.meshes)
                self.meshes.append(mesh)
        return self._mesh_indices[key]

    def _parse_mesh(self, text: str, embedded_files: Mapping[str, str]) -> PartMesh | None:
        coordinates: list[float] = []
        colors: list[int] = []
        children: list[Instance] = []
        for line in ldraw_format.list_geometry_lines(text):
            if polygon := ldraw_format.parse_polygon(line):
                coordinates += polygon.coordinates
                colors.append(self.palette.resolve_code(polygon.color_code))
            elif reference := ldraw_format.parse_reference(line):
                child = self.load_instance(reference, embedded_files)
                if child is not None:
                    children.append(child)
        if not colors and not children:
            return None
        corners = np.array(coordinates).reshape(-1, 3)
        return self._create_mesh(text, corners, colors, stack_instances(children))

    def _create_mesh(
        self, text: str, corners: np.ndarray, colors: Sequence[int], children: Instances
    ) -> PartMesh:
        vertex_step = choose_vertex_step(text, corners)
        vertices, polygons = index_vertices(np.rint(corners / vertex_step).astype(np.int64))
        child_points = self.compute_support_points(children).reshape(-1, 3)
        points = np.concatenate([(vertices * vertex_step).astype(np.float32), child_points])
        quad_count = int((polygons[:, 2] != polygons[:, 3]).sum())
        child_triangle_count = sum(mesh.triangle_count for mesh in self.get_meshes(children))
        return PartMesh(
            vertex_step=vertex_step,
            vertices=vertices,
            polygons=polygons,
            polygon_colors=np.array(colors, np.int32),
            children=children,
            support_points=points[(SUPPORT_DIRECTIONS @ points.T).argmax(1)],
            triangle_count=len(polygons) + quad_count + child_triangle_count,
            is_piece=ldraw_format.is_piece(text),
        )
