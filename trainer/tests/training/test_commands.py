import json

import pytest
import torch

from brickorbit_trainer.cli import main

TINY_SIZES = [
    "--view-batch-size=2",
    "--shape-batch-size=2",
    "--buffer-capacity=2",
    "--resolution=32",
    "--samples-per-pixel=1",
    "--crop-size=32",
    "--grid-size=8",
]
SINGLE_STEP_SECONDS = 1e-9


@pytest.fixture(scope="module")
def run_directory(tmp_path_factory, asset_directory):
    directory = tmp_path_factory.mktemp("run")
    durations = [f"--{name}-seconds={SINGLE_STEP_SECONDS}" for name in ("view", "shape")]
    main(["train", str(asset_directory), str(directory), *durations, *TINY_SIZES])
    return directory


def format_weights_options(directory):
    return [f"--{name}-weights={directory / name}.pt" for name in ("view", "shape")]


def test_logs_the_view_stage_and_then_the_shape_stage(run_directory):
    records = map(json.loads, (run_directory / "log.jsonl").read_text().splitlines())

    assert [(record["stage"], record["step"]) for record in records] == [("view", 1), ("shape", 1)]


def test_continues_from_the_given_weights(asset_directory, run_directory, tmp_path):
    options = [f"--shape-seconds={SINGLE_STEP_SECONDS}", "--seed=2", *TINY_SIZES]
    # At the default learning rate, a single step is below the precision of a checkpoint.
    options += ["--shape-learning-rate=5", *format_weights_options(run_directory)]

    main(["train", str(asset_directory), str(tmp_path), *options])

    initial = torch.load(run_directory / "shape.pt")["occupancy_head.weight"]
    resumed = torch.load(tmp_path / "shape.pt")["occupancy_head.weight"]
    assert 0 < (resumed - initial).abs().max() < 1e-3


def test_validate_prints_the_metrics_of_both_networks(asset_directory, run_directory, capsys):
    main(["validate", str(asset_directory), *format_weights_options(run_directory), *TINY_SIZES])

    metrics = json.loads(capsys.readouterr().out)
    assert metrics["view"]["depth"] > 0
    assert 0 < metrics["shape"]["soft_iou"] < 1


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ([], "--view-seconds or --shape-seconds is required"),
        (["--shape-seconds=1"], "the shape stage needs --view-weights"),
        (["--view-seconds=1"], "No such file or directory: .*geometry.zip"),
    ],
)
def test_exits_with_the_cause_when_an_input_is_missing(tmp_path, options, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        main(["train", str(tmp_path), str(tmp_path), *options])


@pytest.mark.parametrize("value", ["0", "-1", "nan", "inf", "1,5"])
def test_rejects_a_learning_rate_that_is_not_positive_and_finite(capsys, value):
    with pytest.raises(SystemExit):
        main(["train", "assets", "run", f"--view-learning-rate={value}"])

    assert f"expected a positive finite number, got '{value}'" in capsys.readouterr().err


def test_exits_instead_of_overwriting_a_checkpoint(asset_directory, run_directory):
    with pytest.raises(SystemExit, match=r"checkpoint .*view\.pt exists"):
        main(["train", str(asset_directory), str(run_directory), "--view-seconds=1", *TINY_SIZES])
