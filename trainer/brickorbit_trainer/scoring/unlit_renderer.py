"""Renders the base colour of a mesh without lighting."""

import numpy as np

from brickorbit_trainer.benchmark.case_files import Camera
from brickorbit_trainer.capture import ImageSize
from brickorbit_trainer.color import convert_linear_to_srgb
from brickorbit_trainer.scoring.mesh import Mesh, compute_base_colors
from brickorbit_trainer.scoring.rasterizer import ScreenVertices, rasterize_triangles

NEAR_PLANE_METERS = 1e-3
SUPERSAMPLING = 2


def compute_barycentrics(
    vertices: ScreenVertices, triangles: np.ndarray, rows: np.ndarray, columns: np.ndarray
) -> np.ndarray:
    """Return the perspective-correct weights [N, 3] of N pixel centres in `triangles` [N, 3].

    The depth of `vertices` must be -1 / z.
    """
    x, y = vertices.x[triangles.T] - (columns + 0.5), vertices.y[triangles.T] - (rows + 0.5)
    following, preceding = [1, 2, 0], [2, 0, 1]
    areas = np.abs(x[following] * y[preceding] - x[preceding] * y[following]) + 1e-30
    weights = areas * -vertices.depth[triangles.T]
    return (weights / weights.sum(0)).T


def resolve_samples(samples: np.ndarray) -> np.ndarray:
    """Average linear RGBA `samples` [2 H, 2 W, 4], zero where empty, into uint8 [H, W, 4]."""
    height, width = samples.shape[0] // SUPERSAMPLING, samples.shape[1] // SUPERSAMPLING
    sums = samples.reshape(height, SUPERSAMPLING, width, SUPERSAMPLING, 4).sum((1, 3))
    sample_counts = sums[..., 3:]
    colors = convert_linear_to_srgb(sums[..., :3] / np.maximum(sample_counts, 1))
    return np.round(255 * np.dstack([colors, sample_counts / SUPERSAMPLING**2])).astype(np.uint8)


def render_unlit(mesh: Mesh, camera: Camera) -> np.ndarray:
    """Return uint8 [H, W, 4]: the sRGB base colour, and the coverage as straight alpha."""
    projection = camera.intrinsics @ camera.world_to_camera
    x, y, z = projection[:, :3] @ mesh.positions.T + projection[:, 3:]
    unclipped_indices = np.flatnonzero((z[mesh.triangles] > NEAR_PLANE_METERS).all(1))
    z = np.maximum(z, NEAR_PLANE_METERS)
    vertices = ScreenVertices(SUPERSAMPLING * x / z, SUPERSAMPLING * y / z, -1 / z)
    size = ImageSize(SUPERSAMPLING * camera.width, SUPERSAMPLING * camera.height)
    buffers = rasterize_triangles(vertices, mesh.triangles[unclipped_indices], size)

    rows, columns = np.nonzero(buffers.triangle_indices >= 0)
    triangle_indices = unclipped_indices[buffers.triangle_indices[rows, columns]]
    barycentrics = compute_barycentrics(vertices, mesh.triangles[triangle_indices], rows, columns)
    samples = np.zeros((size.height, size.width, 4))
    samples[rows, columns, :3] = compute_base_colors(mesh, triangle_indices, barycentrics)
    samples[rows, columns, 3] = 1
    return resolve_samples(samples)
