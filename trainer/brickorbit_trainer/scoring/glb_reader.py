"""Reads the triangles and base colours of a self-contained glTF 2.0 binary file.

Required extensions, sparse accessors and primitives other than triangle lists are rejected.
"""

import io
import json
import struct
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any

import numpy as np
from PIL import Image
from scipy.spatial.transform import Rotation

from brickorbit_trainer.scoring.mesh import UNTEXTURED, InvalidModelError, Mesh, Texture, WrapMode

type JsonObject = dict[str, Any]

FILE_HEADER = struct.Struct("<4sII")  # magic, version, file length
CHUNK_HEADER = struct.Struct("<I4s")  # content length, type
COMPONENT_TYPES = {5120: "i1", 5121: "u1", 5122: "<i2", 5123: "<u2", 5125: "<u4", 5126: "<f4"}
COMPONENT_COUNTS = {"SCALAR": 1, "VEC2": 2, "VEC3": 3, "VEC4": 4}
TRIANGLES_MODE = 4


def read_chunks(content: bytes) -> dict[bytes, bytes]:
    magic, version, file_length = FILE_HEADER.unpack_from(content)
    if (magic, version) != (b"glTF", 2):
        raise ValueError(f"expected magic b'glTF' and version 2, got {magic!r} and {version}")
    if file_length > len(content):
        raise ValueError(f"the header declares {file_length} bytes, the file has {len(content)}")
    chunks = {}
    offset = FILE_HEADER.size
    while offset < file_length:
        chunk_length, chunk_type = CHUNK_HEADER.unpack_from(content, offset)
        offset += CHUNK_HEADER.size
        chunks[chunk_type] = content[offset : offset + chunk_length]
        offset += chunk_length
    return chunks


def compute_node_matrix(node: JsonObject) -> np.ndarray:
    """Return the transform [4, 4] from the node's frame to its parent's."""
    if "matrix" in node:
        return np.array(node["matrix"], np.float64).reshape(4, 4).T
    matrix = np.eye(4)
    rotation = Rotation.from_quat(node.get("rotation", [0, 0, 0, 1]))
    matrix[:3, :3] = rotation.as_matrix() * node.get("scale", [1, 1, 1])
    matrix[:3, 3] = node.get("translation", [0, 0, 0])
    return matrix


def merge_meshes(meshes: Sequence[Mesh]) -> Mesh:
    offsets = np.cumsum([0, *(len(mesh.positions) for mesh in meshes[:-1])])
    triangles = [mesh.triangles + offset for mesh, offset in zip(meshes, offsets, strict=True)]
    return Mesh(
        positions=np.concatenate([mesh.positions for mesh in meshes]),
        colors=np.concatenate([mesh.colors for mesh in meshes]),
        texture_coordinates=np.concatenate([mesh.texture_coordinates for mesh in meshes]),
        triangles=np.concatenate(triangles),
        texture_indices=np.concatenate([mesh.texture_indices for mesh in meshes]),
        textures={index: texture for mesh in meshes for index, texture in mesh.textures.items()},
    )


