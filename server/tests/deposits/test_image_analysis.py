import json
from io import BytesIO

from PIL import Image, ImageOps

from benchmarks.check_images.rendering import encode_jpeg
from tests.support.check_images import create_back_image, create_front_image
from tests.support.deposits import list_stored_files, post_deposit


def post_analysis(api, image, side="front"):
    data = {"image": (BytesIO(image), "check.jpg"), "metadata": json.dumps({"side": side})}
    return api.post("/deposits/image-analysis", data=data)


def get_rejection(response):
    return response.status_code, response.json["side"], response.json["reason"]


def test_analysis_reports_the_micr_line_with_a_masked_account(api):
    front = create_front_image(2001, routing_number="123456780", account_number="5550126789")

    assert post_analysis(api, front).json == {
        "warnings": [],
        "micr": {"routingNumber": "123456780", "accountLast4": "6789", "checkNumber": "2001"},
    }


def test_analysis_warns_of_a_missing_endorsement(api):
    response = post_analysis(api, create_back_image(endorsement=None), "back")

    assert response.json == {"warnings": ["endorsement_missing"], "micr": None}


def test_analysis_stores_nothing(api):
    post_analysis(api, create_front_image())

    assert list_stored_files() == []


def test_analysis_and_submission_refuse_with_the_same_body(api, account):
    assert post_analysis(api, b"text").json == post_deposit(api, account, front=b"text").json


def test_check_under_1200_pixels_wide_is_refused(api, account):
    back = encode_jpeg(Image.open(BytesIO(create_back_image())).resize((1199, 550)))

    assert get_rejection(post_deposit(api, account, back=back)) == (422, "back", "undersized")


def test_same_side_twice_is_refused(api, account):
    response = post_deposit(api, account, back=create_front_image())

    assert get_rejection(response) == (422, "back", "same_side")


def test_stored_image_is_cropped_to_its_corners(api, account):
    check = Image.open(BytesIO(create_front_image()))
    photo = encode_jpeg(ImageOps.expand(check, border=100, fill="gray"))
    right, bottom = 100 + check.width, 100 + check.height
    points = [(100, 100), (right, 100), (right, bottom), (100, bottom)]

    response = post_deposit(
        api, account, front=photo, frontCorners=[{"x": x, "y": y} for x, y in points]
    )

    assert Image.open(BytesIO(api.get(response.json["frontImagePath"]).data)).size == check.size


def test_check_number_defaults_to_the_micr_line(api, account):
    assert post_deposit(api, account, front=create_front_image(2001)).json["checkNumber"] == "2001"
