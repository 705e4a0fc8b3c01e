"""The photos that a user takes of one build."""

from typing import NamedTuple

# In the order in which the app asks for them; a capture of N photos has the first N.
PHOTO_ANGLES = ("front", "back", "left", "top")
VIEW_COUNT = len(PHOTO_ANGLES)
PHOTO_COUNTS = (2, 3, 4)


class ImageSize(NamedTuple):
    width: int
    height: int
