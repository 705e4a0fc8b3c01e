"""Holds geometry and textures on the device and launches the kernels that read them."""

import ctypes

import numpy as np
import torch

from brickorbit_trainer.rendering.native_library import NativeArgument, NativeLibrary
from brickorbit_trainer.rendering.scene_geometry import SceneGeometry
from brickorbit_trainer.rendering.structs import SCENE_DATA, create_struct
from brickorbit_trainer.rendering.textures import Textures


class DeviceScene:
    """On a GPU, uploads and kernels are asynchronous on PyTorch's current stream."""

    def __init__(self, geometry: SceneGeometry, textures: Textures, device: torch.device) -> None:
        self.geometry = geometry
        self.textures = textures
        self.device = device
        self._kernels = NativeLibrary("kernels.cpp", device)
        arrays = {
            "nodes": geometry.nodes,
            "triangles": geometry.parts.triangles,
            "instances": geometry.instances,
            "seamless_instances": geometry.seamless_instances,
            "palette": geometry.palette,
            "textures": textures.table,
            "texels": textures.texels,
            "light_maps": textures.light_maps,
        }
        # These tensors own the memory that `_scene_data` points to.
        self._buffers = {
            name: torch.from_numpy(array.ravel().view(np.uint8)).to(device)
            for name, array in arrays.items()
        }
        pointers = {name: buffer.data_ptr() for name, buffer in self._buffers.items()}
        self._scene_data = create_struct(SCENE_DATA, **pointers)

    def upload_array(self, array: np.ndarray) -> torch.Tensor:
        tensor = torch.from_numpy(np.ascontiguousarray(array))
        if self.device.type == "cuda":
            return tensor.pin_memory().to(self.device, non_blocking=True)
        return tensor

    def launch_kernel(self, name: str, *arguments: NativeArgument) -> None:
        """Call a function of native/kernels.cpp with the scene, `arguments` and the stream."""
        stream = ctypes.c_void_p()
        if self.device.type == "cuda":
            stream.value = torch.cuda.current_stream(self.device).cuda_stream
        error_code = self._kernels.call_function(name, self._scene_data, *arguments, stream)
        if error_code != 0:
            raise RuntimeError(f"kernel {name} failed with CUDA error code {error_code}")
