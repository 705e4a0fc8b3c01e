"""Random crops of rendered views, with the targets that docs/model-card.md defines."""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.networks.view_network import CAMERA_FIELDS
from brickorbit_trainer.training.crop_cameras import sample_crop_cameras
from brickorbit_trainer.training.scene_buffer import StoredViews
from brickorbit_trainer.training.tensor_math import (
    compute_masked_mean,
    create_ray_scales,
    multiply_matrices,
    transform_channels,
    transform_vectors,
)
from brickorbit_trainer.training.warping import warp_colors, warp_surfaces

METRIC_UNIT_METERS = 0.1
PADDING_COLOR = 0.5  # of the part of a crop outside the photo, as in the server


class Crops(NamedTuple):
    """B crops of size S. Their depth and normal maps have the size M = S / 2."""

    rgba: Tensor  # [B, 4, S, S]; alpha is the mask
    is_in_frame: Tensor  # bool [B, 1, S, S]
    is_wide: Tensor  # bool [B]
    depth_mask: Tensor  # [B, 1, M, M], 1 where depth and normal are defined
    relative_depth: Tensor  # [B, 1, M, M], log(z / distance) / tangent
    normal: Tensor  # [B, 3, M, M], in the frame of the crop's camera
    camera: Tensor  # [B, 12], see CAMERA_FIELDS
    world_to_crop: Tensor  # [B, 3, 4], metres
    tangent: Tensor  # [B]
    distance: Tensor  # [B], geometric mean of z over the build, metres


def compute_lattice_yaw(rotation: Tensor) -> Tensor:
    """Return the angle [B] from the camera's x axis, projected onto the table, to world X.

    Unlike the projected viewing direction, that axis is well defined for a top view.
    """
    world_x, up = rotation[:, :, 0], rotation[:, :, 1]
    camera_x = F.pad(torch.ones_like(up[:, :1]), (0, 2))
    heading = F.normalize(camera_x - up * up[:, :1], dim=1)
    sine = (world_x * torch.linalg.cross(heading, up)).sum(1)
    return torch.atan2(sine, (world_x * heading).sum(1))


def compute_camera_targets(
    world_to_crop: Tensor, tangent: Tensor, distance: Tensor, bounds: Tensor
) -> Tensor:
    """Return [B, 12]. Lengths are relative to (0, 0, distance), in half widths of the crop."""
    rotation, translation = world_to_crop[:, :, :3], world_to_crop[:, :, 3]
    half_width = distance * tangent
    world_origin = (translation - F.pad(distance[:, None], (2, 0))) / half_width[:, None]
    bounds = bounds / half_width[:, None, None]
    up = rotation[:, :, 1]
    # The lattice looks the same after a quarter turn.
    periodic_yaw = 4 * compute_lattice_yaw(rotation)
    fields = {
        "up": up,
        "yaw": torch.stack([periodic_yaw.cos(), periodic_yaw.sin()], 1),
        "log_tangent": tangent.log() + 1,
        "center": transform_vectors(rotation, bounds.mean(1)) + world_origin,
        "log_size": (bounds[:, 1] - bounds[:, 0]).amax(1).log(),
        "height": -(world_origin * up).sum(1),
        "log_metric": (half_width / METRIC_UNIT_METERS).log(),
    }
    return torch.column_stack([fields[name] for name in CAMERA_FIELDS])


@torch.no_grad()
def create_crops(views: StoredViews, is_wide: Tensor, size: int, jitter: float) -> Crops:
    """Crop each of `views` [B, ...]; see `sample_crop_cameras` for `is_wide` and `jitter`."""
    crop_to_camera, tangent = sample_crop_cameras(views.outline, is_wide, jitter)
    pixel_to_ray = crop_to_camera * create_ray_scales(tangent)[:, None]
    homography = multiply_matrices(views.intrinsics, pixel_to_ray)
    rgba, is_in_frame = warp_colors(views.color, homography, size)
    depth, world_normal = warp_surfaces(views.surface, homography, size // 2)
    world_to_crop = multiply_matrices(crop_to_camera.mT, views.world_to_camera)

    depth_mask = (depth > 0).float()
    log_depth = depth.clamp(min=1e-3).log()
    log_distance = compute_masked_mean(log_depth, depth_mask)
    relative_depth = (log_depth - log_distance.view(-1, 1, 1, 1)) / tangent.view(-1, 1, 1, 1)
    distance = log_distance.exp()
    return Crops(
        rgba=rgba,
        is_in_frame=is_in_frame,
        is_wide=is_wide,
        depth_mask=depth_mask,
        relative_depth=relative_depth * depth_mask,
        normal=transform_channels(world_to_crop[:, :, :3], world_normal),
        camera=compute_camera_targets(world_to_crop, tangent, distance, views.bounds),
        world_to_crop=world_to_crop,
        tangent=tangent,
        distance=distance,
    )
