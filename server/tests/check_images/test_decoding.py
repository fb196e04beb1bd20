import pytest
from PIL import ExifTags, Image

from repbook.check_images.analysis import MAX_IMAGE_BYTE_COUNT
from tests.check_images.helpers import (
    analyze_upload,
    encode_image,
    get_rejection,
    open_front,
    open_stored_image,
)
from tests.support.check_images import create_front_image


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def create_jpeg_with_declared_size(side_length):
    """Return a tiny JPEG whose header claims `side_length` x `side_length` pixels."""
    data = encode_image(Image.new("RGB", (8, 8)), "JPEG")
    size_offset = data.index(b"\xff\xc0") + 5
    return data[:size_offset] + side_length.to_bytes(2) * 2 + data[size_offset + 4 :]


@pytest.mark.parametrize("data", [b"", b"%PDF-1.7 not an image"])
def test_non_image_file_is_refused(data):
    assert get_rejection(data).reason == "not_an_image"


def test_other_image_formats_are_refused():
    assert get_rejection(encode_image(open_front(), "TIFF")).reason == "not_an_image"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_image_is_refused(image_format):
    data = encode_image(open_front(), image_format)

    assert get_rejection(data[: len(data) // 2]).reason == "truncated"


def test_too_many_bytes_are_refused():
    assert get_rejection(create_front_image().ljust(MAX_IMAGE_BYTE_COUNT + 1)).reason == "too_large"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_length", [5_001, 10_000, 60_000])
def test_too_many_pixels_are_refused_from_the_header(side_length):
    assert get_rejection(create_jpeg_with_declared_size(side_length)).reason == "too_large"


def test_rejection_names_the_side():
    rejection = get_rejection(b"", "back")

    assert rejection.side == "back"
    assert rejection.message == "The back photo isn't a JPEG or PNG image. Retake it."


@pytest.mark.parametrize("mode", ["L", "P", "RGBA"])
def test_png_is_read(mode):
    data = encode_image(open_front().convert(mode), "PNG")

    assert analyze_upload(data).micr.check_number == "1042"


def test_corners_refer_to_the_photo_after_its_exif_rotation():
    exif = create_exif(ExifTags.Base.Orientation, 6)
    data = encode_image(open_front().rotate(90, expand=True), "JPEG", exif=exif)

    result = analyze_upload(data, corners=((0, 0), (1440, 0), (1440, 660), (0, 660)))

    assert open_stored_image(result).size == (1440, 660)


def test_photo_with_a_mistyped_exif_tag_is_read():
    exif = create_exif(ExifTags.Base.Orientation, 3)
    exif[ExifTags.Base.Make] = "text"
    make_tag, resolution_tag = ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    data = encode_image(open_front(), "JPEG", exif=exif.tobytes().replace(make_tag, resolution_tag))

    assert analyze_upload(data).micr.check_number == "1042"


@pytest.mark.parametrize(
    "metadata",
    [
        {"exif": create_exif(ExifTags.Base.Make, "private")},
        {"comment": b"private"},
        {"xmp": b"private"},
        {"icc_profile": b"private"},
    ],
)
def test_stored_image_has_no_metadata(metadata):
    data = encode_image(open_front(), "JPEG", **metadata)

    assert b"private" in data
    assert b"private" not in analyze_upload(data).jpeg


def test_digest_ignores_metadata():
    plain = encode_image(open_front(), "JPEG")
    tagged = encode_image(open_front(), "JPEG", exif=create_exif(ExifTags.Base.Orientation, 3))

    assert analyze_upload(plain).content_digest == analyze_upload(tagged).content_digest


def test_digest_ignores_corners():
    cropped = analyze_upload(
        create_front_image(), corners=((9, 9), (1430, 9), (1430, 650), (9, 650))
    )

    assert cropped.content_digest == analyze_upload(create_front_image()).content_digest


def test_digest_differs_between_checks_of_one_checkbook():
    first, second = (analyze_upload(create_front_image(number)) for number in (1042, 1043))

    assert first.content_digest != second.content_digest
