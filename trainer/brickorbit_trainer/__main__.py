"""The entry point of `python -m brickorbit_trainer`."""

import sys

from brickorbit_trainer.cli import main

main(sys.argv[1:])
