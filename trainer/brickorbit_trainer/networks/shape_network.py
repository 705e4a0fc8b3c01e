"""The shape network: posed views in, occupancy out.

docs/model-card.md defines the grid and the channels of the input.
"""

from functools import partial

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from brickorbit_trainer.networks.layers import (
    ResidualBlock,
    UpsampleBlock,
    create_conv_block,
    create_pixel_axis,
)
from brickorbit_trainer.networks.voxel_features import VOXEL_FEATURE_COUNT, compute_voxel_features

GRID_SIZE = 64  # the occupancy has twice this resolution
GRID_MARGIN = 1.1  # the side of the grid over the longest side of the build
MAX_STRIDE = 8

create_conv_3d = partial(create_conv_block, dimension_count=3)
create_residual_3d = partial(ResidualBlock, dimension_count=3)
create_upsample_3d = partial(UpsampleBlock, dimension_count=3)


def move_channels_first(voxels: Tensor) -> Tensor:
    """Permute [B, X, Y, Z, C] to [B, C, X, Y, Z]."""
    return voxels.permute(0, 4, 1, 2, 3)


def move_channels_last(voxels: Tensor) -> Tensor:
    """Permute [B, C, X, Y, Z] to [B, X, Y, Z, C]."""
    return voxels.permute(0, 2, 3, 4, 1)


class ShapeNetwork(nn.Module):
    """A 3D U-Net over features pooled from the views. A name's number is its stride in voxels."""

    axis: Tensor

    def __init__(self, grid_size: int = GRID_SIZE) -> None:
        super().__init__()
        if grid_size % MAX_STRIDE:
            raise ValueError(f"grid_size {grid_size} must be a multiple of {MAX_STRIDE}")
        self.grid_size = grid_size
        self.occupancy_size = 2 * grid_size
        self.register_buffer("axis", create_pixel_axis(grid_size), persistent=False)
        self.view_embedding = nn.Linear(VOXEL_FEATURE_COUNT, 32, bias=False)
        self._add_encoder()
        self._add_decoder()
        self.mirror_mixer = create_conv_3d(3 * 64, 64, kernel_size=1)
        self.occupancy_head = nn.Linear(32, 8)
        nn.init.constant_(self.occupancy_head.bias, -3.0)  # most voxels are empty

    def forward(self, maps: Tensor, projections: Tensor, view_weights: Tensor) -> Tensor:
        """Return occupancy logits [B, 2 N, 2 N, 2 N], indexed [x, y, z].

        `maps` is [B, V, 9, H, W]. `projections` [B, V, 3, 4] map a grid point to (u z, v z, z),
        with u and v in -1..1. `view_weights` [B, V] are 1 for views in use and 0 for padding.
        """
        return self.predict_occupancy(self.compute_features(maps, projections), view_weights)

    def compute_features(self, maps: Tensor, projections: Tensor) -> Tensor:
        """Return voxel features [B, V, 24, N^3]; see `forward` for the inputs."""
        return compute_voxel_features(maps, projections, self.axis, self.grid_size)

    def predict_occupancy(self, voxel_features: Tensor, view_weights: Tensor) -> Tensor:
        """Return logits [B, 2 N, 2 N, 2 N] for `voxel_features` [B, V, 24, N^3]."""
        skip1 = self.encoder1(self._pool_views(voxel_features, view_weights))
        skip2 = self._add_mirror_features(self.encoder2(skip1))
        skip4 = self.encoder4(skip2)
        features = self.decoder4(self.upsample4(self.encoder8(skip4), skip4))
        features = self.decoder2(self.upsample2(features, skip2))
        features = self.decoder1(self.upsample1(features, skip1))
        return self._predict_subvoxels(features)

    def _pool_views(self, voxel_features: Tensor, view_weights: Tensor) -> Tensor:
        """Return [B, 64, N, N, N]: the mean and the maximum, which ignore the order of views."""
        embedded = F.relu(self.view_embedding(voxel_features.transpose(2, 3).contiguous()))
        embedded = embedded * view_weights[:, :, None, None].to(embedded.dtype)
        mean = embedded.sum(1) / view_weights.sum(1)[:, None, None]
        pooled = torch.cat([mean.to(embedded.dtype), embedded.amax(1)], -1)
        size = self.grid_size
        return move_channels_first(pooled.reshape(-1, size, size, size, 64))

    def _add_mirror_features(self, features: Tensor) -> Tensor:
        """Many builds are symmetric in X or Z, so each voxel also reads its two mirror images."""
        voxels = move_channels_last(features)
        combined = torch.cat([voxels, voxels.flip(1), voxels.flip(3)], 4)
        return features + self.mirror_mixer(move_channels_first(combined))

    def _predict_subvoxels(self, features: Tensor) -> Tensor:
        """Predict 2 x 2 x 2 logits per voxel and interleave them."""
        size = self.grid_size
        logits = self.occupancy_head(move_channels_last(features)).float()
        logits = logits.reshape(-1, size, size, size, 2, 2, 2).permute(0, 1, 4, 2, 5, 3, 6)
        return logits.reshape(-1, 2 * size, 2 * size, 2 * size)

    def _add_encoder(self) -> None:
        self.encoder1 = create_conv_3d(64, 32, kernel_size=1)
        self.encoder2 = nn.Sequential(create_conv_3d(32, 64, stride=2), create_residual_3d(64))
        self.encoder4 = nn.Sequential(
            create_conv_3d(64, 128, kernel_size=2, stride=2), create_residual_3d(128)
        )
        self.encoder8 = nn.Sequential(
            create_conv_3d(128, 128, kernel_size=2, stride=2),
            create_residual_3d(128),
            create_residual_3d(128),
        )

    def _add_decoder(self) -> None:
        self.upsample4 = create_upsample_3d(128, 128)
        self.decoder4 = create_residual_3d(128)
        self.upsample2 = create_upsample_3d(128, 64)
        self.decoder2 = create_residual_3d(64)
        self.upsample1 = create_upsample_3d(64, 32)
        self.decoder1 = create_conv_3d(32, 32)
