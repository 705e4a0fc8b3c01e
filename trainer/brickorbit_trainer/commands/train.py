"""Train the view network and then the shape network, from random or given weights."""

from argparse import ArgumentParser, Namespace
from pathlib import Path

from brickorbit_trainer.commands.arguments import add_weights_arguments
from brickorbit_trainer.commands.task_setup import TaskSetup, add_setup_arguments
from brickorbit_trainer.training.stage import StageSettings, train_stage


def add_stage_arguments(
    parser: ArgumentParser, name: str, learning_rate: float, reuse_factor: float
) -> None:
    group = parser.add_argument_group(f"{name} stage")
    options = [
        (f"--{name}-seconds", 0, "duration; 0 skips the stage"),
        (f"--{name}-learning-rate", learning_rate, "peak of the schedule"),
        (f"--{name}-reuse", reuse_factor, "training samples per newly rendered sample"),
    ]
    for option, default, description in options:
        help_text = f"{description} (default: %(default)s)"
        group.add_argument(option, type=float, default=default, metavar="X", help=help_text)


def add_arguments(parser: ArgumentParser) -> None:
    add_setup_arguments(parser)
    parser.add_argument("output_directory", type=Path, help="receives checkpoints and log.jsonl")
    add_weights_arguments(parser, is_required=False)
    add_stage_arguments(parser, "view", learning_rate=1.2e-3, reuse_factor=18)
    add_stage_arguments(parser, "shape", learning_rate=2e-3, reuse_factor=25)


def run_command(arguments: Namespace) -> None:
    view_stage = StageSettings(
        arguments.view_seconds, arguments.view_learning_rate, arguments.view_reuse
    )
    shape_stage = StageSettings(
        arguments.shape_seconds, arguments.shape_learning_rate, arguments.shape_reuse
    )
    has_view_stage = view_stage.duration_seconds > 0
    has_shape_stage = shape_stage.duration_seconds > 0
    if not has_view_stage and not has_shape_stage:
        raise ValueError("--view-seconds or --shape-seconds must be positive")
    if not has_view_stage and not arguments.view_weights:
        raise ValueError("the shape stage needs --view-weights or a positive --view-seconds")

    setup = TaskSetup(arguments)
    buffers = setup.create_train_buffer(), setup.create_validation_buffer()
    output_directory = arguments.output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    if has_view_stage:
        train_stage(setup.create_view_task(), *buffers, view_stage, output_directory)
    if has_shape_stage:
        train_stage(setup.create_shape_task(*buffers), *buffers, shape_stage, output_directory)
