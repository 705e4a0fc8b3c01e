"""Extracts builds from the model files of the LDraw Official Model Repository."""

import logging
import re
from collections.abc import Iterator
from pathlib import Path

import numpy as np

from brickorbit_trainer.dataset.build import Build, BuildKind, Credit
from brickorbit_trainer.dataset.build_geometry import (
    align_to_lattice,
    can_stand_on_table,
    split_components,
)
from brickorbit_trainer.dataset.instances import Instances
from brickorbit_trainer.dataset.ldraw_format import read_ldraw_file
from brickorbit_trainer.dataset.model_document import ModelDocument
from brickorbit_trainer.dataset.part_library import PartLibrary

logger = logging.getLogger(__name__)

MIN_PIECE_COUNT = 15
MIN_SUBMODEL_PIECE_COUNT = 30
MAX_PIECE_COUNT = 3000
MIN_DISTINCT_PART_COUNT = 5
MAX_BUILD_INSTANCE_COUNT = 5000
MAX_MODEL_INSTANCE_COUNT = 9000  # split_components needs quadratic memory
MAX_MISSING_FRACTION = 0.03
# The largest sub-models are searched until they have given the target number of builds.
MAX_SEARCHED_SUBMODEL_COUNT = 24
TARGET_SUBMODEL_BUILD_COUNT = 6

LICENSE_PATTERN = re.compile(
    r"!LICENSE +(Redistributable under CCAL version [\d.]+|Licen[cs]ed under CC BY [\d.]+)"
)


def parse_credit(text: str, file_name: str) -> Credit | None:
    """Return None unless the main model's header names an author and grants redistribution."""
    header = text.partition("\n1 ")[0]
    license_match = LICENSE_PATTERN.search(header)
    author_match = re.search(r"Author: *(\S.*)", header)
    if not license_match or not author_match or "Not redistributable" in text:
        return None
    source = f"LDraw Official Model Repository, {file_name}"
    return Credit(author_match[1].strip(), license_match[1], source)


def parse_set_number(name: str) -> str:
    """Return "10281" for the file stem "10281-1_Bonsai" or for the name of one of its builds."""
    return re.split(r"[-_ #]", name)[0]


def count_pieces(library: PartLibrary, instances: Instances) -> int:
    return sum(mesh.is_piece for mesh in library.get_meshes(instances))


class BuildExtractor:
    """Extracts builds from files, skipping any with the same parts as an earlier build."""

    def __init__(self, library: PartLibrary) -> None:
        self._library = library
        self._seen_inventories: set[bytes] = set()

    def extract_builds(self, path: Path) -> list[Build]:
        """Raise ValueError if the file is not redistributable, incomplete or malformed."""
        text = read_ldraw_file(path)
        credit = parse_credit(text, path.name)
        if credit is None:
            raise ValueError("the header lacks an author or a licence that allows redistribution")
        document = ModelDocument(self._library, text)
        if document.missing_reference_count > MAX_MISSING_FRACTION * len(document.main_model):
            raise ValueError(f"{document.missing_reference_count} references are unresolved")
        return [
            Build(
                name=f"{path.stem}#{index}",
                set_number=parse_set_number(path.stem),
                kind=kind,
                piece_count=count_pieces(self._library, instances),
                credit=credit,
                instances=instances,
            )
            for index, (kind, instances) in enumerate(self._search_document(document))
        ]

    def _search_document(self, document: ModelDocument) -> Iterator[tuple[BuildKind, Instances]]:
        for instances in self._search_model(document.main_model, MIN_PIECE_COUNT):
            yield "official", instances
        build_count = 0
        submodels = sorted(document.submodels, key=len, reverse=True)
        for submodel in submodels[:MAX_SEARCHED_SUBMODEL_COUNT]:
            for instances in self._search_model(submodel, MIN_SUBMODEL_PIECE_COUNT):
                build_count += 1
                yield "submodel", instances
            if build_count >= TARGET_SUBMODEL_BUILD_COUNT:
                return

    def _search_model(self, model: Instances, min_piece_count: int) -> Iterator[Instances]:
        if not min_piece_count <= len(model) <= MAX_MODEL_INSTANCE_COUNT:
            return
        for component in split_components(self._library, model):
            inventory = np.sort(component.mesh_indices).tobytes()
            is_duplicate = inventory in self._seen_inventories
            if is_duplicate or not self._has_valid_part_counts(component, min_piece_count):
                continue
            aligned = align_to_lattice(self._library, component)
            if can_stand_on_table(self._library, aligned):
                self._seen_inventories.add(inventory)
                yield aligned

    def _has_valid_part_counts(self, component: Instances, min_piece_count: int) -> bool:
        return (
            min_piece_count <= count_pieces(self._library, component) <= MAX_PIECE_COUNT
            and len(component) <= MAX_BUILD_INSTANCE_COUNT
            and len(set(component.mesh_indices)) >= MIN_DISTINCT_PART_COUNT
        )


def extract_official_builds(library: PartLibrary, models_directory: Path) -> list[Build]:
    paths = [*models_directory.glob("*.mpd"), *models_directory.glob("*.ldr")]
    if not paths:
        raise FileNotFoundError(f"models_directory {models_directory} has no .mpd or .ldr file")
    extractor = BuildExtractor(library)
    builds: list[Build] = []
    for path in sorted(paths, key=lambda path: path.stem):
        try:
            file_builds = extractor.extract_builds(path)
        except ValueError as error:
            logger.warning("%s: skipped, %s", path.name, error)
        else:
            logger.info("%s: %d builds", path.name, len(file_builds))
            builds += file_builds
    return builds
