"""Area-uniform sampling of the part of a mesh that is visible from the upper hemisphere."""

from collections.abc import Sequence

import numpy as np

from brickorbit_trainer.capture import ImageSize
from brickorbit_trainer.scoring.mesh import InvalidModelError, Mesh, interpolate_corners
from brickorbit_trainer.scoring.rasterizer import ScreenVertices, rasterize_triangles
from brickorbit_trainer.spatial import create_camera_rotations

DEPTH_MAP_COUNT = 32
DEPTH_MAP_SIZE = 256
DEPTH_TOLERANCE_PIXELS = 2.0
MAX_BATCH_COUNT = 20
GOLDEN_ANGLE_DEGREES = 180 * (3 - np.sqrt(5))
DEPTH_MAP_ROTATIONS = create_camera_rotations(
    azimuth=np.arange(DEPTH_MAP_COUNT) * GOLDEN_ANGLE_DEGREES,
    elevation=np.degrees(np.arcsin((np.arange(DEPTH_MAP_COUNT) + 0.5) / DEPTH_MAP_COUNT)),
)


def project_orthographic(points: np.ndarray, rotation: np.ndarray) -> ScreenVertices:
    """`points` [N, 3] are in pixels from the centre of the depth map."""
    return ScreenVertices(*(rotation @ points.T + DEPTH_MAP_SIZE / 2))


def render_depth_map(vertices: ScreenVertices, triangles: np.ndarray) -> np.ndarray:
    """Return a depth map in which each entry is the minimum of 2 x 2 adjacent pixels.

    The minimum keeps occluded points close to a silhouette, such as the underside at a low
    elevation, from passing the depth test.
    """
    size = ImageSize(DEPTH_MAP_SIZE, DEPTH_MAP_SIZE)
    depths = rasterize_triangles(vertices, triangles, size).depths
    depths = np.minimum(depths[:-1], depths[1:])
    return np.minimum(depths[:, :-1], depths[:, 1:])


def compute_visibility(points: np.ndarray, depth_maps: Sequence[np.ndarray]) -> np.ndarray:
    """Return bool [N]: the `points` that pass the depth test in at least one of `depth_maps`."""
    is_visible = np.zeros(len(points), bool)
    for rotation, depth_map in zip(DEPTH_MAP_ROTATIONS, depth_maps, strict=True):
        pending = np.flatnonzero(~is_visible)
        x, y, depth = project_orthographic(points[pending], rotation)
        nearest_depth = depth_map[(y - 0.5).astype(np.int64), (x - 0.5).astype(np.int64)]
        is_visible[pending] = depth <= nearest_depth + DEPTH_TOLERANCE_PIXELS
    return is_visible


def compute_area_fractions(corners: np.ndarray) -> np.ndarray:
    """Return the share [T] of the total area of each triangle in `corners` [T, 3, 3]."""
    normals = np.cross(corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 0])
    areas = np.linalg.norm(normals, axis=1) / 2
    if areas.sum() == 0:
        raise InvalidModelError("the surface area of the mesh is 0")
    return areas / areas.sum()


def sample_visible_surface(mesh: Mesh, point_count: int) -> np.ndarray:
    """Return up to `point_count` visible points [N, 3] in random order, from a fixed seed."""
    corners = mesh.positions[mesh.triangles]
    area_fractions = compute_area_fractions(corners)
    center = (corners.min((0, 1)) + corners.max((0, 1))) / 2
    pixels_per_meter = (DEPTH_MAP_SIZE / 2 - 1) / np.linalg.norm(corners - center, axis=2).max()
    positions = (mesh.positions - center) * pixels_per_meter
    depth_maps = [
        render_depth_map(project_orthographic(positions, rotation), mesh.triangles)
        for rotation in DEPTH_MAP_ROTATIONS
    ]

    rng = np.random.RandomState(0)  # unlike Generator, its stream is the same in all NumPy versions
    visible_points = np.empty((0, 3))
    for _ in range(MAX_BATCH_COUNT):
        indices = rng.choice(len(corners), point_count, p=area_fractions)
        points = interpolate_corners(corners[indices], rng.dirichlet(np.ones(3), point_count))
        is_visible = compute_visibility((points - center) * pixels_per_meter, depth_maps)
        visible_points = np.concatenate([visible_points, points[is_visible]])
        if len(visible_points) >= point_count:
            break
    return visible_points[:point_count]
