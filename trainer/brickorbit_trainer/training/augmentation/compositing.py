"""Replaces backgrounds, and adds shadows, other builds, stickers and padding."""

from typing import NamedTuple

import torch
from torch import Tensor

from brickorbit_trainer.networks.layers import create_pixel_axis
from brickorbit_trainer.training.acceleration import compile_on_cuda
from brickorbit_trainer.training.packing import gather_elements
from brickorbit_trainer.training.tensor_math import compute_masked_mean

# These three backgrounds exclude each other.
FULL_PHOTO_PROBABILITY = 0.22
HORIZON_PHOTO_PROBABILITY = 0.18
LIGHT_TENT_PROBABILITY = 0.05

RENDERED_SHADING_PROBABILITY = 0.7
FLASH_SHADOW_PROBABILITY = 0.08
CUTOUT_PROBABILITY = 0.25
SECOND_BUILD_PROBABILITY = 0.08
STICKER_PROBABILITY = 0.25
LETTERBOX_PROBABILITY = 0.7  # of wide crops


class CompositingDraws(NamedTuple):
    rendered_shading: Tensor
    horizon_height: Tensor
    horizon_slope: Tensor
    background_kind: Tensor
    tent_contrast: Tensor
    tent_brightness: Tensor
    cutout: Tensor
    sticker: Tensor
    sticker_opacity: Tensor
    letterbox_size: Tensor
    letterbox_orientation: Tensor
    frame_extension: Tensor
    letterbox: Tensor
    shadow_x: Tensor
    shadow_y: Tensor
    shadow: Tensor
    second_build_direction: Tensor
    second_build_distance: Tensor
    second_build: Tensor


class CompositingLayers(NamedTuple):
    background_patch: Tensor
    overlay_patch: Tensor
    cutout_field: Tensor  # smooth noise whose peaks become cut-outs
    sticker_field: Tensor


def compute_luma(image: Tensor) -> Tensor:
    """Return the Rec. 601 luma [B, 1, S, S] of the first three channels."""
    return 0.299 * image[:, :1] + 0.587 * image[:, 1:2] + 0.114 * image[:, 2:3]


def compute_photo_weight(draws: CompositingDraws, axis: Tensor) -> Tensor:
    """Return 1 where a photo replaces the background: everywhere, above a horizon or nowhere."""
    horizon = draws.horizon_height * 1.2 - 0.8 + axis * (draws.horizon_slope - 0.5) * 0.6
    above_horizon = ((horizon - axis[:, None]) * 60).clamp(0, 1)
    has_photo = draws.background_kind < FULL_PHOTO_PROBABILITY + HORIZON_PHOTO_PROBABILITY
    has_full_photo = draws.background_kind < FULL_PHOTO_PROBABILITY
    return torch.where(has_full_photo, 1.0, above_horizon * has_photo)


def replace_background(
    rgba: Tensor, is_in_frame: Tensor, patch: Tensor, draws: CompositingDraws
) -> Tensor:
    """Blend in `patch` or the white of a light tent. `patch` also fills the area out of frame."""
    image, background = rgba[:, :3], 1 - rgba[:, 3:]
    luma = compute_luma(image)
    rendered_background = background * is_in_frame
    mean_luma = compute_masked_mean(luma[..., ::8, ::8], rendered_background[..., ::8, ::8])
    mean_luma = mean_luma.view(-1, 1, 1, 1)

    keeps_shading = (draws.rendered_shading < RENDERED_SHADING_PROBABILITY) & is_in_frame
    shading = torch.where(keeps_shading, ((luma + 0.03) / (mean_luma + 0.03)).clamp(max=1.1), 1.0)
    photo_weight = compute_photo_weight(draws, create_pixel_axis(image.shape[-1], image.device))
    photo_weight = torch.where(is_in_frame, photo_weight, 1.0) * background
    image = torch.lerp(image, patch * shading, photo_weight)

    tent_shading = (luma / (mean_luma + 1e-3)).clamp(1e-3, 1) ** (draws.tent_contrast * 0.7)
    tent = (tent_shading * (0.78 + 0.3 * draws.tent_brightness)).clamp(max=1)
    has_tent = draws.background_kind > 1 - LIGHT_TENT_PROBABILITY
    return torch.lerp(image, tent.expand_as(image), has_tent * rendered_background)


