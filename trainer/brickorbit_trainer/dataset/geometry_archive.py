"""The prepared data set: all builds and the meshes that they use, quantised, in one file."""

import itertools
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import numpy as np

from brickorbit_trainer.dataset.array_archive import (
    Arrays,
    Record,
    read_array_archive,
    write_array_archive,
)
from brickorbit_trainer.dataset.build import Build, Credit, Split
from brickorbit_trainer.dataset.instances import Instances, compute_offsets, concatenate_instances
from brickorbit_trainer.dataset.part_library import PartLibrary, PartMesh

MATRIX_STEPS_PER_UNIT = 4000
POSITION_STEPS_PER_LDU = 50


class MeshHierarchy(NamedTuple):
    """The concatenated arrays of M meshes; rendering/native/mesh_hierarchy.h has the same order."""

    vertices: np.ndarray  # float32 [V, 3], LDU
    vertex_offsets: np.ndarray  # int32 [M + 1]
    polygons: np.ndarray  # int32 [4 P], relative to the mesh's first vertex
    polygon_colors: np.ndarray  # int32 [P]
    polygon_offsets: np.ndarray  # int32 [M + 1]
    child_meshes: np.ndarray  # int32 [C]
    child_colors: np.ndarray  # int32 [C]
    child_transforms: np.ndarray  # float32 [C, 3, 4]
    child_offsets: np.ndarray  # int32 [M + 1]


@dataclass(frozen=True)
class GeometryArchive:
    palette: np.ndarray  # uint8 [color_count, 4]: sRGB and Finish
    meshes: MeshHierarchy
    triangle_counts: np.ndarray  # int32 [M], descendants included
    builds: Mapping[Split, Sequence[Build]]


def get_archive_path(asset_directory: Path) -> Path:
    return asset_directory / "models" / "geometry.zip"


def encode_deltas(values: np.ndarray) -> np.ndarray:
    """Return the zigzag-encoded differences between consecutive integer rows."""
    deltas: np.ndarray = np.diff(values.astype(np.int32), axis=0, prepend=np.int32(0))
    return (deltas << 1) ^ (deltas >> 31)


def decode_deltas(values: np.ndarray) -> np.ndarray:
    """Invert `encode_deltas`."""
    return np.cumsum((values >> 1) ^ -(values & 1), axis=0, dtype=np.int32)


def encode_instances(
    prefix: str, groups: Sequence[Instances], archive_indices: np.ndarray
) -> Arrays:
    """`archive_indices` maps a mesh index of the library to the mesh's index in the archive."""
    instances = concatenate_instances(groups)
    matrices = np.rint(instances.transforms[:, :, :3] * MATRIX_STEPS_PER_UNIT).astype(np.int32)
    distinct_matrices, indices = np.unique(matrices.reshape(-1, 9), axis=0, return_inverse=True)
    positions = np.rint(instances.transforms[:, :, 3] * POSITION_STEPS_PER_LDU)
    return {
        f"{prefix}_offsets": compute_offsets(groups),
        f"{prefix}_meshes": archive_indices[instances.mesh_indices],
        f"{prefix}_colors": instances.color_indices,
        f"{prefix}_matrices": distinct_matrices,
        f"{prefix}_matrix_indices": indices.ravel().astype(np.int32),
        f"{prefix}_positions": encode_deltas(positions),
    }


def decode_instances(prefix: str, arrays: Arrays) -> Instances:
    matrices = arrays[f"{prefix}_matrices"].astype(np.float32) / MATRIX_STEPS_PER_UNIT
    matrices = matrices[arrays[f"{prefix}_matrix_indices"]].reshape(-1, 3, 3)
    positions = decode_deltas(arrays[f"{prefix}_positions"]).astype(np.float32)
    transforms = np.concatenate([matrices, positions[:, :, None] / POSITION_STEPS_PER_LDU], 2)
    return Instances(arrays[f"{prefix}_meshes"], arrays[f"{prefix}_colors"], transforms)


