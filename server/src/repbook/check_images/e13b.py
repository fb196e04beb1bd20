"""The 14 characters of E-13B, the typeface of a check's MICR line.

A character is a union of rectangles (left, top, right, bottom) on a grid of 14 x 18 units. A unit
is half of the typeface's 0.013 inch cell. Characters align on their right edges, 8 to the inch.
"""

from PIL import Image

TRANSIT = "T"
AMOUNT = "A"
ON_US = "U"
DASH = "-"

GRID_WIDTH = 14
GRID_HEIGHT = 18
UNIT_INCHES = 0.0065
# The distance between characters, in units.
PITCH = 0.125 / UNIT_INCHES

# fmt: off
CHARACTER_RECTANGLES = {
    "0": [(2, 0, 12, 2), (2, 16, 12, 18), (0, 2, 2, 16), (12, 2, 14, 16),
          (1, 1, 3, 3), (11, 1, 13, 3), (1, 15, 3, 17), (11, 15, 13, 17)],
    "1": [(6, 0, 10, 2), (8, 0, 10, 10), (6, 10, 14, 18)],
    "2": [(6, 0, 14, 2), (12, 0, 14, 10), (6, 8, 14, 10), (6, 8, 8, 18), (6, 16, 14, 18)],
    "3": [(4, 0, 12, 2), (10, 0, 12, 9), (4, 8, 12, 10), (10, 9, 14, 18), (4, 16, 14, 18)],
    "4": [(2, 0, 6, 14), (2, 12, 14, 14), (10, 10, 14, 18)],
    "5": [(4, 0, 14, 2), (4, 0, 6, 10), (4, 8, 14, 10), (12, 8, 14, 18), (4, 16, 14, 18)],
    "6": [(2, 0, 10, 2), (8, 0, 10, 5), (2, 0, 4, 18), (2, 10, 14, 12), (12, 10, 14, 18),
          (2, 16, 14, 18)],
    "7": [(4, 0, 14, 2), (4, 0, 6, 6), (12, 0, 14, 8), (10, 7, 12, 9), (8, 8, 10, 18)],
    "8": [(2, 0, 12, 2), (2, 0, 4, 9), (10, 0, 12, 9), (2, 8, 12, 10), (0, 9, 4, 18),
          (10, 9, 14, 18), (0, 16, 14, 18)],
    "9": [(2, 0, 14, 2), (2, 0, 4, 10), (2, 8, 14, 10), (12, 0, 14, 10), (10, 10, 14, 18)],
    TRANSIT: [(0, 3, 4, 15), (8, 0, 14, 6), (8, 12, 14, 18)],
    AMOUNT: [(0, 10, 4, 18), (6, 5, 8, 13), (10, 0, 14, 8)],
    ON_US: [(0, 3, 2, 15), (4, 3, 6, 15), (8, 1, 14, 9)],
    DASH: [(0, 5, 4, 13), (6, 5, 10, 13), (12, 5, 14, 13)],
}
# fmt: on


def draw_character(character: str) -> Image.Image:
    """Return the character's mask, one pixel per grid unit, with ink at 255."""
    mask = Image.new("L", (GRID_WIDTH, GRID_HEIGHT))
    for rectangle in CHARACTER_RECTANGLES[character]:
        mask.paste(255, rectangle)
    return mask
