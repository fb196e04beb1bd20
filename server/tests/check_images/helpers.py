from io import BytesIO

import pytest
from PIL import Image

from benchmarks.check_images.rendering import encode_jpeg
from repbook.check_images.analysis import ImageRejectedError, analyze_check_image
from tests.support.check_images import create_back_image, create_front_image


def open_front(**design_values):
    return Image.open(BytesIO(create_front_image(**design_values)))


def open_back(**design_values):
    return Image.open(BytesIO(create_back_image(**design_values)))


def open_stored_image(check_image):
    return Image.open(BytesIO(check_image.jpeg))


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def analyze_upload(upload, side="front", corners=None):
    """`upload` is bytes, or an image to send as a JPEG."""
    data = upload if isinstance(upload, bytes) else encode_jpeg(upload)
    return analyze_check_image(data, side, corners)


def get_rejection(upload, side="front", corners=None):
    with pytest.raises(ImageRejectedError) as error_info:
        analyze_upload(upload, side, corners)
    return error_info.value
