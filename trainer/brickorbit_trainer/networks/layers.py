"""Layers that both networks use. Attribute names are the weight names in the ONNX files."""

from typing import Literal

import torch
import torch.nn.functional as F
from torch import Tensor, nn

type DimensionCount = Literal[2, 3]

BATCH_NORM_MOMENTUM = 0.03


def create_pixel_axis(size: int, device: torch.device | None = None) -> Tensor:
    """Return the centres [size] of the pixels or voxels that divide -1..1."""
    return (torch.arange(size, device=device) + 0.5) * (2 / size) - 1


def create_batch_norm(
    channels: int, dimension_count: DimensionCount
) -> nn.BatchNorm2d | nn.BatchNorm3d:
    norm_class = nn.BatchNorm2d if dimension_count == 2 else nn.BatchNorm3d
    return norm_class(channels, momentum=BATCH_NORM_MOMENTUM)


def create_conv_block(
    input_channels: int,
    output_channels: int,
    *,
    kernel_size: int = 3,
    stride: int = 1,
    dimension_count: DimensionCount = 2,
    has_activation: bool = True,
) -> nn.Sequential:
    conv_class = nn.Conv2d if dimension_count == 2 else nn.Conv3d
    padding = (kernel_size - 1) // 2
    block = nn.Sequential(
        conv_class(input_channels, output_channels, kernel_size, stride, padding, bias=False),
        create_batch_norm(output_channels, dimension_count),
    )
    return block.append(nn.ReLU()) if has_activation else block


class ResidualBlock(nn.Module):
    def __init__(self, channels: int, *, dimension_count: DimensionCount = 2) -> None:
        super().__init__()
        self.first = create_conv_block(channels, channels, dimension_count=dimension_count)
        self.second = create_conv_block(
            channels, channels, dimension_count=dimension_count, has_activation=False
        )
        batch_norm_gain = self.second.get_parameter("1.weight")
        nn.init.constant_(batch_norm_gain, 0.3)

    def forward(self, features: Tensor) -> Tensor:
        return F.relu(features + self.second(self.first(features)))


class UpsampleBlock(nn.Module):
    """Doubles the resolution with a transposed convolution and adds a skip connection."""

    def __init__(
        self, input_channels: int, output_channels: int, *, dimension_count: DimensionCount = 2
    ) -> None:
        super().__init__()
        conv_class = nn.ConvTranspose2d if dimension_count == 2 else nn.ConvTranspose3d
        self.conv = conv_class(input_channels, output_channels, kernel_size=2, stride=2, bias=False)
        self.norm = create_batch_norm(output_channels, dimension_count)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        return F.relu(self.norm(self.conv(features)) + skip)
