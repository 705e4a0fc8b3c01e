"""Score one GLB file per benchmark case. The last line of output is the means as JSON."""

from argparse import ArgumentParser, Namespace
from pathlib import Path

from brickorbit_trainer.benchmark.case_files import (
    get_model_path,
    list_case_directories,
    read_truth,
)
from brickorbit_trainer.scoring.contact_sheet import write_contact_sheet
from brickorbit_trainer.scoring.evaluation import evaluate_model
from brickorbit_trainer.scoring.report import format_summary, format_table


def add_arguments(parser: ArgumentParser) -> None:
    parser.add_argument("cases_directory", type=Path, help="written by render-benchmark")
    parser.add_argument(
        "models_directory", type=Path, help="contains <case>.glb; a missing file scores 0"
    )
    parser.add_argument(
        "--sheet", type=Path, metavar="FILE", help="write an image of the truth and each model"
    )


def run_command(arguments: Namespace) -> None:
    models_directory = arguments.models_directory
    model_paths = {
        case_directory: get_model_path(models_directory, case_directory)
        for case_directory in list_case_directories(arguments.cases_directory)
    }
    if not any(path.exists() for path in model_paths.values()):
        raise FileNotFoundError(f"models_directory {models_directory} has no <case name>.glb")
    evaluations = {
        case_directory.name: evaluate_model(read_truth(case_directory), model_path)
        for case_directory, model_path in model_paths.items()
    }
    print(format_table(evaluations))
    print(format_summary(evaluations.values()))
    if arguments.sheet:
        write_contact_sheet(arguments.sheet, evaluations)
