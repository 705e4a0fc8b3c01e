"""Resamples packed views [B, R, R] through homographies from a crop's (u, v, 1) to pixels."""

from typing import NamedTuple

import torch
from torch import Tensor

from brickorbit_trainer.networks.layers import create_pixel_axis
from brickorbit_trainer.training.acceleration import compile_on_cuda
from brickorbit_trainer.training.packing import (
    gather_elements,
    unpack_channel,
    unpack_depth,
    unpack_normal,
)
from brickorbit_trainer.training.tensor_math import add_tensors

# Two bilinear samples, this far from the centre of a crop pixel, limit aliasing in wide crops.
SUPERSAMPLE_OFFSET_PIXELS = 0.2


class SourcePoints(NamedTuple):
    """Where the pixels [B, S, S] of a crop lie in the source view."""

    x: Tensor  # pixels
    y: Tensor
    depth_ratio: Tensor  # source camera z over crop camera z
    is_in_frame: Tensor


class Tap(NamedTuple):
    packed_color: Tensor
    weight: Tensor


def project_crop_pixels(homography: Tensor, axis: Tensor, resolution: int) -> SourcePoints:
    """Apply `homography` [B, 3, 3] to the square grid of the coordinates `axis` [S]."""
    rows = homography[..., None, None].unbind(1)
    x, y, z = (row[:, 0] * axis + row[:, 1] * axis[:, None] + row[:, 2] for row in rows)
    z = z.clamp(min=1e-2)
    x, y = x / z, y / z
    return SourcePoints(x, y, z, (x > 0) & (x < resolution) & (y > 0) & (y < resolution))


def read_pixels(source: Tensor, x: Tensor, y: Tensor) -> Tensor:
    """Return the values [B, S, S] at pixel coordinates `x` and `y`, clamped to the edge."""
    resolution = source.shape[-1]
    columns, rows = x.clamp(0, resolution - 1).long(), y.clamp(0, resolution - 1).long()
    return gather_elements(source, rows * resolution + columns)


def read_bilinear_taps(colors: Tensor, points: SourcePoints) -> list[Tap]:
    x, y = points.x - 0.5, points.y - 0.5
    return [
        Tap(read_pixels(colors, column, row), (1 - (x - column).abs()) * (1 - (y - row).abs()))
        for column in (x.floor(), x.floor() + 1)
        for row in (y.floor(), y.floor() + 1)
    ]


def blend_taps(taps: list[Tap], channel_index: int) -> Tensor:
    """Return the weighted sum of one channel, scaled from 0..255 to 0..1."""
    terms = [unpack_channel(tap.packed_color, channel_index) * (tap.weight / 255) for tap in taps]
    return add_tensors(terms)


@compile_on_cuda
def warp_colors(colors: Tensor, homography: Tensor, size: int) -> tuple[Tensor, Tensor]:
    """Return RGBA [B, 4, size, size] in 0..1, and bool [B, 1, size, size]: inside the source."""
    axis, resolution = create_pixel_axis(size, colors.device), colors.shape[-1]
    offset = 2 * SUPERSAMPLE_OFFSET_PIXELS / size
    first = project_crop_pixels(homography, axis - offset, resolution)
    second = project_crop_pixels(homography, axis + offset, resolution)
    taps = read_bilinear_taps(colors, first) + read_bilinear_taps(colors, second)
    red, green, blue, alpha = (blend_taps(taps, index) / 2 for index in range(4))
    rgba = torch.stack([red, green, blue, alpha * second.is_in_frame], 1)
    return rgba, second.is_in_frame[:, None]


@compile_on_cuda
def warp_surfaces(surfaces: Tensor, homography: Tensor, size: int) -> tuple[Tensor, Tensor]:
    """Return the crop camera's z [B, 1, size, size], 0 off the build, and the world normal."""
    axis = create_pixel_axis(size, surfaces.device)
    points = project_crop_pixels(homography, axis, surfaces.shape[-1])
    packed = read_pixels(surfaces, points.x, points.y)
    depth = unpack_depth(packed) * points.is_in_frame / points.depth_ratio
    return depth[:, None], unpack_normal(packed)
