import numpy as np
import pytest
import torch

from brickorbit_trainer.benchmark.server_command import SERVER_DIRECTORY
from brickorbit_trainer.cli import main
from brickorbit_trainer.networks.export import create_session, export_shape_network
from brickorbit_trainer.networks.shape_network import ShapeNetwork
from brickorbit_trainer.networks.weights import load_weights

SHIPPED_DIRECTORY = SERVER_DIRECTORY / "models"


@pytest.fixture(scope="module")
def export_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("export")
    weights = [f"--{name}-weights={SHIPPED_DIRECTORY / name}.onnx" for name in ("view", "shape")]
    main(["export", str(directory), *weights])
    return directory


def run_network(path, input_shapes):
    rng = np.random.default_rng(0)
    inputs = {name: rng.random(shape, np.float32) for name, shape in input_shapes.items()}
    session = create_session(path)
    names = [output.name for output in session.get_outputs()]
    return dict(zip(names, session.run(names, inputs), strict=True))


@pytest.mark.parametrize(
    ("file_name", "input_shapes"),
    [
        ("view.onnx", {"image": (1, 3, 320, 320)}),
        ("shape.onnx", {"maps": (2, 9, 160, 160), "projections": (2, 3, 4)}),
    ],
)
def test_reproduces_the_outputs_of_a_shipped_network(export_directory, file_name, input_shapes):
    actual = run_network(export_directory / file_name, input_shapes)

    expected = run_network(SHIPPED_DIRECTORY / file_name, input_shapes)
    torch.testing.assert_close(actual, expected, atol=1e-3, rtol=0)


def test_loads_an_exported_file_in_which_several_weights_are_equal(tmp_path):
    exported, loaded = ShapeNetwork(grid_size=8), ShapeNetwork(grid_size=8)
    export_shape_network(exported, tmp_path / "shape.onnx")

    load_weights(loaded, tmp_path / "shape.onnx")

    torch.testing.assert_close(loaded.state_dict(), exported.state_dict(), atol=1e-4, rtol=0)


def test_keeps_the_previous_file_when_the_outputs_are_not_finite(tmp_path):
    network = ShapeNetwork(grid_size=8)
    torch.nn.init.constant_(network.occupancy_head.bias, torch.nan)
    path = tmp_path / "shape.onnx"
    path.write_text("previous")

    with pytest.raises(ValueError, match="occupancy_logit differs from PyTorch's by nan"):
        export_shape_network(network, path)

    assert [file.read_text() for file in tmp_path.iterdir()] == ["previous"]


def test_rejects_the_weights_of_the_other_network():
    with pytest.raises(ValueError, match=r"view\.onnx lacks the ShapeNetwork weight"):
        load_weights(ShapeNetwork(), SHIPPED_DIRECTORY / "view.onnx")
