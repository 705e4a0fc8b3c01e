import pytest
import torch
import torch.nn.functional as F
from torch import nn

from brickorbit_trainer.training.optimizer import MuonOptimizer, orthogonalize_matrices
from brickorbit_trainer.training.stage import compute_learning_rate_factor


def create_convolution():
    return nn.Conv2d(16, 16, kernel_size=3).to(memory_format=torch.channels_last)


def create_optimizer(network):
    optimizer = MuonOptimizer(network, weight_decay=0)
    optimizer.set_learning_rate(0.01)
    return optimizer


@pytest.mark.parametrize("shape", [(2, 8, 32), (2, 32, 8)])
def test_moves_singular_values_close_to_1(shape):
    singular_values = torch.linalg.svdvals(orthogonalize_matrices(100 * torch.randn(shape)))

    assert 0.6 < singular_values.min() < singular_values.max() < 1.3


def test_fits_a_convolution_to_another():
    network, inputs = create_convolution(), torch.randn(8, 16, 8, 8)
    expected = create_convolution()(inputs).detach()
    optimizer = create_optimizer(network)

    for learning_rate in torch.linspace(0.02, 0, 100).tolist():
        optimizer.set_learning_rate(learning_rate)
        optimizer.minimize_loss(F.mse_loss(network(inputs), expected))

    assert F.mse_loss(network(inputs), expected) < 0.01


def test_keeps_the_weights_when_the_gradient_is_not_finite():
    network = create_convolution()
    expected = network.weight.clone()

    create_optimizer(network).minimize_loss(network(torch.ones(1, 16, 3, 3)).sum() * torch.nan)

    assert torch.equal(network.weight, expected)


@pytest.mark.parametrize(
    ("step", "elapsed_fraction", "expected"),
    [(15, 0, 0.1), (150, 0.3, 1), (1000, 0.65, 0.5), (2000, 1.1, 0.01)],
)
def test_schedules_a_warmup_and_a_linear_decay(step, elapsed_fraction, expected):
    assert compute_learning_rate_factor(step, elapsed_fraction) == pytest.approx(expected)
