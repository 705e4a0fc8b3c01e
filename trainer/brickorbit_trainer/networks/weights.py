"""Saves checkpoints, and loads weights from a checkpoint or an exported ONNX file."""

import pickle
from pathlib import Path

import onnx
import torch
from google.protobuf.message import DecodeError
from torch import Tensor, nn

# An ONNX initializer is named [WRAPPER_PREFIX]<state dict key>[HALF_PRECISION_SUFFIX].
WRAPPER_PREFIX = "network."
HALF_PRECISION_SUFFIX = ".fp16"
# Matrices and kernels are stored as float16; vectors, which are small, as float32.
MIN_HALF_PRECISION_RANK = 2


def save_checkpoint(network: nn.Module, path: Path) -> None:
    """Replace `path` atomically with the weights, at the precision of an exported file.

    Raises ValueError, and keeps the previous checkpoint, if training has diverged.
    """
    state = {
        name: (value.half() if value.ndim >= MIN_HALF_PRECISION_RANK else value).cpu()
        for name, value in network.state_dict().items()
    }
    for name, value in state.items():
        if not value.isfinite().all():
            raise ValueError(f"weight {name} contains NaN or infinity; {path} was not written")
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


def read_weights(path: Path) -> dict[str, Tensor]:
    if path.suffix not in (".onnx", ".pt"):
        raise ValueError(f"expected a .pt or .onnx file, got {path}")
    try:
        return read_onnx_weights(path) if path.suffix == ".onnx" else torch.load(path)
    except (DecodeError, EOFError, LookupError, RuntimeError, pickle.UnpicklingError) as error:
        raise ValueError(f"{path} is not a valid {path.suffix} file") from error


def load_weights(network: nn.Module, path: Path) -> None:
    """Load a .pt checkpoint or an .onnx file. Raise ValueError if it holds another network."""
    state = read_weights(path)
    for name, parameter in network.named_parameters():
        if name not in state:
            raise ValueError(f"{path} lacks the {type(network).__name__} weight {name}")
        actual_shape, expected_shape = list(state[name].shape), list(parameter.shape)
        if actual_shape != expected_shape:
            raise ValueError(f"{path}: {name} has shape {actual_shape}, expected {expected_shape}")
    network.load_state_dict(state)
