"""Samples the pose of the shape network's grid, and resamples the true occupancy into it.

A grid point p is at `center + unit * axes @ p` in the world frame.
"""

from typing import NamedTuple

import torch
from torch import Tensor

from brickorbit_trainer.networks.layers import create_pixel_axis
from brickorbit_trainer.networks.shape_network import GRID_MARGIN
from brickorbit_trainer.networks.voxel_features import transform_voxels
from brickorbit_trainer.training.acceleration import compile_on_cuda
from brickorbit_trainer.training.packing import read_voxels
from brickorbit_trainer.training.random_tensors import sample_normal, sample_uniform
from brickorbit_trainer.training.tensor_math import add_tensors

# The server fits the grid to noisy points; these imitate its errors.
LOG_UNIT_DEVIATION = 0.025
CENTER_DEVIATION = 0.016  # grid units


class Grids(NamedTuple):
    axes: Tensor  # [B, 3, 3]
    unit: Tensor  # [B, 1], metres
    center: Tensor  # [B, 3], metres


def compute_cube_half_sides(bounds: Tensor) -> Tensor:
    """Return half the side [B, 1], in metres, of the occupancy cubes for `bounds` [B, 2, 3]."""
    return (bounds[:, 1] - bounds[:, 0]).amax(1, keepdim=True) * (GRID_MARGIN / 2)


def sample_lattice_symmetries(batch: Tensor) -> Tensor:
    """Return [B, 3, 3]: one of the 8 combinations of mirroring X, mirroring Z and swapping them."""
    identity = torch.eye(3, device=batch.device)
    is_mirrored = (sample_uniform(batch, shape=(1, 3)) < 0.5) & (identity[1] == 0)
    keeps_order = sample_uniform(batch, shape=(1, 1)) < 0.5
    permutations = torch.where(keeps_order, identity, identity.flip(0))
    return torch.where(is_mirrored, -permutations, permutations)


def sample_grids(bounds: Tensor, log_stretch_deviation: float) -> Grids:
    """Return grids around `bounds` [B, 2, 3] that have the table near y = -1 / GRID_MARGIN.

    The shorter axes of a build are randomly stretched, which limits memorisation of the builds.
    """
    symmetries = sample_lattice_symmetries(bounds)
    unit_errors = sample_normal(bounds, LOG_UNIT_DEVIATION, shape=(1,)).exp()
    unit = compute_cube_half_sides(bounds) * unit_errors
    sides = bounds[:, 1] - bounds[:, 0]
    log_stretch = sample_normal(bounds, log_stretch_deviation, shape=(3,))
    stretch = (log_stretch * (1 - sides / sides.amax(1, keepdim=True))).exp()

    center_x, _, center_z = bounds.mean(1).unbind(1)
    center_y = bounds[:, 0, 1] + unit[:, 0] * stretch[:, 1] / GRID_MARGIN
    center = torch.stack([center_x, center_y, center_z], 1)
    center = center + sample_normal(bounds, CENTER_DEVIATION, shape=(3,)) * unit
    return Grids(stretch[..., None] * symmetries, unit, center)


def list_linear_taps(coordinates: Tensor, size: int) -> list[tuple[Tensor, Tensor]]:
    """Return the index and the weight of both neighbours; the weight is 0 outside the cube."""
    taps = []
    for index in (coordinates.floor(), coordinates.floor() + 1):
        weight = (1 - (coordinates - index).abs()) * ((index >= 0) & (index < size))
        taps.append((index.clamp(0, size - 1).long(), weight))
    return taps


@compile_on_cuda
def interpolate_occupancy(packed: Tensor, grid_to_cube: Tensor) -> Tensor:
    """Return [B, N, N, N]. `grid_to_cube` [B, 3, 4] maps into the -1..1 cube of `packed`."""
    size = packed.shape[1]
    cube_points = transform_voxels(grid_to_cube, create_pixel_axis(size, packed.device))
    x, y, z = ((cube_points + 1) * (size / 2) - 0.5).unbind(1)
    terms = [
        read_voxels(packed, x_index, y_index, z_index) * (x_weight * y_weight * z_weight)
        for x_index, x_weight in list_linear_taps(x, size)
        for y_index, y_weight in list_linear_taps(y, size)
        for z_index, z_weight in list_linear_taps(z, size)
    ]
    return add_tensors(terms)


def resample_occupancy(packed: Tensor, bounds: Tensor, grids: Grids) -> Tensor:
    """Return [B, N, N, N] in 0..1: trilinear samples of `packed` [B, N, N, N / 8] in `grids`."""
    half_sides = compute_cube_half_sides(bounds)
    matrices = grids.axes * (grids.unit / half_sides)[..., None]
    translations = (grids.center - bounds.mean(1)) / half_sides
    return interpolate_occupancy(packed, torch.cat([matrices, translations[..., None]], -1))
