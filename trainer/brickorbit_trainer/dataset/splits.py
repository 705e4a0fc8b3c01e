"""Assigns builds to splits by set number, and keeps the reserved builds out of training."""

import zlib
from collections import Counter
from collections.abc import Sequence, Set
from pathlib import Path

from brickorbit_trainer.dataset.build import Build, Split
from brickorbit_trainer.dataset.official_builds import parse_set_number
from brickorbit_trainer.dataset.part_library import PartLibrary

RESERVED_BUILDS_PATH = Path(__file__).with_name("reserved_builds.txt")
VALIDATION_PERCENT = 4
MAX_SHARED_PIECE_FRACTION = 0.7


def read_reserved_names(path: Path) -> set[str]:
    """Return the build names in a file that has one on each line."""
    return {name for line in path.read_text("utf-8").splitlines() if (name := line.strip())}


def create_inventory(library: PartLibrary, build: Build) -> Counter[int]:
    """Return the number of pieces by mesh index."""
    mesh_indices = build.instances.mesh_indices.tolist()
    return Counter(index for index in mesh_indices if library.meshes[index].is_piece)


def is_near_duplicate(inventory: Counter[int], others: Sequence[Counter[int]]) -> bool:
    return any(
        (inventory & other).total()
        > MAX_SHARED_PIECE_FRACTION * max(inventory.total(), other.total())
        for other in others
    )


def choose_split(set_number: str) -> Split:
    return "validation" if zlib.crc32(set_number.encode()) % 100 < VALIDATION_PERCENT else "train"


def assign_splits(
    library: PartLibrary, builds: Sequence[Build], reserved_names: Set[str]
) -> dict[str, Split]:
    """Return the split of each build by name.

    The reserved builds form the benchmark split. Other builds of their sets, and near duplicates
    from other sets such as re-releases, are in no split. The sets in RESERVED_BUILDS_PATH stay out
    of training and validation for any `reserved_names`.
    """
    if missing_names := reserved_names - {build.name for build in builds}:
        raise ValueError(f"reserved builds are missing from the data set: {sorted(missing_names)}")
    reserved_builds = [build for build in builds if build.name in reserved_names]
    reserved_sets = {build.set_number for build in reserved_builds}
    reserved_sets |= {parse_set_number(name) for name in read_reserved_names(RESERVED_BUILDS_PATH)}
    reserved_inventories = [create_inventory(library, build) for build in reserved_builds]

    splits: dict[str, Split] = dict.fromkeys(reserved_names, "benchmark")
    for build in builds:
        if build.set_number in reserved_sets:
            continue
        # Procedural builds all use the same few parts, so their inventories are not distinctive.
        inventory = create_inventory(library, build)
        if build.kind == "procedural" or not is_near_duplicate(inventory, reserved_inventories):
            splits[build.name] = choose_split(build.set_number)
    return splits
