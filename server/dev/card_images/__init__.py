"""Synthetic card images with known geometry and text, for the sample photos and for tests."""
