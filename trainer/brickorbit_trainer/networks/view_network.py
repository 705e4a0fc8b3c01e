"""The view network: one crop in; mask, depth, normals and camera out.

docs/model-card.md defines each output and its units.
"""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from brickorbit_trainer.networks.layers import (
    ResidualBlock,
    UpsampleBlock,
    create_conv_block,
    create_pixel_axis,
)
from brickorbit_trainer.networks.transformer import (
    TransformerBlock,
    compute_rotary_angles,
    create_token_grid,
)

CROP_SIZE = 320
PIXELS_PER_TOKEN = 16
TOKEN_WIDTH = 384
BLOCK_COUNT = 8
ATTENTION_HEAD_COUNT = 6
POOLING_HEAD_COUNT = 8
CAMERA_WIDTH = 512

# The camera output has these values, followed by the log expected error of each field.
CAMERA_FIELDS = {
    "up": slice(0, 3),
    "yaw": slice(3, 5),
    "log_tangent": slice(5, 6),
    "center": slice(6, 9),
    "log_size": slice(9, 10),
    "height": slice(10, 11),
    "log_metric": slice(11, 12),
}
CAMERA_VALUE_COUNT = 12
# An expected error is exp(output - offset), which keeps the outputs near 0.
DEPTH_ERROR_OFFSET = 3
CAMERA_ERROR_OFFSET = 2


class ViewOutputs(NamedTuple):
    mask_logit: Tensor  # [B, 1, S, S]
    geometry: Tensor  # [B, 5, S / 2, S / 2]
    camera: Tensor  # [B, 19]


def split_geometry(geometry: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    """Return the relative depth (1 channel), its log expected error (1) and the normal (3)."""
    return geometry[:, :1], geometry[:, 1:2] - DEPTH_ERROR_OFFSET, geometry[:, 2:]


def create_input_channels(image: Tensor) -> Tensor:
    """Return 8 channels, which suits tensor cores. The logarithm shows detail on black bricks."""
    chroma = image.amax(1, keepdim=True) - image.amin(1, keepdim=True)
    channels = [image * 4 - 2, (image + 0.03).log() + 1, chroma * 2, torch.ones_like(chroma)]
    return torch.cat(channels, 1).contiguous(memory_format=torch.channels_last)


class ViewNetwork(nn.Module):
    """A U-Net with a transformer at its lowest level. A name's number is its stride in pixels."""

    positions: Tensor
    cosines: Tensor
    sines: Tensor

    def __init__(self, crop_size: int = CROP_SIZE) -> None:
        super().__init__()
        if crop_size % PIXELS_PER_TOKEN:
            raise ValueError(f"crop_size {crop_size} must be a multiple of {PIXELS_PER_TOKEN}")
        self.crop_size = crop_size
        self.tokens_per_side = crop_size // PIXELS_PER_TOKEN
        self._add_encoder()
        self._add_transformer()
        self._add_decoder()
        self._add_camera_head()
        with torch.no_grad():
            for head in (self.dense_head, self.pooling_head, self.camera_head):
                head.weight.mul_(0.1)

    def forward(self, image: Tensor) -> ViewOutputs:
        """`image` is [B, 3, S, S], sRGB in 0..1."""
        skip2 = self.encoder2(create_input_channels(image))
        skip4 = self.encoder4(skip2)
        skip8 = self.encoder8(skip4)
        tokens = self._compute_tokens(self.encoder16(skip8))

        features = tokens.reshape(-1, self.tokens_per_side, self.tokens_per_side, TOKEN_WIDTH)
        features = self.decoder8(self.upsample8(features.permute(0, 3, 1, 2), skip8))
        features = self.decoder4(self.upsample4(features, skip4))
        dense = self.dense_head(self.upsample2(features, skip2)).float()
        return ViewOutputs(
            mask_logit=F.pixel_shuffle(dense[:, :4], 2),
            geometry=dense[:, 4:9],
            camera=self._predict_camera(tokens),
        )

    def _compute_tokens(self, features: Tensor) -> Tensor:
        """Return tokens [B, T, TOKEN_WIDTH] for `features` [B, 256, S / 16, S / 16]."""
        tokens = self.embedding(features.flatten(2).transpose(1, 2))
        tokens = tokens + self.position_embedding(self.positions)
        for block in self.blocks:
            tokens = block(tokens, self.cosines, self.sines)
        return self.token_norm(tokens)

    def _predict_camera(self, tokens: Tensor) -> Tensor:
        """Return [B, 19] by attention pooling over `tokens` [B, T, TOKEN_WIDTH]."""
        weights = self.pooling_head(tokens).float().softmax(1)
        head_shape = (POOLING_HEAD_COUNT, CAMERA_WIDTH // POOLING_HEAD_COUNT)
        features = self.camera_features(tokens).reshape(-1, self.tokens_per_side**2, *head_shape)
        pooled = (features * weights[..., None]).sum(1).flatten(1)
        # bfloat16 is too coarse for the regression.
        with torch.autocast(tokens.device.type, enabled=False):
            return self.camera_head(pooled + self.camera_mlp(pooled))

    def _add_encoder(self) -> None:
        self.encoder2 = create_conv_block(8, 32, kernel_size=4, stride=2)
        self.encoder4 = nn.Sequential(create_conv_block(32, 64, stride=2), ResidualBlock(64))
        self.encoder8 = nn.Sequential(
            create_conv_block(64, 128, stride=2), ResidualBlock(128), ResidualBlock(128)
        )
        self.encoder16 = nn.Sequential(create_conv_block(128, 256, stride=2), ResidualBlock(256))

    def _add_transformer(self) -> None:
        self.embedding = nn.Linear(256, TOKEN_WIDTH)
        self.position_embedding = nn.Linear(2, TOKEN_WIDTH, bias=False)
        self.blocks = nn.ModuleList(
            TransformerBlock(TOKEN_WIDTH, ATTENTION_HEAD_COUNT) for _ in range(BLOCK_COUNT)
        )
        self.token_norm = nn.LayerNorm(TOKEN_WIDTH)
        positions = create_token_grid(create_pixel_axis(self.tokens_per_side))
        angles = compute_rotary_angles(self.tokens_per_side, TOKEN_WIDTH // ATTENTION_HEAD_COUNT)
        self.register_buffer("positions", positions, persistent=False)
        self.register_buffer("cosines", angles.cos(), persistent=False)
        self.register_buffer("sines", angles.sin(), persistent=False)

    def _add_decoder(self) -> None:
        self.upsample8 = UpsampleBlock(TOKEN_WIDTH, 128)
        self.decoder8 = nn.Sequential(ResidualBlock(128), ResidualBlock(128))
        self.upsample4 = UpsampleBlock(128, 64)
        self.decoder4 = ResidualBlock(64)
        self.upsample2 = UpsampleBlock(64, 32)
        # 9 output channels are used; a multiple of 8 suits tensor cores.
        self.dense_head = nn.Conv2d(32, 16, kernel_size=3, padding=1)

    def _add_camera_head(self) -> None:
        self.pooling_head = nn.Linear(TOKEN_WIDTH, POOLING_HEAD_COUNT)
        self.camera_features = nn.Sequential(nn.Linear(TOKEN_WIDTH, CAMERA_WIDTH), nn.GELU())
        self.camera_mlp = nn.Sequential(nn.Linear(CAMERA_WIDTH, CAMERA_WIDTH), nn.GELU())
        self.camera_head = nn.Linear(CAMERA_WIDTH, CAMERA_VALUE_COUNT + len(CAMERA_FIELDS))
