"""Random patches of the backdrop and surface photos."""

from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from PIL import ImageOps
from torch import Tensor

from brickorbit_trainer.networks.layers import create_pixel_axis
from brickorbit_trainer.rendering.textures import list_image_paths, load_image
from brickorbit_trainer.training.acceleration import compile_on_cuda
from brickorbit_trainer.training.packing import pack_colors
from brickorbit_trainer.training.random_tensors import sample_uniform
from brickorbit_trainer.training.tensor_math import add_tensors
from brickorbit_trainer.training.warping import Tap, blend_taps

PHOTO_SIZE = 512
MAX_COORDINATE = PHOTO_SIZE - 1.01  # leaves room for the second bilinear tap


class PatchDraws(NamedTuple):
    size: Tensor
    angle: Tensor
    angle_range: Tensor
    mirror: Tensor
    x: Tensor
    y: Tensor
    photo: Tensor
    channel_order: Tensor
    saturation: Tensor
    gamma: Tensor


def load_photos(asset_directory: Path, device: torch.device) -> Tensor:
    """Return packed colours [photo_count, PHOTO_SIZE, PHOTO_SIZE]."""
    paths = list_image_paths(asset_directory / "backdrops")
    paths += list_image_paths(asset_directory / "surfaces")
    size = (PHOTO_SIZE, PHOTO_SIZE)
    photos = np.array([ImageOps.fit(load_image(path), size) for path in paths])
    return pack_colors(torch.from_numpy(photos).to(device))


def reflect_into_photo(coordinates: Tensor) -> Tensor:
    return (MAX_COORDINATE - (MAX_COORDINATE - coordinates.abs()).abs()).clamp(0, MAX_COORDINATE)


def compute_patch_coordinates(draws: PatchDraws) -> tuple[Tensor, Tensor]:
    """Return x and y, both [B, S, S], in pixels of the source photo."""
    axis = create_pixel_axis(draws.size.shape[-1], draws.size.device)
    half_size = (0.2 + 0.85 * draws.size) * (PHOTO_SIZE / 2)
    angle = (draws.angle - 0.5) * torch.where(draws.angle_range < 0.5, 0.4, 6.3)
    u = axis * torch.where(draws.mirror < 0.5, -half_size, half_size)
    v = axis[:, None] * half_size
    offset_range = PHOTO_SIZE - 2 * half_size
    x = u * angle.cos() - v * angle.sin() + half_size + draws.x * offset_range
    y = u * angle.sin() + v * angle.cos() + half_size + draws.y * offset_range
    return reflect_into_photo(x), reflect_into_photo(y)


def read_patch_channels(photos: Tensor, draws: PatchDraws) -> list[Tensor]:
    """Return bilinear samples of red, green and blue, each [B, S, S] in 0..1."""
    x, y = compute_patch_coordinates(draws)
    photo_indices = (draws.photo * (len(photos) - 0.01)).long()
    indices = (photo_indices * PHOTO_SIZE + y.long()) * PHOTO_SIZE + x.long()
    taps = [
        Tap(photos.flatten()[indices + (row * PHOTO_SIZE + column)], column_weight * row_weight)
        for column, column_weight in enumerate((1 - x.frac(), x.frac()))
        for row, row_weight in enumerate((1 - y.frac(), y.frac()))
    ]
    return [blend_taps(taps, index) for index in range(3)]


@compile_on_cuda
def create_patches(photos: Tensor, random_values: Tensor) -> Tensor:
    """Return patches [B, 3, S, S]. `random_values` [B, 10, S, S] are the PatchDraws."""
    draws = PatchDraws(*random_values.unbind(1))
    channels = read_patch_channels(photos, draws)
    gray = add_tensors(channels) / 3
    recolored = []
    for index in range(3):
        # 12 % of the patches have the channels reversed, and 12 % have them rotated.
        channel = torch.where(draws.channel_order < 0.24, channels[2 - index], channels[index])
        channel = torch.where(draws.channel_order < 0.12, channels[index - 1], channel)
        channel = gray + (channel - gray) * (0.6 + 1.4 * draws.saturation**2)
        recolored.append(channel.clamp(1e-3, 1) ** (0.6 + 0.8 * draws.gamma))
    return torch.stack(recolored, 1)


def sample_patches(photos: Tensor, images: Tensor) -> Tensor:
    """Return a rotated and recoloured patch of `photos` with the size of each of `images`."""
    random_values = sample_uniform(images, shape=(len(PatchDraws._fields), 1, 1))
    return create_patches(photos, random_values.expand(-1, -1, *images.shape[2:]))
