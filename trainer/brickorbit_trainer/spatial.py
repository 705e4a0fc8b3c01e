"""Directions and rotations.

The world frame is in metres with +Y up. Azimuth is 0 at +Z and 90 degrees at +X. Cameras follow
OpenCV: x right, y down, z forward, pixel centres at +0.5.
"""

import numpy as np

type Degrees = np.ndarray | float

# The precision of this value is part of the definition of the data set.
GOLDEN_ANGLE_RADIANS = 2.399963


def create_directions(azimuth: Degrees, elevation: Degrees) -> np.ndarray:
    """Return unit vectors [..., 3] for broadcastable angles."""
    yaw, pitch = np.broadcast_arrays(np.radians(azimuth), np.radians(elevation))
    return np.stack([np.sin(yaw) * np.cos(pitch), np.sin(pitch), np.cos(yaw) * np.cos(pitch)], -1)


def create_camera_rotations(azimuth: Degrees, elevation: Degrees, roll: Degrees = 0) -> np.ndarray:
    """Return world-to-camera rotations [..., 3, 3] of cameras that face the origin."""
    forward = -create_directions(azimuth, elevation)
    right = create_directions(azimuth + 90, 0)
    down = np.cross(forward, right)
    roll_radians = np.expand_dims(np.radians(roll), -1)
    cosine, sine = np.cos(roll_radians), np.sin(roll_radians)
    return np.stack([cosine * right + sine * down, cosine * down - sine * right, forward], -2)


def create_sphere_directions(count: int, min_y: float = -1) -> np.ndarray:
    """Return float32 [count, 3]: evenly spread unit vectors with y >= `min_y`."""
    indices = np.arange(count) + 0.5
    y = 1 - (1 - min_y) * indices / count
    radii = np.sqrt(1 - y * y)
    angles = indices * GOLDEN_ANGLE_RADIANS
    return stack_vectors(radii * np.cos(angles), y, radii * np.sin(angles)).astype(np.float32)


def create_support_directions(count: int) -> np.ndarray:
    """Return float32 [count, 3]: the 6 axis directions, then evenly spread unit vectors.

    A shape's extreme points along them, its support points, approximate its convex hull and give
    its exact bounding box.
    """
    axes = np.eye(3, dtype=np.float32)
    return np.concatenate([axes, -axes, create_sphere_directions(count - 6)])


def stack_vectors(
    x: np.ndarray | float, y: np.ndarray | float, z: np.ndarray | float
) -> np.ndarray:
    """Return vectors [..., 3] from broadcastable components."""
    return np.stack(np.broadcast_arrays(x, y, z), -1)


def create_yaw_rotation(yaw: float) -> np.ndarray:
    """Return the rotation [3, 3] by `yaw` radians about +Y, which turns +Z towards +X."""
    cosine, sine = np.cos(yaw), np.sin(yaw)
    return np.array([[cosine, 0, sine], [0, 1, 0], [-sine, 0, cosine]])


def rotate_yaw(vectors: np.ndarray, cosine: np.ndarray, sine: np.ndarray) -> np.ndarray:
    """Rotate `vectors` [..., 3] about +Y; a positive angle increases the azimuth."""
    x, y, z = np.moveaxis(vectors, -1, 0)
    return stack_vectors(cosine * x + sine * z, y, cosine * z - sine * x)
