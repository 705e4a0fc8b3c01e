"""The analytic shape, in the world frame, of the default tower of `format_tower`."""

import numpy as np

SECTION_HEIGHT = 0.0288
HALF_STUD = 0.004
SECTION_STUDS = [(6, 2), (4, 2), (3, 2), (2, 2), (1, 1)]
SECTION_CENTERS = np.array([(0, (index + 0.5) * SECTION_HEIGHT, 0) for index in range(5)])
SECTION_HALF_SIZES = np.array(
    [(width * HALF_STUD, SECTION_HEIGHT / 2, depth * HALF_STUD) for width, depth in SECTION_STUDS]
)


def compute_tower_distances(points):
    """Return the Chebyshev distance in metres of `points` [N, 3] to the tower; negative inside."""
    return (np.abs(points[:, None] - SECTION_CENTERS) - SECTION_HALF_SIZES).max(-1).min(-1)
