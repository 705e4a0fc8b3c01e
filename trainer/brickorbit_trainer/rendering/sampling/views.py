"""Samples all parameters of the four views of a scene."""

from dataclasses import dataclass

import numpy as np

from brickorbit_trainer.capture import VIEW_COUNT, ImageSize
from brickorbit_trainer.rendering.device_scene import DeviceScene
from brickorbit_trainer.rendering.sampling.cameras import (
    assign_cameras,
    sample_azimuths,
    sample_front_azimuths,
)
from brickorbit_trainer.rendering.sampling.lights import (
    assign_background,
    assign_environment,
    assign_key_light,
)
from brickorbit_trainer.rendering.sampling.materials import assign_brick_materials
from brickorbit_trainer.rendering.sampling.room_layout import WALL
from brickorbit_trainer.rendering.sampling.rooms import (
    assign_props,
    sample_room,
    sample_room_orientation,
)
from brickorbit_trainer.rendering.structs import VIEW

GUIDED_PROBABILITY = 0.55
CLUTTER_PROBABILITY = 0.45
RECOLOR_PROBABILITY = 0.35


@dataclass(frozen=True)
class SceneConditions:
    """The given properties of S scenes; `sample_views` chooses all others."""

    build_indices: np.ndarray  # int [S]
    front_azimuths: np.ndarray  # [S], degrees
    is_guided: np.ndarray  # bool [S]
    is_cluttered: np.ndarray  # bool [S]
    recolor_probability: float


def sample_training_conditions(
    rng: np.random.Generator, build_count: int, scene_count: int
) -> SceneConditions:
    return SceneConditions(
        build_indices=rng.integers(build_count, size=scene_count),
        front_azimuths=sample_front_azimuths(rng, scene_count),
        is_guided=rng.random(scene_count) < GUIDED_PROBABILITY,
        is_cluttered=rng.random(scene_count) < CLUTTER_PROBABILITY,
        recolor_probability=RECOLOR_PROBABILITY,
    )


def sample_views(
    rng: np.random.Generator, scene: DeviceScene, conditions: SceneConditions, size: ImageSize
) -> np.ndarray:
    """Return VIEW [S, 4], in the order of PHOTO_ANGLES."""
    views = np.zeros((len(conditions.build_indices), VIEW_COUNT), VIEW)
    support_points = scene.geometry.support_points[conditions.build_indices]
    is_guided = conditions.is_guided[:, None]
    azimuths = sample_azimuths(rng, conditions.front_azimuths, is_guided)
    assign_cameras(rng, views, azimuths, is_guided, support_points, size)

    views["root_node"] = scene.geometry.root_nodes[conditions.build_indices, None]
    views["material_seed"] = rng.integers(2**32, size=(len(views), 1))
    views["sample_seed"] = rng.integers(2**32, size=views.shape)
    assign_brick_materials(rng, views, conditions.recolor_probability)

    orientation = sample_room_orientation(rng, azimuths)
    room = sample_room(rng, support_points, scene.textures, conditions.is_cluttered)
    assign_props(views, room, orientation, support_points)
    assign_environment(rng, views, orientation, scene.textures)
    assign_key_light(rng, views, orientation, has_wall=room.is_active[:, WALL])
    assign_background(rng, views, orientation, scene.textures)
    return views
