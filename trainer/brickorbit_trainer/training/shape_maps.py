"""Assembles the shape network's `maps` from the view network's predictions.

Images and maps are [B V, C, H, W], with the views of a scene consecutive.
"""

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.capture import VIEW_COUNT
from brickorbit_trainer.networks.view_network import split_geometry
from brickorbit_trainer.training.crops import Crops
from brickorbit_trainer.training.random_tensors import (
    sample_normal,
    sample_smooth_field,
    sample_uniform,
)
from brickorbit_trainer.training.shape_cameras import GridCameras
from brickorbit_trainer.training.tensor_math import compute_masked_mean, transform_channels

# The view network is more accurate on its training builds than on new ones. Smooth noise of up to
# this standard deviation, in grid units, compensates for the generalisation gap.
MAX_DEPTH_NOISE = 0.054
MAX_AUGMENTED_COLOR_WEIGHT = 0.3


def sample_depth_noise(depth: Tensor) -> Tensor:
    """Return smooth noise [B V, 1, H, W] in grid units, with one amplitude per scene."""
    fields = sample_smooth_field(depth, control_point_count=5, size=depth.shape[-1])
    scene_fields = fields.unflatten(0, (-1, VIEW_COUNT))
    deviations = sample_uniform(scene_fields, 0, MAX_DEPTH_NOISE, shape=(1, 1, 1, 1))
    return (scene_fields * deviations).flatten(0, 1)


def create_color_maps(crops: Crops, augmented_image: Tensor) -> Tensor:
    """Use mostly the rendered colours: per-view hue shifts would hide that the views agree."""
    log_exposure = sample_normal(augmented_image, 0.1, shape=(1, 1, 1))
    log_tint = sample_normal(augmented_image, 0.03, shape=(3, 1, 1))
    weight = sample_uniform(augmented_image, 0, MAX_AUGMENTED_COLOR_WEIGHT, shape=(1, 1, 1))
    colors = F.avg_pool2d(torch.lerp(crops.rgba[:, :3], augmented_image, weight), 2)
    return (colors * (log_exposure + log_tint).exp()).clamp(0, 1)


def create_maps(
    crops: Crops,
    augmented_image: Tensor,
    mask_logit: Tensor,
    geometry: Tensor,
    cameras: GridCameras,
) -> Tensor:
    """Return [B, V, 9, H, W] from the predictions `mask_logit` and `geometry` for the image."""
    mask = F.avg_pool2d(mask_logit.sigmoid(), 2)
    relative_depth, log_expected_error, camera_normal = split_geometry(geometry)
    # The server's alignment corrects the mean depth; perturb_cameras models what remains.
    shift = compute_masked_mean(relative_depth - crops.relative_depth, crops.depth_mask * mask)
    relative_depth = relative_depth - shift.view(-1, 1, 1, 1)
    tangent, distance = cameras.tangent.view(-1, 1, 1, 1), cameras.distance.view(-1, 1, 1, 1)
    depth = distance * (tangent * relative_depth).clamp(-2, 2).exp()
    channels = [
        mask,
        depth + sample_depth_noise(depth),
        log_expected_error.clamp(max=0).exp() * distance * tangent,
        transform_channels(cameras.rotation.flatten(0, 1).mT, camera_normal),
        create_color_maps(crops, augmented_image),
    ]
    return torch.cat(channels, 1).unflatten(0, (-1, VIEW_COUNT)).contiguous()
