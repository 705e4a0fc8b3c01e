"""Text and JSON output of scores."""

import json
from collections.abc import Collection, Mapping, Sequence
from dataclasses import asdict
from statistics import fmean
from typing import NamedTuple

from brickorbit_trainer.scoring.evaluation import Evaluation

type MetricValues = Mapping[str, float | None]


class Column(NamedTuple):
    heading: str
    decimal_count: int


LABEL_HEADINGS = ("Case", "Capture")
METRIC_COLUMNS = {
    "f_score_2_percent": Column("F@2%", 3),
    "f_score_1_percent": Column("F@1%", 3),
    "precision_2_percent": Column("P@2%", 3),
    "recall_2_percent": Column("R@2%", 3),
    "chamfer_percent": Column("Chamfer%", 2),
    "size_error_percent": Column("Size%", 1),
    "silhouette_iou": Column("IoU", 3),
    "color_psnr": Column("PSNR", 2),
    "triangle_count": Column("Triangles", 0),
    "file_bytes": Column("Bytes", 0),
}


def compute_means(evaluations: Collection[Evaluation]) -> MetricValues:
    """Return the mean of each metric over the evaluations in which it is defined."""
    scores = [asdict(evaluation.score) for evaluation in evaluations]
    means = {}
    for name in METRIC_COLUMNS:
        values = [score[name] for score in scores if score[name] is not None]
        means[name] = fmean(values) if values else None
    return means


def format_summary(evaluations: Collection[Evaluation]) -> str:
    """Return the counts and the means as one line of JSON."""
    failure_count = sum(evaluation.error is not None for evaluation in evaluations)
    means = {
        name: None if mean is None else round(mean, 4)
        for name, mean in compute_means(evaluations).items()
    }
    return json.dumps({"case_count": len(evaluations), "failure_count": failure_count, **means})


def format_cells(values: MetricValues) -> list[str]:
    return [
        "-" if values[name] is None else f"{values[name]:.{column.decimal_count}f}"
        for name, column in METRIC_COLUMNS.items()
    ]


def align_columns(rows: Sequence[Sequence[str]]) -> list[str]:
    widths = [max(map(len, column)) for column in zip(*rows, strict=True)]
    alignments = "<" * len(LABEL_HEADINGS) + ">" * len(METRIC_COLUMNS)
    formats = [f"{alignment}{width}" for alignment, width in zip(alignments, widths, strict=True)]
    return ["  ".join(map(format, row, formats)) for row in rows]


def format_table(evaluations: Mapping[str, Evaluation]) -> str:
    """Return a row per case name, the means per capture style and overall, and all errors."""
    rows = [[*LABEL_HEADINGS, *(column.heading for column in METRIC_COLUMNS.values())]]
    for name, evaluation in evaluations.items():
        rows.append([name, evaluation.truth.capture, *format_cells(asdict(evaluation.score))])
    for capture in sorted({evaluation.truth.capture for evaluation in evaluations.values()}):
        subset = [item for item in evaluations.values() if item.truth.capture == capture]
        rows.append(["mean", capture, *format_cells(compute_means(subset))])
    rows.append(["mean", "all", *format_cells(compute_means(evaluations.values()))])
    errors = [f"{name}: {item.error}" for name, item in evaluations.items() if item.error]
    return "\n".join(align_columns(rows) + errors)
