"""Symmetric iterative closest point (ICP) alignment over yaw, uniform scale and translation.

The objective is the Chamfer distance in the fixed frame of the ground truth. Shrinking the model
increases the truth-to-model term, so the scale cannot collapse.
"""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from scipy.spatial import KDTree

from brickorbit_trainer.spatial import create_yaw_rotation

MAX_YAW = np.radians(60)
RELAXATION_FACTOR = 1.8  # over-relaxes each step; ICP converges for values below 2
MIN_WEIGHTED_DISTANCE = 0.03  # in RMS radii; caps the 1 / distance weights


class IcpStage(NamedTuple):
    candidate_count: int
    point_count: int
    iteration_count: int


ICP_STAGES = (
    IcpStage(candidate_count=13, point_count=300, iteration_count=6),
    IcpStage(candidate_count=3, point_count=1000, iteration_count=10),
    IcpStage(candidate_count=1, point_count=8000, iteration_count=14),
)


@dataclass(frozen=True)
class Alignment:
    yaw: float  # radians
    scale: float
    translation: np.ndarray  # [3]

    def transform_points(self, points: np.ndarray) -> np.ndarray:
        return points @ (self.scale * create_yaw_rotation(self.yaw).T) + self.translation

    def inverse_transform_points(self, points: np.ndarray) -> np.ndarray:
        return (points - self.translation) @ (create_yaw_rotation(self.yaw) / self.scale)


class Candidate(NamedTuple):
    alignment: Alignment
    chamfer_distance: float


def create_tree(points: np.ndarray) -> KDTree:
    """Return a sliding-midpoint tree, which is faster for queries far from the surface."""
    return KDTree(points, leafsize=32, balanced_tree=False, compact_nodes=False)


def clamp_yaw(yaw: float) -> float:
    return float(np.clip(yaw, -MAX_YAW, MAX_YAW))


def fit_alignment(source: np.ndarray, target: np.ndarray, weights: np.ndarray) -> Alignment:
    """Return the weighted least-squares alignment of `source` [N, 3] to `target` [N, 3]."""
    weights = weights / weights.sum()
    source_center, target_center = weights @ source, weights @ target
    source, target = source - source_center, target - target_center
    covariance = (target.T * weights) @ source
    sine, cosine = covariance[0, 2] - covariance[2, 0], covariance[0, 0] + covariance[2, 2]
    yaw = clamp_yaw(np.arctan2(sine, cosine))
    rotation = create_yaw_rotation(yaw)
    scale = float((covariance * rotation).sum() / (weights @ source**2).sum())
    return Alignment(yaw, scale, target_center - scale * rotation @ source_center)


def extrapolate_step(start: Alignment, end: Alignment) -> Alignment:
    return Alignment(
        yaw=clamp_yaw(start.yaw + RELAXATION_FACTOR * (end.yaw - start.yaw)),
        scale=start.scale * (end.scale / start.scale) ** RELAXATION_FACTOR,
        translation=start.translation + RELAXATION_FACTOR * (end.translation - start.translation),
    )


def refine_alignment(
    alignment: Alignment, model: KDTree, truth: KDTree, stage: IcpStage
) -> Candidate:
    """Return the iterate with the lowest Chamfer distance."""
    model_subset, truth_subset = model.data[: stage.point_count], truth.data[: stage.point_count]
    iterates = []
    for _ in range(stage.iteration_count):
        model_in_truth_frame = alignment.transform_points(model_subset)
        truth_in_model_frame = alignment.inverse_transform_points(truth_subset)
        model_distances, truth_indices = truth.query(model_in_truth_frame)
        truth_distances, model_indices = model.query(truth_in_model_frame)
        distances = np.hstack([model_distances, truth_distances * alignment.scale])
        iterates.append(Candidate(alignment, float(distances.mean())))
        fitted = fit_alignment(
            source=np.concatenate([model_subset, model.data[model_indices]]),
            target=np.concatenate([truth.data[truth_indices], truth_subset]),
            weights=1 / np.maximum(distances, MIN_WEIGHTED_DISTANCE),
        )
        alignment = extrapolate_step(alignment, fitted)
    return min(iterates, key=lambda iterate: iterate.chamfer_distance)


def search_alignment(model_points: np.ndarray, truth_points: np.ndarray) -> Alignment:
    """Run ICP from several yaws, coarse to fine, on normalised points."""
    rng = np.random.RandomState(0)  # shuffling makes every prefix a uniform subset
    model = create_tree(rng.permutation(model_points))
    truth = create_tree(rng.permutation(truth_points))
    initial_yaws = np.linspace(-MAX_YAW, MAX_YAW, ICP_STAGES[0].candidate_count)
    alignments = [Alignment(float(yaw), 1.0, np.zeros(3)) for yaw in initial_yaws]
    for stage in ICP_STAGES:
        candidates = [
            refine_alignment(alignment, model, truth, stage)
            for alignment in alignments[: stage.candidate_count]
        ]
        candidates.sort(key=lambda candidate: candidate.chamfer_distance)
        alignments = [candidate.alignment for candidate in candidates]
    return alignments[0]


def compute_normalized_frame(points: np.ndarray, yaw: float) -> Alignment:
    """Return the frame, rotated by `yaw`, in which `points` have zero mean and unit RMS radius."""
    return Alignment(yaw, float(np.sqrt(points.var(0).sum())), points.mean(0))


def align_points(
    model_points: np.ndarray, truth_points: np.ndarray, front_azimuth: float
) -> Alignment:
    """Return the model-to-truth alignment whose yaw is within MAX_YAW of `front_azimuth`."""
    model_frame = compute_normalized_frame(model_points, 0.0)
    truth_frame = compute_normalized_frame(truth_points, front_azimuth)
    normalized = search_alignment(
        model_frame.inverse_transform_points(model_points),
        truth_frame.inverse_transform_points(truth_points),
    )
    model_origin = model_frame.inverse_transform_points(np.zeros(3))
    return Alignment(
        yaw=front_azimuth + normalized.yaw,
        scale=normalized.scale * truth_frame.scale / model_frame.scale,
        translation=truth_frame.transform_points(normalized.transform_points(model_origin)),
    )
