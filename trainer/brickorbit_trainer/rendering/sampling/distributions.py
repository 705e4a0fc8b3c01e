"""Distributions that several samplers share."""

import numpy as np

from brickorbit_trainer.color import compute_luminance

type Shape = tuple[int, ...]

WARMTH_AXIS = np.array([1, 0, -1.3])  # change of log RGB with a lower colour temperature


def sample_log_uniform(
    rng: np.random.Generator, lower: float, upper: float, shape: Shape
) -> np.ndarray:
    return lower * (upper / lower) ** rng.random(shape)


def sample_tints(rng: np.random.Generator, deviation: float, shape: Shape) -> np.ndarray:
    """Return colours [*shape, 3] of luminance 1 that vary mostly in colour temperature."""
    warmth = rng.normal(0.2 * deviation, deviation, (*shape, 1))
    colors = np.exp(warmth * WARMTH_AXIS + rng.normal(0, deviation / 8, (*shape, 3)))
    return colors / compute_luminance(colors)[..., None]
