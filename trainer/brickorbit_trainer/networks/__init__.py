"""The two networks, their weight files and their ONNX export."""
