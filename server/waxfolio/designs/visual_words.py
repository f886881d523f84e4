"""Hash features to integers, so that a B-tree finds similar features in similar positions."""

import hashlib
from itertools import product

import numpy as np
from numpy.typing import NDArray

from waxfolio.designs.features import DESCRIPTOR_LENGTH, POSITION_SCALE, DesignFeatures

# Stored words depend on these two values and on the hyperplanes.
HASH_BIT_COUNT = 16
GRID_SIZE = 4

PROBED_BIT_COUNT = 3
POSITION_TOLERANCE = 40


def _build_hyperplanes() -> NDArray[np.float32]:
    # SHAKE gives the same bytes for ever; NumPy's generators may change between versions.
    noise = hashlib.shake_256(b"design hyperplanes").digest(HASH_BIT_COUNT * DESCRIPTOR_LENGTH)
    planes = np.frombuffer(noise, np.uint8).astype(np.float32).reshape(HASH_BIT_COUNT, 4, 4, 8)
    # The mean descriptor is nearly the same in opposite cells, so these planes halve the data.
    return (planes - planes[:, ::-1, ::-1]).reshape(HASH_BIT_COUNT, DESCRIPTOR_LENGTH)


HYPERPLANES = _build_hyperplanes()


def compute_index_words(features: DesignFeatures) -> list[int]:
    hashes = _pack_bits(features.descriptors @ HYPERPLANES.T)
    return sorted(set(_add_cells(hashes, features.positions).tolist()))


def compute_query_words(features: DesignFeatures) -> list[int]:
    """Also probe each feature's least certain bits, and the grid cells that it is close to."""
    projections = features.descriptors @ HYPERPLANES.T
    uncertain_bits = 1 << np.argsort(abs(projections), axis=1)[:, :PROBED_BIT_COUNT]
    flips = np.array(list(product((0, 1), repeat=PROBED_BIT_COUNT))) @ uncertain_bits.T
    hashes = _pack_bits(projections) ^ flips
    shifts = np.array(list(product((-POSITION_TOLERANCE, POSITION_TOLERANCE), repeat=2)))
    words = np.array([_add_cells(hashes, features.positions + shift) for shift in shifts])
    return sorted(set(words.ravel().tolist()))


def _pack_bits(projections: NDArray[np.float32]) -> NDArray[np.int64]:
    return (projections > 0) @ (1 << np.arange(HASH_BIT_COUNT))


def _add_cells(hashes: NDArray[np.int64], positions: NDArray[np.float32]) -> NDArray[np.int64]:
    columns, rows = (positions * GRID_SIZE // POSITION_SCALE).clip(0, GRID_SIZE - 1).astype(int).T
    return np.asarray((rows * GRID_SIZE + columns) << HASH_BIT_COUNT | hashes)
