"""A zip file of NumPy arrays and JSON records.

Each array is transposed into byte planes before LZMA compression, so that the mostly constant high
bytes of a column are adjacent.
"""

import json
import lzma
import math
import zipfile
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

import numpy as np

INDEX_NAME = "index.json.xz"

type Arrays = Mapping[str, np.ndarray]
type Record = dict[str, Any]


def compress_array(array: np.ndarray) -> bytes:
    rows = np.ascontiguousarray(array).reshape(len(array), math.prod(array.shape[1:]))
    return lzma.compress(rows.view(np.uint8).T.tobytes())


def decompress_array(content: bytes, dtype: str, shape: Sequence[int]) -> np.ndarray:
    bytes_per_row = np.dtype(dtype).itemsize * math.prod(shape[1:])
    planes = np.frombuffer(lzma.decompress(content), np.uint8).reshape(bytes_per_row, shape[0])
    return planes.T.copy().view(dtype).reshape(shape)


def write_array_archive(path: Path, arrays: Arrays, records: Sequence[Record]) -> None:
    """Replace `path` atomically."""
    layouts = {name: (array.dtype.str, array.shape) for name, array in arrays.items()}
    index = json.dumps({"layouts": layouts, "metadata": records})
    temporary_path = path.with_suffix(".tmp")
    with zipfile.ZipFile(temporary_path, "w") as archive:
        archive.writestr(INDEX_NAME, lzma.compress(index.encode()))
        for name, array in arrays.items():
            archive.writestr(f"{name}.xz", compress_array(array))
    temporary_path.replace(path)


def read_array_archive(path: Path) -> tuple[Arrays, list[Record]]:
    try:
        with zipfile.ZipFile(path) as archive:
            index = json.loads(lzma.decompress(archive.read(INDEX_NAME)))
            arrays = {
                name: decompress_array(archive.read(f"{name}.xz"), dtype, shape)
                for name, (dtype, shape) in index["layouts"].items()
            }
    except (KeyError, lzma.LZMAError, zipfile.BadZipFile) as error:
        raise ValueError(f"{path} is not a valid array archive: {error}") from error
    return arrays, index["metadata"]
