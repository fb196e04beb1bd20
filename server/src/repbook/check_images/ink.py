"""Separates a check's print and handwriting from its paper and lighting."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter, ImageStat

FloatArray = NDArray[np.float32]

ANALYSIS_WIDTH = 1600
PAPER_REDUCTION_FACTOR = 10
SATURATED_LEVEL = 250
# A crop can include a strip of desk, as a share of the check's shorter side.
MARGIN_RATIO = 0.06


@dataclass(frozen=True)
class InkMap:
    # How much darker each pixel is than the paper around it: 0 is paper and 255 is black.
    ink: Image.Image
    # The gray level that each pixel would have without ink.
    paper: Image.Image

    def rotate(self, angle: int) -> "InkMap":
        return InkMap(self.ink.rotate(angle), self.paper.rotate(angle))


def compute_ink_map(check: Image.Image) -> InkMap:
    """Both images are `ANALYSIS_WIDTH` wide, so that thresholds hold at any resolution."""
    size = (ANALYSIS_WIDTH, round(check.height * ANALYSIS_WIDTH / check.width))
    gray = check.convert("L").resize(size, Image.Resampling.BICUBIC)
    # A morphological closing erases strokes and keeps the edges of shadows in place.
    paper = (
        gray.reduce(PAPER_REDUCTION_FACTOR)
        .filter(ImageFilter.MaxFilter(5))
        .filter(ImageFilter.MinFilter(5))
        .resize(size, Image.Resampling.BILINEAR)
    )
    reflectance = np.asarray(gray, np.float32) / np.maximum(np.asarray(paper), 1)
    ink = Image.fromarray((255 * np.clip(1 - reflectance, 0, 1)).astype(np.uint8))
    return InkMap(ink, paper)


def find_glare(paper: Image.Image, min_contrast: int) -> NDArray[np.bool_]:
    """Mark saturated paper that is `min_contrast` levels above the rest; a scan is all white."""
    return np.asarray(paper) >= max(SATURATED_LEVEL, get_median_level(paper) + min_contrast)


def get_median_level(image: Image.Image) -> int:
    return ImageStat.Stat(image).median[0]


def convert_to_array(image: Image.Image) -> FloatArray:
    """Return the gray levels of `image` scaled to the range 0 to 1."""
    return np.asarray(image, np.float32) / np.float32(255)


def crop_margin(image: Image.Image) -> Image.Image:
    margin = round(MARGIN_RATIO * min(image.size))
    return image.crop((margin, margin, image.width - margin, image.height - margin))
