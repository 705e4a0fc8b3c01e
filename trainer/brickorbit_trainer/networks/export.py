"""Exports the networks as ONNX files with float16 weights and float32 arithmetic."""

import logging
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
import onnxruntime
import torch
from torch import Tensor, nn

from brickorbit_trainer.networks.shape_network import ShapeNetwork
from brickorbit_trainer.networks.view_network import CROP_SIZE, ViewNetwork, ViewOutputs
from brickorbit_trainer.networks.voxel_features import MAP_CHANNEL_COUNT
from brickorbit_trainer.networks.weights import HALF_PRECISION_SUFFIX, MIN_HALF_PRECISION_RANK

logger = logging.getLogger(__name__)

OPSET_VERSION = 17
MIN_SHARED_CONSTANT_BYTES = 1000
OUTPUT_TOLERANCE = 1e-2
MAP_SIZE = CROP_SIZE // 2


@dataclass(frozen=True)
class Signature:
    example_inputs: Mapping[str, Tensor]
    output_names: Sequence[str]
    dynamic_axes: Mapping[str, Mapping[int, str]] | None = None


class SingleSceneShapeNetwork(nn.Module):
    """The shape network without the batch dimension and without padding views."""

    def __init__(self, network: ShapeNetwork) -> None:
        super().__init__()
        self.network = network  # this name is WRAPPER_PREFIX in weights.py

    def forward(self, maps: Tensor, projections: Tensor) -> tuple[Tensor]:
        view_weights = torch.ones_like(projections[None, :, 0, 0])
        return (self.network(maps[None], projections[None], view_weights)[0],)


def convert_weights_to_half(graph: onnx.GraphProto, weight_names: Collection[str]) -> None:
    for tensor in graph.initializer:
        name = tensor.name
        if name in weight_names and len(tensor.dims) >= MIN_HALF_PRECISION_RANK:
            values = onnx.numpy_helper.to_array(tensor).astype(np.float16)
            tensor.CopyFrom(onnx.numpy_helper.from_array(values, name + HALF_PRECISION_SUFFIX))
            cast = onnx.helper.make_node("Cast", [tensor.name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)


def deduplicate_constants(graph: onnx.GraphProto) -> None:
    """Store each large constant once: the tracer repeats the rotary tables at every use."""
    names_by_value: dict[bytes, str] = {}
    for node in graph.node:
        if node.op_type == "Constant" and node.ByteSize() > MIN_SHARED_CONSTANT_BYTES:
            name = node.output[0]
            first_name = names_by_value.setdefault(node.attribute[0].SerializeToString(), name)
            if first_name != name:
                node.CopyFrom(onnx.helper.make_node("Identity", [first_name], [name]))


def create_session(path: Path) -> onnxruntime.InferenceSession:
    """ONNX Runtime ignores OMP_NUM_THREADS, so it is given PyTorch's thread count."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = torch.get_num_threads()
    return onnxruntime.InferenceSession(path, options)


@torch.no_grad()
def verify_outputs(network: nn.Module, signature: Signature, path: Path) -> None:
    """Raise ValueError unless ONNX Runtime reproduces the outputs of `network`."""
    inputs = {name: value.numpy() for name, value in signature.example_inputs.items()}
    actual_outputs = create_session(path).run(None, inputs)
    expected_outputs = [output.numpy() for output in network(*signature.example_inputs.values())]
    outputs = zip(signature.output_names, actual_outputs, expected_outputs, strict=True)
    for name, actual, expected in outputs:
        difference = np.abs(actual - expected).max()
        message = f"{path.name}: {name} differs from PyTorch's by {difference:.1e}"
        if not np.allclose(actual, expected, rtol=OUTPUT_TOLERANCE, atol=OUTPUT_TOLERANCE):
            raise ValueError(message)
        logger.info("%s", message)


def write_network(network: nn.Module, signature: Signature, path: Path) -> None:
    torch.onnx.export(
        network,
        tuple(signature.example_inputs.values()),
        path,
        input_names=list(signature.example_inputs),
        output_names=list(signature.output_names),
        dynamic_axes=signature.dynamic_axes,
        opset_version=OPSET_VERSION,
        dynamo=False,  # the newer exporter targets opset 18 and later
        # Folding would merge the batch normalisation, and training could not resume from the file.
        # ONNX Runtime folds it when it loads the file.
        do_constant_folding=False,
    )
    model = onnx.load(path)
    convert_weights_to_half(model.graph, network.state_dict())
    deduplicate_constants(model.graph)
    onnx.checker.check_model(model)
    onnx.save(model, path)


def export_network(network: nn.Module, signature: Signature, path: Path) -> None:
    """Replace `path` only after the new file has been verified."""
    network.eval()
    with TemporaryDirectory(dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory, path.name)
        write_network(network, signature, temporary_path)
        verify_outputs(network, signature, temporary_path)
        temporary_path.replace(path)


def export_view_network(network: ViewNetwork, path: Path) -> None:
    image = torch.rand(1, 3, network.crop_size, network.crop_size)
    export_network(network, Signature({"image": image}, ViewOutputs._fields), path)


def export_shape_network(network: ShapeNetwork, path: Path) -> None:
    view_count = 3
    front_projection = torch.tensor([[2.0, 0, 0, 0], [0, -2, 0, 0], [0, 0, -1, 3]])
    inputs = {
        "maps": torch.rand(view_count, MAP_CHANNEL_COUNT, MAP_SIZE, MAP_SIZE),
        "projections": front_projection + 0.1 * torch.randn(view_count, 3, 4),
    }
    signature = Signature(inputs, ["occupancy_logit"], {name: {0: "view_count"} for name in inputs})
    export_network(SingleSceneShapeNetwork(network), signature, path)
