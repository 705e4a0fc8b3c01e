"""Small batched operations.

Products are written element-wise: they then keep full float32 precision when matrix products use
TF32, and the compiler fuses them with their neighbours.
"""

from collections.abc import Sequence

import torch
from torch import Tensor


def add_tensors(terms: Sequence[Tensor]) -> Tensor:
    return sum(terms[1:], start=terms[0])


def multiply_matrices(left: Tensor, right: Tensor) -> Tensor:
    """Return the products [..., I, K] of `left` [..., I, J] and `right` [..., J, K]."""
    return (left[..., None] * right[..., None, :, :]).sum(-2)


def transform_vectors(matrices: Tensor, vectors: Tensor) -> Tensor:
    """Return the products [..., I] of `matrices` [..., I, J] and `vectors` [..., J]."""
    return (matrices * vectors[..., None, :]).sum(-1)


def transform_channels(matrices: Tensor, images: Tensor) -> Tensor:
    """Multiply each pixel of `images` [B, 3, H, W] by its image's matrix [B, 3, 3]."""
    return add_tensors(
        [images[:, index, None] * matrices[:, :, index, None, None] for index in range(3)]
    )


def compute_masked_mean(values: Tensor, weights: Tensor) -> Tensor:
    """Return the weighted mean [B] of `values` [B, C, H, W]; 0 where all `weights` are 0."""
    return (values * weights).sum((1, 2, 3)) / weights.sum((1, 2, 3)).clamp(min=1)


def compute_soft_iou(predicted: Tensor, expected: Tensor, weights: Tensor | float = 1) -> Tensor:
    """Return the batch mean of a differentiable IoU of two 4D tensors of probabilities."""
    intersection = (predicted * expected * weights).sum((1, 2, 3))
    union = ((predicted + expected) * weights).sum((1, 2, 3)) - intersection
    return ((intersection + 1) / (union + 1)).mean()


def create_ray_scales(tangents: Tensor) -> Tensor:
    """Return the factors [..., 3] that map a crop's (u, v, 1) to its ray, for `tangents` [...]."""
    return torch.stack([tangents, tangents, torch.ones_like(tangents)], -1)
