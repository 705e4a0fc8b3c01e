"""Procedural road vehicles and aircraft. They are centred on x = 0 and face -z."""

import numpy as np

from brickorbit_trainer.dataset.procedural import catalog
from brickorbit_trainer.dataset.procedural.catalog import SHALLOW_SLOPES, STEEP_SLOPES, Part
from brickorbit_trainer.dataset.procedural.grid_builder import Cell, GridBuilder, create_rectangle

AXLE_BRICK = Part("6249", 4, 2, 3)
WINDSHIELD = Part("3823", 4, 2, 6)
WINDSHIELD_COLORS = [*catalog.PANE_COLORS, catalog.TRANSPARENT_BROWN]
RIM_NUMBER = "56902"
TIRE_NUMBER = "61254"
HUB_X_LDU = 50
HUB_Y_LDU = -14


def create_centered_rectangle(half_width: int, z: int, length: int) -> set[Cell]:
    return create_rectangle(-half_width, z, 2 * half_width, length)


def add_axle(builder: GridBuilder, z: int) -> None:
    builder.add_part(AXLE_BRICK, catalog.BLACK, (-2, 0, z))
    for side in (-1, 1):
        hub = np.array([HUB_X_LDU * side, HUB_Y_LDU, catalog.STUD_PITCH_LDU * (z + 1)])
        builder.add_instance(RIM_NUMBER, catalog.LIGHT_GRAY, hub, quarter_turns=side)
        builder.add_instance(TIRE_NUMBER, catalog.RUBBER_BLACK, hub, quarter_turns=side)


def add_cabin(
    builder: GridBuilder, half_width: int, y: int, z: int, max_length: int, roof_color: int
) -> None:
    """Add a windscreen at `z`, a hollow cargo box behind it and usually a roof."""
    rng = builder.rng
    builder.add_part(WINDSHIELD, rng.choice(WINDSHIELD_COLORS), (-2, y, z))
    cargo_length = rng.randint(1, max_length - 3)
    exterior = create_centered_rectangle(half_width, z + 3, cargo_length)
    interior = create_centered_rectangle(half_width - 1, z + 4, cargo_length - 2)
    roof_y = builder.add_bricks(exterior - interior, y, builder.choose_color(), layer_count=2)
    if rng.random() < 0.7:
        roof = create_centered_rectangle(half_width, z + 1, rng.choice([3, cargo_length + 2]))
        builder.add_plates(roof, roof_y, roof_color)


def add_vehicle(builder: GridBuilder) -> None:
    rng = builder.rng
    color = builder.choose_color()
    half_width, length = rng.choice([2, 2, 3]), rng.randint(8, 18)
    axle_positions = {1, length - 3}
    if length > 11 and rng.choice([False, False, True]):
        axle_positions.add(length - 6)
    for z in axle_positions:
        add_axle(builder, z)

    chassis = create_centered_rectangle(2, 0, length)
    y = builder.add_plates(chassis, AXLE_BRICK.height, builder.choose_color())
    y = builder.add_bricks(chassis, y, color)
    if half_width > 2:
        y = builder.add_bricks(create_centered_rectangle(half_width, 0, length), y, color)
    cabin_z = rng.choice([0, 2, 3])
    if cabin_z > 0:
        slopes = STEEP_SLOPES if cabin_z == 2 else SHALLOW_SLOPES
        builder.add_slope_row(slopes, color, (-half_width, y, 0), 2 * half_width)
        deck = create_centered_rectangle(half_width, cabin_z, length - cabin_z)
        y = builder.add_bricks(deck, y, color)
    add_cabin(builder, half_width, y, cabin_z, length - cabin_z, color)
    builder.add_ornaments(max_count=6)


def create_wings(half_span: int, z: int, chord: int, sweep: int) -> set[Cell]:
    """Return wings whose leading edge moves back by `sweep` studs for every 2 studs of span."""
    return {
        (x, z + offset + distance // 2 * sweep)
        for distance in range(half_span)
        for x in (distance, -1 - distance)
        for offset in range(chord)
    }


def add_aircraft(builder: GridBuilder) -> None:
    rng = builder.rng
    color, wing_color = builder.choose_color(), builder.choose_color()
    half_width, length = rng.randint(1, 2), rng.randint(10, 20)
    half_span, sweep = rng.randint(5, 11), rng.choice([0, 0, 1, 2])
    fuselage = create_centered_rectangle(half_width, 0, length)
    y = builder.add_bricks(fuselage, 0, color, layer_count=rng.randint(1, 2))
    wings = create_wings(half_span, z=length // 3, chord=rng.randint(3, 6), sweep=sweep)
    y = builder.add_plates(wings | fuselage, y, wing_color)

    cockpit_color = rng.choice([color, catalog.TRANSPARENT_BLUE])
    builder.add_slope_row(SHALLOW_SLOPES, cockpit_color, (-half_width, y, 0), 2 * half_width)
    cabin = create_centered_rectangle(half_width, 3, rng.randint(2, length - 5))
    builder.add_bricks(cabin, y, color, layer_count=rng.randint(1, 2))
    fin = create_centered_rectangle(1, length - 2, 2)
    tail_y = builder.add_bricks(fin, y, color, layer_count=rng.randint(1, 3))
    builder.add_plates(create_centered_rectangle(3, length - 2, 2), tail_y, wing_color)
    builder.add_ornaments(max_count=7)
