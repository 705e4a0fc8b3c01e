"""The props of S scenes in the room frame: metres, the front camera near +Z, the wall at -Z."""

import numpy as np

from brickorbit_trainer.rendering.structs import MAX_PROP_COUNT, PROP

# Prop indices. Attachment i is the handle or the pages of distractor i.
TABLE = 0
FLOOR = 1
WALL = 2
MAT = 3
FURNITURE = slice(0, 4)
DISTRACTORS = slice(4, 8)
ATTACHMENTS = slice(8, 12)


class RoomLayout:
    props: np.ndarray  # PROP [S, MAX_PROP_COUNT]
    yaws: np.ndarray  # [S, MAX_PROP_COUNT], radians
    is_active: np.ndarray  # bool [S, MAX_PROP_COUNT]
    build_radii: np.ndarray  # [S], horizontal distance from the origin to the farthest part

    def __init__(self, support_points: np.ndarray) -> None:
        shape = (len(support_points), MAX_PROP_COUNT)
        self.props = np.zeros(shape, PROP)
        self.yaws = np.zeros(shape)
        self.is_active = np.zeros(shape, bool)
        self.build_radii = np.linalg.norm(support_points[..., [0, 2]], axis=-1).max(1)
