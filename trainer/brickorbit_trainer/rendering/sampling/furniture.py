"""Samples the table, floor, wall and mat of a room. Lengths are in metres."""

import numpy as np

from brickorbit_trainer.rendering.sampling.distributions import sample_log_uniform
from brickorbit_trainer.rendering.sampling.materials import (
    PaintProbabilities,
    PropMaterialDistribution,
    assign_prop_materials,
)
from brickorbit_trainer.rendering.sampling.room_layout import (
    FLOOR,
    FURNITURE,
    MAT,
    TABLE,
    WALL,
    RoomLayout,
)
from brickorbit_trainer.rendering.structs import PropShape
from brickorbit_trainer.rendering.textures import Textures
from brickorbit_trainer.spatial import stack_vectors

PRESENCE_PROBABILITIES = np.array([1, 0.25, 0.33, 0.12])  # table, floor, wall, mat
LARGE_TABLE_PROBABILITY = 0.12  # its edges are out of view, as for a build on the floor
ROUND_TABLE_PROBABILITY = 0.13
TABLE_HEIGHT = 0.75
TABLE_HALF_THICKNESS = 0.015
WALL_HALF_THICKNESS = 0.02
MAT_HALF_THICKNESS = 0.001


def add_table(rng: np.random.Generator, room: RoomLayout, textures: Textures) -> None:
    table = room.props[:, TABLE]
    edge_distances = room.build_radii + sample_log_uniform(rng, 0.04, 1.0, (4, len(table)))
    edge_distances += 2.5 * (rng.random(len(table)) < LARGE_TABLE_PROBABILITY)
    is_round = rng.random(len(table)) < ROUND_TABLE_PROBABILITY
    round_radii = room.build_radii + rng.uniform(0.08, 0.45, len(table))
    left, right, back, front = np.where(is_round, round_radii, edge_distances)
    table["shape"] = np.where(is_round, PropShape.CYLINDER, PropShape.BOX)
    table["center"] = stack_vectors((right - left) / 2, -TABLE_HALF_THICKNESS, (front - back) / 2)
    table["half_size"] = stack_vectors((right + left) / 2, TABLE_HALF_THICKNESS, (front + back) / 2)
    materials = PropMaterialDistribution(
        texture_indices=textures.surfaces,
        texture_probability=0.66,
        tile_size_range=(0.15, 0.65),
        paints=PaintProbabilities(white=0.45, gray=0.2, black=0.17, colored=0.18),
    )
    assign_prop_materials(rng, table, materials)


def add_floor(rng: np.random.Generator, room: RoomLayout, textures: Textures) -> None:
    floor = room.props[:, FLOOR]
    floor["center"] = (0, -TABLE_HEIGHT, 0)
    floor["half_size"] = (2.5, 0.02, 2.5)
    materials = PropMaterialDistribution(
        texture_indices=textures.surfaces,
        texture_probability=0.95,
        tile_size_range=(0.6, 1.6),
        paints=PaintProbabilities(white=0.2, gray=0.6, black=0.1, colored=0.1),
    )
    assign_prop_materials(rng, floor, materials)


def add_wall(rng: np.random.Generator, room: RoomLayout, textures: Textures) -> None:
    wall, table = room.props[:, WALL], room.props[:, TABLE]
    table_back_z = table["center"][:, 2] - table["half_size"][:, 2]
    gaps = rng.uniform(0, 0.5, len(wall)) * (rng.random(len(wall)) < 0.35)
    wall["center"] = stack_vectors(0, 0.2, table_back_z - WALL_HALF_THICKNESS - gaps)
    wall["half_size"] = (3, 1, WALL_HALF_THICKNESS)
    materials = PropMaterialDistribution(
        texture_indices=textures.surfaces,
        texture_probability=0.15,
        tile_size_range=(0.5, 1.5),
        paints=PaintProbabilities(white=0.62, gray=0.15, black=0.03, colored=0.2),
    )
    assign_prop_materials(rng, wall, materials)
    wall["roughness"] = 0.6
    wall["specular"] = 0.3


def add_mat(rng: np.random.Generator, room: RoomLayout, textures: Textures) -> None:
    mat = room.props[:, MAT]
    x, z = rng.normal(0, 0.02, (2, len(mat)))
    half_widths = room.build_radii * rng.uniform(0.9, 1.3, len(mat)) + 0.06
    half_depths = room.build_radii * rng.uniform(0.9, 1.2, len(mat)) + 0.02
    mat["center"] = stack_vectors(x, -MAT_HALF_THICKNESS, z)
    mat["half_size"] = stack_vectors(half_widths, MAT_HALF_THICKNESS, half_depths)
    materials = PropMaterialDistribution(
        texture_indices=np.concatenate([textures.surfaces, textures.backdrops[::6]]),
        texture_probability=0.5,
        tile_size_range=(0.12, 0.4),
        paints=PaintProbabilities(white=0.45, gray=0.1, black=0.15, colored=0.3),
    )
    assign_prop_materials(rng, mat, materials)
    room.yaws[:, MAT] = rng.normal(0, 0.15, len(mat))


def add_furniture(rng: np.random.Generator, room: RoomLayout, textures: Textures) -> None:
    add_table(rng, room, textures)
    add_floor(rng, room, textures)
    add_wall(rng, room, textures)
    add_mat(rng, room, textures)
    draws = rng.random((len(room.props), len(PRESENCE_PROBABILITIES)))
    room.is_active[:, FURNITURE] = draws < PRESENCE_PROBABILITIES
    room.is_active[:, FLOOR] |= room.is_active[:, WALL]
    # The build stands at y = 0, so the table is lowered under a mat.
    room.props["center"][:, TABLE, 1] -= MAT_HALF_THICKNESS * room.is_active[:, MAT]
