"""Path-traces views into images and per-pixel ground truth."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from brickorbit_trainer.capture import ImageSize
from brickorbit_trainer.rendering.camera_response import CameraResponse, apply_camera_response
from brickorbit_trainer.rendering.device_scene import DeviceScene
from brickorbit_trainer.rendering.structs import FRAMEBUFFER, create_struct

MAX_PIXELS_PER_LAUNCH = 12_000_000  # about 2 GB of temporary buffers
TILE_SIZE = ImageSize(8, 4)  # must match native/pixel_tracer.h


@dataclass(frozen=True)
class RenderSettings:
    size: ImageSize
    samples_per_pixel: int
    max_bounces: int

    def __post_init__(self) -> None:
        if self.size.width % TILE_SIZE.width or self.size.height % TILE_SIZE.height:
            raise ValueError(
                f"image size {tuple(self.size)} must be a multiple of {tuple(TILE_SIZE)} pixels"
            )


class RenderedViews(NamedTuple):
    """Transparent parts are opaque in `mask`, `depth` and `normal`."""

    image: Tensor  # uint8 [..., H, W, 3], sRGB
    mask: Tensor  # uint8 [..., H, W], coverage by the build
    depth: Tensor  # float16 [..., H, W], camera z in metres; 0 where mask < 128
    normal: Tensor  # int8 [..., H, W, 3], world-space normal times 127


def trace_views(
    scene: DeviceScene, view_bytes: Tensor, settings: RenderSettings
) -> tuple[Tensor, Tensor, Tensor]:
    """Return radiance [N, H, W, 3], coverage [N, H, W], and normal and depth [N, H, W, 4]."""
    width, height = settings.size
    buffers = torch.empty((6, len(view_bytes), height, width, 4), device=scene.device)
    illumination, albedo, direct, guide, truth, scratch = buffers
    frame = create_struct(
        FRAMEBUFFER,
        illumination=illumination.data_ptr(),
        albedo=albedo.data_ptr(),
        direct=direct.data_ptr(),
        guide=guide.data_ptr(),
        truth=truth.data_ptr(),
        view_count=len(view_bytes),
        width=width,
        height=height,
        samples_per_pixel=settings.samples_per_pixel,
    )
    scene.launch_kernel("render_views", view_bytes, frame, settings.max_bounces, scratch)
    return torch.addcmul(direct, illumination, albedo)[..., :3], albedo[..., 3], truth


def render_chunk(
    scene: DeviceScene,
    view_bytes: Tensor,
    response_rows: Tensor,
    settings: RenderSettings,
    generator: torch.Generator,
) -> RenderedViews:
    """Render N views in one launch. `response_rows` [N, 10] holds a CameraResponse per view."""
    radiance, coverage, truth = trace_views(scene, view_bytes, settings)
    response = CameraResponse(*response_rows[:, None, None].split(1, -1))
    return RenderedViews(
        image=apply_camera_response(radiance, coverage, response, generator),
        mask=(coverage * 255 + 0.5).to(torch.uint8),
        depth=truth[..., 3].half(),
        normal=(truth[..., :3] * 127).round().to(torch.int8),
    )


@torch.no_grad()
def render_views(
    scene: DeviceScene,
    views: np.ndarray,
    response: CameraResponse[np.ndarray],
    settings: RenderSettings,
) -> RenderedViews:
    """Render VIEW [S, V] into tensors [S, V, ...] on the scene's device."""
    view_bytes = scene.upload_array(views.ravel()[:, None].view(np.uint8))
    response_array = np.stack(response, -1, dtype=np.float32).reshape(views.size, -1)
    response_rows = scene.upload_array(response_array)
    generator = torch.Generator(scene.device).manual_seed(int(views["sample_seed"].flat[0]))
    chunk_size = max(1, MAX_PIXELS_PER_LAUNCH // (settings.size.width * settings.size.height))
    inputs = zip(view_bytes.split(chunk_size), response_rows.split(chunk_size), strict=True)
    chunks = [
        render_chunk(scene, chunk_views, chunk_response, settings, generator)
        for chunk_views, chunk_response in inputs
    ]
    fields = zip(*chunks, strict=True)
    return RenderedViews(*(torch.cat(tensors).unflatten(0, views.shape) for tensors in fields))
