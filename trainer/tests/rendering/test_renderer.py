import numpy as np
import pytest
import torch

from brickorbit_trainer.capture import ImageSize
from brickorbit_trainer.rendering.camera_response import sample_camera_response
from brickorbit_trainer.rendering.framing import compute_intrinsics, compute_world_to_camera
from brickorbit_trainer.rendering.renderer import RenderSettings, render_views
from brickorbit_trainer.rendering.sampling.views import SceneConditions, sample_views
from tests.support.tower import compute_tower_distances

SIZE = ImageSize(40, 32)


def create_views(scene, scene_count):
    rng = np.random.default_rng(0)
    conditions = SceneConditions(
        build_indices=np.zeros(scene_count, int),
        front_azimuths=rng.uniform(0, 360, scene_count),
        is_guided=rng.random(scene_count) < 0.5,
        is_cluttered=np.ones(scene_count, bool),
        recolor_probability=0,
    )
    return sample_views(rng, scene, conditions, SIZE)


def render_images(scene, views, samples_per_pixel=4, max_bounces=2):
    response = sample_camera_response(np.random.default_rng(0), views)
    return render_views(
        scene, views, response, RenderSettings(SIZE, samples_per_pixel, max_bounces)
    )


def unproject_build_pixels(views, depth):
    scenes, view_indices, rows, columns = np.nonzero(depth.numpy())
    pixels = np.column_stack([columns + 0.5, rows + 0.5, np.ones(len(rows))])
    rays = np.matvec(np.linalg.inv(compute_intrinsics(views, SIZE))[scenes, view_indices], pixels)
    world_to_camera = compute_world_to_camera(views)[scenes, view_indices]
    camera_points = rays * depth[depth > 0].numpy()[:, None]
    return np.vecmat(camera_points - world_to_camera[:, :, 3], world_to_camera[:, :, :3])


def test_renders_the_same_image_for_the_same_seed(tower_scene):
    first, second = (render_images(tower_scene, create_views(tower_scene, 1)) for _ in range(2))

    assert torch.equal(first.image, second.image)


def test_renders_the_build_in_its_ldraw_color(tower_scene):
    rendered = render_images(tower_scene, create_views(tower_scene, 4))

    red, green, blue = rendered.image[rendered.mask == 255].float().mean(0)
    assert red > 2 * max(green, blue)


def test_defines_depth_exactly_where_the_build_covers_half_a_pixel(tower_scene):
    rendered = render_images(tower_scene, create_views(tower_scene, 2))

    assert torch.equal(rendered.depth > 0, rendered.mask >= 128)


def test_renders_depth_that_unprojects_onto_the_surface(tower_scene):
    views = create_views(tower_scene, 4)

    points = unproject_build_pixels(views, render_images(tower_scene, views).depth)

    # The rest are silhouette pixels whose centre misses the build.
    assert np.quantile(np.abs(compute_tower_distances(points)), 0.8) < 0.0002


def test_renders_normals_that_point_away_from_the_surface(tower_scene):
    views = create_views(tower_scene, 4)

    rendered = render_images(tower_scene, views)

    normals = rendered.normal[rendered.depth > 0].numpy() / 127
    offset_points = unproject_build_pixels(views, rendered.depth) + 0.002 * normals
    assert np.median(compute_tower_distances(offset_points)) == pytest.approx(0.002, abs=1e-4)


def test_keeps_the_whole_build_in_frame(tower_scene):
    views = create_views(tower_scene, 500)

    points = np.insert(tower_scene.geometry.support_points[0], 3, 1, axis=1)
    projected = compute_intrinsics(views, SIZE) @ compute_world_to_camera(views) @ points.T
    coordinates = (projected[..., :2, :] / projected[..., 2:, :]).mT / SIZE
    assert 0 < coordinates.min() < coordinates.max() < 1


def test_never_covers_the_build_with_a_prop(tower_scene):
    views = create_views(tower_scene, 60)
    views_without_props = views.copy()
    views_without_props["prop_count"] = 0

    actual = render_images(tower_scene, views, samples_per_pixel=1, max_bounces=0)

    expected = render_images(tower_scene, views_without_props, samples_per_pixel=1, max_bounces=0)
    assert torch.equal(actual.mask, expected.mask)


def test_rejects_a_size_that_is_not_a_multiple_of_the_tile():
    with pytest.raises(ValueError, match=r"size \(30, 32\) must be a multiple of \(8, 4\)"):
        RenderSettings(ImageSize(30, 32), samples_per_pixel=1, max_bounces=0)
