"""The LDraw parts and colours of procedural builds. The order of each list affects the builds."""

from typing import NamedTuple

STUD_PITCH_LDU = 20
PLATE_HEIGHT_LDU = 8
BRICK_HEIGHT = 3  # plates


class Part(NamedTuple):
    number: str
    width: int  # studs along x
    depth: int  # studs along z
    height: int  # plates

    def get_footprint(self, quarter_turns: int) -> tuple[int, int]:
        """Return the width and depth after a rotation about Y."""
        return (self.depth, self.width) if quarter_turns % 2 else (self.width, self.depth)


class Window(NamedTuple):
    frame: Part
    pane_number: str | None


BRICKS = [
    Part("3005", 1, 1, 3),
    Part("3004", 2, 1, 3),
    Part("3622", 3, 1, 3),
    Part("3010", 4, 1, 3),
    Part("3009", 6, 1, 3),
    Part("3008", 8, 1, 3),
    Part("3003", 2, 2, 3),
    Part("3002", 3, 2, 3),
    Part("3001", 4, 2, 3),
    Part("2456", 6, 2, 3),
]
PLATES = [
    Part("3024", 1, 1, 1),
    Part("3023b", 2, 1, 1),
    Part("3623", 3, 1, 1),
    Part("3710", 4, 1, 1),
    Part("3666", 6, 1, 1),
    Part("3022", 2, 2, 1),
    Part("3021", 3, 2, 1),
    Part("3020", 4, 2, 1),
    Part("3795", 6, 2, 1),
    Part("3034", 8, 2, 1),
    Part("3031", 4, 4, 1),
    Part("3032", 6, 4, 1),
    Part("3035", 8, 4, 1),
    Part("3036", 8, 6, 1),
]
BASEPLATES = [
    Part("41539", 8, 8, 1),
    Part("3033", 10, 6, 1),
    Part("3028", 12, 6, 1),
    Part("92438", 16, 8, 1),
    Part("3867", 16, 16, 1),
    Part("3334", 24, 16, 1),
    Part("3811", 32, 32, 1),
]
# Slopes by width. They descend towards -z.
STEEP_SLOPES = {1: Part("3040b", 1, 2, 3), 2: Part("3039", 2, 2, 3), 4: Part("3037", 4, 2, 3)}
SHALLOW_SLOPES = {1: Part("4286", 1, 3, 3), 2: Part("3298", 2, 3, 3), 4: Part("3297", 4, 3, 3)}
ORNAMENTS = [
    Part("3062b", 1, 1, 3),  # round brick
    Part("3941", 2, 2, 3),  # round brick
    Part("4589", 1, 1, 3),  # cone
    Part("3942c", 2, 2, 6),  # cone
    Part("3957a", 1, 1, 12),  # antenna
    Part("3688", 2, 2, 6),  # pyramid
    STEEP_SLOPES[1],
    STEEP_SLOPES[2],
    SHALLOW_SLOPES[2],
    Part("3068b", 2, 2, 1),  # tile
    Part("3069b", 2, 1, 1),  # tile
    Part("54200", 1, 1, 2),  # small slope
    Part("15068", 2, 2, 2),  # curved slope
    Part("24866", 1, 1, 1),  # flower
    Part("3659", 4, 1, 3),  # arch
    Part("3633", 4, 1, 3),  # fence
    Part("60592", 2, 1, 6),  # window frame
    Part("3829c01", 2, 1, 5),  # steering wheel
]
TREES = [Part("3470", 4, 4, 18), Part("3471", 4, 4, 20), Part("2435", 4, 4, 12)]
GARDEN_PARTS = [
    *TREES,
    Part("3741a", 1, 1, 5),  # flower stem
    Part("24866", 1, 1, 1),  # flower
    Part("3633", 4, 1, 3),  # fence
    Part("3185", 4, 1, 6),  # fence
    Part("3001", 4, 2, 3),  # brick
    Part("3003", 2, 2, 3),  # brick
    Part("3068b", 2, 2, 1),  # tile
]
WINDOWS = [
    Window(Part("60592", 2, 1, 6), "60601"),
    Window(Part("60593", 2, 1, 9), "60602"),
    Window(Part("60594", 4, 1, 9), None),
]

# LDraw colour codes.
BLACK = 0
BLUE = 1
GREEN = 2
RED = 4
BRIGHT_GREEN = 10
YELLOW = 14
WHITE = 15
TAN = 19
TRANSPARENT_BROWN = 40
TRANSPARENT_BLUE = 43
CLEAR = 47
LIGHT_GRAY = 71
DARK_GRAY = 72
RUBBER_BLACK = 256

CLASSIC_COLORS = [BLACK, BLUE, GREEN, RED, YELLOW, WHITE]
MODERN_COLORS = [5, 10, 19, 25, 26, 27, 29, 30, 70, 71, 72, 73, 85, 191, 272, 320, 321, 322]
# A repeated entry is chosen more often.
ALL_COLORS = CLASSIC_COLORS * 2 + MODERN_COLORS
BASEPLATE_COLORS = [GREEN, GREEN, BRIGHT_GREEN, LIGHT_GRAY, DARK_GRAY, BLUE, TAN]
PANE_COLORS = [CLEAR, TRANSPARENT_BLUE]
