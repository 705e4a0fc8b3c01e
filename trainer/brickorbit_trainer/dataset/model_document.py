"""Flattens the sub-models of an LDraw model file into part instances."""

import numpy as np

from brickorbit_trainer.dataset.instances import (
    Instance,
    Instances,
    concatenate_instances,
    stack_instances,
)
from brickorbit_trainer.dataset.ldraw_format import (
    Reference,
    is_submodel,
    parse_reference,
    split_document,
)
from brickorbit_trainer.dataset.part_library import PartLibrary

# The renderer inverts every transform, so instances with a singular one are dropped.
MIN_DETERMINANT = 1e-4


class ModelDocument:
    """The main model of a file and each sub-model that it uses."""

    def __init__(self, library: PartLibrary, text: str) -> None:
        self._library = library
        self._files = split_document(text)
        self._submodel_names = {name for name, body in self._files.items() if is_submodel(body)}
        self._flattened: dict[str, Instances] = {}
        self.missing_reference_count = 0

        main_name = next(iter(self._files))
        self.main_model = self._flatten_file(main_name)
        self.submodels = [model for name, model in self._flattened.items() if name != main_name]

    def _flatten_file(self, name: str) -> Instances:
        if name not in self._flattened:
            self._flattened[name] = stack_instances([])  # terminates cyclic references
            instances = self._resolve_references(self._files[name])
            determinants = np.linalg.det(instances.transforms[:, :, :3])
            self._flattened[name] = instances[np.abs(determinants) > MIN_DETERMINANT]
        return self._flattened[name]

    def _resolve_references(self, text: str) -> Instances:
        parts: list[Instance] = []
        submodels: list[Instances] = []
        for reference in filter(None, map(parse_reference, text.split("\n"))):
            name = reference.file_name
            if name in self._submodel_names:
                submodels.append(self._instantiate_submodel(reference))
            elif part := self._library.load_instance(reference, self._files):
                parts.append(part)
            elif name not in self._files and not self._library.has_file(name):
                self.missing_reference_count += 1
        return concatenate_instances([stack_instances(parts), *submodels])

    def _instantiate_submodel(self, reference: Reference) -> Instances:
        instances = self._flatten_file(reference.file_name).apply_transform(reference.transform)
        return instances.inherit_color(self._library.palette.resolve_code(reference.color_code))
