"""Generates free-style builds, such as children make, from basic parts."""
