"""Procedural animals and robots. They face -z."""

import itertools

from brickorbit_trainer.dataset.procedural.catalog import BRICK_HEIGHT, STEEP_SLOPES, WHITE, Part
from brickorbit_trainer.dataset.procedural.grid_builder import GridBuilder, create_rectangle

ANIMAL_EYES = Part("3003pe2", 2, 2, 3)
ROBOT_EYE = Part("3005pe1", 1, 1, 3)
EARS = [Part(number, 1, 1, 3) for number in ("3005", "4589", "3062b", "54200")]


def add_animal_head(builder: GridBuilder, x: int, y: int, color: int, accent: int) -> None:
    """Add a neck, 2 studs wide from `x`, and the head on it."""
    rng = builder.rng
    snout_length = rng.randint(1, 4)
    neck_layers = rng.choice([0, 1, 1, 2, 4, 7])
    y = builder.add_bricks(create_rectangle(x, 0, 2, 2), y, color, neck_layers)
    margin = rng.randint(0, 1)
    snout = create_rectangle(x - margin, -snout_length, 2 + 2 * margin, snout_length + 2)
    y = builder.add_bricks(snout, y, color, layer_count=1 + margin)
    builder.add_part(ANIMAL_EYES, color, (x, y, 0), quarter_turns=rng.randrange(2))
    builder.add_part(STEEP_SLOPES[2], accent, (x, y, -2))
    ear = rng.choice(EARS)
    for ear_x in (x, x + 1):
        builder.add_part(ear, accent, (ear_x, y + BRICK_HEIGHT, 1))


def add_animal(builder: GridBuilder) -> None:
    rng = builder.rng
    color, accent = builder.choose_color(), builder.choose_color()
    width, length, leg_layers = rng.choice([2, 4, 4, 6]), rng.randint(5, 12), rng.randint(1, 5)
    leg_side = 2 if width == 6 or (width == 2 and rng.random() < 0.5) else 1
    for x, z in itertools.product((0, width - leg_side), (0, length - leg_side)):
        builder.add_bricks(create_rectangle(x, z, leg_side, leg_side), 0, accent, leg_layers)
    body = create_rectangle(0, 0, width, length)
    back_y = builder.add_bricks(body, BRICK_HEIGHT * leg_layers, color, rng.randint(1, 4))

    spine_x = width // 2 - 1
    add_animal_head(builder, spine_x, back_y, color, accent)
    for step in range(rng.randint(0, 4)):
        tail = create_rectangle(spine_x, length - 1 + step, 2, 2)
        builder.add_bricks(tail, back_y + BRICK_HEIGHT * step, accent)
    if rng.random() < 0.3:
        wing_length = rng.randint(3, 6)
        wings = create_rectangle(-wing_length, 2, width + 2 * wing_length, rng.randint(2, 4))
        builder.add_plates(wings, back_y, accent)


def add_robot_arm(
    builder: GridBuilder, x: int, shoulder_y: int, layer_count: int, color: int
) -> None:
    elbow_y = shoulder_y - BRICK_HEIGHT * layer_count
    builder.add_bricks(create_rectangle(x, 0, 1, 2), elbow_y, color, layer_count)
    forearm = create_rectangle(x, -2, 1, 4)
    builder.add_bricks(forearm, elbow_y - BRICK_HEIGHT, color, builder.rng.randint(0, 1))


def add_robot_head(builder: GridBuilder, y: int, depth: int, color: int) -> None:
    neck, head = create_rectangle(-1, 0, 2, 2), create_rectangle(-2, 0, 4, depth)
    y = builder.add_bricks(neck, y, color, layer_count=builder.rng.randint(0, 1))
    y = builder.add_bricks(head, y, color)
    for x in (-2, 1):
        builder.add_part(ROBOT_EYE, WHITE, (x, y, 0))
    builder.add_bricks(head, y, color, layer_count=builder.rng.randint(1, 2))


def add_robot(builder: GridBuilder) -> None:
    rng = builder.rng
    color, accent = builder.choose_color(), builder.choose_color()
    half_width, depth = rng.randint(3, 4), rng.randint(2, 4)
    leg_layers, body_layers = rng.randint(1, 5), rng.randint(3, 5)
    for x in (-half_width, half_width - 2):
        ankle_y = builder.add_bricks(create_rectangle(x, -1, 2, 4), 0, accent)
        builder.add_bricks(create_rectangle(x, 0, 2, 2), ankle_y, accent, leg_layers)
    body = create_rectangle(-half_width, 0, 2 * half_width, depth)
    shoulder_y = builder.add_bricks(body, BRICK_HEIGHT * (leg_layers + 1), color, body_layers)
    for x in (-half_width - 2, half_width + 1):
        add_robot_arm(builder, x, shoulder_y, rng.randint(1, body_layers), accent)
    shoulders = create_rectangle(-half_width - 2, 0, 2 * half_width + 4, 2)
    neck_y = builder.add_bricks(shoulders, shoulder_y, color)
    add_robot_head(builder, neck_y, depth, accent)
    builder.add_ornaments(max_count=3)
