"""Trains, exports and benchmarks Brickorbit's reconstruction networks."""

import os

# Must be set before any module imports onnxruntime.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
