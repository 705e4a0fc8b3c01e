"""Prepare the data set from an LDraw parts library and a directory of LDraw models."""

from argparse import ArgumentParser, Namespace
from pathlib import Path

from brickorbit_trainer.dataset.preparation import prepare_dataset
from brickorbit_trainer.dataset.splits import RESERVED_BUILDS_PATH, read_reserved_names


def add_arguments(parser: ArgumentParser) -> None:
    parser.add_argument("ldraw_directory", type=Path, help="contains LDConfig.ldr, p/ and parts/")
    parser.add_argument("models_directory", type=Path, help="contains .mpd and .ldr files")
    parser.add_argument("asset_directory", type=Path, help="receives models/geometry.zip")
    parser.add_argument(
        "--reserved-builds",
        type=Path,
        default=RESERVED_BUILDS_PATH,
        metavar="FILE",
        help="build names of the benchmark split (default: dataset/reserved_builds.txt)",
    )


def run_command(arguments: Namespace) -> None:
    prepare_dataset(
        arguments.ldraw_directory,
        arguments.models_directory,
        arguments.asset_directory,
        read_reserved_names(arguments.reserved_builds),
    )
