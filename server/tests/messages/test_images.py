from io import BytesIO

import pytest
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from tests.support.messaging import encode_image, list_messages, send_image
from tests.support.uploads import list_media_paths

register_heif_opener()


def fetch_image(client, url):
    response = client.get(url, buffered=True)
    assert response.content_type == "image/jpeg"
    return Image.open(BytesIO(response.data))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_image_loses_its_metadata_and_keeps_its_orientation(client, thread, image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Private"})
    content = encode_image((128, 64), image_format, exif=exif.tobytes())

    message = send_image(client, thread, content).json

    image = fetch_image(client, message["imageUrl"])
    top_red, _, top_blue = image.getpixel((32, 8))
    assert (image.size, message["imageSize"]) == ((64, 128), {"width": 64, "height": 128})
    assert top_red > 200 > top_blue
    assert not image.getexif()


def test_large_image_is_reduced_and_has_a_thumbnail(client, thread):
    message = send_image(client, thread, encode_image((3200, 800))).json

    assert fetch_image(client, message["imageUrl"]).size == (2560, 640)
    assert fetch_image(client, message["thumbnailUrl"]).size == (800, 200)


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [(b"<svg/>", 422), (encode_image((400, 400))[:900], 422), (b"0" * (10 * 2**20 + 1), 413)],
    ids=["not an image", "truncated", "over 10 MB"],
)
def test_bad_upload_stores_nothing(client, thread, content, expected_status):
    initial_paths = list_media_paths()

    assert send_image(client, thread, content).status_code == expected_status
    assert (list_messages(client, thread), list_media_paths()) == ([], initial_paths)


def test_repeated_upload_stores_one_image(client, thread):
    send_image(client, thread, key="key")
    initial_paths = list_media_paths()

    send_image(client, thread, key="key")

    assert (len(list_messages(client, thread)), list_media_paths()) == (1, initial_paths)


def test_event_has_no_url_of_the_sender_device(client, coworker, thread, socket_events):
    send_image(client, thread)

    [event] = socket_events.list_payloads("message", coworker)
    assert (event["message"]["imageUrl"], event["message"]["thumbnailUrl"]) == (None, None)


def test_push_has_an_image_that_loads_until_sign_out(
    client, coworker_client, thread, gateways, anonymous_client
):
    send_image(client, thread)

    [delivery] = gateways.push.deliveries
    assert (delivery.message.body, delivery.message.route) == ("Photo", f"/threads/{thread['id']}")
    assert fetch_image(anonymous_client, delivery.message.image_url).size == (40, 20)
    coworker_client.delete(f"/devices/{coworker_client.device.id}")
    assert anonymous_client.get(delivery.message.image_url).status_code == 404


@pytest.mark.parametrize(
    ("settings", "expected_pushes"),
    [({"previews": False}, [("New message", None)]), ({"chat": False}, [])],
)
def test_push_follows_the_notification_settings(
    client, coworker_client, thread, gateways, settings, expected_pushes
):
    assert coworker_client.patch("/notification-settings", json=settings).status_code == 200

    send_image(client, thread, text="Private")

    pushes = [(item.message.body, item.message.image_url) for item in gateways.push.deliveries]
    assert pushes == expected_pushes