def encode_meshes(meshes: Sequence[PartMesh], archive_indices: np.ndarray) -> Arrays:
    return {
        "triangle_counts": np.array([mesh.triangle_count for mesh in meshes], np.int32),
        "vertex_steps": np.array([mesh.vertex_step for mesh in meshes], np.float32),
        "vertex_offsets": compute_offsets(mesh.vertices for mesh in meshes),
        "vertices": encode_deltas(np.concatenate([mesh.vertices for mesh in meshes])),
        "polygon_offsets": compute_offsets(mesh.polygons for mesh in meshes),
        "polygons": encode_deltas(np.concatenate([mesh.polygons for mesh in meshes]).ravel()),
        "polygon_colors": np.concatenate([mesh.polygon_colors for mesh in meshes]),
        **encode_instances("child", [mesh.children for mesh in meshes], archive_indices),
    }


def decode_meshes(arrays: Arrays) -> MeshHierarchy:
    vertex_steps = np.repeat(arrays["vertex_steps"], np.diff(arrays["vertex_offsets"]))
    children = decode_instances("child", arrays)
    return MeshHierarchy(
        vertices=decode_deltas(arrays["vertices"]).astype(np.float32) * vertex_steps[:, None],
        vertex_offsets=arrays["vertex_offsets"],
        polygons=decode_deltas(arrays["polygons"]),
        polygon_colors=arrays["polygon_colors"],
        polygon_offsets=arrays["polygon_offsets"],
        child_meshes=children.mesh_indices,
        child_colors=children.color_indices,
        child_transforms=children.transforms,
        child_offsets=arrays["child_offsets"],
    )


def encode_build(build: Build, split: Split) -> Record:
    return {
        "name": build.name,
        "set_number": build.set_number,
        "kind": build.kind,
        "piece_count": build.piece_count,
        "credit": build.credit._asdict(),
        "split": split,
    }


def decode_build(record: Record, instances: Instances) -> Build:
    return Build(
        name=record["name"],
        set_number=record["set_number"],
        kind=record["kind"],
        piece_count=record["piece_count"],
        credit=Credit(**record["credit"]),
        instances=instances,
    )


def find_used_meshes(library: PartLibrary, builds: Sequence[Build]) -> np.ndarray:
    """Return bool [len(library.meshes)]: the parts of `builds` and all their descendants."""
    is_used = np.zeros(len(library.meshes), bool)
    for build in builds:
        is_used[build.instances.mesh_indices] = True
    for index in reversed(range(len(library.meshes))):
        if is_used[index]:
            is_used[library.meshes[index].children.mesh_indices] = True
    return is_used


def write_geometry_archive(
    path: Path, library: PartLibrary, builds: Sequence[Build], splits: Mapping[str, Split]
) -> None:
    is_used = find_used_meshes(library, builds)
    archive_indices = np.cumsum(is_used, dtype=np.int32) - 1
    arrays = {
        "palette": np.array(library.palette.entries, np.uint8),
        **encode_meshes(list(itertools.compress(library.meshes, is_used)), archive_indices),
        **encode_instances("instance", [build.instances for build in builds], archive_indices),
    }
    write_array_archive(path, arrays, [encode_build(build, splits[build.name]) for build in builds])


def read_geometry_archive(path: Path) -> GeometryArchive:
    arrays, records = read_array_archive(path)
    instances = decode_instances("instance", arrays)
    ranges = itertools.pairwise(arrays["instance_offsets"])
    builds: dict[Split, list[Build]] = {"train": [], "validation": [], "benchmark": []}
    for record, (start, end) in zip(records, ranges, strict=True):
        builds[record["split"]].append(decode_build(record, instances[start:end]))
    return GeometryArchive(
        arrays["palette"], decode_meshes(arrays), arrays["triangle_counts"], builds
    )
