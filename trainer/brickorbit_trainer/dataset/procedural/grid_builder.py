"""Adds parts to a stud grid without collisions.

Grid coordinates are studs in x and z, and plates upwards in y. Colours are LDraw codes. Each part
occupies its whole bounding box, so one that is stacked on a slope may not touch it.
"""

import itertools
import random
from collections.abc import Mapping, Sequence, Set

import numpy as np

from brickorbit_trainer.dataset.instances import Instance
from brickorbit_trainer.dataset.part_library import PartLibrary
from brickorbit_trainer.dataset.procedural import catalog
from brickorbit_trainer.dataset.procedural.catalog import (
    BRICK_HEIGHT,
    PLATE_HEIGHT_LDU,
    STUD_PITCH_LDU,
    Part,
)

type Cell = tuple[int, int]  # (x, z)
type Position = tuple[int, int, int]  # (x, y, z)

# Larger parts are preferred up to this volume, that of a 2 x 4 brick, in grid units.
MAX_PREFERRED_VOLUME = 24
SLOPE_WIDTH_CHOICES = (1, 2, 2, 2, 4, 4, 4)


def create_rectangle(x: int, z: int, width: int, depth: int) -> set[Cell]:
    return set(itertools.product(range(x, x + width), range(z, z + depth)))


def create_quarter_turn_rotation(quarter_turns: int) -> np.ndarray:
    """Return the exact rotation [3, 3] about Y."""
    cosine, sine = [(1, 0), (0, 1), (-1, 0), (0, -1)][quarter_turns % 4]
    return np.array([[cosine, 0, sine], [0, 1, 0], [-sine, 0, cosine]], np.float32)


