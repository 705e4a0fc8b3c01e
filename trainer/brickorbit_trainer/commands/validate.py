"""Print the metrics of both networks on the validation split as JSON."""

import json
from argparse import ArgumentParser, Namespace

from brickorbit_trainer.commands.arguments import add_weights_arguments
from brickorbit_trainer.commands.task_setup import TaskSetup, add_setup_arguments
from brickorbit_trainer.training.task import validate_task


def add_arguments(parser: ArgumentParser) -> None:
    add_setup_arguments(parser)
    add_weights_arguments(parser, is_required=True)


def run_command(arguments: Namespace) -> None:
    setup = TaskSetup(arguments)
    buffer = setup.create_validation_buffer()
    metrics = {
        "view": validate_task(setup.create_view_task(), buffer),
        "shape": validate_task(setup.create_shape_task(buffer), buffer),
    }
    print(json.dumps(metrics))
