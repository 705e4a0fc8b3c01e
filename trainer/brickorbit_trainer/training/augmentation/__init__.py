"""Photometric augmentation that makes rendered crops resemble real photos.

Images are [B, 3, S, S] and masks [B, 1, S, S], both in 0..1. A `...Draws` tuple names independent
uniform random values in 0..1, one of each per image.
"""
