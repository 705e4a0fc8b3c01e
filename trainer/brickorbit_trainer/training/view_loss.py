"""The loss and the metrics of the view network."""

import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.networks.view_network import (
    CAMERA_ERROR_OFFSET,
    CAMERA_FIELDS,
    CAMERA_VALUE_COUNT,
    ViewOutputs,
    split_geometry,
)
from brickorbit_trainer.training.crops import Crops
from brickorbit_trainer.training.task import Metrics
from brickorbit_trainer.training.tensor_math import (
    add_tensors,
    compute_masked_mean,
    compute_soft_iou,
)

MASK_CROSS_ENTROPY_WEIGHT = 3
# These terms apply only to tight crops that show the build.
TERM_WEIGHTS = {
    "depth": 5,
    "depth_gradient": 2,
    "depth_shift": 0.3,
    "depth_uncertainty": 0.05,
    "normal": 1.2,
    "up": 1.5,
    "yaw": 0.4,
    "log_tangent": 0.3,
    "center": 0.6,
    "log_size": 0.4,
    "height": 0.8,
    "log_metric": 0.4,
    "camera_uncertainty": 0.005,
}
REPORTED_TERMS = ("depth", "normal", *CAMERA_FIELDS)
GRADIENT_STEPS_PIXELS = (1, 6)
MIN_DEPTH_PIXEL_COUNT = 20


def compute_length(vectors: Tensor) -> Tensor:
    """Return the Euclidean norm over dimension 1, with a finite gradient at zero."""
    return (vectors.square().sum(1, keepdim=True) + 1e-6).sqrt()


def compute_laplace_loss(error: Tensor, log_expected_error: Tensor) -> Tensor:
    """Return the negative log-likelihood of `error`, which trains only the expected error."""
    return error.detach() * (-log_expected_error).exp() + log_expected_error


def get_pixel_pairs(maps: Tensor, dimension: int, step: int) -> tuple[Tensor, Tensor]:
    """Return two views of `maps` [B, C, H, W] that are `step` pixels apart along `dimension`."""
    length = maps.shape[dimension] - step
    return maps.narrow(dimension, 0, length), maps.narrow(dimension, step, length)


def compute_gradient_error(residual: Tensor, mask: Tensor) -> Tensor:
    """Return [B]: the mean absolute differences of `residual`, summed over axes and steps."""
    errors = []
    for step in GRADIENT_STEPS_PIXELS:
        for dimension in (2, 3):
            first, second = get_pixel_pairs(residual, dimension, step)
            first_mask, second_mask = get_pixel_pairs(mask, dimension, step)
            errors.append(compute_masked_mean((second - first).abs(), first_mask * second_mask))
    return add_tensors(errors)


def compute_geometry_terms(geometry: Tensor, crops: Crops) -> dict[str, Tensor]:
    """Return terms [B]. The server subtracts the mean depth, so its error is a separate term."""
    depth, log_expected_error, normal = split_geometry(geometry)
    mask = crops.depth_mask
    residual = depth - crops.relative_depth
    shift = compute_masked_mean(residual, mask)
    depth_error = (residual - shift.view(-1, 1, 1, 1)).abs()
    uncertainty_loss = compute_laplace_loss(depth_error + 1e-3, log_expected_error)
    return {
        "depth": compute_masked_mean(depth_error, mask),
        "depth_gradient": compute_gradient_error(residual, mask),
        "depth_shift": shift.abs(),
        "depth_uncertainty": compute_masked_mean(uncertainty_loss, mask),
        "normal": compute_masked_mean(compute_length(normal - crops.normal), mask),
    }


def compute_camera_terms(camera: Tensor, expected: Tensor) -> dict[str, Tensor]:
    """Return terms [B]: the error of each field, and the loss of all expected errors."""
    errors = {
        name: compute_length(camera[:, columns] - expected[:, columns])[:, 0]
        for name, columns in CAMERA_FIELDS.items()
    }
    log_expected_errors = camera[:, CAMERA_VALUE_COUNT:] - CAMERA_ERROR_OFFSET
    uncertainty_losses = [
        compute_laplace_loss(error, log_expected_errors[:, index])
        for index, error in enumerate(errors.values())
    ]
    return {**errors, "camera_uncertainty": add_tensors(uncertainty_losses)}


def compute_mask_loss(mask_logit: Tensor, mask: Tensor) -> Tensor:
    """Return a scalar for `mask_logit` and the true `mask` in 0..1, both [B, 1, S, S]."""
    cross_entropy = F.binary_cross_entropy_with_logits(mask_logit, mask)
    soft_iou = compute_soft_iou(mask_logit.sigmoid(), mask)
    return MASK_CROSS_ENTROPY_WEIGHT * cross_entropy + 1 - soft_iou


def compute_mask_iou(mask_logit: Tensor, mask: Tensor) -> Tensor:
    """Return the batch mean of the IoU of two thresholded masks [B, 1, S, S]."""
    predicted, expected = mask_logit > 0, mask > 0.5
    union = (predicted | expected).sum((1, 2, 3)).clamp(min=1)
    return ((predicted & expected).sum((1, 2, 3)) / union).mean()


def compute_view_loss(outputs: ViewOutputs, mask: Tensor, crops: Crops) -> tuple[Tensor, Metrics]:
    """`mask` [B, 1, S, S] is the part of the build that is visible after augmentation."""
    shows_build = crops.depth_mask.sum((1, 2, 3)) > MIN_DEPTH_PIXEL_COUNT
    crop_weights = (shows_build & ~crops.is_wide).float()
    crop_weights = crop_weights / crop_weights.sum().clamp(min=1)
    terms = {
        **compute_geometry_terms(outputs.geometry, crops),
        **compute_camera_terms(outputs.camera, crops.camera),
    }
    means = {name: (values * crop_weights).sum() for name, values in terms.items()}
    weighted_terms = [weight * means[name] for name, weight in TERM_WEIGHTS.items()]
    loss = compute_mask_loss(outputs.mask_logit, mask) + add_tensors(weighted_terms)
    errors = {name: means[name].detach() for name in REPORTED_TERMS}
    return loss, {"iou": compute_mask_iou(outputs.mask_logit, mask), **errors}
