import torch

from brickorbit_trainer.capture import ImageSize
from brickorbit_trainer.rendering.renderer import RenderSettings
from brickorbit_trainer.training import packing
from brickorbit_trainer.training.scene_buffer import BufferSettings, SceneBuffer


def create_buffer(scene, capacity, scenes_per_render):
    render_settings = RenderSettings(ImageSize(8, 8), samples_per_pixel=1, max_bounces=0)
    return SceneBuffer(scene, BufferSettings(capacity, scenes_per_render, render_settings), seed=0)


def get_focal_lengths(buffer):
    scene_indices = torch.arange(buffer.settings.capacity)
    return buffer.get_views(scene_indices, torch.zeros_like(scene_indices)).intrinsics[:, 0, 0]


def test_replaces_the_oldest_scenes_when_full(tower_scene):
    buffer = create_buffer(tower_scene, capacity=4, scenes_per_render=2)
    previous_focal_lengths = get_focal_lengths(buffer)

    buffer.add_scenes()

    is_replaced = get_focal_lengths(buffer) != previous_focal_lengths
    assert is_replaced.tolist() == [True, True, False, False]


def test_samples_only_rendered_scenes_when_not_full(tower_scene):
    buffer = create_buffer(tower_scene, capacity=1000, scenes_per_render=256)

    assert buffer.sample_scene_indices(10_000).max() == 255


def test_packs_depth_without_loss():
    depth = torch.tensor([0, 0.0123, 0.5, 3.7], dtype=torch.float16)

    packed = packing.pack_surfaces(depth, torch.full((4, 3), 127, dtype=torch.int8))

    assert torch.equal(packing.unpack_depth(packed), depth.float())


def test_packs_a_normal_in_steps_of_one_fifteenth():
    normal = torch.tensor([[-76, 0, 102]], dtype=torch.int8)

    packed = packing.pack_surfaces(torch.ones(1, dtype=torch.float16), normal)

    torch.testing.assert_close(packing.unpack_normal(packed), torch.tensor([[-0.6, 0, 0.8]]))


def test_packs_occupancy_without_loss():
    occupancy = torch.rand(16, 16, 16) < 0.5
    x, y, z = torch.meshgrid([torch.arange(16)] * 3, indexing="ij")

    packed = packing.pack_occupancy(occupancy)

    [voxels] = packing.read_voxels(packed[None], x[None], y[None], z[None])
    assert torch.equal(voxels, occupancy.int())
