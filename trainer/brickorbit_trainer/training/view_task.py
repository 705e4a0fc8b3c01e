"""Batches of the view network."""

import torch
from torch import Tensor

from brickorbit_trainer.capture import VIEW_COUNT
from brickorbit_trainer.networks.view_network import ViewNetwork
from brickorbit_trainer.training.acceleration import compile_on_cuda, enable_mixed_precision
from brickorbit_trainer.training.augmentation.augmenter import Augmenter
from brickorbit_trainer.training.crops import PADDING_COLOR, Crops, create_crops
from brickorbit_trainer.training.random_tensors import sample_uniform
from brickorbit_trainer.training.scene_buffer import SceneBuffer
from brickorbit_trainer.training.task import Metrics
from brickorbit_trainer.training.view_loss import compute_view_loss

WIDE_CROP_PROBABILITY = 0.14


class ViewTask:
    """In eval mode all crops are tight, centred and not augmented."""

    name = "view"
    samples_per_scene = VIEW_COUNT

    def __init__(self, network: ViewNetwork, augmenter: Augmenter, batch_size: int) -> None:
        self.network = network
        self.batch_size = batch_size
        self._augmenter = augmenter
        self._compute_compiled_loss = compile_on_cuda(self._compute_crop_loss)

    def compute_loss(self, buffer: SceneBuffer) -> tuple[Tensor, Metrics]:
        is_training = self.network.training
        scene_indices = buffer.sample_scene_indices(self.batch_size)
        views = buffer.get_views(scene_indices, torch.randint_like(scene_indices, VIEW_COUNT))
        is_wide = sample_uniform(scene_indices) < (WIDE_CROP_PROBABILITY if is_training else 0)
        crops = create_crops(views, is_wide, self.network.crop_size, jitter=float(is_training))
        if is_training:
            image, mask = self._augmenter.augment_crops(crops)
            return self._compute_compiled_loss(image, mask, crops)
        image = torch.where(crops.is_in_frame, crops.rgba[:, :3], PADDING_COLOR)
        return self._compute_crop_loss(image, crops.rgba[:, 3:], crops)

    def _compute_crop_loss(
        self, image: Tensor, mask: Tensor, crops: Crops
    ) -> tuple[Tensor, Metrics]:
        with enable_mixed_precision(image.device):
            outputs = self.network(image)
        return compute_view_loss(outputs, mask, crops)
