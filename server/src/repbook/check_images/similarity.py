"""Recognizes two photos of one side of a check.

Checks from one checkbook are also similar by this measure, so it cannot find duplicate deposits.
"""

import numpy as np
from PIL import Image

from repbook.check_images.ink import FloatArray, crop_margin

FINGERPRINT_SIZE = (40, 18)
MIN_SAME_SIDE_CORRELATION = 0.7


def compute_fingerprint(ink: Image.Image) -> FloatArray:
    """Return the coarse distribution of ink, as a vector of zero mean and unit length."""
    thumbnail = crop_margin(ink).resize(FINGERPRINT_SIZE, Image.Resampling.BILINEAR)
    return normalize_vectors(np.asarray(thumbnail, np.float32).ravel())


def is_same_side(first: FloatArray, second: FloatArray) -> bool:
    # Reversing a fingerprint turns its image by 180 degrees.
    return bool(max(np.dot(first, second), np.dot(first, second[::-1])) > MIN_SAME_SIDE_CORRELATION)


def normalize_vectors(vectors: FloatArray) -> FloatArray:
    """Scale along the last axis so that the dot product of two results is their correlation."""
    centered: FloatArray = vectors - vectors.mean(axis=-1, keepdims=True)
    centered /= np.sqrt(np.vecdot(centered, centered))[..., np.newaxis] + 1e-3
    return centered
