"""Maps LDraw colour codes to palette indices."""

import re
from enum import IntEnum


class Finish(IntEnum):
    """Must match `Finish` in rendering/native/types.h."""

    PLASTIC = 0
    TRANSPARENT = 1
    RUBBER = 2
    CHROME = 3
    PEARL = 4


# The palette index and the LDraw code of geometry that takes the colour of its parent.
INHERITED_COLOR = 0
INHERITED_CODE = "16"
BLACK_CODE = "0"
LIGHT_GRAY_CODE = "71"
RUBBER_BLACK_CODE = "256"

# LDraw's black is a dark blue; moulded black is neutral.
VALUE_OVERRIDES = {"1B2A34": "17191C"}
# The first match applies. The ALPHA prefixes leave out the nearly opaque luminous colours.
FINISH_KEYWORDS = {
    "ALPHA 1": Finish.TRANSPARENT,
    "ALPHA 20": Finish.TRANSPARENT,
    "RUBBER": Finish.RUBBER,
    "FABRIC": Finish.RUBBER,
    "CHROME": Finish.CHROME,
    "PEARL": Finish.PEARL,
    "METAL": Finish.PEARL,
}
DEFINITION_PATTERN = re.compile(r"!COLOUR +\S+ +CODE +(\d+) +VALUE +#(\w{6})(.*)")
DIRECT_COLOR_PATTERN = re.compile(r"0x2([0-9A-Fa-f]{6})")


def parse_finish(options: str) -> Finish:
    matches = (finish for keyword, finish in FINISH_KEYWORDS.items() if keyword in options)
    return next(matches, Finish.PLASTIC)


class Palette:
    """The colours of LDConfig.ldr, and the direct colours requested so far."""

    def __init__(self, configuration: str) -> None:
        # Each entry is (red, green, blue, Finish), with sRGB values in 0..255.
        self.entries = [(150, 150, 150, Finish.PLASTIC)]
        self._indices = {INHERITED_CODE: INHERITED_COLOR}
        for code, value, options in DEFINITION_PATTERN.findall(configuration):
            if code != INHERITED_CODE:
                self._add_color(code, VALUE_OVERRIDES.get(value, value), parse_finish(options))

    def resolve_code(self, code: str) -> int:
        """Return the palette index of `code`. An undefined code is light grey."""
        if code in self._indices:
            return self._indices[code]
        if direct_color := DIRECT_COLOR_PATTERN.fullmatch(code):
            return self._add_color(code, direct_color[1], Finish.PLASTIC)
        return self._indices[LIGHT_GRAY_CODE]

    def _add_color(self, code: str, hex_value: str, finish: Finish) -> int:
        red, green, blue = bytes.fromhex(hex_value)
        self._indices[code] = len(self.entries)
        self.entries.append((red, green, blue, finish))
        return self._indices[code]
