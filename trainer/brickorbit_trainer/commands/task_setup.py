"""The options and set-up that `train` and `validate` share."""

import logging
from argparse import ArgumentParser, Namespace
from pathlib import Path

import torch
from torch import nn

from brickorbit_trainer.capture import ImageSize
from brickorbit_trainer.commands.arguments import (
    add_asset_directory_argument,
    parse_positive_integer,
)
from brickorbit_trainer.dataset.build import Split
from brickorbit_trainer.device import get_device
from brickorbit_trainer.networks.shape_network import GRID_SIZE, ShapeNetwork
from brickorbit_trainer.networks.view_network import CROP_SIZE, ViewNetwork
from brickorbit_trainer.networks.weights import load_weights
from brickorbit_trainer.rendering.assets import Assets
from brickorbit_trainer.rendering.renderer import RenderSettings
from brickorbit_trainer.training.acceleration import enable_fast_kernels
from brickorbit_trainer.training.augmentation.augmenter import Augmenter
from brickorbit_trainer.training.scene_buffer import BufferSettings, SceneBuffer
from brickorbit_trainer.training.shape_task import ShapeTask
from brickorbit_trainer.training.view_task import ViewTask

logger = logging.getLogger(__name__)

MAX_BOUNCES = 2
MAX_VALIDATION_SCENE_COUNT = 256
# (option, default, description)
SIZE_OPTIONS = [
    ("--view-batch-size", 64, "crops per step"),
    ("--shape-batch-size", 16, "scenes per step"),
    ("--buffer-capacity", 4000, "scenes on the device, 8.4 MB each at resolution 512"),
    ("--scenes-per-render", 32, "scenes added to the buffer at a time"),
    ("--resolution", 512, "side of a rendered view in pixels, a multiple of 8"),
    ("--samples-per-pixel", 4, "paths traced per pixel"),
    ("--crop-size", CROP_SIZE, "input side of the view network; reduce only for smoke tests"),
    ("--grid-size", GRID_SIZE, "grid side of the shape network; reduce only for smoke tests"),
]


def add_setup_arguments(parser: ArgumentParser) -> None:
    add_asset_directory_argument(parser)
    parser.add_argument(
        "--seed",
        type=parse_positive_integer,
        default=1,
        help="seed of the initial weights, training scenes and batches (default: %(default)s)",
    )
    sizes = parser.add_argument_group("sizes")
    sizes.add_argument(
        "--build-limit",
        type=parse_positive_integer,
        metavar="N",
        help="builds loaded per split (default: all)",
    )
    for option, default, description in SIZE_OPTIONS:
        sizes.add_argument(
            option,
            type=parse_positive_integer,
            default=default,
            metavar="N",
            help=f"{description} (default: %(default)s)",
        )


def prepare_network(
    network: nn.Module,
    weights_path: Path | None,
    device: torch.device,
    memory_format: torch.memory_format,
) -> None:
    if weights_path:
        load_weights(network, weights_path)
    # PyTorch documents this overload but does not declare it.
    network.to(device, memory_format=memory_format)  # type: ignore[call-overload]


def create_render_settings(arguments: Namespace) -> RenderSettings:
    size = ImageSize(arguments.resolution, arguments.resolution)
    return RenderSettings(size, arguments.samples_per_pixel, MAX_BOUNCES)


class TaskSetup:
    """Both networks and the assets, on the device."""

    def __init__(self, arguments: Namespace) -> None:
        self._arguments = arguments
        self._render_settings = create_render_settings(arguments)
        self._device = device = get_device()
        torch.manual_seed(arguments.seed)
        enable_fast_kernels(device)
        self._view_network = ViewNetwork(arguments.crop_size)
        self._shape_network = ShapeNetwork(arguments.grid_size)
        prepare_network(self._view_network, arguments.view_weights, device, torch.channels_last)
        prepare_network(
            self._shape_network, arguments.shape_weights, device, torch.channels_last_3d
        )
        self._assets = Assets(arguments.asset_directory)
        self._augmenter = Augmenter(arguments.asset_directory, device)

    def create_train_buffer(self) -> SceneBuffer:
        # A buffer counts its scene seeds upwards, so each run gets its own range.
        first_seed = self._arguments.seed << 32
        return self._create_buffer("train", self._arguments.buffer_capacity, first_seed)

    def create_validation_buffer(self) -> SceneBuffer:
        capacity = min(MAX_VALIDATION_SCENE_COUNT, self._arguments.buffer_capacity)
        return self._create_buffer("validation", capacity, first_seed=0)

    def create_view_task(self) -> ViewTask:
        return ViewTask(self._view_network, self._augmenter, self._arguments.view_batch_size)

    def create_shape_task(self, *buffers: SceneBuffer) -> ShapeTask:
        """Also enable the occupancy that the task needs in `buffers`."""
        for buffer in buffers:
            buffer.enable_occupancy(self._shape_network.occupancy_size)
        batch_size = self._arguments.shape_batch_size
        return ShapeTask(self._shape_network, self._view_network, self._augmenter, batch_size)

    def _create_buffer(self, split: Split, capacity: int, first_seed: int) -> SceneBuffer:
        arguments = self._arguments
        logger.info("Rendering the initial scenes of split %s on device %s", split, self._device)
        settings = BufferSettings(capacity, arguments.scenes_per_render, self._render_settings)
        scene = self._assets.load_split(split, self._device, arguments.build_limit)
        return SceneBuffer(scene, settings, first_seed)
