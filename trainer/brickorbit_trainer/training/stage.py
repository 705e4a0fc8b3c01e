"""Trains one network for a wall-clock duration."""

import json
import logging
import time
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

from brickorbit_trainer.networks.weights import save_checkpoint
from brickorbit_trainer.training.acceleration import capture_graph
from brickorbit_trainer.training.optimizer import MuonOptimizer
from brickorbit_trainer.training.scene_buffer import SceneBuffer
from brickorbit_trainer.training.task import Metrics, Task, average_metrics, validate_task

logger = logging.getLogger(__name__)

WARMUP_STEP_COUNT = 150
DECAY_FRACTION = 0.7  # the final part of a stage, in which the learning rate falls linearly
MIN_DECAY_FACTOR = 0.01
WEIGHT_DECAY = 0.06
CHECKPOINT_INTERVAL_SECONDS = 45


@dataclass(frozen=True)
class StageSettings:
    duration_seconds: float  # excludes compilation
    peak_learning_rate: float
    reuse_factor: float  # training samples per newly rendered sample


class Progress(NamedTuple):
    step: int
    metrics: Mapping[str, float]  # means since the previous report


def get_checkpoint_path(output_directory: Path, task_name: str) -> Path:
    return output_directory / f"{task_name}.pt"


def compute_learning_rate_factor(step: int, elapsed_fraction: float) -> float:
    warmup = min(1, step / WARMUP_STEP_COUNT)
    decay = min(1, max(MIN_DECAY_FACTOR, (1 - elapsed_fraction) / DECAY_FRACTION))
    return warmup * decay


def compute_steps_per_render(task: Task, buffer: SceneBuffer, reuse_factor: float) -> int:
    samples_per_render = buffer.settings.scenes_per_render * task.samples_per_scene
    return max(1, round(reuse_factor * samples_per_render / task.batch_size))


def capture_step(
    task: Task, buffer: SceneBuffer, optimizer: MuonOptimizer
) -> Callable[[], Metrics]:
    """Return a function that samples a batch from `buffer` and updates the weights."""

    def run_step() -> Metrics:
        loss, metrics = task.compute_loss(buffer)
        optimizer.minimize_loss(loss)
        return metrics

    return capture_graph(run_step)


def run_steps(task: Task, buffer: SceneBuffer, settings: StageSettings) -> Iterator[Progress]:
    """Train, and yield after each checkpoint interval and after the last step."""
    optimizer = MuonOptimizer(task.network.train(), WEIGHT_DECAY)
    replay_step = capture_step(task, buffer, optimizer)
    steps_per_render = compute_steps_per_render(task, buffer, settings.reuse_factor)
    start_time = report_time = time.monotonic()
    step, elapsed_fraction = 0, 0.0
    sampled_metrics: list[Metrics] = []
    while elapsed_fraction < 1:
        step += 1
        elapsed_fraction = (time.monotonic() - start_time) / settings.duration_seconds
        factor = compute_learning_rate_factor(step, elapsed_fraction)
        optimizer.set_learning_rate(settings.peak_learning_rate * factor)
        metrics = replay_step()
        is_render_step = step % steps_per_render == 0
        if is_render_step:
            buffer.add_scenes()
        # A copy to the host waits for the GPU, so most steps are not sampled.
        if is_render_step or not sampled_metrics:
            sampled_metrics.append({name: value.cpu() for name, value in metrics.items()})
        if elapsed_fraction >= 1 or time.monotonic() - report_time > CHECKPOINT_INTERVAL_SECONDS:
            yield Progress(step, average_metrics(sampled_metrics))
            report_time = time.monotonic()  # the interval excludes the caller's validation
            sampled_metrics = []


def train_stage(
    task: Task,
    train_buffer: SceneBuffer,
    validation_buffer: SceneBuffer,
    settings: StageSettings,
    output_directory: Path,
) -> None:
    """Periodically validate, write <task name>.pt and append a record to log.jsonl."""
    for progress in run_steps(task, train_buffer, settings):
        record = {
            "stage": task.name,
            "step": progress.step,
            "scene_count": train_buffer.rendered_count,
            "train": progress.metrics,
            "validation": validate_task(task, validation_buffer),
        }
        save_checkpoint(task.network, get_checkpoint_path(output_directory, task.name))
        line = json.dumps(record)
        logger.info("%s", line)
        with (output_directory / "log.jsonl").open("a") as log_file:
            print(line, file=log_file)
