"""A vectorised, double-sided scanline rasteriser."""

from typing import NamedTuple

import numpy as np

from brickorbit_trainer.capture import ImageSize

# The sum of the triangles' bounding box areas in one batch, which bounds memory use.
MAX_BATCH_PIXEL_COUNT = 2_000_000


class ScreenVertices(NamedTuple):
    x: np.ndarray  # [V], pixels
    y: np.ndarray  # [V], pixels
    depth: np.ndarray  # [V], linear in screen space; the smallest is visible


class Fragments(NamedTuple):
    """One entry for each pixel centre inside each triangle."""

    pixel_indices: np.ndarray
    depths: np.ndarray
    triangle_indices: np.ndarray


class RasterBuffers(NamedTuple):
    depths: np.ndarray  # [H, W], infinity where empty
    triangle_indices: np.ndarray  # int [H, W], -1 where empty


def expand_ranges(starts: np.ndarray, ends: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Return the range index and the value of every integer in the ranges [start, end)."""
    counts = ends - starts
    range_indices = np.repeat(np.arange(len(counts)), counts)
    offsets = ends - np.cumsum(counts)
    return range_indices, np.arange(len(range_indices)) + offsets[range_indices]


def find_next_pixel(coordinates: np.ndarray, size: int) -> np.ndarray:
    """Return the index of the first pixel centre at or after each coordinate, within 0..size."""
    return np.ceil(np.clip(coordinates - 0.5, 0, size)).astype(np.int32)


def intersect_edges(
    vertices: ScreenVertices, starts: np.ndarray, ends: np.ndarray, scanline_y: np.ndarray
) -> tuple[np.ndarray, np.ndarray]:
    """Return x and depth at `scanline_y` on the edges between the vertex indices."""
    x, y, depth = vertices
    fractions = (scanline_y - y[starts]) / np.maximum(y[ends] - y[starts], 1e-12)
    return (
        x[starts] + fractions * (x[ends] - x[starts]),
        depth[starts] + fractions * (depth[ends] - depth[starts]),
    )


def generate_fragments(
    vertices: ScreenVertices, triangles: np.ndarray, size: ImageSize
) -> Fragments:
    """Split each triangle into one span per row, between its long edge and a short edge."""
    sorted_triangles = np.take_along_axis(triangles, np.argsort(vertices.y[triangles]), axis=1)
    corner_rows = find_next_pixel(vertices.y[sorted_triangles], size.height)
    span_triangles, rows = expand_ranges(corner_rows[:, 0], corner_rows[:, 2])
    top, middle, bottom = sorted_triangles[span_triangles].T

    scanline_y = rows + 0.5
    is_above_middle = scanline_y < vertices.y[middle]
    short_start, short_end = np.where(is_above_middle, [top, middle], [middle, bottom])
    long_x, long_depth = intersect_edges(vertices, top, bottom, scanline_y)
    short_x, short_depth = intersect_edges(vertices, short_start, short_end, scanline_y)
    slopes = (short_depth - long_depth) / np.where(short_x == long_x, 1.0, short_x - long_x)

    spans, columns = expand_ranges(
        find_next_pixel(np.minimum(long_x, short_x), size.width),
        find_next_pixel(np.maximum(long_x, short_x), size.width),
    )
    depths = long_depth[spans] + (columns + 0.5 - long_x[spans]) * slopes[spans]
    return Fragments(rows[spans] * size.width + columns, depths, span_triangles[spans])


def split_into_batches(
    vertices: ScreenVertices, triangles: np.ndarray, size: ImageSize
) -> list[np.ndarray]:
    """Return batches of the indices of the triangles whose bounding box has a pixel centre."""
    corners = np.ascontiguousarray(triangles.T)
    widths = np.ptp(find_next_pixel(vertices.x, size.width)[corners], axis=0)
    heights = np.ptp(find_next_pixel(vertices.y, size.height)[corners], axis=0)
    areas = widths * heights
    indices = np.flatnonzero(areas)
    batch_numbers = np.cumsum(areas[indices], dtype=np.int64) // MAX_BATCH_PIXEL_COUNT
    return np.split(indices, np.flatnonzero(np.diff(batch_numbers)) + 1)


def rasterize_triangles(
    vertices: ScreenVertices, triangles: np.ndarray, size: ImageSize
) -> RasterBuffers:
    """Return the nearest of `triangles` (vertex indices [T, 3]) at each pixel centre."""
    shape = (size.height, size.width)
    buffers = RasterBuffers(np.full(shape, np.inf), np.full(shape, -1))
    flat_depths, flat_triangles = buffers.depths.ravel(), buffers.triangle_indices.ravel()
    for batch in split_into_batches(vertices, triangles, size):
        pixels, depths, triangle_indices = generate_fragments(vertices, triangles[batch], size)
        np.minimum.at(flat_depths, pixels, depths)
        is_nearest = depths == flat_depths[pixels]
        flat_triangles[pixels[is_nearest]] = batch[triangle_indices[is_nearest]]
    return buffers
