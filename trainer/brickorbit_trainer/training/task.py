"""The interface between the training loop and one network."""

from collections.abc import Sequence
from typing import Protocol

import torch
from torch import Tensor, nn

from brickorbit_trainer.training.scene_buffer import SceneBuffer

type Metrics = dict[str, Tensor]  # scalars without gradients

SCENES_PER_VALIDATION_BATCH = 32


class Task(Protocol):
    name: str
    batch_size: int
    samples_per_scene: int

    @property
    def network(self) -> nn.Module: ...

    def compute_loss(self, buffer: SceneBuffer) -> tuple[Tensor, Metrics]:
        """Return the loss and the metrics of a random batch from `buffer`."""


def average_metrics(batches: Sequence[Metrics]) -> dict[str, float]:
    return {
        name: round(torch.stack([metrics[name] for metrics in batches]).mean().item(), 4)
        for name in batches[0]
    }


@torch.no_grad()
def validate_task(task: Task, buffer: SceneBuffer) -> dict[str, float]:
    """Return the mean metrics of random batches, with the network temporarily in eval mode."""
    batch_count = max(1, buffer.settings.capacity // SCENES_PER_VALIDATION_BATCH)
    was_training = task.network.training
    task.network.eval()
    batches = [task.compute_loss(buffer)[1] for _ in range(batch_count)]
    task.network.train(was_training)
    return average_metrics(batches)
