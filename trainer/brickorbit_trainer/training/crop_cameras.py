"""Samples the virtual camera of a crop.

A crop is the image of the source camera rotated about its centre, with the principal point in the
middle. Its pixel (u, v), both in -1..1, has the ray (u t, v t, 1), where t is its `tangent`.
"""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.training.random_tensors import sample_normal, sample_uniform
from brickorbit_trainer.training.tensor_math import multiply_matrices

NOMINAL_MARGIN = 1.1  # the side of a crop over the longer side of the outline
ROLL_DEVIATION = 0.08  # radians
MAX_OFFSET = 0.35  # in the plane z = 1


class CropCameras(NamedTuple):
    crop_to_camera: Tensor  # [B, 3, 3]; its determinant is -1 for a mirrored crop
    tangent: Tensor  # [B]


def create_look_at_rotations(targets: Tensor) -> Tensor:
    """Return rotations [B, 3, 3] whose third column points at `targets` [B, 2] in plane z = 1."""
    x, y = targets.unbind(1)
    ones = torch.ones_like(x)
    forward = F.normalize(torch.stack([x, y, ones], 1), dim=1)
    right = F.normalize(torch.stack([ones, torch.zeros_like(x), -x], 1), dim=1)
    return torch.stack([right, torch.linalg.cross(forward, right), forward], 2)


def measure_outline(rays: Tensor) -> tuple[Tensor, Tensor]:
    """Return the centre [B, 2] and half the longer side [B] of `rays` [B, K, 3] in plane z = 1."""
    points = rays[..., :2] / rays[..., 2:]
    lower, upper = points.amin(1), points.amax(1)
    return (lower + upper) / 2, (upper - lower).amax(1) / 2


def apply_roll_and_mirror(rotations: Tensor, jitter: float) -> Tensor:
    """Roll `rotations` [B, 3, 3] about their optical axis, and mirror each with probability 0.5."""
    roll = sample_normal(rotations, ROLL_DEVIATION, shape=(1,)) * jitter
    mirror_sign = torch.where(sample_uniform(rotations, shape=(1,)) < 0.5, -1.0, 1.0)
    right, down, forward = rotations.unbind(2)
    rolled_right = right * roll.cos() + down * roll.sin()
    rolled_down = down * roll.cos() - right * roll.sin()
    return torch.stack([rolled_right * mirror_sign, rolled_down, forward], 2)


def sample_margins(is_wide: Tensor, jitter: float) -> Tensor:
    """Return 1.03 to 1.39 for a tight crop at full jitter, and 1.2 to 4.6 for a wide one."""
    tight_margins = NOMINAL_MARGIN + (sample_uniform(is_wide) ** 2 * 0.36 - 0.07) * jitter
    wide_margins = 1.2 * (sample_uniform(is_wide) ** 1.4 * 1.35).exp()
    return torch.where(is_wide, wide_margins, tight_margins)


def sample_crop_cameras(outline: Tensor, is_wide: Tensor, jitter: float) -> CropCameras:
    """Frame the `outline` rays [B, K, 3].

    A crop with `is_wide` [B] imitates a whole photo, in which the server first locates the build.
    `jitter`, in 0..1, scales the random roll, margin and offset.
    """
    initial_center, _ = measure_outline(outline)
    rotations = apply_roll_and_mirror(create_look_at_rotations(initial_center), jitter)
    center, half_size = measure_outline(multiply_matrices(outline, rotations))
    margins = sample_margins(is_wide, jitter)
    max_offsets = half_size * ((margins - 1) * 0.55 + 0.02) * jitter
    offsets = sample_uniform(outline, -1, 1, shape=(2,)) * max_offsets[:, None]
    corrections = create_look_at_rotations(center + offsets.clamp(-MAX_OFFSET, MAX_OFFSET))
    return CropCameras(multiply_matrices(rotations, corrections), half_size * margins)
