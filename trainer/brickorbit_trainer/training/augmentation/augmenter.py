"""Applies all augmentations to a batch of crops."""

from pathlib import Path

import torch
from torch import Tensor

from brickorbit_trainer.training.augmentation.compositing import (
    CompositingDraws,
    CompositingLayers,
    composite_layers,
)
from brickorbit_trainer.training.augmentation.distortion import distort_image
from brickorbit_trainer.training.augmentation.jpeg import JpegSimulator
from brickorbit_trainer.training.augmentation.photo_patches import load_photos, sample_patches
from brickorbit_trainer.training.crops import PADDING_COLOR, Crops
from brickorbit_trainer.training.random_tensors import sample_smooth_field, sample_uniform

JPEG_STRIDE = 4  # every fourth image of a batch gets JPEG artefacts


class Augmenter:
    def __init__(self, asset_directory: Path, device: torch.device) -> None:
        self._photos = load_photos(asset_directory, device)
        self._jpeg = JpegSimulator(device)

    @torch.no_grad()
    def augment_crops(self, crops: Crops) -> tuple[Tensor, Tensor]:
        """Return the augmented image, and the mask of the part of the build that stays visible."""
        rgba, size = crops.rgba, crops.rgba.shape[-1]
        layers = CompositingLayers(
            background_patch=sample_patches(self._photos, rgba),
            overlay_patch=sample_patches(self._photos, rgba),
            cutout_field=sample_smooth_field(rgba, control_point_count=7, size=size),
            sticker_field=sample_smooth_field(rgba, control_point_count=14, size=size),
        )
        random_values = sample_uniform(rgba, shape=(len(CompositingDraws._fields),))
        image, is_visible = composite_layers(
            rgba, crops.is_in_frame, crops.is_wide, layers, random_values
        )
        image = distort_image(image)
        image[::JPEG_STRIDE] = self._jpeg.add_artifacts(image[::JPEG_STRIDE])
        return torch.where(is_visible, image, PADDING_COLOR), rgba[:, 3:] * is_visible
