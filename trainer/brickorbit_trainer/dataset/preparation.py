"""Prepares the geometry archive and its credits from raw LDraw files."""

import logging
from collections import Counter
from collections.abc import Sequence, Set
from pathlib import Path

import numpy as np

from brickorbit_trainer.dataset.build import Build, Credit
from brickorbit_trainer.dataset.geometry_archive import get_archive_path, write_geometry_archive
from brickorbit_trainer.dataset.official_builds import extract_official_builds
from brickorbit_trainer.dataset.palette import BLACK_CODE, RUBBER_BLACK_CODE
from brickorbit_trainer.dataset.part_library import PartLibrary
from brickorbit_trainer.dataset.procedural.generation import generate_builds, generate_named_builds
from brickorbit_trainer.dataset.splits import assign_splits

logger = logging.getLogger(__name__)

OFFICIAL_BUILDS_PER_PROCEDURAL_BUILD = 3


def apply_rubber_finish(library: PartLibrary, builds: Sequence[Build]) -> None:
    """Recolour black tyres in place: many models give them the code of black plastic."""
    tire_meshes = library.list_tire_meshes()
    plastic_black = library.palette.resolve_code(BLACK_CODE)
    rubber_black = library.palette.resolve_code(RUBBER_BLACK_CODE)
    for build in builds:
        colors = build.instances.color_indices
        is_tire = np.isin(build.instances.mesh_indices, tire_meshes)
        colors[is_tire & (colors == plastic_black)] = rubber_black


def write_credits(path: Path, builds: Sequence[Build]) -> None:
    """Write one tab-separated row per model file."""
    rows = {
        "\t".join([build.name.rpartition("#")[0], *build.credit])
        for build in builds
        if build.kind != "procedural"
    }
    header = "\t".join(["model", *Credit._fields])
    path.write_text("\n".join([header, *sorted(rows)]) + "\n", "utf-8")


def prepare_dataset(
    ldraw_directory: Path, models_directory: Path, asset_directory: Path, reserved_names: Set[str]
) -> None:
    """Write models/geometry.zip and models/SOURCES.tsv in `asset_directory`."""
    library = PartLibrary(ldraw_directory)
    builds = extract_official_builds(library, models_directory)
    if not builds:
        raise ValueError(f"no file in models_directory {models_directory} contains a valid build")
    builds += generate_builds(library, round(len(builds) / OFFICIAL_BUILDS_PER_PROCEDURAL_BUILD))
    builds += generate_named_builds(library, sorted(reserved_names))
    splits = assign_splits(library, builds, reserved_names)
    included_builds = [build for build in builds if build.name in splits]
    apply_rubber_finish(library, included_builds)

    archive_path = get_archive_path(asset_directory)
    archive_path.parent.mkdir(parents=True, exist_ok=True)
    write_geometry_archive(archive_path, library, included_builds, splits)
    write_credits(archive_path.with_name("SOURCES.tsv"), included_builds)

    counts = Counter((splits.get(build.name, "excluded"), build.kind) for build in builds)
    for (split, kind), count in sorted(counts.items()):
        logger.info("%s: %d %s builds", split, count, kind)
