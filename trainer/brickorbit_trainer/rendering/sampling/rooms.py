"""Samples a room and its orientation, and transforms its props into the world frame."""

from typing import NamedTuple

import numpy as np

from brickorbit_trainer.rendering.sampling.distractors import add_distractors
from brickorbit_trainer.rendering.sampling.furniture import add_furniture
from brickorbit_trainer.rendering.sampling.room_layout import (
    ATTACHMENTS,
    DISTRACTORS,
    WALL,
    RoomLayout,
)
from brickorbit_trainer.rendering.textures import Textures
from brickorbit_trainer.spatial import rotate_yaw

BUILD_ROTATION_PROBABILITY = 0.5
FRUSTUM_PLANE_COUNT = 8
CUBE_CORNERS = np.array([[x, y, z] for x in (-1, 1) for y in (-1, 1) for z in (-1, 1)], np.float32)


class RoomOrientation(NamedTuple):
    yaws: np.ndarray  # [S, V], radians from the room frame to the world frame
    # bool [S]: the user turns the build instead of walking around it, so the room turns with the
    # camera in the world frame.
    is_build_rotated: np.ndarray


def sample_room_orientation(rng: np.random.Generator, azimuths: np.ndarray) -> RoomOrientation:
    """`azimuths` [S, V] are those of the cameras, in degrees."""
    is_build_rotated = rng.random(len(azimuths)) < BUILD_ROTATION_PROBABILITY
    rotating_yaws = azimuths + rng.uniform(-6, 6, azimuths.shape)
    yaws = np.where(is_build_rotated[:, None], rotating_yaws, azimuths[:, :1])
    yaws += rng.normal(0, 20, (len(azimuths), 1))
    return RoomOrientation(np.radians(yaws), is_build_rotated)


def sample_room(
    rng: np.random.Generator,
    support_points: np.ndarray,
    textures: Textures,
    is_cluttered: np.ndarray,
) -> RoomLayout:
    """Return the props around S builds with `support_points` [S, P, 3], in metres."""
    room = RoomLayout(support_points)
    add_furniture(rng, room, textures)
    add_distractors(rng, room, textures, is_cluttered)
    return room


def move_wall_behind_cameras(
    room: RoomLayout, orientation: RoomOrientation, views: np.ndarray
) -> None:
    """Keep the wall's centre 0.3 m behind all of VIEW [S, V], or 0.05 m if the build is rotated."""
    positions = rotate_yaw(views["position"], np.cos(orientation.yaws), -np.sin(orientation.yaws))
    clearances = np.where(orientation.is_build_rotated, 0.05, 0.3)
    wall_centers = room.props["center"][:, WALL]
    wall_centers[:, 2] = np.minimum(wall_centers[:, 2], positions[..., 2].min(1) - clearances)


def transform_props_to_world(room: RoomLayout, orientation: RoomOrientation) -> np.ndarray:
    """Return PROP [S, V, MAX_PROP_COUNT]."""
    room_yaws = orientation.yaws[..., None]
    props = np.repeat(room.props[:, None], room_yaws.shape[1], axis=1)
    props["center"] = rotate_yaw(props["center"], np.cos(room_yaws), np.sin(room_yaws))
    yaws = room.yaws[:, None] + room_yaws
    props["yaw_cosine"] = np.cos(yaws)
    props["yaw_sine"] = np.sin(yaws)
    return props


def compute_frustum_normals(views: np.ndarray, support_points: np.ndarray) -> np.ndarray:
    """Return outward normals [S, V, 8, 3] of the planes through a camera that touch the build."""
    points = views["rotation"] @ (support_points[:, None] - views["position"][:, :, None]).mT
    angles = np.linspace(0, 2 * np.pi, FRUSTUM_PLANE_COUNT, endpoint=False)
    image_axes = np.stack([np.cos(angles), np.sin(angles)], 1).astype(np.float32)
    limits = (image_axes @ (points[..., :2, :] / points[..., 2:, :])).max(-1, keepdims=True)
    lateral_normals = np.broadcast_to(image_axes, (*views.shape, *image_axes.shape))
    return np.concatenate([lateral_normals, -limits], -1) @ views["rotation"]


def find_occluders(views: np.ndarray, props: np.ndarray, support_points: np.ndarray) -> np.ndarray:
    """Return bool [S, V, MAX_PROP_COUNT]: the props that may cover a part of the build."""
    corners = props["half_size"][..., None, :] * CUBE_CORNERS
    corners = rotate_yaw(corners, props["yaw_cosine"][..., None], props["yaw_sine"][..., None])
    corners += (props["center"] - views["position"][:, :, None])[..., None, :]
    plane_distances = corners @ compute_frustum_normals(views, support_points).mT[:, :, None]
    is_outside_frustum = (plane_distances.min(-2) > 0).any(-1)
    # A vertical plane separates a distractor from the build. From the build's side of that plane,
    # the distractor is behind the build.
    outward_directions = props["center"] * [1, 0, 1]
    is_behind_build = (corners @ outward_directions[..., None]).min((-1, -2)) > 0
    return ~is_outside_frustum & ~is_behind_build


def assign_props(
    views: np.ndarray, room: RoomLayout, orientation: RoomOrientation, support_points: np.ndarray
) -> None:
    """Fill the props of VIEW [S, V], without the distractors that cover the build in any view."""
    move_wall_behind_cameras(room, orientation, views)
    props = transform_props_to_world(room, orientation)
    is_active = room.is_active.copy()
    is_occluder = is_active & find_occluders(views, props, support_points).any(1)
    is_active[:, DISTRACTORS] &= ~is_occluder[:, DISTRACTORS] & ~is_occluder[:, ATTACHMENTS]
    is_active[:, ATTACHMENTS] &= is_active[:, DISTRACTORS]
    active_first = np.argsort(~is_active, axis=1, kind="stable")
    views["props"] = np.take_along_axis(props, active_first[:, None], axis=2)
    views["prop_count"] = is_active.sum(1, keepdims=True)
