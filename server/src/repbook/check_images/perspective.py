"""Cuts the check out of a photo and maps it onto a rectangle."""

from math import dist

import numpy as np
from PIL import Image

from repbook.check_images.rejection import ImageRejectedError, RejectionReason, Side

Point = tuple[float, float]
# Top-left, top-right, bottom-right and bottom-left of the upright check, in pixels of the photo
# as displayed, that is after its EXIF rotation.
Corners = tuple[Point, Point, Point, Point]

MIN_CHECK_WIDTH = 1200
MAX_CHECK_WIDTH = 1920
# Clients round when they scale corners from a preview.
CORNER_TOLERANCE = 2


def get_rectangle_corners(width: float, height: float) -> Corners:
    return ((0, 0), (width, 0), (width, height), (0, height))


def compute_homography(source: Corners, target: Corners) -> list[float]:
    """Return the eight coefficients, in Pillow's order, that map `source` onto `target`."""
    rows = []
    for (x, y), (u, v) in zip(source, target, strict=True):
        rows += [[x, y, 1, 0, 0, 0, -u * x, -u * y], [0, 0, 0, x, y, 1, -v * x, -v * y]]
    return [float(value) for value in np.linalg.solve(np.array(rows), np.ravel(target))]


def extract_check(photo: Image.Image, side: Side, corners: Corners | None) -> Image.Image:
    """Return the check alone. Without `corners`, the whole photo is the check."""
    corners = corners or get_rectangle_corners(*photo.size)
    if not (_is_inside_photo(corners, photo) and _is_convex_and_clockwise(corners)):
        raise ImageRejectedError(side, RejectionReason.INVALID_CORNERS)
    top_left, top_right, bottom_right, bottom_left = corners
    width = max(dist(top_left, top_right), dist(bottom_left, bottom_right))
    height = max(dist(top_left, bottom_left), dist(top_right, bottom_right))
    if round(max(width, height)) < MIN_CHECK_WIDTH:
        raise ImageRejectedError(side, RejectionReason.UNDERSIZED)
    scale = min(1, MAX_CHECK_WIDTH / max(width, height))
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    coefficients = compute_homography(get_rectangle_corners(*size), corners)
    return photo.transform(
        size, Image.Transform.PERSPECTIVE, coefficients, Image.Resampling.BILINEAR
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
    return bool(np.all(edges[:, 0] * next_edges[:, 1] > edges[:, 1] * next_edges[:, 0]))
