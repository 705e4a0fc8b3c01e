"""Trains the networks on a stream of rendered scenes.

On a GPU a whole step, from batch sampling to the weight update, is replayed as a CUDA graph. Code
in a step must therefore use fixed shapes and copy no tensor to or from the host.
"""
