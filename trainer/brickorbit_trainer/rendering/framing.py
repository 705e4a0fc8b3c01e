"""Positions cameras so that they frame a build, and derives their matrices."""

import numpy as np

from brickorbit_trainer.capture import ImageSize

FRAME_MARGIN = 0.025  # fraction of the image side that the build leaves free at each edge
# The distance is fixed for the last iterations, so that the lateral offset converges.
DISTANCE_ITERATION_COUNT = 10
OFFSET_ITERATION_COUNT = 12
MIN_CLEARANCE = 0.3  # relative to the depth of the build's centre behind its nearest point


def compute_offset_correction(
    projected: np.ndarray, depths: np.ndarray, targets: np.ndarray
) -> np.ndarray:
    """Return the lateral offset [S, V, 2] that centres `projected` [S, V, 2, P] on `targets`."""
    errors = targets - (projected.min(-1) + projected.max(-1)) / 2
    depths_at_min = np.take_along_axis(depths, projected.argmin(-1), -1)
    depths_at_max = np.take_along_axis(depths, projected.argmax(-1), -1)
    return errors * 2 / (1 / depths_at_min + 1 / depths_at_max)


def frame_builds(
    views: np.ndarray,
    support_points: np.ndarray,
    size: ImageSize,
    spans: np.ndarray,
    shifts: np.ndarray,
) -> None:
    """Set the position and focus distance of VIEW [S, V], given its rotation and focal length.

    The build with `support_points` [S, P, 3] spans the fraction `spans` [S, V] of the image along
    its tighter axis. `shifts` [S, V, 2], in -1..1, move it within the remaining space.
    """
    centers = (support_points.min(1) + support_points.max(1))[:, None] / 2
    points = views["rotation"] @ (support_points - centers).mT[:, None]
    lateral, axial = points[..., :2, :], points[..., 2, :]
    focal_lengths = views["focal_length"][..., None] / size
    spans = spans[..., None]
    nearest = axial.min(-1, keepdims=True)
    # The camera z of the nearest point, initially from a parallel projection.
    clearances = (np.ptp(lateral, axis=-1) * focal_lengths).max(-1, keepdims=True) / spans
    offsets = np.zeros_like(shifts)
    for iteration in range(OFFSET_ITERATION_COUNT):
        depths = axial - nearest + clearances
        projected = (lateral + offsets[..., None]) / depths[..., None, :]
        extents = np.ptp(projected, axis=-1) * focal_lengths
        targets = shifts * np.maximum(0.5 - FRAME_MARGIN - extents / 2, 0) / focal_lengths
        offsets += compute_offset_correction(projected, depths, targets)
        if iteration < DISTANCE_ITERATION_COUNT:
            clearances = clearances * extents.max(-1, keepdims=True) / spans
            clearances = np.maximum(clearances, -MIN_CLEARANCE * nearest)
    translations = np.concatenate([offsets, clearances - nearest], -1)
    views["position"] = centers - np.einsum("svji,svj->svi", views["rotation"], translations)
    # The focus is about halfway between the nearest point and the centre.
    views["focus_distance"] = (clearances - 0.55 * nearest)[..., 0]


def compute_intrinsics(views: np.ndarray, size: ImageSize) -> np.ndarray:
    """Return float32 [..., 3, 3], in pixels."""
    intrinsics = np.zeros((*views.shape, 3, 3), np.float32)
    intrinsics[..., 0, 0] = intrinsics[..., 1, 1] = views["focal_length"]
    intrinsics[..., 2] = size.width / 2, size.height / 2, 1
    return intrinsics


def compute_world_to_camera(views: np.ndarray) -> np.ndarray:
    """Return float32 [..., 3, 4], in metres."""
    translations = -views["rotation"] @ views["position"][..., None]
    return np.concatenate([views["rotation"], translations], -1)
