"""Saves checkpoints, and loads weights from a checkpoint or an exported ONNX file."""

from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

# An ONNX initializer is named [WRAPPER_PREFIX]<state dict key>[HALF_PRECISION_SUFFIX].
WRAPPER_PREFIX = "network."
HALF_PRECISION_SUFFIX = ".fp16"
# Matrices and kernels are stored as float16; vectors, which are small, as float32.
MIN_HALF_PRECISION_RANK = 2


def save_checkpoint(network: nn.Module, path: Path) -> None:
    """Replace `path` atomically with the weights, at the precision of an exported file."""
    state = {
        name: (value.half() if value.ndim >= MIN_HALF_PRECISION_RANK else value).cpu()
        for name, value in network.state_dict().items()
    }
    temporary_path = path.with_suffix(".tmp")
    torch.save(state, temporary_path)
    temporary_path.replace(path)


def read_onnx_weights(path: Path) -> dict[str, Tensor]:
    graph = onnx.load(path).graph
    arrays = {
        tensor.name.removesuffix(HALF_PRECISION_SUFFIX): onnx.numpy_helper.to_array(tensor)
        for tensor in graph.initializer
    }
    # The exporter stores equal weights once and defines the others as Identity nodes.
    for node in graph.node:
        if node.op_type == "Identity" and node.input[0] in arrays:
            arrays[node.output[0]] = arrays[node.input[0]]
    return {
        name.removeprefix(WRAPPER_PREFIX): torch.tensor(array) for name, array in arrays.items()
    }


def load_weights(network: nn.Module, path: Path) -> None:
    """Load a .pt checkpoint or an .onnx file. Raise ValueError if it holds another network."""
    state = read_onnx_weights(path) if path.suffix == ".onnx" else torch.load(path)
    for name, _ in network.named_parameters():
        if name not in state:
            raise ValueError(f"{path} lacks the {type(network).__name__} weight {name}")
    network.load_state_dict(state)
