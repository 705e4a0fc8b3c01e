import json

import pytest
from PIL import Image

from brickorbit_trainer.benchmark.case_files import write_truth
from brickorbit_trainer.cli import main
from brickorbit_trainer.scoring.evaluation import evaluate_model
from tests.support.box_case import (
    BODY,
    BOUNDING_BOX,
    TRUCK,
    Box,
    create_truck_truth,
    write_box_model,
)


@pytest.fixture(scope="module")
def truth():
    return create_truck_truth()


@pytest.fixture
def score_boxes(truth, tmp_path):
    def compute_score(boxes, **transform):
        path = write_box_model(tmp_path / "model.glb", boxes, **transform)
        return evaluate_model(truth, path).score

    return compute_score


def test_scores_the_exact_model_near_1(score_boxes):
    score = score_boxes(TRUCK)

    assert score.f_score_2_percent > 0.99
    assert score.size_error_percent < 0.5
    assert score.silhouette_iou > 0.96
    assert score.color_psnr > 25


def test_ignores_yaw_scale_and_translation_in_the_f_score(score_boxes):
    score = score_boxes(TRUCK, yaw_degrees=-55, scale=(100, 100, 100), translation=(3, 4, 5))

    assert score.f_score_2_percent > 0.99


def test_reports_the_size_error_of_a_scaled_model(score_boxes):
    assert score_boxes(TRUCK, scale=(1.2, 1.2, 1.2)).size_error_percent == pytest.approx(20, abs=1)


def test_scores_the_bounding_box_low(score_boxes):
    assert 0 < score_boxes([BOUNDING_BOX]).f_score_2_percent < 0.3


def test_does_not_align_a_model_that_faces_backwards(score_boxes):
    assert 0 < score_boxes(TRUCK, yaw_degrees=180).f_score_2_percent < 0.6


def test_lowers_only_recall_when_geometry_is_missing(score_boxes):
    score = score_boxes(BODY)

    assert score.precision_2_percent > 0.98
    assert score.recall_2_percent < 0.8


def test_ignores_interior_geometry(score_boxes):
    interior_boxes = [Box((34, 26, -10), (54, 44, 10))] * 4

    assert score_boxes(TRUCK + interior_boxes).precision_2_percent > 0.99


def test_lowers_psnr_when_colors_are_incorrect(score_boxes):
    recolored = [box._replace(color=box.color[::-1]) for box in TRUCK]

    assert 0 < score_boxes(recolored).color_psnr < 12


def test_counts_a_missing_model_as_0_in_the_mean(truth, tmp_path, capsys):
    write_truth(tmp_path / "missing", truth)
    write_truth(tmp_path / "truck", truth)
    write_box_model(tmp_path / "truck.glb", TRUCK)

    main(["score", str(tmp_path), str(tmp_path)])

    summary = json.loads(capsys.readouterr().out.splitlines()[-1])
    assert (summary["case_count"], summary["failure_count"]) == (2, 1)
    assert summary["f_score_2_percent"] == pytest.approx(0.5, abs=0.005)


def test_writes_a_contact_sheet_with_8_tiles_per_case(truth, tmp_path):
    write_truth(tmp_path / "truck", truth)
    (tmp_path / "truck.glb").touch()

    main(["score", str(tmp_path), str(tmp_path), f"--sheet={tmp_path / 'sheet.png'}"])

    with Image.open(tmp_path / "sheet.png") as sheet:
        assert sheet.size == (1024, 146)


def test_exits_when_no_case_has_a_model(truth, tmp_path):
    write_truth(tmp_path / "truck", truth)

    with pytest.raises(SystemExit, match=r"models_directory .* has no <case name>\.glb"):
        main(["score", str(tmp_path), str(tmp_path)])
