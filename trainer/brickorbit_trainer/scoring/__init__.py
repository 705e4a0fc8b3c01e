"""Scores reconstructed GLB files against the ground truth of the benchmark."""
