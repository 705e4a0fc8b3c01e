"""Renders synthetic phone photos of builds, with ground truth."""
