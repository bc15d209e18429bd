import random
import time
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support import encode_image, run_concurrently, upload_image

HEIC_BYTES = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)


def upload_and_open(client, content, purpose="chat", query=""):
    url = upload_image(client, content, purpose).json["url"]
    return Image.open(BytesIO(client.get(url + query).data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_chat_photo_is_stored_as_jpeg(client, image_format):
    assert upload_and_open(client, encode_image(image_format=image_format)).format == "JPEG"


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("I;16", "PNG")]
)
def test_chat_photo_in_any_color_mode_becomes_rgb(client, mode, image_format):
    content = encode_image(image_format=image_format, mode=mode, color=0)

    assert upload_and_open(client, content).mode == "RGB"


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1280, 960)), ((600, 400), (600, 400)), ((20_000, 1), (1280, 1))],
)
def test_chat_photo_fits_1280_pixels_and_is_never_enlarged(client, size, expected_size):
    assert upload_and_open(client, encode_image(size)).size == expected_size


def test_chat_photo_of_noise_is_at_most_one_megabyte(client):
    output = BytesIO()
    noise = random.Random(1).randbytes(1280 * 1280 * 3)
    Image.frombytes("RGB", (1280, 1280), noise).save(output, "JPEG", quality=100)

    url = upload_image(client, output.getvalue()).json["url"]

    assert len(client.get(url).data) <= 1_000_000


@pytest.mark.parametrize("purpose", ["chat", "catalog"])
def test_exif_orientation_is_applied_and_metadata_is_dropped(curator_client, purpose):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image((60, 40), exif=exif, comment="Flat 4B")

    image = upload_and_open(curator_client, content, purpose)

    assert image.size == (40, 60)
    assert not image.getexif()
    assert "comment" not in image.info


def test_transparent_chat_photo_gets_white_background(client):
    content = encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert upload_and_open(client, content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("query", "expected_width"), [("", 800), ("?size=medium", 400), ("?size=small", 270)]
)
def test_catalog_image_keeps_transparency_in_every_size(curator_client, query, expected_width):
    content = encode_image((800, 800), "PNG", "RGBA", (0, 0, 0, 0))

    image = upload_and_open(curator_client, content, "catalog", query)

    assert (image.width, image.getpixel((0, 0))[3]) == (expected_width, 0)


@pytest.mark.parametrize(
    "content",
    [
        HEIC_BYTES,
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(image_format="GIF"),
        encode_image((800, 800))[:2000],
        encode_image((800, 800), "PNG")[:200],
    ],
    ids=["heic", "empty", "svg", "gif", "truncated-jpeg", "truncated-png"],
)
def test_undecodable_upload_returns_invalid_image(client, media_directory, content):
    response = upload_image(client, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")
    assert not media_directory.exists()


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_randomly_corrupted_upload_is_stored_or_rejected(client, image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    original = encode_image(image_format=image_format, exif=exif)
    generator = random.Random(1)

    for _ in range(40):
        content = bytearray(original)
        for index in generator.sample(range(min(len(content), 200)), 2):
            content[index] = generator.randrange(256)

        assert upload_image(client, bytes(content)).status_code in (201, 413, 422)


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_upload_above_ten_megabytes_returns_413(client, excess_bytes):
    response = upload_image(client, bytes(10 * 1024 * 1024 + excess_bytes))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("size", [(8000, 5001), (14_000, 14_000)])
def test_upload_above_forty_megapixels_returns_413(client, size):
    response = upload_image(client, encode_image(size, "PNG", "1", 0))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("form", [{"purpose": "chat"}, {"purpose": "chat", "file": "text"}])
def test_upload_without_file_returns_field_error(client, form):
    assert list(client.post("/media", data=form).json["fieldErrors"]) == ["file"]


@pytest.mark.parametrize("settings_overrides", [{"uploads_per_user_per_day": 2}])
def test_daily_upload_limit_is_per_user(client, other_client):
    assert [upload_image(client).status_code for _ in range(3)] == [201, 201, 429]
    assert upload_image(other_client).status_code == 201


def test_concurrent_uploads_are_decoded_one_at_a_time(client, monkeypatch):
    resize = Image.Image.resize
    active_images, overlap_counts = [], []

    def resize_slowly(image, *arguments):
        active_images.append(image)
        time.sleep(0.05)
        overlap_counts.append(len(active_images))
        active_images.pop()
        return resize(image, *arguments)

    monkeypatch.setattr(Image.Image, "resize", resize_slowly)

    run_concurrently([lambda: upload_image(client)] * 4)

    assert overlap_counts == [1, 1, 1, 1]
