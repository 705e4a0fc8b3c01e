"""An image with one row per case: truth and model side by side in each novel view."""

from collections.abc import Mapping
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw

from brickorbit_trainer.scoring.evaluation import Evaluation

CAPTION_HEIGHT = 18
TEXT_OFFSET = (4, 3)
TILE_BACKGROUND = (205, 210, 216)


def create_tile(rgba: np.ndarray, label: str) -> np.ndarray:
    foreground = Image.fromarray(rgba)
    tile = Image.new("RGB", foreground.size, TILE_BACKGROUND)
    tile.paste(foreground, mask=foreground)
    ImageDraw.Draw(tile).text(TEXT_OFFSET, label, fill="black")
    return np.asarray(tile)


def create_caption(case_name: str, evaluation: Evaluation, width: int) -> np.ndarray:
    score = evaluation.score
    metrics = f"F@2% {score.f_score_2_percent:.3f}, IoU {score.silhouette_iou:.3f}"
    credit = f"{evaluation.truth.credit.author}, {evaluation.truth.credit.license}"
    text = f"{case_name} ({credit}): {evaluation.error or metrics}"
    caption = Image.new("RGB", (width, CAPTION_HEIGHT), "white")
    ImageDraw.Draw(caption).text(TEXT_OFFSET, text, fill="black")
    return np.asarray(caption)


def create_row(case_name: str, evaluation: Evaluation) -> np.ndarray:
    tiles = []
    for truth, model in zip(evaluation.truth.novel_images, evaluation.model_images, strict=True):
        tiles += [create_tile(truth, "truth"), create_tile(model, "model")]
    row = np.hstack(tiles)
    return np.vstack([create_caption(case_name, evaluation, width=row.shape[1]), row])


def write_contact_sheet(path: Path, evaluations: Mapping[str, Evaluation]) -> None:
    rows = [create_row(name, evaluation) for name, evaluation in evaluations.items()]
    path.parent.mkdir(parents=True, exist_ok=True)
    Image.fromarray(np.vstack(rows)).save(path)
