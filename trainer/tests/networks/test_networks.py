import pytest
import torch

from brickorbit_trainer.networks.shape_network import ShapeNetwork
from brickorbit_trainer.networks.view_network import ViewNetwork


def create_shape_inputs(view_count):
    projection = torch.tensor([[2.0, 0, 0, 0], [0, -2, 0, 0], [0, 0, -1, 3]])
    projections = projection + 0.3 * torch.randn(1, view_count, 3, 4)
    return torch.rand(1, view_count, 9, 8, 8), projections


def test_view_network_returns_a_full_size_mask_and_half_size_geometry():
    outputs = ViewNetwork(crop_size=32)(torch.rand(2, 3, 32, 32))

    assert [output.shape for output in outputs] == [(2, 1, 32, 32), (2, 5, 16, 16), (2, 19)]


def test_view_network_rejects_a_crop_size_that_is_not_a_multiple_of_16():
    with pytest.raises(ValueError, match="crop_size 40 must be a multiple of 16"):
        ViewNetwork(crop_size=40)


def test_shape_network_ignores_the_order_of_views():
    network = ShapeNetwork(grid_size=16)
    maps, projections = create_shape_inputs(view_count=2)

    actual = network(maps.flip(1), projections.flip(1), torch.ones(1, 2))

    torch.testing.assert_close(actual, network(maps, projections, torch.ones(1, 2)))


def test_shape_network_ignores_a_view_of_weight_zero():
    network = ShapeNetwork(grid_size=16)
    maps, projections = create_shape_inputs(view_count=3)

    actual = network(maps, projections, torch.tensor([[1.0, 1, 0]]))

    expected = network(maps[:, :2], projections[:, :2], torch.ones(1, 2))
    torch.testing.assert_close(actual, expected, atol=1e-3, rtol=0)
