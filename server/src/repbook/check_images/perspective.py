"""Cuts the check out of a photo and maps it onto a rectangle."""

from math import dist

import numpy as np
from numpy.typing import ArrayLike
from PIL import Image

from repbook.check_images.rejection import ImageRejectedError, RejectionReason, Side

Point = tuple[float, float]
# Top-left, top-right, bottom-right and bottom-left of the upright check, in pixels of the photo
# as displayed, that is after its EXIF rotation.
Corners = tuple[Point, Point, Point, Point]

MIN_CHECK_WIDTH = 1200
MAX_CHECK_WIDTH = 1920
MAX_ASPECT_RATIO = 5
# Taller than a 16:9 portrait photo, and less than the 2.2 of a personal check.
MIN_SIDEWAYS_ASPECT_RATIO = 1.8
# The sine of a corner's angle: from 30 to 150 degrees.
MIN_CORNER_SINE = 0.5
# Clients round when they scale corners from a preview.
CORNER_TOLERANCE = 2


def get_rectangle_corners(width: float, height: float) -> Corners:
    return ((0, 0), (width, 0), (width, height), (0, height))


def convert_to_corners(points: ArrayLike) -> Corners:
    top_left, top_right, bottom_right, bottom_left = ((x, y) for x, y in np.array(points).tolist())
    return top_left, top_right, bottom_right, bottom_left


def compute_homography(source: Corners, target: Corners) -> list[float]:
    """Return the eight coefficients, in Pillow's order, that map `source` onto `target`."""
    rows = []
    for (x, y), (u, v) in zip(source, target, strict=True):
        rows += [[x, y, 1, 0, 0, 0, -u * x, -u * y], [0, 0, 0, x, y, 1, -v * x, -v * y]]
    return [float(value) for value in np.linalg.solve(np.array(rows), np.ravel(target))]


def resolve_corners(photo: Image.Image, side: Side, corners: Corners | None) -> Corners:
    """Validate `corners`, by default the whole photo's, and order them for a landscape check."""
    corners = corners or get_rectangle_corners(*photo.size)
    if not (_is_inside_photo(corners, photo) and _is_convex_and_clockwise(corners)):
        raise ImageRejectedError(side, RejectionReason.INVALID_CORNERS)
    width, height = _measure_size(corners)
    if height / width >= MIN_SIDEWAYS_ASPECT_RATIO:
        corners = (*corners[1:], corners[0])
        width, height = height, width
    if width / height > MAX_ASPECT_RATIO:
        raise ImageRejectedError(side, RejectionReason.INVALID_CORNERS)
    if round(width) < MIN_CHECK_WIDTH:
        raise ImageRejectedError(side, RejectionReason.UNDERSIZED)
    return corners


def extract_check(photo: Image.Image, corners: Corners) -> Image.Image:
    """Return the area within `corners` as a rectangle of at most `MAX_CHECK_WIDTH` pixels."""
    width, height = _measure_size(corners)
    reduction = max(1, width / MAX_CHECK_WIDTH)
    size = (round(width / reduction), round(height / reduction))
    # The transform does not average pixels, so on its own it would drop thin strokes.
    factor = int(reduction)
    coefficients = compute_homography(
        get_rectangle_corners(*size), convert_to_corners(np.array(corners) / factor)
    )
    return photo.reduce(factor).transform(
        size, Image.Transform.PERSPECTIVE, coefficients, Image.Resampling.BILINEAR
    )


def extend_vertically(corners: Corners, height_ratio: float) -> Corners:
    """Move the top and bottom edges outwards, each by `height_ratio` of the check's height."""
    points = np.array(corners)
    return convert_to_corners(points + height_ratio * (points - points[::-1]))


def _measure_size(corners: Corners) -> tuple[float, float]:
    top_left, top_right, bottom_right, bottom_left = corners
    return (
        max(dist(top_left, top_right), dist(bottom_left, bottom_right)),
        max(dist(top_left, bottom_left), dist(top_right, bottom_right)),
    )


def _is_inside_photo(corners: Corners, photo: Image.Image) -> bool:
    return all(
        -CORNER_TOLERANCE <= x <= photo.width + CORNER_TOLERANCE
        and -CORNER_TOLERANCE <= y <= photo.height + CORNER_TOLERANCE
        for x, y in corners
    )


def _is_convex_and_clockwise(corners: Corners) -> bool:
    points = np.array(corners)
    edges = np.roll(points, -1, axis=0) - points
    next_edges = np.roll(edges, -1, axis=0)
    cross_products = edges[:, 0] * next_edges[:, 1] - edges[:, 1] * next_edges[:, 0]
    length_products = np.linalg.norm(edges, axis=1) * np.linalg.norm(next_edges, axis=1)
    return bool(np.all(cross_products > MIN_CORNER_SINE * length_products))
