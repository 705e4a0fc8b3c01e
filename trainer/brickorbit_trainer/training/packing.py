"""Bit-packed pixels and voxels, so that thousands of scenes fit in device memory."""

import torch
from torch import Tensor

NORMAL_BIT_COUNT = 5
NORMAL_SCALE = 15
# Multiplying by this moves the lowest bit of each of 8 bytes into the highest byte.
BIT_GATHER_MULTIPLIER = 0x0102040810204080


def pack_colors(rgba: Tensor) -> Tensor:
    """Return int32 [...] for uint8 `rgba` [..., 4]."""
    return rgba.view(torch.int32)[..., 0]


def unpack_channel(packed: Tensor, channel_index: int) -> Tensor:
    """Return one channel of packed colours, in 0..255."""
    return (packed >> (8 * channel_index)) & 255


def pack_surfaces(depth: Tensor, normal: Tensor) -> Tensor:
    """Return int32 [...]: the float16 `depth` [...] above 3 x 5 bits of int8 `normal` [..., 3]."""
    x, y, z = ((normal * (NORMAL_SCALE / 127)).round().int() + NORMAL_SCALE).unbind(-1)
    depth_bits = depth.contiguous().view(torch.int16).int()
    return (depth_bits << 16) | (z << (2 * NORMAL_BIT_COUNT)) | (y << NORMAL_BIT_COUNT) | x


def unpack_depth(packed: Tensor) -> Tensor:
    """Decode the non-negative float16 with arithmetic, which the compiler can fuse."""
    exponent, mantissa = packed >> 26, (packed >> 16) & 1023
    return (1 + mantissa / 1024) * torch.exp2(exponent - 15.0) * (exponent > 0)


def unpack_normal(packed: Tensor) -> Tensor:
    """Return [B, 3, H, W] for packed surfaces [B, H, W]."""
    components = [(packed >> (NORMAL_BIT_COUNT * axis)) & 31 for axis in range(3)]
    return torch.stack([component / NORMAL_SCALE - 1 for component in components], 1)


def pack_occupancy(occupancy: Tensor) -> Tensor:
    """Return uint8 [N, N, N / 8] for bool [N, N, N]; voxel z is bit z % 8 of byte z // 8."""
    words = occupancy.view(torch.int64) * BIT_GATHER_MULTIPLIER
    return ((words >> 56) & 255).to(torch.uint8)


def gather_elements(source: Tensor, flat_indices: Tensor) -> Tensor:
    """Index each flattened item of the batch `source` [B, ...] by `flat_indices` [B, ...]."""
    return source.flatten(1).gather(1, flat_indices.flatten(1)).view_as(flat_indices)


def read_voxels(packed: Tensor, x: Tensor, y: Tensor, z: Tensor) -> Tensor:
    """Return 0 or 1 for the voxel indices [B, ...] of packed occupancy [B, N, N, N / 8]."""
    size = packed.shape[1]
    packed_bytes = gather_elements(packed, (x * size + y) * (size // 8) + (z >> 3))
    return (packed_bytes.int() >> (z & 7).int()) & 1
