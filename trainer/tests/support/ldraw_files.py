"""A generated LDraw library, in which every part is a box, and models made from it."""

from brickorbit_trainer.dataset.procedural import buildings, catalog, figures, vehicles
from brickorbit_trainer.dataset.procedural.catalog import Part

COLOR_CONFIGURATION = """
0 !COLOUR Black CODE 0 VALUE #1B2A34 EDGE #808080
0 !COLOUR Blue CODE 1 VALUE #0000FF EDGE #333333
0 !COLOUR Red CODE 4 VALUE #FF0000 EDGE #333333
0 !COLOUR Clear CODE 47 VALUE #FCFCFC EDGE #333333 ALPHA 128
0 !COLOUR Grey CODE 71 VALUE #969696 EDGE #333333
0 !COLOUR Rubber_Black CODE 256 VALUE #1B2A34 EDGE #808080 RUBBER
"""
BOX_PRIMITIVE = """
4 16  -1 0 -1   1 0 -1   1 0  1  -1 0  1
4 16  -1 1 -1   1 1 -1   1 1  1  -1 1  1
4 16  -1 0 -1   1 0 -1   1 1 -1  -1 1 -1
4 16  -1 0  1   1 0  1   1 1  1  -1 1  1
4 16  -1 0 -1  -1 0  1  -1 1  1  -1 1 -1
4 16   1 0 -1   1 0  1   1 1  1   1 1 -1
"""
MODEL_HEADER = "0 Model\n0 Author: Test Author\n0 !LICENSE Licensed under CC BY 4.0\n"
TIRE = Part(vehicles.TIRE_NUMBER, 2, 1, 3)
LIBRARY_PARTS = [
    *catalog.BRICKS,
    *catalog.PLATES,
    *catalog.BASEPLATES,
    *catalog.STEEP_SLOPES.values(),
    *catalog.SHALLOW_SLOPES.values(),
    *catalog.ORNAMENTS,
    *catalog.GARDEN_PARTS,
    *(window.frame for window in catalog.WINDOWS),
    *(Part(window.pane_number, 1, 1, 1) for window in catalog.WINDOWS if window.pane_number),
    buildings.DOOR_FRAME,
    buildings.ROOF_RIDGE,
    Part(buildings.DOOR_NUMBER, 1, 1, 1),
    figures.ANIMAL_EYES,
    figures.ROBOT_EYE,
    vehicles.AXLE_BRICK,
    vehicles.WINDSHIELD,
    Part(vehicles.RIM_NUMBER, 1, 1, 1),
    TIRE,
]
# Bricks of 6 x 2, 4 x 2, 3 x 2, 2 x 2 and 1 x 1 studs.
TOWER_PART_NUMBERS = ("2456", "3001", "3002", "3003", "3005")


def format_reference(file_name, color=4, position=(0, 0, 0), matrix="1 0 0 0 1 0 0 0 1"):
    x, y, z = position
    return f"1 {color} {x} {y} {z} {matrix} {file_name}\n"


def format_part(part):
    """Return a box whose origin is the centre of its top face."""
    description = "Tyre" if part == TIRE else "Box"
    matrix = f"{10 * part.width} 0 0 0 {8 * part.height} 0 0 0 {10 * part.depth}"
    return f"0 {description}\n" + format_reference("box.dat", color=16, matrix=matrix)


def format_tower(part_numbers=TOWER_PART_NUMBERS, layers_per_part=3, x=0, color=4):
    """Return a stack of bricks; by default 120 x 360 x 40 LDU, or 48 x 144 x 16 mm."""
    layers = [number for number in part_numbers for _ in range(layers_per_part)]
    return "".join(
        format_reference(f"{number}.dat", color, (x, -24 * index, 0))
        for index, number in enumerate(layers)
    )


def write_library(directory):
    (directory / "p").mkdir()
    (directory / "parts").mkdir()
    (directory / "p" / "box.dat").write_text(BOX_PRIMITIVE)
    (directory / "LDConfig.ldr").write_text(COLOR_CONFIGURATION)
    for part in LIBRARY_PARTS:
        (directory / "parts" / f"{part.number}.dat").write_text(format_part(part))


def write_models(directory, bodies_by_stem, header=MODEL_HEADER):
    for stem, body in bodies_by_stem.items():
        (directory / f"{stem}.mpd").write_text(f"0 FILE main.ldr\n{header}{body}")
    return directory
