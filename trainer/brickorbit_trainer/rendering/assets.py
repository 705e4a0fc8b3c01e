"""Reads an asset directory and loads its splits onto a device."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import torch

from brickorbit_trainer.dataset.build import Build, Split
from brickorbit_trainer.dataset.geometry_archive import get_archive_path, read_geometry_archive
from brickorbit_trainer.rendering.device_scene import DeviceScene
from brickorbit_trainer.rendering.scene_geometry import SceneGeometry
from brickorbit_trainer.rendering.textures import Textures


def select_builds(builds: Sequence[Build], limit: int | None) -> Sequence[Build]:
    if limit is None or limit >= len(builds):
        return builds
    return [builds[index] for index in np.linspace(0, len(builds) - 1, limit, dtype=int)]


class Assets:
    def __init__(self, asset_directory: Path) -> None:
        self._archive = read_geometry_archive(get_archive_path(asset_directory))
        self._textures = Textures(asset_directory)

    def load_split(
        self, split: Split, device: torch.device, build_limit: int | None = None
    ) -> DeviceScene:
        """Load the builds of `split`, or an evenly spaced subset of `build_limit` of them."""
        builds = select_builds(self._archive.builds[split], build_limit)
        if not builds:
            raise ValueError(f"split {split!r} of the geometry archive has no builds")
        return DeviceScene(SceneGeometry(self._archive, builds), self._textures, device)
