"""Batches, loss and metrics of the shape network, whose inputs a fixed view network predicts."""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.capture import VIEW_COUNT
from brickorbit_trainer.networks.shape_network import ShapeNetwork
from brickorbit_trainer.networks.view_network import ViewNetwork
from brickorbit_trainer.training.acceleration import compile_on_cuda, enable_mixed_precision
from brickorbit_trainer.training.augmentation.augmenter import Augmenter
from brickorbit_trainer.training.crops import create_crops
from brickorbit_trainer.training.random_tensors import sample_uniform
from brickorbit_trainer.training.scene_buffer import SceneBuffer, StoredViews
from brickorbit_trainer.training.shape_cameras import (
    compute_projections,
    perturb_cameras,
    transform_cameras_to_grid,
)
from brickorbit_trainer.training.shape_grids import resample_occupancy, sample_grids
from brickorbit_trainer.training.shape_maps import create_maps
from brickorbit_trainer.training.task import Metrics
from brickorbit_trainer.training.tensor_math import compute_soft_iou

CROP_JITTER = 0.3
LOG_STRETCH_DEVIATION = 0.15
VIEW_DROPOUT_PROBABILITY = 0.04  # imitates a photo that the server cannot use
CROSS_ENTROPY_WEIGHT = 30
MAX_SOLID_VOXEL_WEIGHT = 7
MAX_EMPTY_VOXEL_WEIGHT = 3


class ShapeBatch(NamedTuple):
    maps: Tensor  # [B, V, 9, H, W]
    projections: Tensor  # [B, V, 3, 4]
    view_weights: Tensor  # [B, V]
    occupancy: Tensor  # [B, N, N, N], the target in 0..1


def get_all_views(buffer: SceneBuffer, scene_indices: Tensor) -> StoredViews:
    """Return [B V, ...], with the views of a scene consecutive."""
    view_indices = torch.arange(VIEW_COUNT, device=scene_indices.device)
    repeated_indices = scene_indices[:, None].expand(-1, VIEW_COUNT).flatten()
    return buffer.get_views(repeated_indices, view_indices.repeat(len(scene_indices)))


def sample_view_weights(batch: Tensor) -> Tensor:
    """Return [B, V]: 1 for the first 2, 3 or 4 views, of which any but the front may be dropped."""
    view_indices = torch.arange(VIEW_COUNT, device=batch.device)
    # 2, 3 and 4 views have the probabilities 0.3, 0.33 and 0.37.
    is_captured = view_indices < sample_uniform(batch, 1.1, 4.1, shape=(1,))
    is_usable = sample_uniform(batch, shape=(VIEW_COUNT,)) > VIEW_DROPOUT_PROBABILITY
    return (is_captured & (is_usable | (view_indices == 0))).float()


@compile_on_cuda
def compute_voxel_weights(occupancy: Tensor) -> Tensor:
    """Return loss weights [B, N, N, N] that balance the classes within a 12-voxel window.

    Without them, the network omits thin parts whose position is uncertain.
    """
    coarse = F.avg_pool3d(F.avg_pool3d(occupancy[:, None], 4), 3, stride=1, padding=1)
    density = F.interpolate(coarse, scale_factor=4, mode="trilinear")[:, 0]
    solid_weights = (0.5 / (density + 1e-3)).clamp(1, MAX_SOLID_VOXEL_WEIGHT)
    empty_weights = (0.5 / (1.001 - density)).clamp(1, MAX_EMPTY_VOXEL_WEIGHT)
    return occupancy * solid_weights + (1 - occupancy) * empty_weights


class ShapeTask:
    """A buffer needs `enable_occupancy` first. In eval mode the builds are not stretched."""

    name = "shape"
    samples_per_scene = 1

    def __init__(
        self,
        network: ShapeNetwork,
        view_network: ViewNetwork,
        augmenter: Augmenter,
        batch_size: int,
    ) -> None:
        self.network = network
        self.batch_size = batch_size
        self._view_network = view_network.eval()
        self._augmenter = augmenter
        self._predict_compiled_views = compile_on_cuda(self._predict_views)
        self._compute_compiled_features = compile_on_cuda(self._compute_features)
        self._compute_compiled_loss = compile_on_cuda(self._compute_occupancy_loss)

    @torch.no_grad()
    def create_batch(self, buffer: SceneBuffer) -> ShapeBatch:
        views = get_all_views(buffer, buffer.sample_scene_indices(self.batch_size))
        is_wide = torch.zeros_like(views.build_index, dtype=torch.bool)
        crops = create_crops(views, is_wide, self._view_network.crop_size, CROP_JITTER)
        image, _ = self._augmenter.augment_crops(crops)
        mask_logit, geometry = self._predict_compiled_views(image)

        bounds, build_indices = views.bounds[::VIEW_COUNT], views.build_index[::VIEW_COUNT]
        view_weights = sample_view_weights(bounds)
        grids = sample_grids(bounds, LOG_STRETCH_DEVIATION if self.network.training else 0)
        cameras = perturb_cameras(transform_cameras_to_grid(crops, grids), view_weights)
        return ShapeBatch(
            maps=create_maps(crops, image, mask_logit, geometry, cameras),
            projections=compute_projections(cameras),
            view_weights=view_weights,
            occupancy=resample_occupancy(buffer.get_packed_occupancy(build_indices), bounds, grids),
        )

    def compute_loss(self, buffer: SceneBuffer) -> tuple[Tensor, Metrics]:
        maps, projections, view_weights, occupancy = self.create_batch(buffer)
        with torch.no_grad():
            features = self._compute_compiled_features(maps, projections)
            voxel_weights = compute_voxel_weights(occupancy)
        if self.network.training:
            return self._compute_compiled_loss(features, view_weights, occupancy, voxel_weights)
        return self._compute_occupancy_loss(features, view_weights, occupancy, voxel_weights)

    def _predict_views(self, image: Tensor) -> tuple[Tensor, Tensor]:
        with enable_mixed_precision(image.device):
            outputs = self._view_network(image)
        return outputs.mask_logit, outputs.geometry

    def _compute_features(self, maps: Tensor, projections: Tensor) -> Tensor:
        features = self.network.compute_features(maps, projections)
        return features.bfloat16() if features.is_cuda else features

    def _compute_occupancy_loss(
        self, features: Tensor, view_weights: Tensor, occupancy: Tensor, voxel_weights: Tensor
    ) -> tuple[Tensor, Metrics]:
        with enable_mixed_precision(features.device):
            logits = self.network.predict_occupancy(features, view_weights)
        cross_entropy = F.binary_cross_entropy_with_logits(logits, occupancy, voxel_weights)
        soft_iou = compute_soft_iou(logits.sigmoid(), occupancy, voxel_weights)
        loss = CROSS_ENTROPY_WEIGHT * cross_entropy + 1 - soft_iou
        return loss, {"cross_entropy": cross_entropy.detach(), "soft_iou": soft_iou.detach()}
