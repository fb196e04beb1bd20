"""Measures exposure, focus and glare."""

import numpy as np

from repbook.check_images.ink import (
    SATURATED_LEVEL,
    FloatArray,
    InkMap,
    convert_to_array,
    crop_margin,
    find_glare,
    get_median_level,
)
from repbook.check_images.rejection import RejectionReason

MIN_PAPER_LEVEL = 45
MIN_CONTRAST = 0.1
MIN_CONTRAST_ON_SATURATED_PAPER = 0.3
# Edge steepness over contrast. Reached at a Gaussian blur of about 3.5 pixels in 1600.
MIN_SHARPNESS = 0.21
# The steepness that sensor noise adds.
NOISE_STEEPNESS = 0.02
# More than a white amount box stands out from tinted paper.
MIN_GLARE_CONTRAST = 20
MAX_GLARE_AREA_RATIO = 0.003

TILE_SIZE = 24
# Measurements use only the tiles with the most ink, because a good back is almost blank.
MEASURED_TILE_COUNT = 12


def find_defect(ink_map: InkMap) -> RejectionReason | None:
    """Return what makes the check unreadable, if anything does."""
    paper_level = get_median_level(ink_map.paper)
    if paper_level < MIN_PAPER_LEVEL:
        return RejectionReason.UNDEREXPOSED
    # Halving the resolution averages out sensor noise, which would pass for sharp detail.
    ink = convert_to_array(crop_margin(ink_map.ink).reduce(2))
    contrast = _average_tile_peaks(ink)
    if contrast < MIN_CONTRAST:
        return RejectionReason.BLANK
    if paper_level >= SATURATED_LEVEL and contrast < MIN_CONTRAST_ON_SATURATED_PAPER:
        return RejectionReason.OVEREXPOSED
    if (_measure_edge_steepness(ink) - NOISE_STEEPNESS) / contrast < MIN_SHARPNESS:
        return RejectionReason.BLURRED
    return None


def has_glare(ink_map: InkMap) -> bool:
    glare = find_glare(crop_margin(ink_map.paper), MIN_GLARE_CONTRAST)
    return bool(glare.mean() > MAX_GLARE_AREA_RATIO)


def _measure_edge_steepness(ink: FloatArray) -> float:
    """Return the change in ink per pixel in the weakest direction: camera shake blurs only one."""
    gradients = [
        ink[:, 1:] - ink[:, :-1],
        ink[1:] - ink[:-1],
        (ink[1:, 1:] - ink[:-1, :-1]) / 2**0.5,
        (ink[1:, :-1] - ink[:-1, 1:]) / 2**0.5,
    ]
    return min(_average_tile_peaks(np.abs(gradient)) for gradient in gradients)


def _average_tile_peaks(values: FloatArray) -> float:
    row_count, column_count = (length // TILE_SIZE for length in values.shape)
    tiles = values[: row_count * TILE_SIZE, : column_count * TILE_SIZE]
    peaks = tiles.reshape(row_count, TILE_SIZE, column_count, TILE_SIZE).max(axis=1).max(axis=2)
    return float(np.sort(peaks, axis=None)[-MEASURED_TILE_COUNT:].mean())
