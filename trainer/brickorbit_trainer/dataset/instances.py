"""Coloured and transformed references to meshes, in LDU with -Y up."""

from __future__ import annotations

from collections.abc import Iterable, Sequence, Sized
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from brickorbit_trainer.dataset.palette import INHERITED_COLOR


class Instance(NamedTuple):
    mesh_index: int
    color_index: int
    transform: np.ndarray  # [3, 4]


@dataclass(frozen=True)
class Instances:
    """N instances as parallel arrays."""

    mesh_indices: np.ndarray  # int32 [N]
    color_indices: np.ndarray  # int32 [N]
    transforms: np.ndarray  # float32 [N, 3, 4]

    def __len__(self) -> int:
        return len(self.mesh_indices)

    def __getitem__(self, selection: np.ndarray | slice) -> Instances:
        return Instances(
            self.mesh_indices[selection], self.color_indices[selection], self.transforms[selection]
        )

    def apply_transform(self, transform: np.ndarray) -> Instances:
        """Return the instances moved by the affine `transform` [3, 4]."""
        transform = transform.astype(np.float32)
        transforms = transform[:, :3] @ self.transforms
        transforms[:, :, 3] += transform[:, 3]
        return Instances(self.mesh_indices, self.color_indices, transforms)

    def inherit_color(self, color_index: int) -> Instances:
        colors = np.where(self.color_indices == INHERITED_COLOR, color_index, self.color_indices)
        return Instances(self.mesh_indices, colors, self.transforms)


def stack_instances(rows: Sequence[Instance]) -> Instances:
    return Instances(
        np.array([row.mesh_index for row in rows], np.int32),
        np.array([row.color_index for row in rows], np.int32),
        np.array([row.transform for row in rows], np.float32).reshape(-1, 3, 4),
    )


def concatenate_instances(groups: Sequence[Instances]) -> Instances:
    return Instances(
        np.concatenate([group.mesh_indices for group in groups]),
        np.concatenate([group.color_indices for group in groups]),
        np.concatenate([group.transforms for group in groups]),
    )


def compute_offsets(groups: Iterable[Sized]) -> np.ndarray:
    """Return int32 [G + 1]: group i is rows offsets[i]:offsets[i + 1] of the concatenation."""
    return np.cumsum([0, *map(len, groups)], dtype=np.int32)
