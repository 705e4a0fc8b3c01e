"""Compiles the C++ sources on first use and calls their functions."""

import ctypes
import hashlib
import os
import platform
import subprocess
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import torch

type NativeArgument = np.ndarray | torch.Tensor | ctypes.c_void_p | int

SOURCE_DIRECTORY = Path(__file__).with_name("native")
BUILD_DIRECTORY = SOURCE_DIRECTORY / "build"


def get_compiler_command(device: torch.device) -> list[str]:
    options = ["-std=c++17", "-O3", "-shared"]
    if device.type == "cuda":
        major, minor = torch.cuda.get_device_capability(device)
        options += ["-x", "cu", f"-arch=sm_{major}{minor}", "--use_fast_math"]
        return ["nvcc", *options, "-Xcompiler", "-fPIC"]
    if platform.machine() == "x86_64":
        options.append("-march=x86-64-v3")  # has instructions for half floats
    return ["g++", *options, "-fno-math-errno", "-fopenmp", "-fPIC"]


def compile_library(source_path: Path, command: Sequence[str]) -> Path:
    """Return the path of the shared library, cached under a hash of the sources and `command`."""
    digest = hashlib.sha256(" ".join(command).encode())
    for path in [source_path, *sorted(SOURCE_DIRECTORY.glob("*.h"))]:
        digest.update(path.read_bytes())
    library_path = BUILD_DIRECTORY / f"{source_path.stem}-{digest.hexdigest()[:12]}.so"
    if not library_path.exists():
        BUILD_DIRECTORY.mkdir(exist_ok=True)
        temporary_path = library_path.with_suffix(f".{os.getpid()}.tmp")
        subprocess.run([*command, source_path, "-o", temporary_path], check=True)
        temporary_path.replace(library_path)
    return library_path


def convert_argument(value: NativeArgument) -> ctypes.c_void_p | ctypes.c_int32:
    if isinstance(value, np.ndarray):
        if not value.flags.c_contiguous:
            raise ValueError(f"the array argument of shape {value.shape} is not C-contiguous")
        return ctypes.c_void_p(value.ctypes.data)
    if isinstance(value, torch.Tensor):
        return ctypes.c_void_p(value.data_ptr())
    if isinstance(value, ctypes.c_void_p):
        return value
    return ctypes.c_int32(value)


class NativeLibrary:
    def __init__(self, source_name: str, device: torch.device) -> None:
        path = compile_library(SOURCE_DIRECTORY / source_name, get_compiler_command(device))
        self._library = ctypes.CDLL(path)

    def call_function(self, name: str, *arguments: NativeArgument) -> int:
        """Pass arrays and tensors as pointers, and integers as int32."""
        return self._library[name](*map(convert_argument, arguments))
