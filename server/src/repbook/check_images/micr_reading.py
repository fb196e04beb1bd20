"""Transcribes the MICR line at the bottom of an upright check."""

from dataclasses import replace
from itertools import pairwise
from statistics import median

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

from repbook.check_images import e13b
from repbook.check_images.ink import (
    FloatArray,
    InkMap,
    convert_to_array,
    find_glare,
    get_median_level,
)
from repbook.check_images.micr_location import LineLocation, find_line_candidates
from repbook.check_images.micr_matching import match_characters

UNREADABLE = "?"

# In pixels. The line lies in the bottom 0.625 inch; the band also allows for a loose crop.
BAND_HEIGHT = 240
# Smooths out the paper's security pattern.
BLUR_RADIUS = 1.1
# In grid units. The spare rows follow a line that curves with the paper.
LINE_STRIP_HEIGHT = 36
ROUTING_STRIP_HEIGHT = 26
# Perspective correction does not recover the check's exact aspect ratio.
VERTICAL_SCALES = (0.84, 0.92, 1, 1.09, 1.19)
# The summed correlations of about 8 of the routing field's 11 characters.
MIN_ROUTING_SCORE = 6.5
PITCH_TOLERANCE = 0.25
# The ink in a character position, relative to the median character.
MAX_BLANK_INK_RATIO = 0.2
MIN_CHARACTER_INK_RATIO = 0.3
MIN_GLARE_CONTRAST = 5
# The paper's change in brightness over one character. Shadows have softer edges.
MIN_OBSTRUCTION_STEP = 0.2


def read_micr_text(ink_map: InkMap) -> str | None:
    """Return the line with spaces and `UNREADABLE` marks, or None when there is no MICR line."""
    width, height = ink_map.ink.size
    band_box = (0, height - BAND_HEIGHT, width, height)
    band = ink_map.ink.crop(band_box).filter(ImageFilter.GaussianBlur(BLUR_RADIUS))
    location = _locate_line(band)
    if location is None:
        return None
    strip = _extract_strip(band, location)
    # Patterned paper has some ink everywhere.
    ink = convert_to_array(strip) - get_median_level(strip) / 255
    paper = _extract_strip(ink_map.paper.crop(band_box), location)
    return _transcribe_strip(ink, _find_obscured_pixels(paper))


def _locate_line(band: Image.Image) -> LineLocation | None:
    """Return the first candidate that holds a routing field, at its best vertical scale."""
    for candidate in find_line_candidates(band):
        locations = [replace(candidate, vertical_scale=scale) for scale in VERTICAL_SCALES]
        scores = [_score_routing_field(band, location) for location in locations]
        if max(scores) >= MIN_ROUTING_SCORE:
            return locations[np.argmax(scores)]
    return None


def _score_routing_field(band: Image.Image, location: LineLocation) -> float:
    pitch = e13b.PITCH * location.pixels_per_unit
    field = band.crop((location.x - pitch, 0, location.x + 11 * pitch, band.height))
    strip = _extract_strip(field, replace(location, x=pitch), ROUTING_STRIP_HEIGHT)
    return sum(match.correlation for match in match_characters(convert_to_array(strip)))


def _extract_strip(
    band: Image.Image, location: LineLocation, height: int = LINE_STRIP_HEIGHT
) -> Image.Image:
    """Resample the line so that it is level, at one pixel per grid unit."""
    x_step = location.pixels_per_unit
    y_step = location.pixels_per_unit * location.vertical_scale
    top = location.y - location.slope * location.x - y_step * height / 2
    return band.transform(
        (round(band.width / x_step), height),
        Image.Transform.AFFINE,
        (x_step, 0, 0, location.slope * x_step, y_step, top),
        Image.Resampling.BILINEAR,
    )


def _find_obscured_pixels(paper: Image.Image) -> NDArray[np.bool_]:
    """Mark glare and the edge of an object, such as a finger: either can hide a digit."""
    levels = convert_to_array(paper)
    offset = round(e13b.PITCH / 2)
    padded = np.pad(levels, ((0, 0), (offset, offset)), mode="edge")
    steps = np.abs(padded[:, 2 * offset :] - padded[:, : -2 * offset])
    is_obscured = find_glare(paper, MIN_GLARE_CONTRAST)
    is_obscured |= steps > MIN_OBSTRUCTION_STEP * levels
    return is_obscured


def _transcribe_strip(ink: FloatArray, is_obscured: NDArray[np.bool_]) -> str:
    matches = match_characters(ink)
    if not matches:
        return UNREADABLE
    character_inks = [ink[_get_cell(match.x, match.y)].mean() for match in matches]
    median_ink = median(character_inks)
    matches = [
        match
        for match, character_ink in zip(matches, character_inks, strict=True)
        if character_ink >= MIN_CHARACTER_INK_RATIO * median_ink
    ]
    xs, ys = [match.x for match in matches], [match.y for match in matches]

    def is_blank(x: float) -> bool:
        cell = _get_cell(round(x), round(np.interp(x, xs, ys)))
        has_ink = ink[cell].mean() > MAX_BLANK_INK_RATIO * median_ink
        return not (has_ink or is_obscured[cell].any())

    def transcribe_gap(start: int, end: int) -> str:
        pitch_count = (end - start) / e13b.PITCH
        if round(pitch_count) == 1:
            return "" if abs(pitch_count - 1) <= PITCH_TOLERANCE else UNREADABLE
        positions = np.linspace(start, end, round(pitch_count) + 1)[1:-1]
        return "".join(" " if is_blank(x) else UNREADABLE for x in positions)

    gaps = [transcribe_gap(start, end) for start, end in pairwise([*xs, ink.shape[1]])]
    return "".join(match.character + gap for match, gap in zip(matches, gaps, strict=True))


def _get_cell(x: int, y: int) -> tuple[slice, slice]:
    """Index the inside of the character grid at (x, y), clear of its neighbors' blur."""
    return slice(y + 1, y + e13b.GRID_HEIGHT - 1), slice(x + 3, x + e13b.GRID_WIDTH - 1)
