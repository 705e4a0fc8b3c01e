"""Muon for the hidden matrices and convolution kernels, and Adam for all other parameters.

torch.optim.Muon accepts only 2D parameters and updates them one at a time. Here, matrices of one
shape are updated as a batch, and all state, including the learning rate, is in device tensors, so
that a step can be captured in a CUDA graph.
"""

from collections import defaultdict
from collections.abc import Sequence

import torch
from torch import Tensor, nn

MOMENTUM = 0.95
ADAM_BETAS = (0.9, 0.99)
ADAM_EPSILON = 1e-9
MAX_GRADIENT_NORM = 1
MAX_ADAM_MATRIX_SIZE = 1024
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)  # Jordan et al. 2024
NEWTON_SCHULZ_ITERATION_COUNT = 5
# Muon's updates are scaled to the typical RMS of Adam's, so that both share one learning rate.
ADAM_UPDATE_RMS = 0.2


def orthogonalize_matrices(matrices: Tensor) -> Tensor:
    """Move the singular values of `matrices` [count, rows, columns] close to 1."""
    is_tall = matrices.shape[1] > matrices.shape[2]
    result = matrices.mT if is_tall else matrices
    result = result / (result.norm(dim=(1, 2), keepdim=True) + 1e-12)
    result = result.bfloat16() if result.is_cuda else result
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    for _ in range(NEWTON_SCHULZ_ITERATION_COUNT):
        gram = result @ result.mT
        polynomial = torch.baddbmm(gram, gram, gram, beta=cubic, alpha=quintic)
        result = torch.baddbmm(result, polynomial, result, beta=linear)
    return (result.mT if is_tall else result).float()


def get_matrix_view(tensor: Tensor) -> Tensor:
    """Return a 2D view of a linear weight or of a channels-last convolution weight."""
    return tensor.detach().movedim(1, -1).view(len(tensor), -1)


def is_hidden_matrix(name: str, parameter: Tensor) -> bool:
    """Return whether Muon updates `parameter`. An output layer must have "head" in its `name`."""
    return parameter.ndim >= 2 and "head" not in name and parameter.numel() > MAX_ADAM_MATRIX_SIZE


def allocate_gradients(parameters: Sequence[Tensor]) -> tuple[Tensor, list[Tensor]]:
    """Return one flat buffer, which few kernels can clip, and a view of it for each parameter."""
    sizes = [parameter.numel() for parameter in parameters]
    flat_gradient = parameters[0].new_zeros(sum(sizes))
    gradients = [
        segment.as_strided(parameter.shape, parameter.stride())
        for segment, parameter in zip(flat_gradient.split(sizes), parameters, strict=True)
    ]
    return flat_gradient, gradients


class MuonGroup:
    """Parameters with the same matrix shape, each paired with its gradient."""

    def __init__(self, pairs: Sequence[tuple[Tensor, Tensor]]) -> None:
        self._weights = [get_matrix_view(weight) for weight, _ in pairs]
        self._gradients = [get_matrix_view(gradient) for _, gradient in pairs]
        self._velocity = torch.zeros_like(torch.stack(self._weights))
        self._update_scale = ADAM_UPDATE_RMS * max(self._weights[0].shape) ** 0.5

    def update_weights(self, learning_rate: Tensor, weight_decay: float) -> None:
        gradients = torch.stack(self._gradients)
        self._velocity.lerp_(gradients, 1 - MOMENTUM)
        nesterov_directions = gradients.lerp_(self._velocity, MOMENTUM)
        updates = orthogonalize_matrices(nesterov_directions) * self._update_scale
        updates = (torch.stack(self._weights) * weight_decay + updates) * learning_rate
        torch._foreach_sub_(self._weights, updates.contiguous().unbind())


class AdamGroup:
    """Parameters without weight decay, each paired with its gradient."""

    def __init__(self, pairs: Sequence[tuple[Tensor, Tensor]]) -> None:
        self._weights = [weight.detach() for weight, _ in pairs]
        self._gradients = [gradient for _, gradient in pairs]
        self._first_moments = [torch.zeros_like(weight) for weight in self._weights]
        self._second_moments = [torch.zeros_like(weight) for weight in self._weights]
        self._step_count = self._weights[0].new_zeros(())

    def update_weights(self, learning_rate: Tensor) -> None:
        first_beta, second_beta = ADAM_BETAS
        self._step_count += 1
        squared_gradients = torch._foreach_mul(self._gradients, self._gradients)
        torch._foreach_lerp_(self._first_moments, self._gradients, 1 - first_beta)
        torch._foreach_lerp_(self._second_moments, squared_gradients, 1 - second_beta)
        denominators = torch._foreach_add(torch._foreach_sqrt(self._second_moments), ADAM_EPSILON)
        updates = torch._foreach_div(self._first_moments, denominators)
        first_correction = 1 - first_beta**self._step_count
        second_correction = 1 - second_beta**self._step_count
        torch._foreach_mul_(updates, learning_rate * second_correction.sqrt() / first_correction)
        torch._foreach_sub_(self._weights, updates)


class MuonOptimizer:
    """The convolutions of `network` must be in a channels-last memory format."""

    def __init__(self, network: nn.Module, weight_decay: float) -> None:
        self._weight_decay = weight_decay
        self._parameters = list(network.parameters())
        self._flat_gradient, self._gradients = allocate_gradients(self._parameters)
        self._learning_rate = self._flat_gradient.new_zeros(())

        adam_pairs = []
        muon_pairs_by_shape = defaultdict(list)
        for (name, weight), gradient in zip(
            network.named_parameters(), self._gradients, strict=True
        ):
            if is_hidden_matrix(name, weight):
                muon_pairs_by_shape[get_matrix_view(weight).shape].append((weight, gradient))
            else:
                adam_pairs.append((weight, gradient))
        self._muon_groups = [MuonGroup(pairs) for pairs in muon_pairs_by_shape.values()]
        self._adam_group = AdamGroup(adam_pairs)

    def set_learning_rate(self, learning_rate: float) -> None:
        self._learning_rate.fill_(learning_rate)

    def minimize_loss(self, loss: Tensor) -> None:
        """Take one step. Gradient elements that are not finite count as 0."""
        torch._foreach_copy_(self._gradients, torch.autograd.grad(loss, self._parameters))
        self._flat_gradient.nan_to_num_(nan=0, posinf=0, neginf=0)
        norm = self._flat_gradient.norm()
        self._flat_gradient.mul_((MAX_GRADIENT_NORM / (norm + 1e-6)).clamp(max=1))
        for group in self._muon_groups:
            group.update_weights(self._learning_rate, self._weight_decay)
        self._adam_group.update_weights(self._learning_rate)
