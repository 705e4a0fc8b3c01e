"""Imitates JPEG compression on the device by quantising the DCT of 8 x 8 blocks."""

import torch
import torch.nn.functional as F
from torch import Tensor

from brickorbit_trainer.training.random_tensors import sample_uniform

BLOCK_SIZE = 8
RGB_TO_YCBCR = [[0.299, 0.587, 0.114], [-0.169, -0.331, 0.5], [0.5, -0.419, -0.081]]


class JpegSimulator:
    def __init__(self, device: torch.device) -> None:
        indices = torch.arange(BLOCK_SIZE, dtype=torch.float32)
        cosines = (indices[:, None] * (indices + 0.5) * (torch.pi / BLOCK_SIZE)).cos()
        dct = F.normalize(cosines, dim=1)
        # Maps the 192 values of an RGB block to its coefficients in Y, Cb and Cr.
        encoder = torch.kron(torch.tensor(RGB_TO_YCBCR), torch.kron(dct, dct))
        frequencies = (indices[:, None] + indices).flatten()
        luma_steps, chroma_steps = 10 + frequencies**1.8, 15 + 18 * frequencies
        self._encoder = encoder.to(device)
        self._decoder = encoder.inverse().to(device)
        self._steps = (torch.cat([luma_steps, chroma_steps, chroma_steps]) / 255).to(device)

    def add_artifacts(self, image: Tensor) -> Tensor:
        blocks = F.pixel_unshuffle(image, BLOCK_SIZE).permute(0, 2, 3, 1)
        steps = self._steps * sample_uniform(image, 0.1, 0.9, shape=(1, 1, 1))
        coefficients = (blocks @ self._encoder.T / steps).round() * steps
        blocks = coefficients @ self._decoder.T
        return F.pixel_shuffle(blocks.permute(0, 3, 1, 2), BLOCK_SIZE).clamp(0, 1)
