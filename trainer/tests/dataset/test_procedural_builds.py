import numpy as np
import pytest

from brickorbit_trainer.dataset.instances import stack_instances
from brickorbit_trainer.dataset.procedural.catalog import RED, Part
from brickorbit_trainer.dataset.procedural.generation import generate_build
from brickorbit_trainer.dataset.procedural.grid_builder import GridBuilder, create_rectangle

BRICK = Part("3001", width=4, depth=2, height=3)


def compute_part_points(library, builder):
    return library.compute_support_points(stack_instances(builder.instances))


def test_positions_a_rotated_part_by_its_minimum_corner(library):
    builder = GridBuilder(library, seed=0)

    builder.add_part(BRICK, RED, (1, 3, 2), quarter_turns=1)

    [points] = compute_part_points(library, builder)
    np.testing.assert_allclose([points.min(0), points.max(0)], [[20, -48, 40], [60, -24, 120]])


def test_rejects_a_part_that_collides(library):
    builder = GridBuilder(library, seed=0)
    builder.add_part(BRICK, RED, (0, 0, 0))

    is_added = builder.add_part(BRICK, RED, (3, 2, 1))

    assert (is_added, len(builder.instances)) == (False, 1)


def test_fills_every_cell_of_a_layer(library):
    builder = GridBuilder(library, seed=0)

    builder.add_bricks(create_rectangle(0, 0, 7, 5), 0, RED)

    sizes_in_studs = np.ptp(compute_part_points(library, builder), axis=1) / 20
    assert (sizes_in_studs[:, 0] * sizes_in_studs[:, 2]).sum() == pytest.approx(35)


def test_names_a_part_that_the_library_lacks(library):
    with pytest.raises(FileNotFoundError, match=r"part 999\.dat"):
        GridBuilder(library, seed=0).add_part(Part("999", 1, 1, 1), RED, (0, 0, 0))


# The first three are reserved builds: a different count means that the benchmark has changed.
@pytest.mark.parametrize(
    ("style_name", "seed", "expected_count"),
    [
        ("animal", 100103, 40),
        ("house", 100009, 163),
        ("robot", 100306, 48),
        ("towers", 1, 85),
        ("vehicle", 1, 49),
        ("aircraft", 1, 51),
        ("stack", 2, 27),
        ("sculpture", 1, 37),
    ],
)
def test_generates_a_fixed_build_for_a_style_and_seed(library, style_name, seed, expected_count):
    assert generate_build(library, seed, style_name).piece_count == expected_count
