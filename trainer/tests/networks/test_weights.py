import pytest
import torch
from torch import nn

from brickorbit_trainer.networks.weights import load_weights, save_checkpoint


@pytest.mark.parametrize("suffix", [".pt", ".onnx"])
def test_rejects_a_corrupt_file(tmp_path, suffix):
    path = tmp_path / f"view{suffix}"
    path.write_text("not a network")

    with pytest.raises(ValueError, match=f"view{suffix} is not a valid {suffix} file"):
        load_weights(nn.Linear(2, 2), path)


def test_rejects_a_weight_of_another_shape(tmp_path):
    save_checkpoint(nn.Linear(2, 3), tmp_path / "view.pt")

    with pytest.raises(ValueError, match=r"weight has shape \[3, 2\], expected \[4, 2\]"):
        load_weights(nn.Linear(2, 4), tmp_path / "view.pt")


def test_keeps_the_previous_checkpoint_when_a_weight_is_not_finite(tmp_path):
    network = nn.Linear(2, 2)
    nn.init.constant_(network.bias, torch.nan)
    path = tmp_path / "view.pt"
    path.write_text("previous")

    with pytest.raises(ValueError, match="weight bias contains NaN or infinity"):
        save_checkpoint(network, path)

    assert path.read_text() == "previous"
