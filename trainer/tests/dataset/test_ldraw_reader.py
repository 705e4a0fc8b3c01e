import numpy as np
import pytest

from brickorbit_trainer.dataset.ldraw_format import parse_reference
from brickorbit_trainer.dataset.model_document import ModelDocument
from brickorbit_trainer.dataset.palette import Finish
from tests.support.ldraw_files import format_reference

TRIANGLE_LINE = "3 16 0 0 0 10 0 0 0 10 0\n"


def create_document(library, main_body, embedded_body):
    text = f"0 FILE main.ldr\n{main_body}0 FILE inner.ldr\n0 Inner\n{embedded_body}"
    return ModelDocument(library, text)


def test_parses_the_translation_of_a_reference_into_the_last_column():
    reference = parse_reference("1 4 10 20 30 1 2 3 4 5 6 7 8 9 3001.dat")

    assert reference.transform.tolist() == [[1, 2, 3, 10], [4, 5, 6, 20], [7, 8, 9, 30]]


def test_normalizes_case_separators_and_line_ending_of_a_file_name():
    reference = parse_reference(format_reference("S\\My Part.DAT\r"))

    assert reference.file_name == "s/my part.dat"


@pytest.mark.parametrize("line", ["1 4 0 0 0 3001.dat", format_reference("a", position="xyz"), ""])
def test_returns_none_for_a_malformed_reference(line):
    assert parse_reference(line) is None


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        pytest.param("47", (252, 252, 252, Finish.TRANSPARENT), id="defined"),
        pytest.param("0x2102030", (16, 32, 48, Finish.PLASTIC), id="direct"),
        pytest.param("9999", (150, 150, 150, Finish.PLASTIC), id="undefined"),
    ],
)
def test_resolves_a_color_code(library, code, expected):
    index = library.palette.resolve_code(code)

    assert library.palette.entries[index] == expected


def test_composes_the_transforms_of_nested_references(library):
    outer = format_reference("inner.ldr", position=(100, 0, 0), matrix="0 0 1 0 1 0 -1 0 0")

    document = create_document(library, outer, format_reference("3001.dat", position=(10, 0, 0)))

    np.testing.assert_array_equal(document.main_model.transforms[0, :, 3], [100, 0, -10])


def test_gives_a_part_with_color_16_the_color_of_its_submodel(library):
    outer, inner = format_reference("inner.ldr", color=1), format_reference("3001.dat", color=16)

    [color_index] = create_document(library, outer, inner).main_model.color_indices

    assert library.palette.entries[color_index] == (0, 0, 255, Finish.PLASTIC)


def test_loads_an_embedded_file_with_polygons_as_a_part(library):
    document = create_document(library, format_reference("inner.ldr"), TRIANGLE_LINE)

    assert [mesh.triangle_count for mesh in library.get_meshes(document.main_model)] == [1]


def test_prefers_the_library_part_to_an_embedded_copy(library):
    mesh_index = library.load_mesh("10001 - 3001.dat", {"10001 - 3001.dat": TRIANGLE_LINE})

    assert library.meshes[mesh_index].triangle_count == 12


def test_ignores_a_cyclic_reference(library):
    inner = format_reference("inner.ldr") + format_reference("3001.dat")

    document = create_document(library, format_reference("inner.ldr"), inner)

    assert len(document.main_model) == 1
