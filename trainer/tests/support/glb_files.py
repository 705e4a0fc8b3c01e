"""Writes small GLB files."""

import itertools
import json
import struct

import numpy as np
from scipy.spatial import ConvexHull

COMPONENT_TYPES = {"uint8": 5121, "uint16": 5123, "uint32": 5125, "float32": 5126}
ACCESSOR_TYPES = {1: "SCALAR", 2: "VEC2", 3: "VEC3"}
UNIT_CUBE_CORNERS = np.array(list(itertools.product((0.0, 1.0), repeat=3)))
UNIT_CUBE_TRIANGLES = ConvexHull(UNIT_CUBE_CORNERS).simplices


class GlbBuilder:
    """A document with one node and one mesh; a test may edit `root` before writing."""

    def __init__(self):
        self.buffer = b""
        self.root = {
            "asset": {"version": "2.0"},
            "scenes": [{"nodes": [0]}],
            "nodes": [{"mesh": 0}],
            "meshes": [{"primitives": []}],
            "accessors": [],
            "bufferViews": [],
            "materials": [],
        }

    def add_buffer_view(self, content):
        view = {"buffer": 0, "byteOffset": len(self.buffer), "byteLength": len(content)}
        self.buffer += content + bytes(-len(content) % 4)
        return self._append_item("bufferViews", view)

    def add_accessor(self, values, is_normalized=False):
        accessor = {
            "bufferView": self.add_buffer_view(values.tobytes()),
            "componentType": COMPONENT_TYPES[values.dtype.name],
            "type": ACCESSOR_TYPES[values.shape[1]],
            "count": len(values),
            "normalized": is_normalized,
        }
        return self._append_item("accessors", accessor)

    def add_primitive(self, positions, triangles, **material):
        primitive = {
            "attributes": {"POSITION": self.add_accessor(np.float32(positions))},
            "indices": self.add_accessor(np.uint32(triangles).reshape(-1, 1)),
            "material": self._append_item("materials", {"pbrMetallicRoughness": material}),
        }
        self.root["meshes"][0]["primitives"].append(primitive)
        return primitive

    def add_box(self, lower, upper, linear_color):
        positions = lower + UNIT_CUBE_CORNERS * np.subtract(upper, lower)
        self.add_primitive(positions, UNIT_CUBE_TRIANGLES, baseColorFactor=[*linear_color, 1])

    def write_file(self, path):
        document = json.dumps({**self.root, "buffers": [{"byteLength": len(self.buffer)}]}).encode()
        document += b" " * (-len(document) % 4)
        chunks = struct.pack("<I4s", len(document), b"JSON") + document
        chunks += struct.pack("<I4s", len(self.buffer), b"BIN\0") + self.buffer
        path.write_bytes(struct.pack("<4sII", b"glTF", 2, 12 + len(chunks)) + chunks)
        return path

    def _append_item(self, list_name, item):
        self.root[list_name].append(item)
        return len(self.root[list_name]) - 1
