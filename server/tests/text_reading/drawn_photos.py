import io

from PIL import Image, ImageDraw, ImageFont

UPC_DIGIT_PATTERNS = (
    "0001101", "0011001", "0010011", "0111101", "0100011",
    "0110001", "0101111", "0111011", "0110111", "0001011",
)  # fmt: skip


def draw_label(*lines, size=(900, 700)):
    """Each line is a text and its font size. Lines are centered, from the top down."""
    image = Image.new("RGB", size, "ivory")
    draw = ImageDraw.Draw(image)
    top = 70
    for text, font_size in lines:
        font = ImageFont.load_default(font_size)
        draw.text((size[0] / 2, top), text, fill="navy", font=font, anchor="ma")
        top += font_size + 30
    return image


def draw_upc(image, code, *, left=260, top=480, module_width=4):
    left_half = "".join(UPC_DIGIT_PATTERNS[int(digit)] for digit in code[:6])
    right_half = "".join(UPC_DIGIT_PATTERNS[int(digit)] for digit in code[6:])
    modules = f"101{left_half}01010{right_half.translate(str.maketrans('01', '10'))}101"
    for index, module in enumerate(modules):
        if module == "1":
            x = left + index * module_width
            image.paste("black", (x, top, x + module_width, top + 160))
    return image


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
