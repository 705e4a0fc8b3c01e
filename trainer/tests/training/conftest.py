import pytest
import torch

from brickorbit_trainer.capture import ImageSize
from brickorbit_trainer.rendering.renderer import RenderSettings
from brickorbit_trainer.training.scene_buffer import BufferSettings, SceneBuffer
from brickorbit_trainer.training.shape_task import get_all_views


@pytest.fixture(scope="package")
def tower_buffer(tower_scene):
    render_settings = RenderSettings(ImageSize(64, 64), samples_per_pixel=3, max_bounces=1)
    buffer = SceneBuffer(tower_scene, BufferSettings(4, 4, render_settings), seed=0)
    buffer.enable_occupancy(48)
    return buffer


@pytest.fixture
def tower_views(tower_buffer):
    return get_all_views(tower_buffer, torch.arange(4))
