"""Samples the front, back, left and top cameras of a scene. Angles are in degrees.

A guided capture follows the app's angle guide; a casual one deviates more. `is_guided` is [S, 1].
"""

import numpy as np

from brickorbit_trainer.capture import PHOTO_ANGLES, VIEW_COUNT, ImageSize
from brickorbit_trainer.rendering.framing import frame_builds
from brickorbit_trainer.rendering.sampling.distributions import sample_log_uniform
from brickorbit_trainer.spatial import create_camera_rotations

TOP_VIEW_INDEX = PHOTO_ANGLES.index("top")
NOMINAL_AZIMUTHS = np.array([0, 180, -90, 0])
GUIDED_AZIMUTH_JITTER = np.array([0, 12, 12, 30])
CASUAL_AZIMUTH_JITTER = np.array([0, 25, 25, 180])
GUIDED_MAX_ROLL = 3
CASUAL_MAX_ROLL = 7
SQUARE_ON_PROBABILITY = 0.25
MAIN_CAMERA_PROBABILITY = 0.72
FULL_FRAME_DIAGONAL_MM = 43.27
SPAN_RANGE = (0.45, 0.92)
MIN_CAMERA_HEIGHT_METERS = 0.006


def sample_front_azimuths(rng: np.random.Generator, scene_count: int) -> np.ndarray:
    """Return [S]: uniform azimuths, mixed with ones near a multiple of 90 degrees."""
    square_on = 90 * rng.integers(4, size=scene_count) + rng.normal(0, 6, scene_count)
    is_square_on = rng.random(scene_count) < SQUARE_ON_PROBABILITY
    return np.where(is_square_on, square_on, rng.uniform(0, 360, scene_count))


def sample_azimuths(
    rng: np.random.Generator, front_azimuths: np.ndarray, is_guided: np.ndarray
) -> np.ndarray:
    """Return [S, V] for `front_azimuths` [S]."""
    max_jitter = np.where(is_guided, GUIDED_AZIMUTH_JITTER, CASUAL_AZIMUTH_JITTER)
    jitter = max_jitter * rng.uniform(-1, 1, max_jitter.shape)
    return front_azimuths[:, None] + NOMINAL_AZIMUTHS + jitter


def sample_elevations(rng: np.random.Generator, is_guided: np.ndarray) -> np.ndarray:
    """Return the angles [S, V] above the table."""
    shape = (len(is_guided), VIEW_COUNT)
    elevations = np.where(is_guided, rng.uniform(20, 40, shape), rng.uniform(3, 50, shape))
    elevations[:, TOP_VIEW_INDEX] = rng.uniform(62, 90, len(is_guided))
    return elevations


def sample_focal_lengths(rng: np.random.Generator, scene_count: int, size: ImageSize) -> np.ndarray:
    """Return [S] in pixels. The distribution is defined in 35 mm equivalents."""
    uses_main_camera = rng.random(scene_count) < MAIN_CAMERA_PROBABILITY
    main_camera_mm = rng.uniform(24, 28, scene_count)
    zoomed_mm = sample_log_uniform(rng, 28, 75, (scene_count,))
    focal_lengths_mm = np.where(uses_main_camera, main_camera_mm, zoomed_mm)
    if size.width == size.height:
        # The side lies between the short and the long side of a 4:3 photo.
        return focal_lengths_mm * (size.width / rng.uniform(26, 34.6, scene_count))
    return focal_lengths_mm * (np.hypot(*size) / FULL_FRAME_DIAGONAL_MM)


def sample_shifts(
    rng: np.random.Generator, elevations: np.ndarray, is_guided: np.ndarray
) -> np.ndarray:
    """Return the build's offset [S, V, 2] from the image centre, in -1..1."""
    deviations = np.where(is_guided, 0.22, 0.4)[..., None]
    shifts = np.clip(rng.normal(0, 1, (*elevations.shape, 2)) * deviations, -1, 1)
    # An upward shift lowers the camera, which must stay above the table.
    min_shifts = np.where(elevations < 20, -elevations / 40, -1)
    shifts[..., 1] = np.maximum(shifts[..., 1], min_shifts)
    return shifts


def assign_cameras(
    rng: np.random.Generator,
    views: np.ndarray,
    azimuths: np.ndarray,
    is_guided: np.ndarray,
    support_points: np.ndarray,
    size: ImageSize,
) -> None:
    """Fill the camera fields of VIEW [S, V] for builds with `support_points` [S, P, 3]."""
    elevations = sample_elevations(rng, is_guided)
    rolls = np.where(is_guided, GUIDED_MAX_ROLL, CASUAL_MAX_ROLL) * rng.uniform(-1, 1, views.shape)
    views["rotation"] = create_camera_rotations(azimuths, elevations, rolls)
    views["focal_length"] = sample_focal_lengths(rng, len(views), size)[:, None]

    spans = rng.uniform(*SPAN_RANGE, views.shape)
    frame_builds(views, support_points, size, spans, sample_shifts(rng, elevations, is_guided))
    views["position"][..., 1] = np.maximum(views["position"][..., 1], MIN_CAMERA_HEIGHT_METERS)
    max_aperture_radii = np.minimum(0.0015, 0.006 * views["focus_distance"])
    views["aperture_radius"] = max_aperture_radii * rng.uniform(0.1, 1, (len(views), 1))
