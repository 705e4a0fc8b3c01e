"""Samples the environment light, key light and background of VIEW [S, V]."""

import numpy as np

from brickorbit_trainer.color import compute_luminance
from brickorbit_trainer.rendering.sampling.distributions import sample_log_uniform, sample_tints
from brickorbit_trainer.rendering.sampling.rooms import RoomOrientation
from brickorbit_trainer.rendering.structs import NO_TEXTURE
from brickorbit_trainer.rendering.textures import Textures
from brickorbit_trainer.spatial import create_directions

BACKDROP_PROBABILITY = 0.45
REFERENCE_BACKGROUND_LUMINANCE = 0.25


def assign_environment(
    rng: np.random.Generator, views: np.ndarray, orientation: RoomOrientation, textures: Textures
) -> None:
    """Choose an environment, partly white-balanced and scaled to a mean luminance of 1."""
    shape = (len(views), 1)
    environments = rng.choice(textures.environments, shape)
    ambient_colors = textures.ambient_colors[environments]
    gains = ambient_colors ** -rng.uniform(0.75, 1, (*shape, 1))
    views["environment"] = environments
    views["environment_gain"] = gains / compute_luminance(gains * ambient_colors)[..., None]
    views["environment_yaw"] = orientation.yaws + rng.uniform(0, 2 * np.pi, shape)
    views["highlight_gain"] = rng.uniform(3, 12, shape)


def assign_key_light(
    rng: np.random.Generator, views: np.ndarray, orientation: RoomOrientation, has_wall: np.ndarray
) -> None:
    """Choose a distant disc light that is never behind the wall."""
    shape = (len(views), 1)
    max_azimuths = np.where(has_wall[:, None], 90, 180)
    azimuths = np.degrees(orientation.yaws) + rng.uniform(-1, 1, shape) * max_azimuths
    strengths = sample_log_uniform(rng, 0.35, 5, shape)  # relative to the environment
    views["key_direction"] = create_directions(azimuths, rng.uniform(20, 80, shape))
    views["key_irradiance"] = np.pi * strengths[..., None] * sample_tints(rng, 0.09, shape)
    views["key_angular_radius"] = rng.uniform(0.03, 0.53, shape)


def assign_background(
    rng: np.random.Generator, views: np.ndarray, orientation: RoomOrientation, textures: Textures
) -> None:
    """Choose a backdrop or the environment, at a brightness that suits the assigned lights."""
    shape = (len(views), 1)
    backdrops = rng.choice(textures.backdrops, views.shape)
    backdrops = np.where(orientation.is_build_rotated[:, None], backdrops[:, :1], backdrops)
    has_backdrop = rng.random(shape) < BACKDROP_PROBABILITY
    views["backdrop"] = np.where(has_backdrop, backdrops, NO_TEXTURE)
    views["backdrop_scale"] = rng.uniform(0.6, 1.1, shape)
    scene_offsets = rng.uniform([0.4, 0.5], [0.6, 0.85], (*shape, 2))
    views["backdrop_offset"] = scene_offsets + rng.normal(0, 0.03, (*views.shape, 2))

    texture_indices = np.where(has_backdrop, backdrops, views["environment"])
    luminances = compute_luminance(textures.mean_colors[texture_indices])
    key_strengths = compute_luminance(views["key_irradiance"]) / np.pi
    gains = np.sqrt(REFERENCE_BACKGROUND_LUMINANCE / luminances) * (1 + 0.5 * key_strengths)
    views["background_gain"] = gains * rng.uniform(0.6, 1.2, shape)
