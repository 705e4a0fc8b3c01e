"""Syntax of LDraw files (https://www.ldraw.org/article/218.html).

Coordinates are in LDraw units (LDU) with -Y up. Published models contain malformed lines, which
are skipped.
"""

import re
from pathlib import Path
from typing import NamedTuple

import numpy as np

METERS_PER_LDU = 0.0004
# The description and the file type are within this many characters of the start of a file.
HEADER_LENGTH = 600


class Reference(NamedTuple):
    """A type 1 line, which includes another file."""

    color_code: str
    transform: np.ndarray  # float32 [3, 4]
    file_name: str


class Polygon(NamedTuple):
    """A type 3 or type 4 line. A triangle repeats its third corner."""

    color_code: str
    coordinates: list[float]  # 4 corners of (x, y, z)


def read_ldraw_file(path: Path) -> str:
    return path.read_text("utf-8-sig", errors="replace")


def normalize_file_name(name: str) -> str:
    return name.strip().lower().replace("\\", "/")


def parse_reference(line: str) -> Reference | None:
    """Return None unless `line` is a well-formed type 1 line."""
    fields = line.split(maxsplit=14)
    if len(fields) != 15 or fields[0] != "1":
        return None
    try:
        values = np.array([float(field) for field in fields[2:14]], np.float32)
    except ValueError:
        return None
    transform = np.column_stack([values[3:].reshape(3, 3), values[:3]])
    return Reference(fields[1], transform, normalize_file_name(fields[14]))


def parse_polygon(line: str) -> Polygon | None:
    """Return None unless `line` is a complete type 3 or 4 line.

    Raises ValueError if a coordinate is not a number.
    """
    match line.split():
        case ["3", color_code, *values] if len(values) >= 9:
            return Polygon(color_code, [float(value) for value in values[:9] + values[6:9]])
        case ["4", color_code, *values] if len(values) >= 12:
            return Polygon(color_code, [float(value) for value in values[:12]])
    return None


def list_geometry_lines(text: str) -> list[str]:
    """Return the lines of a part, with textured geometry uncommented unless it has a fallback."""
    if "!TEXMAP FALLBACK" not in text:
        text = text.replace("0 !: ", "")
    return text.split("\n")


def split_document(text: str) -> dict[str, str]:
    """Return the text of each file in a multi-part document by name, the main model first."""
    sections = re.split(r"\n0 +FILE +([^\n]*)", "\n" + text)
    if len(sections) == 1:
        return {"main": text}
    files: dict[str, str] = {}
    for name, body in zip(sections[1::2], sections[2::2], strict=True):
        files.setdefault(normalize_file_name(name), body.strip())
    return files


def is_submodel(text: str) -> bool:
    """Return whether an embedded file assembles parts, as opposed to defining a part."""
    has_part_type = re.search(r"LDRAW_ORG +\w*(Part|part|Primitive|Shortcut)", text[:HEADER_LENGTH])
    return not has_part_type and "\n3 " not in text and "\n4 " not in text


def is_primitive(text: str) -> bool:
    return "Primitive" in text[:HEADER_LENGTH]


def is_piece(text: str) -> bool:
    """Return False for primitives, sub-parts, stickers and the segments of flexible parts."""
    header = text[:HEADER_LENGTH]
    is_sticker_or_segment = re.match(r"0 +(=?Sticker|.*(Segment|Section|LSynth))", header)
    return not (is_primitive(text) or "Subpart" in header or is_sticker_or_segment)
