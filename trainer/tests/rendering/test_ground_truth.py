import numpy as np
import pytest

from brickorbit_trainer.rendering.ground_truth import carve_occupancy, sample_visible_points
from tests.support.tower import compute_tower_distances

RESOLUTION = 48
VOXEL_SIZE = 1.1 * 0.144 / RESOLUTION


@pytest.fixture(scope="module")
def voxel_distances():
    indices = np.indices((RESOLUTION,) * 3).reshape(3, -1).T
    centers = (indices + 0.5 - RESOLUTION / 2) * VOXEL_SIZE + (0, 0.072, 0)
    return compute_tower_distances(centers).reshape((RESOLUTION,) * 3)


def test_centers_the_build_on_the_table_in_meters(tower_scene):
    expected = [[-0.024, 0, -0.008], [0.024, 0.144, 0.008]]

    np.testing.assert_allclose(tower_scene.geometry.bounds[0], expected, atol=1e-6)


def test_fills_the_interior_of_the_build(tower_scene, voxel_distances):
    occupancy = carve_occupancy(tower_scene, 0, RESOLUTION, margin=1.1).numpy()

    assert occupancy[voxel_distances < 0].all()


def test_carves_the_space_around_the_build(tower_scene, voxel_distances):
    occupancy = carve_occupancy(tower_scene, 0, RESOLUTION, margin=1.1).numpy()

    assert not occupancy[voxel_distances > VOXEL_SIZE].any()


def test_samples_points_on_the_surface(tower_scene):
    points = sample_visible_points(tower_scene, 0, point_count=200)

    np.testing.assert_allclose(compute_tower_distances(points), np.zeros(200), atol=1e-6)


def test_samples_no_points_on_the_underside_or_between_bricks(tower_scene):
    x, y, z = np.abs(sample_visible_points(tower_scene, 0, point_count=500)).T

    assert not ((x < 0.007) & (z < 0.007) & (y < 0.11)).any()
