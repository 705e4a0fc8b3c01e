"""The command line: python -m brickorbit_trainer COMMAND."""

import logging
import subprocess
import sys
from argparse import ArgumentParser
from collections.abc import Sequence

from brickorbit_trainer.commands import (
    export,
    prepare,
    reconstruct_benchmark,
    render_benchmark,
    score,
    train,
    validate,
)

COMMANDS = {
    "prepare": prepare,
    "train": train,
    "validate": validate,
    "export": export,
    "render-benchmark": render_benchmark,
    "reconstruct-benchmark": reconstruct_benchmark,
    "score": score,
}


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m brickorbit_trainer")
    subparsers = parser.add_subparsers(dest="command", metavar="COMMAND", required=True)
    for name, module in COMMANDS.items():
        description = module.__doc__
        module.add_arguments(subparsers.add_parser(name, help=description, description=description))
    return parser


def main(command_line: Sequence[str]) -> None:
    arguments = create_parser().parse_args(command_line)
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s", datefmt="%H:%M:%S")
    try:
        COMMANDS[arguments.command].run_command(arguments)
    except (OSError, ValueError, subprocess.CalledProcessError) as error:
        sys.exit(f"{arguments.command}: {error}")