class GlbDocument:
    def __init__(self, content: bytes) -> None:
        chunks = read_chunks(content)
        self._root: JsonObject = json.loads(chunks[b"JSON"])
        self._buffer = chunks[b"BIN\0"]
        if extensions := self._root.get("extensionsRequired"):
            raise ValueError(f"extensionsRequired {extensions} are not supported")

    def read_scene(self) -> Mesh:
        scene = self._root["scenes"][self._root.get("scene", 0)]
        primitives = list(self._read_nodes(scene.get("nodes", []), np.eye(4)))
        if not primitives:
            raise ValueError("the default scene has no primitive")
        return merge_meshes(primitives)

    def _read_nodes(self, node_indices: Sequence[int], parent_matrix: np.ndarray) -> Iterator[Mesh]:
        for node_index in node_indices:
            node = self._root["nodes"][node_index]
            matrix = parent_matrix @ compute_node_matrix(node)
            if "mesh" in node:
                for primitive in self._root["meshes"][node["mesh"]]["primitives"]:
                    yield self._read_primitive(primitive, matrix)
            yield from self._read_nodes(node.get("children", []), matrix)

    def _read_primitive(self, primitive: JsonObject, matrix: np.ndarray) -> Mesh:
        attributes = primitive["attributes"]
        positions = self._read_accessor(attributes["POSITION"]) @ matrix[:3, :3].T + matrix[:3, 3]
        triangles = self._read_triangles(primitive, len(positions))
        material = self._root["materials"][primitive["material"]] if "material" in primitive else {}
        parameters = material.get("pbrMetallicRoughness", {})

        colors = np.ones_like(positions) * parameters.get("baseColorFactor", [1, 1, 1])[:3]
        if "COLOR_0" in attributes:
            colors *= self._read_accessor(attributes["COLOR_0"])[:, :3]
        coordinates = np.zeros_like(positions[:, :2])
        texture_indices = np.full(len(triangles), UNTEXTURED)
        textures = {}
        if texture := parameters.get("baseColorTexture"):
            coordinates = self._read_accessor(attributes[f"TEXCOORD_{texture.get('texCoord', 0)}"])
            texture_indices[:] = texture["index"]
            textures[texture["index"]] = self._read_texture(texture["index"])
        return Mesh(positions, colors, coordinates, triangles, texture_indices, textures)

    def _read_triangles(self, primitive: JsonObject, vertex_count: int) -> np.ndarray:
        if primitive.get("mode", TRIANGLES_MODE) != TRIANGLES_MODE:
            raise ValueError(f"primitive mode {primitive['mode']} is not supported")
        if "indices" not in primitive:
            return np.arange(vertex_count).reshape(-1, 3)
        indices = self._read_accessor(primitive["indices"]).astype(np.int64)
        if indices.max() >= vertex_count:
            raise ValueError(f"vertex index {indices.max()} is outside 0..{vertex_count - 1}")
        return indices.reshape(-1, 3)

    def _read_texture(self, texture_index: int) -> Texture:
        texture = self._root["textures"][texture_index]
        content = self._read_buffer_view(self._root["images"][texture["source"]]["bufferView"])
        sampler = self._root["samplers"][texture["sampler"]] if "sampler" in texture else {}
        return Texture(
            pixels=np.asarray(Image.open(io.BytesIO(content)).convert("RGB")),
            wrap_s=WrapMode(sampler.get("wrapS", WrapMode.REPEAT)),
            wrap_t=WrapMode(sampler.get("wrapT", WrapMode.REPEAT)),
        )

    def _read_accessor(self, accessor_index: int) -> np.ndarray:
        """Return float64 [count, component_count], with normalised integers scaled to -1..1."""
        accessor = self._root["accessors"][accessor_index]
        if "sparse" in accessor:
            raise ValueError(f"accessor {accessor_index} is sparse, which is not supported")
        dtype = np.dtype(COMPONENT_TYPES[accessor["componentType"]])
        component_count = COMPONENT_COUNTS[accessor["type"]]
        view = self._root["bufferViews"][accessor["bufferView"]]
        values = np.ndarray(
            shape=(accessor["count"], component_count),
            dtype=dtype,
            buffer=self._read_buffer_view(accessor["bufferView"]),
            offset=accessor.get("byteOffset", 0),
            strides=(view.get("byteStride", component_count * dtype.itemsize), dtype.itemsize),
        ).astype(np.float64)
        if not np.isfinite(values).all():
            raise ValueError(f"accessor {accessor_index} contains NaN or infinity")
        if accessor.get("normalized"):
            return np.maximum(values / np.iinfo(dtype).max, -1)
        return values

    def _read_buffer_view(self, view_index: int) -> bytes:
        view = self._root["bufferViews"][view_index]
        if "uri" in self._root["buffers"][view["buffer"]]:
            raise ValueError(f"buffer {view['buffer']} has a uri, which is not supported")
        start = view.get("byteOffset", 0)
        return self._buffer[start : start + view["byteLength"]]


def read_glb(path: Path) -> Mesh:
    """Return the default scene as one mesh in scene coordinates, or raise InvalidModelError."""
    try:
        return GlbDocument(path.read_bytes()).read_scene()
    except (OSError, ValueError, LookupError, TypeError, struct.error) as error:
        raise InvalidModelError(f"{type(error).__name__}: {error}") from error
