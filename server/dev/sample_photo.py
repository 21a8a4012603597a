"""Draws the photo of the sample threads: a desk in a showroom."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

# Shapes are drawn at this multiple of their coordinates and then reduced, for smooth edges.
SCALE = 8
SIZE = (232, 148)
SHAPES = (
    ("rectangle", (0, 116, 232, 148), "#c9b79c"),
    ("ellipse", (58, 122, 200, 136), "#b7a487"),
    ("rectangle", (16, 14, 92, 80), "#f8f5ee"),
    ("rectangle", (20, 18, 88, 76), "#b5d8ec"),
    ("rectangle", (26, 52, 40, 76), "#8fb6cf"),
    ("rectangle", (62, 40, 78, 76), "#8fb6cf"),
    ("rectangle", (53, 18, 55, 76), "#f8f5ee"),
    ("rectangle", (159, 0, 160, 22), "#33363f"),
    ("polygon", (144, 34, 152, 20, 167, 20, 175, 34), "#33363f"),
    ("rectangle", (110, 52, 152, 78), "#33363f"),
    ("rectangle", (127, 78, 135, 86), "#555a66"),
    ("rectangle", (168, 76, 177, 86), "#fbfaf6"),
    ("polygon", (76, 92, 82, 92, 76, 130, 72, 130), "#a2693a"),
    ("polygon", (178, 92, 184, 92, 188, 130, 184, 130), "#a2693a"),
    ("rectangle", (66, 86, 194, 94), "#c58a4c"),
    ("ellipse", (29, 80, 39, 116), "#4c8a5c"),
    ("polygon", (33, 116, 16, 92, 28, 100), "#3d764c"),
    ("polygon", (35, 116, 52, 90, 40, 99), "#3d764c"),
    ("polygon", (22, 113, 46, 113, 42, 134, 26, 134), "#c8674a"),
)


@cache
def draw_sample_photo() -> bytes:
    image = Image.new("RGB", (SIZE[0] * SCALE, SIZE[1] * SCALE), "#e9e2d5")
    draw = ImageDraw.Draw(image)
    for shape, coordinates, color in SHAPES:
        getattr(draw, shape)([value * SCALE for value in coordinates], fill=color)
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=90)
    return output.getvalue()