class GridBuilder:
    def __init__(self, library: PartLibrary, seed: int) -> None:
        self.rng = random.Random(seed)
        self.instances: list[Instance] = []
        self.heights: dict[Cell, int] = {}  # the y above the highest part in each used cell
        self._library = library
        self._occupied: set[Position] = set()
        small_palette = self.rng.sample(catalog.ALL_COLORS, self.rng.randint(2, 5))
        self._colors = self.rng.choice([catalog.CLASSIC_COLORS, catalog.ALL_COLORS, small_palette])
        self._random_color_probability = self.rng.choice([0, 0, 0.1, 0.3, 1, 1])

    def choose_color(self, preferred: int | None = None) -> int:
        """Return `preferred` or, with a probability fixed per build, a random colour."""
        if preferred is None or self.rng.random() < self._random_color_probability:
            return self.rng.choice(self._colors)
        return preferred

    def add_instance(
        self, number: str, color: int, origin_ldu: np.ndarray, quarter_turns: int = 0
    ) -> None:
        """Add a part at LDraw coordinates, without a collision test."""
        transform = np.column_stack([create_quarter_turn_rotation(quarter_turns), origin_ldu])
        color_index = self._library.palette.resolve_code(str(color))
        self.instances.append(Instance(self._load_mesh(number), color_index, transform))

    def add_part(
        self,
        part: Part,
        color: int,
        position: Position,
        quarter_turns: int = 0,
        pane_number: str | None = None,
    ) -> bool:
        """Add `part` with its minimum corner at `position`. Return False if it would collide."""
        x, y, z = position
        cells = create_rectangle(x, z, *part.get_footprint(quarter_turns))
        if not all(self._is_free(cell, y, part.height) for cell in cells):
            return False
        self._occupy_cells(cells, y, part.height)
        origin = self._compute_origin(part, position, quarter_turns)
        self.add_instance(part.number, color, origin, quarter_turns)
        if pane_number:
            pane_color = self.rng.choice(catalog.PANE_COLORS)
            self.add_instance(pane_number, pane_color, origin, quarter_turns)
        return True

    def add_bricks(self, cells: Set[Cell], y: int, color: int | None, layer_count: int = 1) -> int:
        """Fill the free `cells` with layers of bricks from `y` up. Return the y above them."""
        for layer in range(layer_count):
            self._fill_layer(cells, y + BRICK_HEIGHT * layer, color, catalog.BRICKS)
        return y + BRICK_HEIGHT * layer_count

    def add_plates(self, cells: Set[Cell], y: int, color: int) -> int:
        """Fill the free `cells` at `y` with one layer of plates. Return the y above it."""
        self._fill_layer(cells, y, color, catalog.PLATES)
        return y + 1

    def add_slope_row(
        self,
        slopes: Mapping[int, Part],
        color: int,
        start: Position,
        length: int,
        quarter_turns: int = 0,
    ) -> None:
        """Add slopes side by side over `length` studs along x."""
        x, y, z = start
        end = x + length
        while x < end:
            width = self.rng.choice([width for width in SLOPE_WIDTH_CHOICES if x + width <= end])
            self.add_part(slopes[width], self.choose_color(color), (x, y, z), quarter_turns)
            x += width

    def stack_part(self, part: Part, cell: Cell, attempt_count: int = 1) -> None:
        """Add `part` on top, at the lowest of `attempt_count` random positions over `cell`."""
        candidates = []
        for quarter_turns in self.rng.choices(range(4), k=attempt_count):
            width, depth = part.get_footprint(quarter_turns)
            x = cell[0] - self.rng.randrange(width)
            z = cell[1] - self.rng.randrange(depth)
            y = max(self.heights.get(other, 0) for other in create_rectangle(x, z, width, depth))
            candidates.append((y, x, z, quarter_turns))
        y, x, z, quarter_turns = min(candidates, key=lambda candidate: candidate[0])
        self.add_part(part, self.choose_color(), (x, y, z), quarter_turns)

    def add_ornaments(self, max_count: int) -> None:
        for part in self.rng.choices(catalog.ORNAMENTS, k=self.rng.randint(0, max_count)):
            self.stack_part(part, self.rng.choice(sorted(self.heights)))

    def _fill_layer(
        self, cells: Set[Cell], y: int, color: int | None, parts: Sequence[Part]
    ) -> None:
        height = parts[0].height
        remaining = {cell for cell in cells if self._is_free(cell, y, height)}
        while remaining:
            x, z = min(remaining)
            candidates = [
                (part, quarter_turns)
                for part in parts
                for quarter_turns in (0, 1)
                if create_rectangle(x, z, *part.get_footprint(quarter_turns)) <= remaining
            ]
            max_area = MAX_PREFERRED_VOLUME // height
            weights = [min(part.width * part.depth, max_area) ** 2 for part, _ in candidates]
            [(part, quarter_turns)] = self.rng.choices(candidates, weights)
            self.add_part(part, self.choose_color(color), (x, y, z), quarter_turns)
            remaining -= create_rectangle(x, z, *part.get_footprint(quarter_turns))

    def _is_free(self, cell: Cell, y: int, height: int) -> bool:
        x, z = cell
        return all((x, level, z) not in self._occupied for level in range(y, y + height))

    def _occupy_cells(self, cells: Set[Cell], y: int, height: int) -> None:
        for x, z in cells:
            self._occupied.update((x, level, z) for level in range(y, y + height))
            self.heights[x, z] = max(self.heights.get((x, z), 0), y + height)

    def _compute_origin(self, part: Part, position: Position, quarter_turns: int) -> np.ndarray:
        """Return the LDraw coordinates [3] of the part's origin, which varies between parts."""
        points = self._library.meshes[self._load_mesh(part.number)].support_points
        half_stud = STUD_PITCH_LDU / 2
        bottom_center = np.round((points.min(0) + points.max(0)) / 2 / half_stud) * half_stud
        bottom_center[1] = round(points[:, 1].max())
        x, y, z = position
        width, depth = part.get_footprint(quarter_turns)
        grid_to_ldu = np.array([STUD_PITCH_LDU, -PLATE_HEIGHT_LDU, STUD_PITCH_LDU])
        target = grid_to_ldu * (x + width / 2, y, z + depth / 2)
        return target - create_quarter_turn_rotation(quarter_turns) @ bottom_center

    def _load_mesh(self, number: str) -> int:
        mesh_index = self._library.load_mesh(f"{number}.dat", {})
        if mesh_index is None:
            raise FileNotFoundError(f"the LDraw library has no geometry for part {number}.dat")
        return mesh_index
