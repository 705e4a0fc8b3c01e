"""Converts linear radiance to sRGB as a phone does. Images are [N, H, W, 3]."""

from typing import NamedTuple

import numpy as np
import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.color import LUMINANCE_WEIGHTS

TARGET_LUMINANCE = 0.27
AUTO_EXPOSURE_STRENGTH = 0.6
AUTO_EXPOSURE_RANGE = (0.45, 2.2)
MAX_METERED_LUMINANCE = 2
VEILING_GLARE = 0.003  # fraction of the metered luminance
TONE_CURVE_GAIN = 1.06


class CameraResponse[Array](NamedTuple):
    """Image processing parameters, each with one value per view."""

    red_gain: Array
    green_gain: Array
    blue_gain: Array
    exposure_gain: Array
    vignetting: Array  # relative loss of brightness at the middle of an edge
    shoulder: Array  # exponent of the highlight roll-off
    contrast: Array
    saturation: Array
    sharpening: Array
    noise: Array  # standard deviation in sRGB


def sample_camera_response(
    rng: np.random.Generator, views: np.ndarray
) -> CameraResponse[np.ndarray]:
    """Return parameters [S, V] for VIEW [S, V]. The views of a scene differ only slightly."""

    def sample_per_scene(lower: float, upper: float) -> np.ndarray:
        return np.broadcast_to(rng.uniform(lower, upper, (len(views), 1)), views.shape)

    illumination = 0.95 + 0.65 * views["key_irradiance"].mean(-1) / np.pi
    warmth = sample_per_scene(-0.05, 0.03) + rng.normal(0, 0.012, views.shape)
    return CameraResponse(
        red_gain=np.exp(warmth) / illumination,
        green_gain=1 / illumination,
        blue_gain=np.exp(-1.3 * warmth) / illumination,
        exposure_gain=2 ** (sample_per_scene(-0.3, 0.4) + rng.normal(0, 0.08, views.shape)),
        vignetting=sample_per_scene(0, 0.14),
        shoulder=sample_per_scene(1.8, 3.5),
        contrast=sample_per_scene(0.1, 0.45),
        saturation=sample_per_scene(0.88, 1.08),
        sharpening=sample_per_scene(0, 0.5),
        noise=sample_per_scene(0.0024, 0.012),
    )


def compute_image_luminance(image: Tensor) -> Tensor:
    """Return [N, H, W, 1]."""
    red, green, blue = image.split(1, -1)
    red_weight, green_weight, blue_weight = LUMINANCE_WEIGHTS
    return red_weight * red + green_weight * green + blue_weight * blue


def apply_exposure(image: Tensor, coverage: Tensor, response: CameraResponse[Tensor]) -> Tensor:
    """Apply auto exposure, metered on the centre and the build, then glare and vignetting."""
    y, x = (torch.linspace(-1, 1, size, device=image.device) for size in image.shape[1:3])
    squared_radius = (y[:, None] ** 2 + x**2)[..., None]
    weights = torch.exp(-squared_radius) + coverage[..., None]
    luminance = compute_image_luminance(image).clamp_max(MAX_METERED_LUMINANCE)
    metered = (luminance * weights).sum((1, 2), keepdim=True) / weights.sum((1, 2), keepdim=True)
    correction = (TARGET_LUMINANCE / (metered + 1e-4)) ** AUTO_EXPOSURE_STRENGTH
    exposure = correction.clamp(*AUTO_EXPOSURE_RANGE) * response.exposure_gain
    gain = exposure * (1 - response.vignetting * squared_radius)
    return (image + VEILING_GLARE * metered) * gain


def apply_tone_curve(image: Tensor, response: CameraResponse[Tensor]) -> Tensor:
    """Compress the highlights, encode as sRGB and blend in an S-curve."""
    image = image / (1 + image**response.shoulder) ** (1 / response.shoulder) * TONE_CURVE_GAIN
    image = torch.where(image < 0.0031308, image * 12.92, 1.055 * image ** (1 / 2.4) - 0.055)
    image = image.clamp_max(1)
    return torch.lerp(image, image * image * (3 - 2 * image), response.contrast)


def extract_detail(luminance: Tensor) -> Tensor:
    """Return the difference between `luminance` [N, H, W, 1] and its 3 x 3 mean."""
    blurred = F.avg_pool2d(luminance.movedim(3, 1), 3, stride=1, padding=1, count_include_pad=False)
    return luminance - blurred.movedim(1, 3)


def apply_camera_response(
    radiance: Tensor, coverage: Tensor, response: CameraResponse[Tensor], generator: torch.Generator
) -> Tensor:
    """Return uint8 sRGB. `coverage` [N, H, W] is the build's mask; parameters are [N, 1, 1, 1]."""
    white_balance = torch.cat([response.red_gain, response.green_gain, response.blue_gain], -1)
    image = radiance.nan_to_num(nan=0, posinf=0, neginf=0).clamp_min(0) * white_balance
    image = apply_tone_curve(apply_exposure(image, coverage, response), response)

    luminance = compute_image_luminance(image)
    noise = torch.randn((*coverage.shape, 4), device=image.device, generator=generator)
    color_noise, luminance_noise = (noise * (response.noise * (1.15 - luminance))).split(3, -1)
    detail = extract_detail(luminance) * response.sharpening + luminance_noise
    image = torch.lerp(luminance, image, response.saturation) + detail + 0.5 * color_noise
    return (image * 255 + 0.5).clamp(0, 255).to(torch.uint8)
