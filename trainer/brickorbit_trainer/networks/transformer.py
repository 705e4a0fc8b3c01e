"""A transformer block over a square grid of tokens, with 2D rotary position embedding."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn


def create_token_grid(axis: Tensor) -> Tensor:
    """Return the (x, y) [T, 2] of the tokens in row-major order."""
    return torch.stack(torch.meshgrid(axis, axis, indexing="xy"), -1).reshape(-1, 2)


def compute_rotary_angles(tokens_per_side: int, head_width: int) -> Tensor:
    """Return radians [T, 1, head_width / 2]: one half encodes x and the other y."""
    positions = create_token_grid(torch.arange(tokens_per_side, dtype=torch.float32))
    frequencies = 1.5 * 40 ** -torch.linspace(0, 1, head_width // 4)
    return (positions[:, :, None] * frequencies).flatten(1)[:, None]


def rotate_pairs(values: Tensor, cosines: Tensor, sines: Tensor) -> Tensor:
    """Rotate channels i and i + C / 2 of `values` [B, T, head_count, C] by rotary angle i."""
    first, second = values.chunk(2, -1)
    return torch.cat([first * cosines - second * sines, first * sines + second * cosines], -1)


class TransformerBlock(nn.Module):
    """A pre-norm block with normalised queries and keys. It is initially the identity."""

    def __init__(self, width: int, head_count: int) -> None:
        super().__init__()
        self.head_count = head_count
        self.head_width = width // head_count
        self.attention_norm = nn.LayerNorm(width)
        self.qkv = nn.Linear(width, 3 * width, bias=False)
        self.query_norm = nn.LayerNorm(self.head_width)
        self.key_norm = nn.LayerNorm(self.head_width)
        self.projection = nn.Linear(width, width, bias=False)
        self.mlp_norm = nn.LayerNorm(width)
        expansion = nn.Linear(width, 3 * width, bias=False)
        reduction = nn.Linear(3 * width, width, bias=False)
        self.mlp = nn.Sequential(expansion, nn.GELU(), reduction)
        nn.init.zeros_(self.projection.weight)
        nn.init.zeros_(reduction.weight)

    def forward(self, tokens: Tensor, cosines: Tensor, sines: Tensor) -> Tensor:
        """Map `tokens` [B, T, width], given the cosines and sines of the rotary angles."""
        qkv = self.qkv(self.attention_norm(tokens))
        qkv = qkv.reshape(-1, tokens.shape[1], 3, self.head_count, self.head_width)
        queries, keys, values = qkv.unbind(2)
        queries = rotate_pairs(self.query_norm(queries), cosines, sines).to(values.dtype)
        keys = rotate_pairs(self.key_norm(keys), cosines, sines).to(values.dtype)
        attended = F.scaled_dot_product_attention(
            queries.transpose(1, 2), keys.transpose(1, 2), values.transpose(1, 2)
        )
        tokens = tokens + self.projection(attended.transpose(1, 2).flatten(2))
        return tokens + self.mlp(self.mlp_norm(tokens))
