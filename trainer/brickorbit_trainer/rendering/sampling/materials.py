"""Samples the materials of bricks and props."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from brickorbit_trainer.color import convert_srgb_to_linear
from brickorbit_trainer.rendering.sampling.distributions import (
    Shape,
    sample_log_uniform,
    sample_tints,
)
from brickorbit_trainer.rendering.structs import NO_TEXTURE, RECOLOR_COUNT, RecolorMode

# sRGB. A common colour is three times as probable as a rare one.
COMMON_BRICK_COLORS = bytes.fromhex("17191c f4f4f4 b40000 1e5aa8 fac80a 969696 646464 00852b")
RARE_BRICK_COLORS = bytes.fromhex(
    "d7ba8c 5f3109 d67923 a5ca18 58ab41 720012 19325a 68c3e2 469bc3 "
    "ff9ecd d3359d 901f76 a06eb9 441a91 897d62 708e7c fcac00 d3f2ea"
)
BRICK_COLORS = convert_srgb_to_linear(
    np.frombuffer(3 * COMMON_BRICK_COLORS + RARE_BRICK_COLORS, np.uint8).reshape(-1, 3) / 255
)
BEVEL_WIDTH_RANGE_METERS = (0.00015, 0.00035)


class PaintProbabilities(NamedTuple):
    white: float
    gray: float
    black: float
    colored: float


# In the order of PaintProbabilities.
PAINT_ALBEDO_RANGES = np.array([(0.68, 0.88), (0.12, 0.5), (0.012, 0.05), (0.15, 0.8)])
COLORED_PAINT_INDEX = 3


@dataclass(frozen=True)
class PropMaterialDistribution:
    """A prop has one of `texture_indices` with `texture_probability`, and is otherwise painted."""

    texture_indices: np.ndarray
    texture_probability: np.ndarray | float
    tile_size_range: tuple[float, float]  # metres
    paints: PaintProbabilities


def sample_paint_colors(
    rng: np.random.Generator, probabilities: PaintProbabilities, shape: Shape
) -> np.ndarray:
    """Return linear RGB albedos [*shape, 3]."""
    paints = rng.choice(len(probabilities), shape, p=probabilities)
    albedos = rng.uniform(PAINT_ALBEDO_RANGES[paints, 0], PAINT_ALBEDO_RANGES[paints, 1])
    log_colors = rng.normal(0, 0.7, (*shape, 3)) * (paints == COLORED_PAINT_INDEX)[..., None]
    colors = np.exp(log_colors) * sample_tints(rng, 0.04, shape)
    return albedos[..., None] * colors / colors.max(-1, keepdims=True)


def assign_prop_materials(
    rng: np.random.Generator, props: np.ndarray, distribution: PropMaterialDistribution
) -> None:
    """Fill the material fields of a PROP array."""
    shape = props.shape
    is_textured = rng.random(shape) < distribution.texture_probability
    texture_indices = rng.choice(distribution.texture_indices, shape)
    props["texture"] = np.where(is_textured, texture_indices, NO_TEXTURE)
    props["texture_frequency"] = 1 / sample_log_uniform(rng, *distribution.tile_size_range, shape)
    props["texture_offset"] = rng.random((*shape, 2))
    texture_tints = sample_log_uniform(rng, 0.65, 1.3, (*shape, 1)) * sample_tints(rng, 0.07, shape)
    paint_colors = sample_paint_colors(rng, distribution.paints, shape)
    props["color"] = np.where(is_textured[..., None], texture_tints, paint_colors)
    props["roughness"] = sample_log_uniform(rng, 0.05, 0.7, shape)
    props["specular"] = rng.uniform(0.1, 1, shape)


def sample_recolors(rng: np.random.Generator, scene_count: int) -> np.ndarray:
    """Return palettes [S, RECOLOR_COUNT, 3] that repeat 2 or more random brick colours."""
    color_indices = rng.integers(len(BRICK_COLORS), size=(scene_count, RECOLOR_COUNT))
    periods = rng.integers(2, RECOLOR_COUNT + 4, (scene_count, 1))
    return BRICK_COLORS[np.take_along_axis(color_indices, np.arange(RECOLOR_COUNT) % periods, 1)]


def assign_brick_materials(
    rng: np.random.Generator, views: np.ndarray, recolor_probability: float
) -> None:
    """Fill the brick material fields of VIEW [S, V]."""
    shape = (len(views), 1)
    views["roughness"] = sample_log_uniform(rng, 0.02, 0.12, shape)
    views["color_variation"] = rng.uniform(0.02, 0.07, shape)
    views["bevel_width"] = rng.uniform(*BEVEL_WIDTH_RANGE_METERS, shape)
    probabilities = {
        RecolorMode.ORIGINAL_COLORS: 1 - recolor_probability,
        RecolorMode.RECOLOR_BY_COLOR: 0.8 * recolor_probability,
        RecolorMode.RECOLOR_BY_PART: 0.2 * recolor_probability,
    }
    views["recolor_mode"] = rng.choice(list(probabilities), shape, p=list(probabilities.values()))
    views["recolors"] = sample_recolors(rng, len(views))[:, None]
