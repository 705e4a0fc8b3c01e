"""Random tensors [B, *shape] with the length B and the device of the tensor `batch`."""

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.networks.layers import create_pixel_axis


def sample_uniform(
    batch: Tensor, lower: float = 0, upper: float = 1, shape: tuple[int, ...] = ()
) -> Tensor:
    return torch.rand((len(batch), *shape), device=batch.device) * (upper - lower) + lower


def sample_normal(batch: Tensor, deviation: float = 1, shape: tuple[int, ...] = ()) -> Tensor:
    return torch.randn((len(batch), *shape), device=batch.device) * deviation


def sample_smooth_field(batch: Tensor, control_point_count: int, size: int) -> Tensor:
    """Return noise [B, 1, size, size] of unit variance with `control_point_count` per axis."""
    control_points = create_pixel_axis(control_point_count, batch.device)
    offsets = create_pixel_axis(size, batch.device)[:, None] - control_points
    basis = F.normalize((-((offsets * control_point_count * 0.6) ** 2)).exp(), dim=1)
    values = sample_normal(batch, shape=(control_point_count, control_point_count))
    return (basis @ values @ basis.T)[:, None]
