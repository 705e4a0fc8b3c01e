"""Turns LDraw parts and models into the geometry archive that the renderer reads."""
