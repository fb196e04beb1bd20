"""Generated photos of a check on a desk, for the preview's fake camera."""

from datetime import datetime

import numpy as np
from flask import Response
from PIL import Image, ImageFilter, ImageOps

from benchmarks.check_images.rendering import CheckDesign, encode_jpeg, render_back, render_front
from repbook.check_images.analysis import Side
from repbook.clock import EASTERN

PHOTO_SIZE = (1860, 2480)
# Stretching noise of this size over the photo gives horizontal wood grain.
GRAIN_SIZE = (10, 420)
DARK_WOOD_COLOR = (58, 40, 28)
LIGHT_WOOD_COLOR = (112, 82, 56)
SHADOW_COLOR = (34, 24, 17)
SHADOW_OFFSET = 8
MAX_TILT_DEGREES = 1.5


def get_sample_check(side: Side) -> Response:
    """Every front has new MICR fields, because the server refuses a duplicate check."""
    generator = np.random.default_rng()
    design = CheckDesign(
        date=f"{datetime.now(EASTERN):%m/%d/%Y}",
        account_number=f"555{generator.integers(10**7):07}",
        check_number=str(generator.integers(1000, 10_000)),
    )
    check = render_front(design) if side == "front" else render_back(design)
    tilt_degrees = generator.uniform(-MAX_TILT_DEGREES, MAX_TILT_DEGREES)
    return Response(encode_jpeg(_render_photo(check, tilt_degrees)), mimetype="image/jpeg")


def _render_photo(check: Image.Image, tilt_degrees: float) -> Image.Image:
    grain = Image.effect_noise(GRAIN_SIZE, sigma=24).resize(PHOTO_SIZE, Image.Resampling.BICUBIC)
    photo = ImageOps.colorize(grain, DARK_WOOD_COLOR, LIGHT_WOOD_COLOR)
    paper = ImageOps.expand(check.convert("RGBA"), border=4 * SHADOW_OFFSET).rotate(
        tilt_degrees, Image.Resampling.BICUBIC, expand=True
    )
    left, top = (photo.width - paper.width) // 2, (photo.height - paper.height) // 2
    shadow_mask = paper.getchannel("A").filter(ImageFilter.BoxBlur(SHADOW_OFFSET))
    photo.paste(SHADOW_COLOR, (left, top + SHADOW_OFFSET), shadow_mask)
    photo.paste(paper, (left, top), paper)
    return photo
