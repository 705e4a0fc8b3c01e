import numpy as np
import pytest
import torch
import torch.nn.functional as F

from brickorbit_trainer.networks.view_network import CAMERA_FIELDS, ViewOutputs
from brickorbit_trainer.training.augmentation.augmenter import Augmenter
from brickorbit_trainer.training.crops import compute_camera_targets, create_crops
from brickorbit_trainer.training.view_loss import compute_view_loss
from tests.support.tower import compute_tower_distances

CROP_SIZE = 64


def create_test_crops(views, is_wide=False, jitter=1):
    return create_crops(views, torch.full((len(views.color),), is_wide), CROP_SIZE, jitter)


def unproject_depth_targets(crops):
    indices, _, rows, columns = crops.depth_mask.nonzero(as_tuple=True)
    tangent = crops.tangent[indices]
    z = crops.distance[indices] * (crops.relative_depth[indices, 0, rows, columns] * tangent).exp()
    coordinates = (torch.stack([columns, rows], 1) + 0.5) / (CROP_SIZE / 4) - 1
    points = F.pad(coordinates * tangent[:, None], (0, 1), value=1) * z[:, None]
    world_to_crop = crops.world_to_crop[indices]
    return torch.einsum("ni,nij->nj", points - world_to_crop[:, :, 3], world_to_crop[:, :, :3])


def create_exact_outputs(crops):
    log_error = torch.zeros_like(crops.relative_depth)
    return ViewOutputs(
        mask_logit=(crops.rgba[:, 3:] - 0.5) * 100,
        geometry=torch.cat([crops.relative_depth, log_error, crops.normal], 1),
        camera=F.pad(crops.camera, (0, len(CAMERA_FIELDS))),
    )


def test_creates_depth_targets_that_unproject_onto_the_build(tower_views):
    points = unproject_depth_targets(create_test_crops(tower_views))

    assert np.quantile(np.abs(compute_tower_distances(points.numpy())), 0.9) < 0.0015


def test_mirrors_some_of_the_crops(tower_views):
    determinants = create_test_crops(tower_views).world_to_crop[:, :, :3].det()

    assert set(determinants.round().tolist()) == {-1, 1}


def test_frames_the_build_with_a_margin_of_10_percent_without_jitter(tower_views):
    mask = create_test_crops(tower_views, jitter=0).rgba[:, 3] > 0.4

    spans = torch.maximum(mask.any(1).sum(1), mask.any(2).sum(1)) / CROP_SIZE
    assert spans.median().item() == pytest.approx(1 / 1.1, abs=0.03)


def test_computes_the_camera_targets_of_a_level_front_view():
    world_to_crop = torch.tensor([[[1, 0, 0, 0], [0, -1, 0, 0.05], [0, 0, -1, 0.5]]])
    bounds = torch.tensor([[[-0.1, 0, -0.1], [0.1, 0.2, 0.1]]])

    [targets] = compute_camera_targets(
        world_to_crop, tangent=torch.tensor([0.25]), distance=torch.tensor([0.4]), bounds=bounds
    )

    assert {name: targets[columns].tolist() for name, columns in CAMERA_FIELDS.items()} == {
        "up": [0, -1, 0],
        "yaw": [1, 0],
        "log_tangent": pytest.approx([np.log(0.25) + 1]),
        "center": pytest.approx([0, -0.5, 1]),
        "log_size": pytest.approx([np.log(2)]),
        "height": pytest.approx([0.5]),
        "log_metric": pytest.approx([0], abs=1e-6),
    }


def test_keeps_augmented_images_within_0_and_1(tower_views, asset_directory):
    augmenter = Augmenter(asset_directory, torch.device("cpu"))

    image, _ = augmenter.augment_crops(create_test_crops(tower_views))

    assert 0 <= image.min() < image.max() <= 1


def test_removes_the_area_under_letterbox_bars_from_the_mask(tower_views, asset_directory):
    crops = create_test_crops(tower_views, is_wide=True)
    crops.rgba[:, 3] = 1

    image, mask = Augmenter(asset_directory, torch.device("cpu")).augment_crops(crops)

    is_padding = (image == 0.5).all(1, keepdim=True)
    assert is_padding.any()
    assert torch.equal(mask == 0, is_padding)


def test_reports_no_error_for_exact_outputs(tower_views):
    crops = create_test_crops(tower_views)

    _, metrics = compute_view_loss(create_exact_outputs(crops), crops.rgba[:, 3:], crops)

    assert metrics.pop("iou") == 1
    assert max(metrics.values()) < 0.002


def test_applies_no_geometry_or_camera_loss_to_wide_crops(tower_views):
    crops = create_test_crops(tower_views, is_wide=True)
    exact = create_exact_outputs(crops)
    incorrect = exact._replace(geometry=-exact.geometry, camera=-exact.camera)

    loss, _ = compute_view_loss(incorrect, crops.rgba[:, 3:], crops)

    assert loss == compute_view_loss(exact, crops.rgba[:, 3:], crops)[0]
