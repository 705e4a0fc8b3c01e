"""The 3D ground truth of a build: what can be seen of it from above the table."""

import numpy as np
import torch

from brickorbit_trainer.rendering.device_scene import DeviceScene
from brickorbit_trainer.rendering.structs import CARVING_GRID, create_struct
from brickorbit_trainer.spatial import create_camera_rotations, create_sphere_directions

# The number of orthographic depth maps at each elevation, in degrees.
CARVING_VIEW_COUNTS = {0: 16, 25: 12, 52: 8, 78: 4, 90: 1}
CARVING_ROTATIONS = np.concatenate(
    [
        create_camera_rotations(np.arange(count) * 360 / count, elevation)
        for elevation, count in CARVING_VIEW_COUNTS.items()
    ],
    dtype=np.float32,
)
VOXELS_PER_TEXEL = 0.6
MAP_PADDING_TEXELS = 5

VISIBILITY_DIRECTIONS = create_sphere_directions(96, min_y=0)
MIN_UNOCCLUDED_DIRECTION_COUNT = 2
RAY_OFFSET_METERS = 2e-5
CANDIDATES_PER_POINT = 8  # most of a build's surface is inside it


def carve_occupancy(
    scene: DeviceScene, build_index: int, resolution: int, margin: float
) -> torch.Tensor:
    """Return bool [x, y, z] on the device: the voxels that are not seen to be empty.

    The cube is centred on the bounding box, and its side is `margin` times the box's longest side.
    """
    lower, upper = scene.geometry.bounds[build_index]
    voxel_size = margin * (upper - lower).max() / resolution
    texel_size = VOXELS_PER_TEXEL * voxel_size
    map_size = int(np.linalg.norm(upper - lower) / texel_size) + MAP_PADDING_TEXELS
    bases = scene.upload_array(CARVING_ROTATIONS)
    depth_maps = torch.empty((len(bases), map_size, map_size), device=scene.device)
    carved = torch.empty((resolution,) * 3, dtype=torch.bool, device=scene.device)
    occupancy = torch.empty_like(carved)
    grid = create_struct(
        CARVING_GRID,
        bases=bases.data_ptr(),
        depth_maps=depth_maps.data_ptr(),
        carved=carved.data_ptr(),
        occupancy=occupancy.data_ptr(),
        center=(lower + upper) / 2,
        half_size=(upper - lower) / 2,
        voxel_size=voxel_size,
        texel_size=texel_size,
        root_node=scene.geometry.root_nodes[build_index],
        resolution=resolution,
        map_size=map_size,
        direction_count=len(bases),
    )
    scene.launch_kernel("carve_occupancy", grid)
    return occupancy


def sample_triangles(
    rng: np.random.Generator, vertices: np.ndarray, edges: np.ndarray, point_count: int
) -> tuple[np.ndarray, np.ndarray]:
    """Return area-uniform points and their unit normals, both [point_count, 3].

    Each triangle is given by its first vertex in `vertices` [T, 3] and two `edges` [2, T, 3].
    """
    normals = np.cross(edges[0], edges[1])
    areas = np.linalg.norm(normals, axis=1).astype(np.float64)
    indices = rng.choice(len(areas), point_count, p=areas / areas.sum())
    weights = rng.random((2, point_count, 1))
    weights = np.where(weights.sum(0) > 1, 1 - weights, weights)
    points = vertices[indices] + (edges[:, indices] * weights).sum(0)
    return points, normals[indices] / areas[indices, None]


def count_unoccluded_directions(
    scene: DeviceScene, build_index: int, points: np.ndarray
) -> np.ndarray:
    """Return int32 [N]: in how many VISIBILITY_DIRECTIONS each of `points` [N, 3] is visible."""
    counts = torch.empty(len(points), dtype=torch.int32, device=scene.device)
    scene.launch_kernel(
        "count_unoccluded_directions",
        scene.geometry.root_nodes[build_index],
        len(VISIBILITY_DIRECTIONS),
        scene.upload_array(VISIBILITY_DIRECTIONS),
        len(points),
        scene.upload_array(points.astype(np.float32)),
        counts,
    )
    return counts.cpu().numpy()


def sample_visible_points(scene: DeviceScene, build_index: int, point_count: int) -> np.ndarray:
    """Return float32 [point_count, 3]: area-uniform points of the visible surface, in metres."""
    rng = np.random.default_rng(0)
    vertices, edges = scene.geometry.compute_world_triangles(build_index)
    visible_points = np.empty((0, 3))
    while len(visible_points) < point_count:
        points, normals = sample_triangles(rng, vertices, edges, CANDIDATES_PER_POINT * point_count)
        # LDraw winding is unreliable, so both sides of the surface are tested.
        counts = np.maximum(
            count_unoccluded_directions(scene, build_index, points + RAY_OFFSET_METERS * normals),
            count_unoccluded_directions(scene, build_index, points - RAY_OFFSET_METERS * normals),
        )
        is_visible = counts >= MIN_UNOCCLUDED_DIRECTION_COUNT
        visible_points = np.concatenate([visible_points, points[is_visible]])
    return visible_points[:point_count].astype(np.float32)
