"""A triangle mesh with glTF base colours."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import IntEnum

import numpy as np

from brickorbit_trainer.color import convert_srgb_to_linear

UNTEXTURED = -1
SRGB_TO_LINEAR_TABLE = convert_srgb_to_linear(np.arange(256) / 255)


class InvalidModelError(Exception):
    """The model file is missing or malformed, or has no surface to score."""


class WrapMode(IntEnum):
    REPEAT = 10497
    CLAMP_TO_EDGE = 33071
    MIRRORED_REPEAT = 33648


@dataclass(frozen=True)
class Texture:
    pixels: np.ndarray  # uint8 [H, W, 3], sRGB
    wrap_s: WrapMode
    wrap_t: WrapMode


@dataclass(frozen=True)
class Mesh:
    positions: np.ndarray  # [V, 3], metres
    colors: np.ndarray  # [V, 3], linear: COLOR_0 times baseColorFactor
    texture_coordinates: np.ndarray  # [V, 2]
    triangles: np.ndarray  # int [T, 3]
    texture_indices: np.ndarray  # int [T], a key of `textures` or UNTEXTURED
    textures: Mapping[int, Texture]


def wrap_texel_indices(indices: np.ndarray, size: int, mode: WrapMode) -> np.ndarray:
    match mode:
        case WrapMode.REPEAT:
            return indices % size
        case WrapMode.CLAMP_TO_EDGE:
            return np.clip(indices, 0, size - 1)
        case WrapMode.MIRRORED_REPEAT:
            indices = indices % (2 * size)
            return np.minimum(indices, 2 * size - 1 - indices)


def sample_texture(texture: Texture, coordinates: np.ndarray) -> np.ndarray:
    """Return the linear RGB [N, 3] of the texel nearest to each of `coordinates` [N, 2]."""
    height, width = texture.pixels.shape[:2]
    texels = np.floor(coordinates * (width, height)).astype(np.int64)
    columns = wrap_texel_indices(texels[:, 0], width, texture.wrap_s)
    rows = wrap_texel_indices(texels[:, 1], height, texture.wrap_t)
    return SRGB_TO_LINEAR_TABLE[texture.pixels[rows, columns]]


def interpolate_corners(corner_values: np.ndarray, barycentrics: np.ndarray) -> np.ndarray:
    """Return [N, C] from `corner_values` [N, 3, C] and `barycentrics` [N, 3]."""
    return np.einsum("nv,nvc->nc", barycentrics, corner_values)


def compute_base_colors(
    mesh: Mesh, triangle_indices: np.ndarray, barycentrics: np.ndarray
) -> np.ndarray:
    """Return the linear RGB [N, 3] at `barycentrics` [N, 3] of `triangle_indices` [N]."""
    vertex_indices = mesh.triangles[triangle_indices]
    colors = interpolate_corners(mesh.colors[vertex_indices], barycentrics)
    coordinates = interpolate_corners(mesh.texture_coordinates[vertex_indices], barycentrics)
    for texture_index, texture in mesh.textures.items():
        uses_texture = mesh.texture_indices[triangle_indices] == texture_index
        colors[uses_texture] *= sample_texture(texture, coordinates[uses_texture])
    return colors
