"""Generates a procedural build from a seed.

The benchmark names builds by style and seed, so a change to the order or number of random draws
in this package changes its cases.
"""

import itertools
from collections.abc import Callable, Iterable
from typing import NamedTuple

import numpy as np

from brickorbit_trainer.dataset.build import Build, Credit
from brickorbit_trainer.dataset.build_geometry import (
    align_to_lattice,
    can_stand_on_table,
    split_components,
)
from brickorbit_trainer.dataset.instances import stack_instances
from brickorbit_trainer.dataset.part_library import PartLibrary
from brickorbit_trainer.dataset.procedural import catalog
from brickorbit_trainer.dataset.procedural.abstract_shapes import add_sculpture, add_stack
from brickorbit_trainer.dataset.procedural.buildings import add_house, add_towers
from brickorbit_trainer.dataset.procedural.figures import add_animal, add_robot
from brickorbit_trainer.dataset.procedural.grid_builder import GridBuilder
from brickorbit_trainer.dataset.procedural.vehicles import add_aircraft, add_vehicle


class Style(NamedTuple):
    add_parts: Callable[[GridBuilder], None]
    weight: float
    baseplate_probability: float


STYLES = {
    "house": Style(add_house, weight=4, baseplate_probability=0.6),
    "towers": Style(add_towers, weight=2, baseplate_probability=0.5),
    "animal": Style(add_animal, weight=3, baseplate_probability=0.15),
    "robot": Style(add_robot, weight=1, baseplate_probability=0.15),
    "vehicle": Style(add_vehicle, weight=2, baseplate_probability=0),
    "aircraft": Style(add_aircraft, weight=1.5, baseplate_probability=0),
    "stack": Style(add_stack, weight=5, baseplate_probability=0.3),
    "sculpture": Style(add_sculpture, weight=2, baseplate_probability=0.25),
}
MAX_GARDEN_PART_SIDE = 4  # studs


def add_garden(builder: GridBuilder, x: int, z: int, width: int, depth: int) -> None:
    rng = builder.rng
    for part in rng.choices(catalog.GARDEN_PARTS, k=rng.randint(0, 10)):
        color = catalog.GREEN if part in catalog.TREES else builder.choose_color()
        part_x = x + rng.randint(0, width - MAX_GARDEN_PART_SIDE)
        part_z = z + rng.randint(0, depth - MAX_GARDEN_PART_SIDE)
        builder.add_part(part, color, (part_x, 0, part_z), quarter_turns=rng.randrange(2))


def add_baseplate(builder: GridBuilder) -> None:
    """Add one of the two smallest baseplates that fit, if any, and scatter parts on it."""
    rng = builder.rng
    cells = np.array(list(builder.heights))
    min_x, min_z = cells.min(0).tolist()
    build_width, build_depth = (np.ptp(cells, axis=0) + 1).tolist()
    short_side, long_side = sorted([build_width, build_depth])
    candidates = [
        part for part in catalog.BASEPLATES if part.width >= long_side and part.depth >= short_side
    ]
    if not candidates:
        return
    baseplate = rng.choice(candidates[:2])
    quarter_turns = int(build_depth > build_width)
    width, depth = baseplate.get_footprint(quarter_turns)
    x = min_x - rng.randint(0, width - build_width)
    z = min_z - rng.randint(0, depth - build_depth)
    color = rng.choice([*catalog.BASEPLATE_COLORS, builder.choose_color()])
    builder.add_part(baseplate, color, (x, -1, z), quarter_turns)
    add_garden(builder, x, z, width, depth)


def generate_build(library: PartLibrary, seed: int, style_name: str | None = None) -> Build | None:
    """Return None if `seed` gives a build that is too small or unstable."""
    builder = GridBuilder(library, seed)
    if style_name is None:
        weights = [style.weight for style in STYLES.values()]
        [style_name] = builder.rng.choices(list(STYLES), weights)
    style = STYLES[style_name]
    style.add_parts(builder)
    if builder.rng.random() < style.baseplate_probability:
        add_baseplate(builder)

    components = split_components(library, stack_instances(builder.instances))
    if not components or not can_stand_on_table(library, components[0]):
        return None
    return Build(
        name=f"{style_name}:{seed}",
        set_number=f"procedural-{seed}",
        kind="procedural",
        piece_count=len(components[0]),
        credit=Credit(
            author="Procedurally generated from LDraw.org parts",
            license="CC BY 4.0",
            source=f"Brickorbit trainer, style {style_name}, seed {seed}",
        ),
        instances=align_to_lattice(library, components[0]),
    )


def generate_builds(library: PartLibrary, build_count: int) -> list[Build]:
    """Return the first `build_count` valid builds of the seeds 0, 1, 2 and so on."""
    candidates = (generate_build(library, seed) for seed in itertools.count())
    return list(itertools.islice(filter(None, candidates), build_count))


def generate_named_builds(library: PartLibrary, names: Iterable[str]) -> list[Build]:
    """Return the valid builds among the `names` that have the form "<style>:<seed>"."""
    builds = []
    for name in names:
        style_name, _, seed = name.partition(":")
        if style_name in STYLES and (build := generate_build(library, int(seed), style_name)):
            builds.append(build)
    return builds
