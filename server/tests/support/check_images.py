"""JPEG images of a fictional check that pass every image check without corners."""

from functools import cache

from benchmarks.check_images.rendering import CheckDesign, encode_jpeg, render_back, render_front


@cache
def create_front_image(check_number=CheckDesign.check_number, **design_values):
    """`design_values` are fields of `CheckDesign`, such as `account_number`."""
    return encode_jpeg(render_front(CheckDesign(check_number=str(check_number), **design_values)))


@cache
def create_back_image(**design_values):
    """Pass `endorsement=None` for an unsigned back."""
    return encode_jpeg(render_back(CheckDesign(**design_values)))
