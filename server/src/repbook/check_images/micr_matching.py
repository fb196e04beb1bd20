"""Matches E-13B templates along a strip: a level MICR line at one pixel per grid unit."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from PIL import Image, ImageFilter, ImageOps

from repbook.check_images import e13b
from repbook.check_images.ink import FloatArray, convert_to_array
from repbook.check_images.similarity import normalize_vectors

CHARACTERS = list(e13b.CHARACTER_RECTANGLES)
TEMPLATE_PADDING = 2
TEMPLATE_SHAPE = (e13b.GRID_HEIGHT + 2 * TEMPLATE_PADDING, e13b.GRID_WIDTH + 2 * TEMPLATE_PADDING)
# Ink spread and blur radius, in quarters of a unit: crisp, soft and heavy print.
PRINT_STYLES = ((0, 3), (0, 6), (2, 4))

MIN_CORRELATION = 0.78
# By how much the best character must beat the second best.
MIN_CORRELATION_MARGIN = 0.05
MIN_CHARACTER_DISTANCE = 0.8 * e13b.PITCH


@dataclass(frozen=True)
class CharacterMatch:
    character: str
    # The top-left corner of the character's grid in the strip.
    x: int
    y: int
    correlation: float


def match_characters(strip: FloatArray) -> list[CharacterMatch]:
    """Return the confident matches from left to right."""
    correlations = _correlate_with_templates(strip)
    by_character = correlations.max(axis=1).max(axis=2)
    best_correlations = by_character.max(axis=1)

    matches = []
    for column in _select_peak_columns(best_correlations):
        # The second-best character may align a little to one side.
        nearby = by_character[max(0, column - 2) : column + 3].max(axis=0)
        second_best, best = np.sort(nearby)[-2:]
        if best - second_best >= MIN_CORRELATION_MARGIN:
            row = int(correlations[column].max(axis=(1, 2)).argmax())
            x, y = column + TEMPLATE_PADDING, row + TEMPLATE_PADDING
            matches.append(CharacterMatch(CHARACTERS[nearby.argmax()], x, y, float(best)))
    return matches


def _correlate_with_templates(strip: FloatArray) -> FloatArray:
    """Return correlations indexed by column, row, character and print style."""
    windows = sliding_window_view(strip, TEMPLATE_SHAPE).swapaxes(0, 1)
    vectors = windows.reshape(*windows.shape[:2], -1)
    length = vectors.shape[-1]
    variations = np.vecdot(vectors, vectors) - (vectors @ np.ones(length, np.float32)) ** 2 / length
    # One small product per column. OpenBLAS would spread a single large one over threads that
    # spin, which triples the CPU time. The templates have zero mean, so the windows need not.
    products = vectors @ _create_templates().T
    correlations: FloatArray = products / np.sqrt(variations.clip(min=0.01))[..., np.newaxis]
    return correlations.reshape(*windows.shape[:2], len(CHARACTERS), len(PRINT_STYLES))


def _select_peak_columns(correlations: FloatArray) -> list[int]:
    columns: list[int] = []
    for column in np.argsort(-correlations).tolist():
        if correlations[column] < MIN_CORRELATION:
            break
        if all(abs(column - other) >= MIN_CHARACTER_DISTANCE for other in columns):
            columns.append(column)
    return sorted(columns)


@cache
def _create_templates() -> FloatArray:
    """Return one normalized row for each character and print style."""
    templates = []
    for character in CHARACTERS:
        mask = ImageOps.expand(e13b.draw_character(character), TEMPLATE_PADDING)
        enlarged = ImageOps.scale(mask, 4, Image.Resampling.NEAREST)
        for ink_spread, blur_radius in PRINT_STYLES:
            printed = enlarged.filter(ImageFilter.BoxBlur(ink_spread)).point([0] + [255] * 255)
            blurred = printed.filter(ImageFilter.GaussianBlur(blur_radius))
            templates.append(convert_to_array(blurred.reduce(4)).ravel())
    return normalize_vectors(np.array(templates))