def add_flash_shadow(image: Tensor, mask: Tensor, draws: CompositingDraws) -> Tensor:
    """Darken a shifted copy of the mask, like the hard shadow that a flash casts on a wall."""
    size = image.shape[-1]
    pixels = torch.arange(size, device=image.device)
    columns = (pixels + (draws.shadow_x - 0.5) * 0.2 * size).clamp(0, size - 1).long()
    rows = (pixels[:, None] + (draws.shadow_y - 0.65) * 0.14 * size).clamp(0, size - 1).long()
    shadow = gather_elements(mask, rows * size + columns) * (1 - mask)
    # The draw that selects a shadow also sets its opacity, in 0.25..0.81.
    opacity = torch.where(draws.shadow < FLASH_SHADOW_PROBABILITY, 0.25 + draws.shadow * 7, 0.0)
    return image * (1 - shadow * opacity)


def add_cutouts(
    image: Tensor, mask: Tensor, layers: CompositingLayers, draws: CompositingDraws
) -> Tensor:
    """Paste blobs behind the build, so that a pasted edge does not imply foreground."""
    blobs = ((layers.cutout_field - 0.7) * 50).clamp(0, 1)
    weight = blobs * (1 - mask) * (draws.cutout < CUTOUT_PROBABILITY)
    return torch.lerp(image, layers.overlay_patch, weight)


def add_second_build(image: Tensor, rgba: Tensor, draws: CompositingDraws) -> Tensor:
    """Paste the batch's previous build behind this one, smaller and on the top or a side edge."""
    size = image.shape[-1]
    axis = create_pixel_axis(size, image.device)
    angle = draws.second_build_direction * 3.6 - 0.23
    inverse_scale = 1.3 + 1.7 * draws.second_build_distance
    edge_distance = 1 / torch.maximum(angle.cos().abs(), angle.sin().abs())
    u = (axis + edge_distance * angle.cos()) * inverse_scale
    v = (axis[:, None] + edge_distance * angle.sin()) * inverse_scale
    columns = ((u + 1) * (size / 2)).clamp(0, size - 1).long()
    rows = ((v + 1) * (size / 2)).clamp(0, size - 1).long()
    indices = (rows * size + columns).flatten(2).expand(-1, 4, -1)
    other = rgba.roll(1, 0).flatten(2).gather(2, indices).view_as(rgba)
    is_pasted = (u.abs() < 1) & (v.abs() < 1) & (draws.second_build < SECOND_BUILD_PROBABILITY)
    return torch.lerp(image, other[:, :3], other[:, 3:] * (1 - rgba[:, 3:]) * is_pasted)


def add_stickers(
    image: Tensor, rgba: Tensor, layers: CompositingLayers, draws: CompositingDraws
) -> Tensor:
    """Blend blobs of a photo onto the build, like stickers and printed parts."""
    blobs = ((layers.sticker_field - 1.15) * 30).clamp(0, 1)
    opacity = (draws.sticker < STICKER_PROBABILITY) * (0.4 + 0.5 * draws.sticker_opacity)
    shaded_patch = layers.overlay_patch * (0.45 + compute_luma(rgba) * 0.8)
    return torch.lerp(image, shaded_patch, blobs * rgba[:, 3:] * opacity)


def find_visible_area(is_in_frame: Tensor, is_wide: Tensor, draws: CompositingDraws) -> Tensor:
    """Return False where the crop shows padding: out of frame, or in the bars of a letterbox."""
    is_wide = is_wide.view(-1, 1, 1, 1)
    distances = create_pixel_axis(is_in_frame.shape[-1], is_in_frame.device).abs()
    distances = torch.where(draws.letterbox_orientation < 0.5, distances, distances[:, None])
    has_letterbox = is_wide & (draws.letterbox < LETTERBOX_PROBABILITY)
    is_in_bar = has_letterbox & (distances > 0.56 + 0.22 * draws.letterbox_size)
    is_frame_extended = draws.frame_extension < torch.where(is_wide, 0.7, 0.3)
    return (is_in_frame | is_frame_extended) & ~is_in_bar


@compile_on_cuda
def composite_layers(
    rgba: Tensor,
    is_in_frame: Tensor,
    is_wide: Tensor,
    layers: CompositingLayers,
    random_values: Tensor,
) -> tuple[Tensor, Tensor]:
    """Return the image and its visible area. `random_values` [B, 19] are the CompositingDraws."""
    draws = CompositingDraws(*random_values[..., None, None, None].unbind(1))
    mask = rgba[:, 3:]
    image = replace_background(rgba, is_in_frame, layers.background_patch, draws)
    image = add_flash_shadow(image, mask, draws)
    image = add_cutouts(image, mask, layers, draws)
    image = add_second_build(image, rgba, draws)
    image = add_stickers(image, rgba, layers, draws)
    return image.clamp(0, 1), find_visible_area(is_in_frame, is_wide, draws)
