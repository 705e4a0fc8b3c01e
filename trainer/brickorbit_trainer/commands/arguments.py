"""Arguments that several commands share."""

import math
from argparse import ArgumentParser, ArgumentTypeError
from pathlib import Path


def parse_positive_integer(text: str) -> int:
    if not text.isdecimal() or int(text) == 0:
        raise ArgumentTypeError(f"expected a positive integer, got {text!r}")
    return int(text)


def parse_positive_number(text: str) -> float:
    message = f"expected a positive finite number, got {text!r}"
    try:
        value = float(text)
    except ValueError as error:
        raise ArgumentTypeError(message) from error
    if not 0 < value < math.inf:
        raise ArgumentTypeError(message)
    return value


def add_asset_directory_argument(parser: ArgumentParser) -> None:
    parser.add_argument(
        "asset_directory",
        type=Path,
        help="contains models/geometry.zip, environments/, surfaces/ and backdrops/",
    )


def add_weights_arguments(parser: ArgumentParser, is_required: bool) -> None:
    for network_name in ("view", "shape"):
        parser.add_argument(
            f"--{network_name}-weights",
            type=Path,
            required=is_required,
            metavar="FILE",
            help=f"a .pt checkpoint or an .onnx file of the {network_name} network",
        )
