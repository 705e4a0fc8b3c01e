"""Expresses the crops' cameras in the grid, with errors like those of the server's alignment.

Tensors are [B, V, ...]: scene, then view. Lengths are in grid units, in which the longest side of
a build is 1.82.
"""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.capture import VIEW_COUNT
from brickorbit_trainer.training.crops import Crops
from brickorbit_trainer.training.random_tensors import sample_normal
from brickorbit_trainer.training.shape_grids import Grids
from brickorbit_trainer.training.tensor_math import (
    create_ray_scales,
    multiply_matrices,
    transform_vectors,
)

LOG_NOISE_LEVEL_DEVIATION = 0.65
LOG_FOCAL_LENGTH_DEVIATION = 0.06
# Standard deviations at noise level 1, which is the median for three views.
ROTATION_DEVIATION = 0.017  # radians
LOG_SCALE_DEVIATION = 0.006
TRANSLATION_DEVIATION = 0.007
DISTANCE_DEVIATION = 0.03


class GridCameras(NamedTuple):
    rotation: Tensor  # [B, V, 3, 3], grid to camera, including the grid's stretch
    translation: Tensor  # [B, V, 3]
    tangent: Tensor  # [B, V, 1]
    distance: Tensor  # [B, V, 1], geometric mean of camera z over the build


def transform_cameras_to_grid(crops: Crops, grids: Grids) -> GridCameras:
    """`crops` has VIEW_COUNT consecutive crops for each of `grids`."""
    world_to_crop = crops.world_to_crop.unflatten(0, (-1, VIEW_COUNT))
    rotation, translation = world_to_crop[..., :3], world_to_crop[..., 3]
    unit = grids.unit[:, None]
    return GridCameras(
        rotation=multiply_matrices(rotation, grids.axes[:, None]),
        translation=(transform_vectors(rotation, grids.center[:, None]) + translation) / unit,
        tangent=crops.tangent.view(-1, VIEW_COUNT, 1),
        distance=crops.distance.view(-1, VIEW_COUNT, 1) / unit,
    )


def approximate_rotations(rotation_vectors: Tensor) -> Tensor:
    """Return the second-order approximation [B, V, 3, 3] of small rotations [B, V, 3]."""
    identity = torch.eye(3, device=rotation_vectors.device)
    skew = torch.linalg.cross(rotation_vectors[:, :, None], identity[None, None])
    return identity + skew + multiply_matrices(skew, skew) / 2


def scale_focal_length(cameras: GridCameras, factor: Tensor) -> GridCameras:
    """Move each camera along its axis, so that the build keeps its size in the image."""
    return GridCameras(
        rotation=cameras.rotation,
        translation=cameras.translation + F.pad(cameras.distance * (factor - 1), (2, 0)),
        tangent=cameras.tangent / factor,
        distance=cameras.distance * factor,
    )


def perturb_cameras(cameras: GridCameras, view_weights: Tensor) -> GridCameras:
    """Add errors that grow as fewer of `view_weights` [B, V] are 1."""
    weights = view_weights[..., None]
    view_counts = weights.sum(1, keepdim=True)
    noise_level = sample_normal(weights, LOG_NOISE_LEVEL_DEVIATION, shape=(1, 1)).exp()
    noise_level = noise_level * (3 / view_counts).sqrt()

    def sample_noise(deviation: float, component_count: int) -> Tensor:
        return sample_normal(weights, deviation, shape=(VIEW_COUNT, component_count)) * noise_level

    def sample_centered_noise(deviation: float, component_count: int) -> Tensor:
        """A zero mean over the views in use keeps their consensus aligned with the target."""
        noise = sample_noise(deviation, component_count)
        return noise - (noise * weights).sum(1, keepdim=True) / view_counts

    rotation_error = approximate_rotations(sample_centered_noise(ROTATION_DEVIATION, 3))
    focal_length_error = sample_normal(weights, LOG_FOCAL_LENGTH_DEVIATION, shape=(1, 1)).exp()
    cameras = scale_focal_length(cameras, focal_length_error)
    scale = sample_centered_noise(LOG_SCALE_DEVIATION, 1).exp()
    return GridCameras(
        rotation=multiply_matrices(cameras.rotation, rotation_error),
        translation=cameras.translation * scale + sample_centered_noise(TRANSLATION_DEVIATION, 3),
        tangent=cameras.tangent,
        distance=cameras.distance * scale + sample_noise(DISTANCE_DEVIATION, 1),
    )


def compute_projections(cameras: GridCameras) -> Tensor:
    """Return the shape network's `projections` [B, V, 3, 4]."""
    grid_to_camera = torch.cat([cameras.rotation, cameras.translation[..., None]], -1)
    return grid_to_camera / create_ray_scales(cameras.tangent[..., 0])[..., None]
