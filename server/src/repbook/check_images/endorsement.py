"""Tells a signed back from one that carries only its printed form."""

from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from repbook.check_images.ink import convert_to_array, crop_margin

# The endorsement area is the first 1.5 inches of a check that is at least 6 inches long.
AREA_WIDTH_RATIO = 0.25
# Darker than a watermark.
MIN_PEN_INK = 0.3
# In pixels of the ink map. Printed letters are shorter, and the sides of printed boxes longer.
MIN_STROKE_LENGTH = 26
MAX_STROKE_LENGTH = 130
MIN_STROKE_COUNT = 4


def has_endorsement(ink: Image.Image) -> bool:
    """Look for tall strokes at both ends, since either end of the photo can be the top."""
    is_inked = convert_to_array(crop_margin(ink)) > MIN_PEN_INK
    area_width = round(AREA_WIDTH_RATIO * is_inked.shape[1])
    areas = (is_inked[:, :area_width], is_inked[:, -area_width:])
    return any(_count_strokes(area) >= MIN_STROKE_COUNT for area in areas)


def _count_strokes(is_inked: NDArray[np.bool_]) -> int:
    """Count the strokes that run left to right, which is up or down in an endorsement."""
    # Becomes, for each inked pixel, the number of columns crossed by the stroke that leads to it.
    lengths = np.pad(is_inked.T, 1).astype(np.int16)
    for previous, current in pairwise(lengths):
        current[1:-1] *= 1 + np.maximum.reduce([previous[:-2], previous[1:-1], previous[2:]])
    return _count_runs(lengths == MIN_STROKE_LENGTH) - _count_runs(lengths == MAX_STROKE_LENGTH)


def _count_runs(mask: NDArray[np.bool_]) -> int:
    return int(np.count_nonzero(mask[:, 1:] & ~mask[:, :-1]))
