"""Finds a MICR line by the two transit symbols around its routing number.

They are always ten characters apart, so a pair gives the line's position, slope and scale.
"""

from dataclasses import dataclass
from itertools import permutations

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from PIL import Image, ImageOps

from repbook.check_images import e13b
from repbook.check_images.ink import FloatArray, convert_to_array

TRANSIT_DISTANCE = 10 * e13b.PITCH
# Checks are 6 to 8.75 inches wide, and a crop can be tight or loose.
CANDIDATE_WIDTHS_INCHES = (5.8, 7.1, 8.7)
DISTANCE_TOLERANCE = 0.13
# The routing field ends 4 inches or more from the right edge.
SEARCH_WIDTH_RATIO = 0.7
MAX_SLOPE = 0.06
MIN_TRANSIT_CORRELATION = 0.55
# Keeps the correlation low on bare paper.
NOISE_VARIANCE = 0.002
WINDOW_PADDING = 2
PEAK_COUNT = 8
CANDIDATE_COUNT = 3


@dataclass(frozen=True)
class LineLocation:
    # The center of the first transit symbol, in pixels.
    x: float
    y: float
    slope: float
    pixels_per_unit: float
    score: float
    vertical_scale: float = 1


def find_line_candidates(band: Image.Image) -> list[LineLocation]:
    """Return the likeliest locations in `band`, a full-width part of an ink map, best first."""
    candidates = [
        location
        for width_inches in CANDIDATE_WIDTHS_INCHES
        for location in _find_transit_pairs(band, width_inches)
    ]
    return sorted(candidates, key=lambda location: -location.score)[:CANDIDATE_COUNT]


def _find_transit_pairs(band: Image.Image, width_inches: float) -> list[LineLocation]:
    scale = band.width * e13b.UNIT_INCHES / width_inches
    search_area = band.crop((0, 0, SEARCH_WIDTH_RATIO * band.width, band.height))
    resized = ImageOps.scale(search_area, 1 / scale, Image.Resampling.BOX)
    peaks = _find_peaks(_correlate_with_transit(convert_to_array(resized)))
    return [
        LineLocation(
            x=(x + WINDOW_PADDING + e13b.GRID_WIDTH / 2) * scale,
            y=(y + WINDOW_PADDING + e13b.GRID_HEIGHT / 2) * scale,
            slope=(next_y - y) / (next_x - x),
            pixels_per_unit=scale * (next_x - x) / TRANSIT_DISTANCE,
            score=score + next_score,
        )
        for (x, y, score), (next_x, next_y, next_score) in permutations(peaks, 2)
        if abs((next_x - x) / TRANSIT_DISTANCE - 1) <= DISTANCE_TOLERANCE
        and abs(next_y - y) <= MAX_SLOPE * TRANSIT_DISTANCE
    ]


def _correlate_with_transit(ink: FloatArray) -> FloatArray:
    """Correlate every window with the symbol, whose three rectangles reduce this to box sums."""
    width = e13b.GRID_WIDTH + 2 * WINDOW_PADDING
    height = e13b.GRID_HEIGHT + 2 * WINDOW_PADDING
    mean = _sum_boxes(ink, width, height) / (width * height)
    variance = _sum_boxes(ink * ink, width, height) / (width * height) - mean * mean
    row_count, column_count = mean.shape

    symbol_sum = np.zeros_like(mean)
    symbol_area = 0
    for left, top, right, bottom in e13b.CHARACTER_RECTANGLES[e13b.TRANSIT]:
        shifted = ink[WINDOW_PADDING + top :, WINDOW_PADDING + left :]
        symbol_sum += _sum_boxes(shifted, right - left, bottom - top)[:row_count, :column_count]
        symbol_area += (right - left) * (bottom - top)
    coverage = symbol_area / (width * height)
    covariance = coverage * (symbol_sum / symbol_area - mean)
    symbol_variance = coverage * (1 - coverage)
    return np.divide(
        covariance, np.sqrt((variance + NOISE_VARIANCE) * symbol_variance), dtype=np.float32
    )


def _sum_boxes(values: FloatArray, width: int, height: int) -> FloatArray:
    """Return the sum of each `width` x `height` box, indexed by its top-left pixel."""
    row_count, column_count = values.shape[0] - height + 1, values.shape[1] - width + 1
    columns = sliding_window_view(values, row_count, axis=0).sum(axis=0).T
    sums: FloatArray = sliding_window_view(columns, column_count, axis=1).sum(axis=1)
    return sums


def _find_peaks(scores: FloatArray) -> list[tuple[int, int, float]]:
    """Return the x, y and value of the highest separate peaks, erasing them from `scores`."""
    peaks = []
    radius = e13b.GRID_WIDTH // 2
    for _ in range(PEAK_COUNT):
        y, x = divmod(int(scores.argmax()), scores.shape[1])
        if scores[y, x] < MIN_TRANSIT_CORRELATION:
            break
        peaks.append((x, y, float(scores[y, x])))
        scores[max(0, y - radius) : y + radius, max(0, x - radius) : x + radius] = 0
    return peaks
