"""A build of the data set: one connected group of parts that stands on a table."""

from dataclasses import dataclass
from typing import Literal, NamedTuple

from brickorbit_trainer.dataset.instances import Instances

type Split = Literal["train", "validation", "benchmark"]
type BuildKind = Literal["official", "submodel", "procedural"]


class Credit(NamedTuple):
    author: str
    license: str
    source: str


@dataclass(frozen=True)
class Build:
    name: str  # "<model file stem>#<index>" or "<procedural style>:<seed>"
    set_number: str  # builds with the same set number are never in different splits
    kind: BuildKind
    piece_count: int
    credit: Credit
    instances: Instances
