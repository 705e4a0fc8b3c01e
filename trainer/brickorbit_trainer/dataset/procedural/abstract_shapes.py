"""Procedural random stacks and stepped sculptures."""

from collections.abc import Sequence

import numpy as np

from brickorbit_trainer.dataset.procedural.catalog import BRICKS, PLATES, Part
from brickorbit_trainer.dataset.procedural.grid_builder import Cell, GridBuilder, create_rectangle

COMMON_FOOTPRINTS = [(4, 2), (4, 2), (4, 2), (2, 2)]
# Relative radii from the bottom to the top.
SCULPTURE_PROFILES = [
    [1, 0.1],  # pyramid
    [1, 0.95, 0.75, 0.3],  # dome
    [0.6, 0.2, 0.2, 1, 0.7, 0.4, 0.1],  # tree
    [0.5, 0.9, 1, 0.9, 0.4],  # vase
]


def repeat_common_parts(parts: Sequence[Part]) -> list[Part]:
    by_footprint = {(part.width, part.depth): part for part in parts}
    return [*parts, *(by_footprint[footprint] for footprint in COMMON_FOOTPRINTS)]


def add_stack(builder: GridBuilder) -> None:
    rng = builder.rng
    builder.add_bricks(create_rectangle(0, 0, rng.randint(2, 10), rng.randint(2, 8)), 0, color=None)
    base_cells = sorted(builder.heights)
    is_tall = rng.choice([False, False, True])
    plate_probability = rng.choice([0, 0.2, 0.5])
    is_compact = rng.random() < 0.5
    for _ in range(rng.randint(14, 70)):
        parts = PLATES if rng.random() < plate_probability else BRICKS
        part = rng.choice(repeat_common_parts(parts))
        cells = rng.choices(base_cells if is_compact else sorted(builder.heights), k=2)
        if is_tall:
            builder.stack_part(part, max(cells, key=lambda cell: builder.heights[cell]))
        else:
            lowest_cell = min(cells, key=lambda cell: builder.heights[cell])
            builder.stack_part(part, lowest_cell, attempt_count=8)
    builder.add_ornaments(max_count=8)


def create_superellipse(radius_x: float, radius_z: float, exponent: float) -> set[Cell]:
    """Return the cells inside a superellipse around the origin. Radii are in studs."""
    limit = int(max(radius_x, radius_z)) + 1
    return {
        (x, z)
        for x, z in create_rectangle(-limit, -limit, 2 * limit, 2 * limit)
        if abs((x + 0.5) / radius_x) ** exponent + abs((z + 0.5) / radius_z) ** exponent <= 1
    }


def add_sculpture(builder: GridBuilder) -> None:
    rng = builder.rng
    color = builder.choose_color()
    max_radius, layer_count = rng.randint(3, 8), rng.randint(4, 14)
    exponent, aspect_ratio = rng.choice([1.3, 2, 2, 20]), rng.choice([1, 1, 0.6, 0.3])
    random_profile = [rng.uniform(0.3, 1) for _ in range(5)]
    profile = rng.choice([*SCULPTURE_PROFILES, random_profile])
    layer_positions = np.linspace(0, len(profile) - 1, layer_count)
    y = 0
    for radius in max_radius * np.interp(layer_positions, range(len(profile)), profile):
        if rng.random() < 0.3:
            color = builder.choose_color()
        cells = create_superellipse(max(radius, 1), max(radius * aspect_ratio, 1), exponent)
        y = builder.add_bricks(cells, y, color)
