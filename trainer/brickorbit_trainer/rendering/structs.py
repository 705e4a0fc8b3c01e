"""The constants and structs of native/types.h, which documents their fields."""

from enum import IntEnum

import numpy as np

MAX_PROP_COUNT = 12
RECOLOR_COUNT = 8
LIGHT_MAP_WIDTH = 64
LIGHT_MAP_HEIGHT = 32
NO_TEXTURE = -1


class PropShape(IntEnum):
    BOX = 0
    CYLINDER = 1
    HORIZONTAL_CYLINDER = 2
    ELLIPSOID = 3


class RecolorMode(IntEnum):
    ORIGINAL_COLORS = 0
    RECOLOR_BY_COLOR = 1
    RECOLOR_BY_PART = 2


BVH_NODE = np.dtype([("lower", "f2", (3, 4)), ("upper", "f2", (3, 4)), ("children", "i4", 4)])
TRIANGLE = np.dtype(
    [
        ("vertex", "f4", 3),
        ("edge1", "f4", 3),
        ("edge2", "f4", 3),
        ("attributes", "u4"),
        ("normals", "u8"),
    ]
)
INSTANCE = np.dtype(
    [
        ("world_to_part", "f4", (3, 4)),
        ("root_node", "i4"),
        ("color_index", "i4"),
        ("is_transparent", "i4"),
        ("padding", "i4"),
    ]
)
TEXTURE = np.dtype([("offset", "i4"), ("width", "i4"), ("height", "i4"), ("is_tileable", "i4")])
PROP = np.dtype(
    [
        ("center", "f4", 3),
        ("half_size", "f4", 3),
        ("yaw_cosine", "f4"),
        ("yaw_sine", "f4"),
        ("shape", "i4"),
        ("hole_radius", "f4"),
        ("hole_floor", "f4"),
        ("texture", "i4"),
        ("texture_frequency", "f4"),
        ("texture_offset", "f4", 2),
        ("color", "f4", 3),
        ("roughness", "f4"),
        ("specular", "f4"),
    ]
)
VIEW = np.dtype(
    [
        ("position", "f4", 3),
        ("rotation", "f4", (3, 3)),  # rows: right, down, forward
        ("focal_length", "f4"),
        ("aperture_radius", "f4"),
        ("focus_distance", "f4"),
        ("sample_seed", "u4"),
        ("root_node", "i4"),
        ("material_seed", "u4"),
        ("roughness", "f4"),
        ("color_variation", "f4"),
        ("bevel_width", "f4"),
        ("recolor_mode", "i4"),
        ("recolors", "f4", (RECOLOR_COUNT, 3)),
        ("key_direction", "f4", 3),
        ("key_irradiance", "f4", 3),
        ("key_angular_radius", "f4"),
        ("environment", "i4"),
        ("environment_yaw", "f4"),
        ("highlight_gain", "f4"),
        ("environment_gain", "f4", 3),
        ("backdrop", "i4"),
        ("background_gain", "f4"),
        ("backdrop_scale", "f4"),
        ("backdrop_offset", "f4", 2),
        ("prop_count", "i4"),
        ("props", PROP, MAX_PROP_COUNT),
    ]
)
SCENE_DATA = np.dtype(
    [
        ("nodes", np.uintp),
        ("triangles", np.uintp),
        ("instances", np.uintp),
        ("seamless_instances", np.uintp),
        ("palette", np.uintp),
        ("textures", np.uintp),
        ("texels", np.uintp),
        ("light_maps", np.uintp),
    ]
)
FRAMEBUFFER = np.dtype(
    [
        ("illumination", np.uintp),
        ("albedo", np.uintp),
        ("direct", np.uintp),
        ("guide", np.uintp),
        ("truth", np.uintp),
        ("view_count", "i4"),
        ("width", "i4"),
        ("height", "i4"),
        ("samples_per_pixel", "i4"),
    ]
)
CARVING_GRID = np.dtype(
    [
        ("bases", np.uintp),
        ("depth_maps", np.uintp),
        ("carved", np.uintp),
        ("occupancy", np.uintp),
        ("center", "f4", 3),
        ("half_size", "f4", 3),
        ("voxel_size", "f4"),
        ("texel_size", "f4"),
        ("root_node", "i4"),
        ("resolution", "i4"),
        ("map_size", "i4"),
        ("direction_count", "i4"),
    ]
)


def create_struct(dtype: np.dtype, **fields: np.ndarray | float) -> np.ndarray:
    """Return one struct from a value for each of its fields."""
    return np.array(tuple(fields[name] for name, *_ in dtype.descr), dtype)
