"""Export both networks for the server, and verify them with ONNX Runtime."""

from argparse import ArgumentParser, Namespace
from pathlib import Path

from brickorbit_trainer.commands.arguments import add_weights_arguments
from brickorbit_trainer.networks.export import export_shape_network, export_view_network
from brickorbit_trainer.networks.shape_network import ShapeNetwork
from brickorbit_trainer.networks.view_network import ViewNetwork
from brickorbit_trainer.networks.weights import load_weights


def add_arguments(parser: ArgumentParser) -> None:
    parser.add_argument("output_directory", type=Path, help="receives view.onnx and shape.onnx")
    add_weights_arguments(parser, is_required=True)


def run_command(arguments: Namespace) -> None:
    view_network, shape_network = ViewNetwork(), ShapeNetwork()
    load_weights(view_network, arguments.view_weights)
    load_weights(shape_network, arguments.shape_weights)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    export_view_network(view_network, arguments.output_directory / "view.onnx")
    export_shape_network(shape_network, arguments.output_directory / "shape.onnx")
