"""Colour space conversions. Values are in 0..1."""

import numpy as np

# Must match get_luminance in rendering/native/vector_math.h.
LUMINANCE_WEIGHTS = (0.25, 0.6, 0.15)


def convert_srgb_to_linear(values: np.ndarray) -> np.ndarray:
    return np.where(values <= 0.04045, values / 12.92, ((values + 0.055) / 1.055) ** 2.4)


def convert_linear_to_srgb(values: np.ndarray) -> np.ndarray:
    values = np.clip(values, 0.0, 1.0)
    return np.where(values <= 0.0031308, values * 12.92, 1.055 * values ** (1 / 2.4) - 0.055)


def compute_luminance(colors: np.ndarray) -> np.ndarray:
    """Return the luminance [...] of linear `colors` [..., 3]."""
    return colors @ np.array(LUMINANCE_WEIGHTS)
