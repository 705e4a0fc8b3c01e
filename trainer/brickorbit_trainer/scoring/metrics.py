"""Point set and image metrics. Images are uint8 RGBA."""

from typing import NamedTuple

import numpy as np

MIN_SILHOUETTE_ALPHA = 128
MAX_PSNR_DECIBELS = 60.0


class PointDistances(NamedTuple):
    """The distance from each point to the nearest point of the other set."""

    model_to_truth: np.ndarray
    truth_to_model: np.ndarray

    def compute_precision(self, threshold: float) -> float:
        return float((self.model_to_truth < threshold).mean())

    def compute_recall(self, threshold: float) -> float:
        return float((self.truth_to_model < threshold).mean())

    def compute_f_score(self, threshold: float) -> float:
        precision, recall = self.compute_precision(threshold), self.compute_recall(threshold)
        return 2 * precision * recall / (precision + recall) if precision + recall else 0.0

    def compute_chamfer_distance(self) -> float:
        return float(self.model_to_truth.mean() + self.truth_to_model.mean()) / 2


def get_silhouette(image: np.ndarray) -> np.ndarray:
    return image[..., 3] >= MIN_SILHOUETTE_ALPHA


def compute_silhouette_iou(model_image: np.ndarray, truth_image: np.ndarray) -> float:
    model, truth = get_silhouette(model_image), get_silhouette(truth_image)
    return float((model & truth).sum() / max((model | truth).sum(), 1))


def compute_color_psnr(model_image: np.ndarray, truth_image: np.ndarray) -> float:
    """Return the sRGB PSNR in dB over the pixels in both silhouettes, or 0 if there are none."""
    is_shared = get_silhouette(model_image) & get_silhouette(truth_image)
    if not is_shared.any():
        return 0.0
    errors = model_image[is_shared, :3] / 255 - truth_image[is_shared, :3] / 255
    return float(-10 * np.log10(max((errors**2).mean(), 10 ** (-MAX_PSNR_DECIBELS / 10))))
