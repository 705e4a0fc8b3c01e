"""Back-projects posed views into features of each voxel. This step has no parameters.

Lengths are in grid units: the grid is the cube [-1, 1]^3 with N voxels per side. Except in
`compute_voxel_features`, the first dimension M enumerates the views of all scenes.
"""

import torch
import torch.nn.functional as F
from torch import Tensor

MAP_CHANNEL_COUNT = 9
VOXEL_FEATURE_COUNT = 24
MIN_CAMERA_Z = 0.05


def premultiply_maps(maps: Tensor, center_depths: Tensor) -> Tensor:
    """Return [M, 11, H, W]: the mask at three scales, then the other channels times the mask.

    Premultiplication keeps the undefined background values out of the interpolation. The depth
    becomes relative to `center_depths` [M, 1, 1], the camera z of the grid's centre.
    """
    mask = maps[:, :1]
    narrow_blur = F.avg_pool2d(mask, 3, stride=1, padding=1)
    medium_blur = F.avg_pool2d(narrow_blur, 5, stride=1, padding=2)
    wide_blur = F.avg_pool2d(medium_blur, 5, stride=1, padding=2)
    depth = maps[:, 1:2] - center_depths[..., None]
    return torch.cat([mask, narrow_blur, wide_blur, depth * mask, maps[:, 2:] * mask], 1)


def transform_voxels(matrices: Tensor, axis: Tensor) -> Tensor:
    """Apply affine `matrices` [M, 3, 4] to all voxel centres, giving [M, 3, N, N, N]."""
    x, y, z, translation = matrices[..., None, None, None].unbind(2)
    return x * axis[:, None, None] + y * axis[:, None] + z * axis + translation


def encode_samples(samples: Tensor, voxel_depths: Tensor) -> list[Tensor]:
    """Return 19 feature channels from `samples` [M, 11, N^3] and the voxels' relative camera z."""
    masks, depth, depth_error, normal, color = samples.split([3, 1, 1, 3, 3], 1)
    coverage = masks[:, :1]
    signed_color = color * 2 - coverage
    # Positive behind the visible surface. The bands peak on that surface.
    distance = voxel_depths - depth / coverage.clamp(min=1e-3)
    narrow_band = 1 / (1 + (distance * 25).square())
    wide_band = 2 / (1 + (distance * 8).square())
    return [
        masks,
        coverage * (distance * 30).tanh(),
        coverage * (distance * 8).tanh(),
        coverage * (distance * 2).tanh(),
        coverage * narrow_band * 2,
        coverage * wide_band,
        (depth_error * 12).tanh(),
        narrow_band * coverage * 0.02 / (depth_error + 0.01),
        normal * wide_band,
        signed_color * wide_band,
        signed_color,
    ]


def compute_voxel_features(
    maps: Tensor, projections: Tensor, axis: Tensor, grid_size: int
) -> Tensor:
    """Return [B, V, 24, N^3] for the inputs of ShapeNetwork and the voxel centres `axis` [N]."""
    view_count, voxel_count = maps.shape[1], grid_size**3
    maps, projections = maps.flatten(0, 1), projections.flatten(0, 1)
    center_depths, view_directions = projections[:, 2:, 3:], projections[:, 2, :3, None]

    # grid_sample takes a 2D grid of coordinates.
    projected = transform_voxels(projections, axis).reshape(-1, 3, grid_size**2, grid_size)
    camera_z = projected[:, 2:]
    coordinates = (projected[:, :2] / camera_z.clamp(min=MIN_CAMERA_Z)).permute(0, 2, 3, 1)
    premultiplied = premultiply_maps(maps, center_depths)
    samples = F.grid_sample(premultiplied, coordinates, align_corners=False).flatten(2)

    coverage = samples[:, :1]
    bias = torch.ones_like(coverage)
    heights = axis[:, None] * bias.reshape(-1, grid_size, grid_size, grid_size)
    features = [
        *encode_samples(samples, camera_z.flatten(2) - center_depths),
        view_directions * coverage,
        heights.reshape(-1, 1, voxel_count),
        bias,
    ]
    return torch.cat(features, 1).reshape(-1, view_count, VOXEL_FEATURE_COUNT, voxel_count)
