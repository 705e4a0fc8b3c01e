"""Blur, sharpening, colour changes and noise."""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.training.acceleration import compile_on_cuda
from brickorbit_trainer.training.random_tensors import (
    sample_normal,
    sample_smooth_field,
    sample_uniform,
)
from brickorbit_trainer.training.tensor_math import add_tensors, transform_channels

BLUR_RADIUS = 3  # pixels
SHARPENING_PROBABILITY = 0.55
DEFOCUS_PROBABILITY = 0.3
LARGE_HUE_SHIFT_PROBABILITY = 0.25


class DistortionDraws(NamedTuple):
    focus_kind: Tensor
    focus_amount: Tensor
    uneven_lighting: Tensor
    # The sum of two draws has a triangular distribution.
    first_exposure: Tensor
    second_exposure: Tensor
    first_gamma: Tensor
    second_gamma: Tensor
    contrast: Tensor
    haze: Tensor
    black_clipping: Tensor
    luminance_noise: Tensor
    color_noise: Tensor


class DistortionInputs(NamedTuple):
    blurred: Tensor
    defocus_field: Tensor
    lighting_field: Tensor
    color_matrices: Tensor
    random_values: Tensor  # [B, 12], the DistortionDraws


@compile_on_cuda
def blur_dimension(image: Tensor, sigma: Tensor, dimension: int) -> Tensor:
    """Apply a Gaussian of `sigma` [B, 1, 1, 1] pixels along `dimension`, which is 2 or 3."""
    radius, length = BLUR_RADIUS, image.shape[dimension]
    padding = (radius, radius, 0, 0) if dimension == 3 else (0, 0, radius, radius)
    padded = F.pad(image, padding, mode="replicate")
    weights = [(-0.5 * (offset / sigma) ** 2).exp() for offset in range(-radius, radius + 1)]
    terms = [
        padded.narrow(dimension, start, length) * weight for start, weight in enumerate(weights)
    ]
    return add_tensors(terms) / add_tensors(weights)


def apply_random_blur(image: Tensor) -> Tensor:
    sigma = sample_uniform(image, 0.5, 1.3, shape=(1, 1, 1))
    sigma_y, sigma_x = (sigma * sample_uniform(image, 0.75, 1.25, shape=(2, 1, 1))).split(1, 1)
    return blur_dimension(blur_dimension(image, sigma_y, 2), sigma_x, 3)


def sample_color_matrices(image: Tensor) -> Tensor:
    """Return [B, 3, 3]: a hue rotation, a change of saturation and a white balance error."""
    identity = torch.eye(3, device=image.device)
    hue = sample_normal(image, shape=(1, 1))
    has_large_shift = sample_uniform(image, shape=(1, 1)) < LARGE_HUE_SHIFT_PROBABILITY
    hue = hue * torch.where(has_large_shift, 2.5, 0.1)
    # Rodrigues' formula for a rotation about the grey axis, without the grey component.
    cross_product_matrix = identity.roll(1, 0) - identity.roll(1, 1)
    chroma = (identity - 1 / 3) * hue.cos() + cross_product_matrix * (hue.sin() / 3**0.5)

    red_minus_blue = identity[:, :1] - identity[:, 2:]
    warmth = sample_normal(image, 0.07, shape=(1, 1)) + 0.015
    gains = (warmth * red_minus_blue + sample_normal(image, 0.025, shape=(3, 1))).exp()
    saturation = sample_uniform(image, 0.5, 1.35, shape=(1, 1))
    return (chroma * saturation + 1 / 3) * gains


def adjust_focus(image: Tensor, inputs: DistortionInputs, draws: DistortionDraws) -> Tensor:
    """Sharpen the whole image, or blur regions of it like a shallow depth of field."""
    defocus = (inputs.defocus_field + 2 * draws.focus_amount).clamp(0, 1)
    blur_weight = defocus * (draws.focus_kind >= 1 - DEFOCUS_PROBABILITY)
    is_sharpened = draws.focus_kind < SHARPENING_PROBABILITY
    blur_weight = torch.where(is_sharpened, -1.6 * draws.focus_amount, blur_weight)
    return (image + (inputs.blurred - image) * blur_weight).clamp(0, 1)


def adjust_tone(image: Tensor, lighting_field: Tensor, draws: DistortionDraws) -> Tensor:
    log_lighting = lighting_field * 0.25 * draws.uneven_lighting**2
    log_exposure = (draws.first_exposure + draws.second_exposure - 1.12) * 0.45
    image = (image * (log_lighting + log_exposure).exp()).clamp(1e-4, 1)
    image = image ** ((draws.first_gamma + draws.second_gamma - 0.8) * 0.52).exp()
    image = torch.lerp(image, image * image * (3 - 2 * image), draws.contrast * 0.9 - 0.25)
    black_level = 0.14 * draws.haze**5 - 0.05 * draws.black_clipping**3
    return image + (1 - image) * black_level


def add_noise(image: Tensor, draws: DistortionDraws) -> Tensor:
    luminance_noise = torch.randn_like(image[:, :1]) * (0.03 * draws.luminance_noise**4)
    color_noise = (torch.rand_like(image) - 0.5) * (0.07 * draws.color_noise**4)
    return (image + luminance_noise + color_noise).clamp(0, 1)


@compile_on_cuda
def apply_distortions(image: Tensor, inputs: DistortionInputs) -> Tensor:
    draws = DistortionDraws(*inputs.random_values[..., None, None, None].unbind(1))
    image = adjust_focus(image, inputs, draws)
    image = transform_channels(inputs.color_matrices, image)
    image = adjust_tone(image, inputs.lighting_field, draws)
    return add_noise(image, draws)


def distort_image(image: Tensor) -> Tensor:
    size = image.shape[-1]
    inputs = DistortionInputs(
        blurred=apply_random_blur(image),
        defocus_field=sample_smooth_field(image, control_point_count=3, size=size),
        lighting_field=sample_smooth_field(image, control_point_count=5, size=size),
        color_matrices=sample_color_matrices(image),
        random_values=sample_uniform(image, shape=(len(DistortionDraws._fields),)),
    )
    return apply_distortions(image, inputs)
