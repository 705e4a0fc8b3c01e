"""Selection of the device that renders and trains."""

import torch


def get_device() -> torch.device:
    """Return the GPU if there is one. An empty CUDA_VISIBLE_DEVICES selects the CPU."""
    return torch.device("cuda" if torch.cuda.is_available() else "cpu")
