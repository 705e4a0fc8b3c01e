"""Scores one model: read, sample, align, measure and render."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from pathlib import Path
from statistics import fmean

import numpy as np

from brickorbit_trainer.benchmark.case_files import NOVEL_VIEW_NAMES, CaseTruth
from brickorbit_trainer.scoring.alignment import align_points, create_tree
from brickorbit_trainer.scoring.glb_reader import read_glb
from brickorbit_trainer.scoring.mesh import InvalidModelError
from brickorbit_trainer.scoring.metrics import (
    PointDistances,
    compute_color_psnr,
    compute_silhouette_iou,
)
from brickorbit_trainer.scoring.surface_sampling import sample_visible_surface
from brickorbit_trainer.scoring.unlit_renderer import render_unlit

MODEL_POINT_COUNT = 20_000


@dataclass(frozen=True)
class Score:
    """The metrics that README.md defines. The defaults are the score of an invalid model."""

    f_score_2_percent: float = 0.0
    f_score_1_percent: float = 0.0
    precision_2_percent: float = 0.0
    recall_2_percent: float = 0.0
    chamfer_percent: float | None = None
    size_error_percent: float | None = None
    silhouette_iou: float = 0.0
    color_psnr: float = 0.0
    triangle_count: int | None = None
    file_bytes: int | None = None


@dataclass(frozen=True)
class Evaluation:
    truth: CaseTruth
    score: Score
    model_images: Sequence[np.ndarray]  # the aligned model in the novel views
    error: str | None = None


def measure_distances(model_points: np.ndarray, truth: CaseTruth) -> PointDistances:
    """Return distances as fractions of the diagonal of the truth's bounding box."""
    diagonal = np.linalg.norm(truth.bounds[1] - truth.bounds[0])
    model_to_truth, _ = create_tree(truth.points).query(model_points)
    truth_to_model, _ = create_tree(model_points).query(truth.points)
    return PointDistances(np.divide(model_to_truth, diagonal), np.divide(truth_to_model, diagonal))


def measure_model(truth: CaseTruth, model_path: Path) -> Evaluation:
    mesh = read_glb(model_path)
    points = sample_visible_surface(mesh, MODEL_POINT_COUNT)
    alignment = align_points(points, truth.points, truth.cameras["front"].compute_azimuth())
    distances = measure_distances(alignment.transform_points(points), truth)
    aligned_mesh = replace(mesh, positions=alignment.transform_points(mesh.positions))
    images = [render_unlit(aligned_mesh, truth.cameras[name]) for name in NOVEL_VIEW_NAMES]
    score = Score(
        f_score_2_percent=distances.compute_f_score(0.02),
        f_score_1_percent=distances.compute_f_score(0.01),
        precision_2_percent=distances.compute_precision(0.02),
        recall_2_percent=distances.compute_recall(0.02),
        chamfer_percent=100 * distances.compute_chamfer_distance(),
        size_error_percent=100 * abs(1 / alignment.scale - 1),
        silhouette_iou=fmean(map(compute_silhouette_iou, images, truth.novel_images)),
        color_psnr=fmean(map(compute_color_psnr, images, truth.novel_images)),
        triangle_count=len(mesh.triangles),
        file_bytes=model_path.stat().st_size,
    )
    return Evaluation(truth, score, images)


def evaluate_model(truth: CaseTruth, model_path: Path) -> Evaluation:
    """Score a GLB file. A missing or invalid one gets the default Score and an `error`."""
    try:
        return measure_model(truth, model_path)
    except InvalidModelError as error:
        empty_images = [np.zeros_like(image) for image in truth.novel_images]
        return Evaluation(truth, Score(), empty_images, str(error))
