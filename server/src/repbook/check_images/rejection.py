"""Why a check image is refused, and what the advisor should do about it."""

from enum import StrEnum, auto
from typing import Literal

Side = Literal["front", "back"]


class RejectionReason(StrEnum):
    TOO_LARGE = auto()
    NOT_AN_IMAGE = auto()
    TRUNCATED = auto()
    INVALID_CORNERS = auto()
    UNDERSIZED = auto()
    UNDEREXPOSED = auto()
    OVEREXPOSED = auto()
    BLANK = auto()
    BLURRED = auto()
    SAME_SIDE = auto()


MESSAGE_TEMPLATES = {
    RejectionReason.TOO_LARGE: "The {side} photo is too large. Retake it in the app.",
    RejectionReason.NOT_AN_IMAGE: "The {side} photo isn't a JPEG or PNG image. Retake it.",
    RejectionReason.TRUNCATED: "The {side} photo is incomplete or damaged. Retake it.",
    RejectionReason.INVALID_CORNERS: (
        "The {side} photo's crop doesn't outline a check. Move each corner onto a corner of "
        "the check."
    ),
    RejectionReason.UNDERSIZED: (
        "The check is too small in the {side} photo. Move closer so that it fills the frame."
    ),
    RejectionReason.UNDEREXPOSED: "The {side} photo is too dark. Retake it with more light.",
    RejectionReason.OVEREXPOSED: (
        "The {side} photo is washed out. Retake it away from direct light."
    ),
    RejectionReason.BLANK: (
        "The {side} photo looks blank. Retake it with the {side} of the check in the frame."
    ),
    RejectionReason.BLURRED: "The {side} photo is blurry. Hold the phone steady and retake it.",
    RejectionReason.SAME_SIDE: (
        "The {side} photo shows the wrong side. Turn the check over and retake it."
    ),
}


class ImageRejectedError(Exception):
    def __init__(self, side: Side, reason: RejectionReason) -> None:
        self.side = side
        self.reason = reason
        self.message = MESSAGE_TEMPLATES[reason].format(side=side)
        super().__init__(self.message)
