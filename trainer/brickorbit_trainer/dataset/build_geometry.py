"""Connectivity, orientation and stability of a group of parts, in LDU with -Y up."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from brickorbit_trainer.dataset.instances import Instances
from brickorbit_trainer.dataset.part_library import PartLibrary
from brickorbit_trainer.spatial import create_yaw_rotation

MIN_COMPONENT_SIZE = 15
CONTACT_TOLERANCE_LDU = 1.0
MIN_EXTENT_LDU = 60
MAX_EXTENT_LDU = 2400
MAX_ASPECT_RATIO = 14
STABILITY_TOLERANCE_LDU = 2

# A part is level if one of its axes is within 1.8 degrees of vertical.
MIN_LEVEL_COSINE = 0.9995
# Below this weighted fraction of level parts, the whole build is considered tilted.
MIN_LEVEL_FRACTION = 0.04
YAW_BINS_PER_DEGREE = 2
# Puts multiples of half a degree at bin centres, and 0 degrees far from the wrap-around at 90.
YAW_OFFSET_DEGREES = 44.25


def split_components(library: PartLibrary, instances: Instances) -> list[Instances]:
    """Return the groups of at least MIN_COMPONENT_SIZE parts whose boxes touch, largest first."""
    points = library.compute_support_points(instances)
    lower, upper = points.min(1), points.max(1) + CONTACT_TOLERANCE_LDU
    overlaps = np.ones((len(instances), len(instances)), bool)
    for axis in range(3):
        starts_before_end = lower[:, axis, None] <= upper[:, axis]
        overlaps &= starts_before_end & starts_before_end.T
    _, labels = connected_components(csr_array(overlaps), directed=False)
    sizes = np.bincount(labels)
    order = np.argsort(-sizes, kind="stable")
    return [instances[labels == label] for label in order if sizes[label] >= MIN_COMPONENT_SIZE]


def find_leveling_rotation(rotations: np.ndarray, weights: np.ndarray) -> np.ndarray:
    """Return the inverse [3, 3] of the commonest of `rotations`, preferring upright parts."""
    # Adding 0.0 turns -0.0 into 0.0.
    rounded = np.round(rotations.reshape(-1, 9), 2) + 0.0
    groups = np.unique(rounded, axis=0, return_inverse=True)[1].ravel()
    is_upright = rotations[:, 1, 1] > 0.6
    dominant_group = np.bincount(groups, weights * (0.01 + is_upright)).argmax()
    left, _, right = np.linalg.svd(rotations[groups == dominant_group][0])
    rotation = (left @ right).T
    rotation[0] *= np.sign(np.linalg.det(rotation))
    return rotation


def find_yaw_rotation(rotations: np.ndarray, weights: np.ndarray) -> np.ndarray:
    """Return the rotation [3, 3] about Y that cancels the commonest yaw modulo 90 degrees."""
    is_x_horizontal = np.abs(rotations[:, 1, :1]) < 0.5
    axes = np.where(is_x_horizontal, rotations[:, :, 0], rotations[:, :, 2])
    angles = (np.degrees(np.arctan2(axes[:, 2], axes[:, 0])) + YAW_OFFSET_DEGREES) % 90
    bins = (angles * YAW_BINS_PER_DEGREE).astype(int)
    dominant_bin = np.bincount(bins, weights).argmax()
    yaw = np.radians(np.median(angles[bins == dominant_bin]) - YAW_OFFSET_DEGREES)
    return create_yaw_rotation(yaw)


def center_build(library: PartLibrary, instances: Instances, anchor_index: int) -> Instances:
    """Move the origin to within 1 LDU of the bottom centre of the bounding box.

    The part at `anchor_index` gets integer coordinates, so that positions compress well.
    """
    points = library.compute_support_points(instances).reshape(-1, 3)
    origin = (points.min(0) + points.max(0)) / 2
    origin[1] = points[:, 1].max()
    anchor = instances.transforms[anchor_index, :, 3]
    translation = -anchor - np.round(origin - anchor)
    return instances.apply_transform(np.column_stack([np.eye(3), translation]))


def align_to_lattice(library: PartLibrary, instances: Instances) -> Instances:
    """Rotate the brick lattice of the largest pieces onto the axes, and centre the build."""
    meshes = library.get_meshes(instances)
    sizes = np.array([np.ptp(mesh.support_points, axis=0).sum() for mesh in meshes])
    weights = sizes**2 * np.array([mesh.is_piece for mesh in meshes])
    rotations = instances.transforms[:, :, :3]
    is_level = np.abs(rotations[:, 1]).max(1) > MIN_LEVEL_COSINE
    if weights[is_level].sum() < MIN_LEVEL_FRACTION * weights.sum():
        rotation = find_leveling_rotation(rotations, weights)
    else:
        rotation = find_yaw_rotation(rotations, weights * is_level)
    rotated = instances.apply_transform(np.column_stack([rotation, np.zeros(3)]))
    return center_build(library, rotated, anchor_index=int(weights.argmax()))


def is_stable(points: np.ndarray, longest_side: float) -> bool:
    """Return whether the centre of mass is above the support `points` [N, 64, 3] near the table."""
    lower, upper = points.min(1), points.max(1)
    # Parts are hollow, so mass grows more slowly than the bounding volume.
    masses = np.prod(upper - lower + 1, axis=1) ** 0.8
    center_of_mass = np.average((lower + upper) / 2, axis=0, weights=masses)
    # Anything within one plate (8 LDU) or 4 % of the build's size of the table supports it.
    contact_y = upper[:, 1].max() - max(9, 0.04 * longest_side)
    contacts = points[points[..., 1] > contact_y] - center_of_mass
    angles = np.linspace(0, 2 * np.pi, 16, endpoint=False)
    margins = (contacts[:, [0, 2]] @ np.stack([np.cos(angles), np.sin(angles)])).max(0)
    return bool(margins.min() > -STABILITY_TOLERANCE_LDU)


def can_stand_on_table(library: PartLibrary, instances: Instances) -> bool:
    points = library.compute_support_points(instances)
    extent = np.ptp(points, axis=(0, 1))
    return bool(
        MIN_EXTENT_LDU <= extent.max() <= MAX_EXTENT_LDU
        and extent.max() <= MAX_ASPECT_RATIO * extent.min()
        and is_stable(points, extent.max())
    )
