import torch
import torch.nn.functional as F

from brickorbit_trainer.networks.layers import create_pixel_axis
from brickorbit_trainer.networks.voxel_features import transform_voxels
from brickorbit_trainer.training.crops import create_crops
from brickorbit_trainer.training.shape_cameras import compute_projections, transform_cameras_to_grid
from brickorbit_trainer.training.shape_grids import (
    resample_occupancy,
    sample_grids,
    sample_lattice_symmetries,
)
from brickorbit_trainer.training.shape_task import compute_voxel_weights, sample_view_weights


def sample_masks_at_voxels(crops, projections, grid_size):
    projected = transform_voxels(projections.flatten(0, 1), create_pixel_axis(grid_size))
    coordinates = (projected[:, :2] / projected[:, 2:]).flatten(3).permute(0, 2, 3, 1)
    samples = F.grid_sample(crops.rgba[:, 3:], coordinates, align_corners=False)
    return samples.reshape(-1, 4, grid_size, grid_size, grid_size)


def test_projects_the_target_occupancy_into_the_masks(tower_buffer, tower_views):
    crops = create_crops(tower_views, torch.zeros(16, dtype=torch.bool), size=64, jitter=0.3)
    bounds = tower_views.bounds[::4]
    grids = sample_grids(bounds, log_stretch_deviation=0.15)
    packed = tower_buffer.get_packed_occupancy(tower_views.build_index[::4])

    occupancy = resample_occupancy(packed, bounds, grids)

    projections = compute_projections(transform_cameras_to_grid(crops, grids))
    coverage = sample_masks_at_voxels(crops, projections, occupancy.shape[-1]).amin(1)
    assert coverage[occupancy > 0.9].mean() > 0.9


def test_samples_all_8_lattice_symmetries_that_keep_the_up_axis():
    symmetries = sample_lattice_symmetries(torch.empty(200)).int().unique(dim=0)

    assert symmetries[:, 1].tolist() == [[0, 1, 0]] * 8


def test_always_uses_the_front_view():
    assert sample_view_weights(torch.empty(1000))[:, 0].min() == 1


def test_weights_a_thin_part_7_times_as_much_as_empty_space():
    occupancy = torch.zeros(1, 16, 16, 16)
    occupancy[0, 8, :, 8] = 1

    weights = compute_voxel_weights(occupancy)

    assert weights[0, 8, 8, 7:10].tolist() == [1, 7, 1]
