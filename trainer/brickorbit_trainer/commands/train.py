"""Train the view network and then the shape network, from random or given weights."""

from argparse import ArgumentParser, Namespace
from pathlib import Path

from brickorbit_trainer.commands.arguments import add_weights_arguments, parse_positive_number
from brickorbit_trainer.commands.task_setup import TaskSetup, add_setup_arguments
from brickorbit_trainer.training.stage import StageSettings, get_checkpoint_path, train_stage


def add_stage_arguments(
    parser: ArgumentParser, name: str, learning_rate: float, reuse_factor: float
) -> None:
    group = parser.add_argument_group(f"{name} stage")
    options = [
        ("seconds", None, "duration (default: skip the stage)"),
        ("learning-rate", learning_rate, "peak of the schedule (default: %(default)s)"),
        ("reuse", reuse_factor, "training samples per rendered sample (default: %(default)s)"),
    ]
    for suffix, default, help_text in options:
        group.add_argument(
            f"--{name}-{suffix}",
            type=parse_positive_number,
            default=default,
            metavar="X",
            help=help_text,
        )


def add_arguments(parser: ArgumentParser) -> None:
    add_setup_arguments(parser)
    parser.add_argument("output_directory", type=Path, help="receives checkpoints and log.jsonl")
    add_weights_arguments(parser, is_required=False)
    add_stage_arguments(parser, "view", learning_rate=1.2e-3, reuse_factor=18)
    add_stage_arguments(parser, "shape", learning_rate=2e-3, reuse_factor=25)


def validate_arguments(arguments: Namespace) -> None:
    if not arguments.view_seconds and not arguments.shape_seconds:
        raise ValueError("--view-seconds or --shape-seconds is required")
    if not arguments.view_seconds and not arguments.view_weights:
        raise ValueError("the shape stage needs --view-weights or --view-seconds")
    for name, seconds in (("view", arguments.view_seconds), ("shape", arguments.shape_seconds)):
        path = get_checkpoint_path(arguments.output_directory, name)
        if seconds and path.exists():
            raise FileExistsError(f"checkpoint {path} exists; choose another output_directory")


def run_command(arguments: Namespace) -> None:
    validate_arguments(arguments)
    setup = TaskSetup(arguments)
    output_directory = arguments.output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    buffers = setup.create_train_buffer(), setup.create_validation_buffer()
    if arguments.view_seconds:
        settings = StageSettings(
            arguments.view_seconds, arguments.view_learning_rate, arguments.view_reuse
        )
        train_stage(setup.create_view_task(), *buffers, settings, output_directory)
    if arguments.shape_seconds:
        settings = StageSettings(
            arguments.shape_seconds, arguments.shape_learning_rate, arguments.shape_reuse
        )
        train_stage(setup.create_shape_task(*buffers), *buffers, settings, output_directory)
