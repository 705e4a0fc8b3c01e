"""A ring buffer of rendered scenes that stays on the training device."""

from typing import NamedTuple

import numpy as np
import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.networks.shape_network import GRID_MARGIN
from brickorbit_trainer.rendering.camera_response import sample_camera_response
from brickorbit_trainer.rendering.device_scene import DeviceScene
from brickorbit_trainer.rendering.framing import compute_intrinsics, compute_world_to_camera
from brickorbit_trainer.rendering.ground_truth import carve_occupancy
from brickorbit_trainer.rendering.renderer import RenderSettings, render_views
from brickorbit_trainer.rendering.sampling.views import sample_training_conditions, sample_views
from brickorbit_trainer.training.packing import pack_colors, pack_occupancy, pack_surfaces

OUTLINE_DIRECTION_COUNT = 24
MIN_OUTLINE_COVERAGE = 100  # of 255
INITIAL_SCENE_COUNT = 256


class StoredViews(NamedTuple):
    """Square views of resolution R."""

    color: Tensor  # int32 [..., R, R], see pack_colors; alpha is the mask
    surface: Tensor  # int32 [..., R, R], see pack_surfaces
    outline: Tensor  # [..., 24, 3], see find_outline_rays
    intrinsics: Tensor  # [..., 3, 3]
    world_to_camera: Tensor  # [..., 3, 4]
    bounds: Tensor  # [..., 2, 3], metres
    build_index: Tensor  # int64 [...]


class BufferSettings(NamedTuple):
    capacity: int  # scenes
    scenes_per_render: int
    render_settings: RenderSettings


def find_outline_rays(mask: Tensor, intrinsics: Tensor) -> Tensor:
    """Return camera rays [..., 24, 3], with z = 1, through extreme points of `mask` [..., R, R]."""
    resolution = mask.shape[-1]
    is_inside = (mask > MIN_OUTLINE_COVERAGE).to(torch.uint8)
    # The candidates are the first and the last mask pixel of each row.
    columns = torch.cat([is_inside.argmax(-1), resolution - 1 - is_inside.flip(-1).argmax(-1)], -1)
    rows = torch.arange(resolution, device=mask.device).repeat(2).expand_as(columns)
    candidates = torch.stack([columns, rows], -1) + 0.5
    is_empty_row = is_inside.amax(-1).tile(2) == 0

    angles = torch.arange(OUTLINE_DIRECTION_COUNT, device=mask.device)
    angles = angles * (2 * torch.pi / OUTLINE_DIRECTION_COUNT)
    directions = torch.stack([angles.cos(), angles.sin()], -1)
    distances = (candidates[..., None, :] * directions).sum(-1)
    farthest = distances.masked_fill(is_empty_row[..., None], -torch.inf).argmax(-2)
    pixels = candidates.take_along_dim(farthest[..., None], -2) + 0.5 * directions
    points = (pixels - intrinsics[..., None, :2, 2]) / intrinsics[..., None, 0, :1]
    return F.pad(points, (0, 1), value=1)


def render_random_scenes(
    scene: DeviceScene, scene_count: int, settings: RenderSettings, seed: int
) -> StoredViews:
    """Return views [scene_count, 4, ...] of random builds."""
    rng = np.random.default_rng(seed)
    conditions = sample_training_conditions(rng, len(scene.geometry.builds), scene_count)
    views = sample_views(rng, scene, conditions, settings.size)
    rendered = render_views(scene, views, sample_camera_response(rng, views), settings)
    intrinsics = scene.upload_array(compute_intrinsics(views, settings.size))
    build_indices = np.repeat(conditions.build_indices[:, None], views.shape[1], axis=1)
    return StoredViews(
        color=pack_colors(torch.cat([rendered.image, rendered.mask[..., None]], -1)),
        surface=pack_surfaces(rendered.depth, rendered.normal),
        outline=find_outline_rays(rendered.mask, intrinsics),
        intrinsics=intrinsics,
        world_to_camera=scene.upload_array(compute_world_to_camera(views)),
        bounds=scene.upload_array(scene.geometry.bounds[build_indices]),
        build_index=scene.upload_array(build_indices),
    )


class SceneBuffer:
    """All tensors are updated in place, so that a captured CUDA graph reads the new scenes."""

    def __init__(self, scene: DeviceScene, settings: BufferSettings, seed: int) -> None:
        """Render the first INITIAL_SCENE_COUNT scenes, or as many as fit."""
        self.settings = settings
        self.rendered_count = 0
        self._scene = scene
        self._seed = seed
        self._filled_count = torch.zeros((), dtype=torch.int64, device=scene.device)
        self._occupancy: Tensor | None = None
        self._voxelized_builds: set[int] = set()

        first_scenes = self._render_next_scenes()
        self._views = StoredViews(
            *(field.new_empty(settings.capacity, *field.shape[1:]) for field in first_scenes)
        )
        self._store_scenes(first_scenes)
        while self.rendered_count < min(settings.capacity, INITIAL_SCENE_COUNT):
            self.add_scenes()

    def add_scenes(self) -> None:
        """Render `scenes_per_render` scenes, which replace the oldest once the buffer is full."""
        self._store_scenes(self._render_next_scenes())
        self._voxelize_new_builds()

    def enable_occupancy(self, size: int) -> None:
        """Keep a grid of `size` voxels per side for each build in the buffer from now on."""
        shape = (len(self._scene.geometry.builds), size, size, size // 8)
        self._occupancy = torch.zeros(shape, dtype=torch.uint8, device=self._scene.device)
        self._voxelized_builds.clear()
        self._voxelize_new_builds()

    def sample_scene_indices(self, count: int) -> Tensor:
        # The upper bound of randint would be a constant of the CUDA graph.
        return torch.randint(1 << 40, (count,), device=self._scene.device) % self._filled_count

    def get_views(self, scene_indices: Tensor, view_indices: Tensor) -> StoredViews:
        return StoredViews(*(field[scene_indices, view_indices] for field in self._views))

    def get_packed_occupancy(self, build_indices: Tensor) -> Tensor:
        if self._occupancy is None:
            raise RuntimeError("enable_occupancy must be called before get_packed_occupancy")
        return self._occupancy[build_indices]

    def _render_next_scenes(self) -> StoredViews:
        scene_count = min(self.settings.scenes_per_render, self.settings.capacity)
        seed = self._seed + self.rendered_count
        return render_random_scenes(self._scene, scene_count, self.settings.render_settings, seed)

    def _store_scenes(self, scenes: StoredViews) -> None:
        scene_count, capacity = len(scenes.color), self.settings.capacity
        indices = torch.arange(scene_count, device=self._scene.device) + self.rendered_count
        for field, values in zip(self._views, scenes, strict=True):
            field[indices % capacity] = values
        self.rendered_count += scene_count
        self._filled_count.fill_(min(self.rendered_count, capacity))

    def _voxelize_new_builds(self) -> None:
        if self._occupancy is None:
            return
        size = self._occupancy.shape[1]
        build_indices = set(self._views.build_index[: self.rendered_count, 0].tolist())
        for build_index in build_indices - self._voxelized_builds:
            occupancy = carve_occupancy(self._scene, build_index, size, GRID_MARGIN)
            self._occupancy[build_index] = pack_occupancy(occupancy)
        self._voxelized_builds |= build_indices
