"""Procedural houses and towers."""

import itertools
from collections.abc import Set
from typing import NamedTuple

import numpy as np

from brickorbit_trainer.dataset.procedural.catalog import (
    BRICK_HEIGHT,
    SHALLOW_SLOPES,
    STEEP_SLOPES,
    STUD_PITCH_LDU,
    WINDOWS,
    Part,
)
from brickorbit_trainer.dataset.procedural.grid_builder import Cell, GridBuilder, create_rectangle

ROOF_RIDGE = Part("3043", 2, 2, 3)
DOOR_FRAME = Part("60596", 4, 1, 18)
DOOR_NUMBER = "60623"
DOOR_HINGE_OFFSET_LDU = np.array([8, -144, 15])  # from the frame's minimum corner
# The direction (x, z) from each tower to the next.
TOWER_DIRECTIONS = [(1, 0), (0, 1), (-1, 0)]


class Room(NamedTuple):
    x: int
    z: int
    width: int
    depth: int
    layer_count: int

    @property
    def height(self) -> int:
        return BRICK_HEIGHT * self.layer_count

    def get_cells(self, inset: int = 0) -> set[Cell]:
        width, depth = self.width - 2 * inset, self.depth - 2 * inset
        return create_rectangle(self.x + inset, self.z + inset, width, depth)


def add_door(builder: GridBuilder, room: Room, frame_color: int) -> None:
    x = room.x + builder.rng.randint(1, room.width - DOOR_FRAME.width - 1)
    has_frame = builder.add_part(DOOR_FRAME, frame_color, (x, 0, room.z))
    if has_frame and builder.rng.random() < 0.8:
        hinge = STUD_PITCH_LDU * np.array([x, 0, room.z]) + DOOR_HINGE_OFFSET_LDU
        builder.add_instance(DOOR_NUMBER, builder.choose_color(), hinge)


def add_window(builder: GridBuilder, room: Room, frame_color: int) -> None:
    """Add a random window to a random wall, if it fits."""
    rng = builder.rng
    frame, pane_number = rng.choice(WINDOWS)
    quarter_turns = rng.randrange(4)
    wall_length = room.depth if quarter_turns % 2 else room.width
    if wall_length < frame.width + 2 or room.height < frame.height + BRICK_HEIGHT:
        return
    offset = rng.randint(1, wall_length - frame.width - 1)
    wall_cells = [(offset, 0), (0, offset), (offset, room.depth - 1), (room.width - 1, offset)]
    x, z = wall_cells[quarter_turns]
    y = BRICK_HEIGHT * rng.randint(1, room.layer_count - frame.height // BRICK_HEIGHT)
    pane_number = pane_number if rng.random() < 0.6 else None
    builder.add_part(frame, frame_color, (room.x + x, y, room.z + z), quarter_turns, pane_number)


def add_walls(builder: GridBuilder, room: Room) -> set[Cell]:
    """Add the walls of `room` with a door and windows, and return their cells."""
    rng = builder.rng
    frame_color, wall_color = builder.choose_color(), builder.choose_color()
    can_have_door = room.width >= DOOR_FRAME.width + 2 and room.height >= DOOR_FRAME.height
    if can_have_door and rng.random() < 0.7:
        add_door(builder, room, frame_color)
    for _ in range(rng.randint(0, 9)):
        add_window(builder, room, frame_color)

    has_open_back = rng.random() < 0.2
    interior_depth = room.depth - (1 if has_open_back else 2)
    interior = create_rectangle(room.x + 1, room.z + 1, room.width - 2, interior_depth)
    cells = room.get_cells() - interior
    is_striped = rng.random() < 0.3
    for y in range(0, room.height, BRICK_HEIGHT):
        builder.add_bricks(cells, y, builder.choose_color() if is_striped else wall_color)
    return cells


def add_gable_roof(builder: GridBuilder, room: Room, roof_color: int, gable_color: int) -> None:
    slopes = builder.rng.choice([STEEP_SLOPES, STEEP_SLOPES, SHALLOW_SLOPES])
    slope_depth = slopes[1].depth
    step = slope_depth - 1
    overhang = builder.rng.randint(0, 1)
    left, length = room.x - overhang, room.width + 2 * overhang
    front, back, y = room.z - step, room.z + room.depth + step, room.height
    while back - front >= 2 * slope_depth:
        builder.add_slope_row(slopes, roof_color, (left, y, front), length)
        builder.add_slope_row(
            slopes, roof_color, (left, y, back - slope_depth), length, quarter_turns=2
        )
        gables = set(itertools.product((room.x, room.x + room.width - 1), range(front, back)))
        y = builder.add_bricks(gables, y, gable_color)
        front, back = front + step, back - step
    for x in range(left, left + length - 1, ROOF_RIDGE.width):
        builder.add_part(ROOF_RIDGE, roof_color, (x, y, room.z + room.depth // 2 - 1))


def add_stepped_roof(builder: GridBuilder, room: Room, color: int) -> None:
    y = room.height
    for inset in range(min(room.width, room.depth) // 2):
        y = builder.add_bricks(room.get_cells(inset) - room.get_cells(inset + 2), y, color)


def add_house(builder: GridBuilder) -> None:
    rng = builder.rng
    room = Room(
        x=0,
        z=0,
        width=rng.randint(5, 16),
        depth=2 * rng.randint(2, 6),
        layer_count=rng.randint(3, 10),
    )
    add_walls(builder, room)
    roof_color, gable_color = builder.choose_color(), builder.choose_color()
    [roof] = rng.choices(["gable", "stepped", "flat", "none"], [0.55, 0.15, 0.18, 0.12])
    if roof == "gable":
        add_gable_roof(builder, room, roof_color, gable_color)
    elif roof == "stepped":
        add_stepped_roof(builder, room, roof_color)
    else:
        if roof == "flat":
            builder.add_plates(room.get_cells(), room.height, roof_color)
        builder.add_ornaments(max_count=8)


def add_connecting_wall(builder: GridBuilder, start: Cell, direction: Cell) -> Cell:
    """Add a straight wall and return the cell after its end."""
    (x, z), (step_x, step_z) = start, direction
    length = builder.rng.randint(7, 13)
    cells = {(x + step_x * index, z + step_z * index) for index in range(length)}
    builder.add_bricks(cells, 0, builder.choose_color(), layer_count=builder.rng.randint(2, 5))
    return x + step_x * length, z + step_z * length


def add_tower_top(builder: GridBuilder, room: Room, wall_cells: Set[Cell]) -> None:
    color = builder.choose_color()
    has_battlements = builder.rng.random() < 0.5
    if has_battlements:
        builder.add_bricks({(x, z) for x, z in wall_cells if (x + z) % 2}, room.height, color)
    else:
        builder.add_plates(room.get_cells(inset=-1), room.height, color)


def add_towers(builder: GridBuilder) -> None:
    rng = builder.rng
    corner = (0, 0)
    for tower_index in range(rng.choice([1, 1, 2, 3, 4])):
        side, layer_count = rng.randint(2, 7), rng.randint(5, 16)
        if tower_index > 0:
            corner = add_connecting_wall(builder, corner, TOWER_DIRECTIONS[tower_index - 1])
        room = Room(*corner, side, side, layer_count)
        add_tower_top(builder, room, add_walls(builder, room))
    builder.add_ornaments(max_count=5)
