import numpy as np
import pytest
import torch
from PIL import Image

from brickorbit_trainer.dataset.part_library import PartLibrary
from brickorbit_trainer.dataset.preparation import prepare_dataset
from brickorbit_trainer.rendering.assets import Assets
from tests.support.ldraw_files import format_tower, write_library, write_models

RESERVED_BUILD_NAME = "100-1#0"
MODELS = {
    "100-1": format_tower(),
    "200-1": format_tower(layers_per_part=4, part_numbers=("3001", "3009", "3010", "3004", "3622")),
    # This set number hashes into the validation split.
    "156-1": format_tower(part_numbers=("3003", "3008", "3010", "3004", "3622")),
}


@pytest.fixture(autouse=True)
def seed_torch():
    torch.manual_seed(0)


@pytest.fixture(scope="session")
def ldraw_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("ldraw")
    write_library(directory)
    return directory


@pytest.fixture
def library(ldraw_directory):
    return PartLibrary(ldraw_directory)


@pytest.fixture(scope="session")
def asset_directory(tmp_path_factory, ldraw_directory):
    directory = tmp_path_factory.mktemp("assets")
    models_directory = write_models(tmp_path_factory.mktemp("models"), MODELS)
    prepare_dataset(ldraw_directory, models_directory, directory, {RESERVED_BUILD_NAME})
    noise = np.random.default_rng(0).integers(100, 200, (16, 32), np.uint8)
    for name in ("environments", "surfaces", "backdrops"):
        (directory / name).mkdir()
        Image.fromarray(noise).save(directory / name / "noise.jpg")
    return directory


@pytest.fixture(scope="session")
def tower_scene(asset_directory):
    """A scene whose only build is the default red tower of `format_tower`."""
    return Assets(asset_directory).load_split("benchmark", torch.device("cpu"))
