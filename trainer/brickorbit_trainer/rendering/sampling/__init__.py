"""The random distribution of cameras, materials, props and lights.

Arrays are indexed [S, V, ...]: scene, then view. The benchmark is defined by seeds, so a change
to the order or number of random draws in this package changes its cases.
"""
