"""Samples everyday objects on the table, clear of the build and of each other.

Arrays are [S, D, ...] for D distractors per scene. Lengths are in metres.
"""

from enum import IntEnum

import numpy as np

from brickorbit_trainer.rendering.sampling.materials import (
    PaintProbabilities,
    PropMaterialDistribution,
    assign_prop_materials,
)
from brickorbit_trainer.rendering.sampling.room_layout import (
    ATTACHMENTS,
    DISTRACTORS,
    TABLE,
    RoomLayout,
)
from brickorbit_trainer.rendering.structs import NO_TEXTURE, PropShape
from brickorbit_trainer.rendering.textures import Textures
from brickorbit_trainer.spatial import create_directions, rotate_yaw


class Kind(IntEnum):
    BOX = 0
    BOOK = 1
    MUG = 2
    CAN = 3
    BALL = 4


# Indexed by Kind. A half size of 0 stands for the half size along x.
KIND_PROBABILITIES = np.array([0.22, 0.28, 0.22, 0.16, 0.12])
TEXTURE_PROBABILITIES = np.array([0.75, 0.75, 0.25, 0.75, 0.25])
SHAPES = np.array(
    [PropShape.BOX, PropShape.BOX, PropShape.CYLINDER, PropShape.CYLINDER, PropShape.ELLIPSOID]
)
MIN_HALF_SIZES = np.array(
    [[0.02, 0.012, 0.02], [0.05, 0.005, 0.075], [0.032, 0.036, 0], [0.012, 0.03, 0], [0.015, 0, 0]]
)
MAX_HALF_SIZES = np.array(
    [[0.08, 0.08, 0.06], [0.085, 0.02, 0.12], [0.044, 0.052, 0], [0.036, 0.09, 0], [0.042, 0, 0]]
)

PRESENCE_PROBABILITY = 0.9
MUG_HANDLE_RADIUS_FACTOR = 1.45
# The pages of a book protrude slightly from its cover on all sides but the spine.
PAGES_OFFSET = np.array([0.0012, 0, 0])
PAGES_HALF_SIZE_CHANGE = np.array([-0.001, -0.0015, 0.0002])
PAGES_COLOR = np.array([0.8, 0.77, 0.68])


def sample_positions(
    rng: np.random.Generator, build_radii: np.ndarray, radii: np.ndarray
) -> np.ndarray:
    """Return points [S, D, 3] on the table, about 90 degrees apart around the build."""
    distances = build_radii[:, None] * rng.uniform(1.02, 1.7, radii.shape) + radii + 0.005
    azimuths = rng.uniform(0, 360, (len(radii), 1)) + 90 * np.arange(radii.shape[1])
    azimuths += rng.uniform(-30, 30, radii.shape)
    return create_directions(azimuths, 0) * distances[..., None]


def create_attachments(bodies: np.ndarray, yaws: np.ndarray, is_mug: np.ndarray) -> np.ndarray:
    """Return PROP [S, D]: a handle where `is_mug`, and otherwise the pages of a book."""
    cosine, sine = np.cos(yaws), np.sin(yaws)
    handles = bodies.copy()
    handles["shape"] = PropShape.HORIZONTAL_CYLINDER
    handles["center"] += rotate_yaw(bodies["half_size"] * [1.42, 0, 0], cosine, sine)
    handles["half_size"] *= [0.52, 0.62, 0.16]
    handles["hole_radius"] = 0.7
    handles["hole_floor"] = -2  # below the bottom, so the hole goes through

    pages = bodies.copy()
    pages["center"] += rotate_yaw(PAGES_OFFSET, cosine, sine)
    pages["half_size"] += PAGES_HALF_SIZE_CHANGE
    pages["color"] = PAGES_COLOR
    pages["texture"] = NO_TEXTURE
    return np.where(is_mug, handles, pages)


def find_valid_positions(table: np.ndarray, positions: np.ndarray, radii: np.ndarray) -> np.ndarray:
    """Return bool [S, D]: on `table` (PROP [S, 1]) and clear of all preceding distractors."""
    offsets = np.abs(positions - table["center"]) + 0.4 * radii[..., None]
    x, _, z = np.moveaxis(offsets / table["half_size"], -1, 0)
    is_on_table = np.where(table["shape"] == PropShape.BOX, np.maximum(x, z), np.hypot(x, z)) < 1
    distances = np.linalg.norm(positions[:, :, None] - positions[:, None], axis=-1)
    overlaps = distances < 0.9 * (radii[:, :, None] + radii[:, None])
    return is_on_table & ~np.tril(overlaps, -1).any(-1)


def get_material_distribution(kinds: np.ndarray, textures: Textures) -> PropMaterialDistribution:
    return PropMaterialDistribution(
        texture_indices=np.concatenate([textures.backdrops, textures.surfaces[::2]]),
        texture_probability=TEXTURE_PROBABILITIES[kinds],
        tile_size_range=(0.1, 0.3),
        paints=PaintProbabilities(white=0.3, gray=0.05, black=0.1, colored=0.55),
    )


def add_distractors(
    rng: np.random.Generator, room: RoomLayout, textures: Textures, is_cluttered: np.ndarray
) -> None:
    """Fill the distractors of `room`; only scenes with `is_cluttered` [S] have active ones."""
    bodies = room.props[:, DISTRACTORS]
    kinds = rng.choice(len(Kind), bodies.shape, p=KIND_PROBABILITIES)
    is_mug = kinds == Kind.MUG
    half_sizes = rng.uniform(MIN_HALF_SIZES[kinds], MAX_HALF_SIZES[kinds])
    half_sizes = np.where(half_sizes == 0, half_sizes[..., :1], half_sizes)
    radii = np.hypot(half_sizes[..., 0], half_sizes[..., 2])
    radii[is_mug] *= MUG_HANDLE_RADIUS_FACTOR
    positions = sample_positions(rng, room.build_radii, radii)

    bodies["shape"] = SHAPES[kinds]
    bodies["center"] = positions + half_sizes * [0, 1, 0]
    bodies["half_size"] = half_sizes
    bodies["hole_radius"] = 0.89 * is_mug
    bodies["hole_floor"] = -0.85
    assign_prop_materials(rng, bodies, get_material_distribution(kinds, textures))
    yaws = rng.uniform(0, 2 * np.pi, bodies.shape)
    room.yaws[:, DISTRACTORS] = room.yaws[:, ATTACHMENTS] = yaws
    room.props[:, ATTACHMENTS] = create_attachments(bodies, yaws, is_mug)

    is_active = is_cluttered[:, None] & (rng.random(bodies.shape) < PRESENCE_PROBABILITY)
    is_active &= find_valid_positions(room.props[:, [TABLE]], positions, radii)
    room.is_active[:, DISTRACTORS] = is_active
    room.is_active[:, ATTACHMENTS] = is_active & (is_mug | (kinds == Kind.BOOK))
