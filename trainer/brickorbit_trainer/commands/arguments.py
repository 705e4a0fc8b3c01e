"""Arguments that several commands share."""

from argparse import ArgumentParser, ArgumentTypeError
from pathlib import Path


def parse_positive_integer(text: str) -> int:
    if not text.isdecimal() or int(text) == 0:
        raise ArgumentTypeError(f"expected a positive integer, got {text!r}")
    return int(text)


def add_weights_arguments(parser: ArgumentParser, is_required: bool) -> None:
    for network_name in ("view", "shape"):
        parser.add_argument(
            f"--{network_name}-weights",
            type=Path,
            required=is_required,
            metavar="FILE",
            help=f"a .pt checkpoint or an .onnx file of the {network_name} network",
        )
