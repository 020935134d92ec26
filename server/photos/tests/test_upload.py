from uuid import uuid4

import pytest

from photos.tests.uploads import KEY, encode_image, list_stored_files, upload_photo

FIVE_MEGABYTES = 5 * 1024 * 1024


def test_upload_confirms_the_key(worker_client, centre):
    response = upload_photo(worker_client, centre)

    assert (response.status_code, response.json()) == (201, {"key": KEY})


@pytest.mark.parametrize(
    ("image_format", "content_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/webp")]
)
def test_download_returns_the_uploaded_bytes_with_their_real_type(worker_client, centre, image_format, content_type):
    content = encode_image(image_format)
    upload_photo(worker_client, centre, content)

    response = worker_client.get(f"/media/{KEY}", HTTP_ACCEPT="image/*")

    assert (response["Content-Type"], response.content) == (content_type, content)


def test_repeated_upload_is_confirmed_and_does_not_overwrite(worker_client, centre, media_root):
    original = encode_image(color="green")
    upload_photo(worker_client, centre, original)

    response = upload_photo(worker_client, centre, encode_image(color="red"))

    assert (response.status_code, response.json()) == (200, {"key": KEY})
    assert worker_client.get(f"/media/{KEY}").content == original
    assert len(list_stored_files(media_root)) == 1


def test_stored_name_ignores_the_uploaded_file_name(worker_client, centre, media_root):
    upload_photo(worker_client, centre, file_name="page.html")

    assert list_stored_files(media_root) == [f"photos/3f/{KEY}"]


def test_upload_before_its_owner_is_refused(worker_client, centre):
    response = upload_photo(worker_client, centre, ownerType="beneficiaries", ownerId=uuid4())

    assert (response.status_code, response.json()) == (409, {"code": "missingParent"})


@pytest.mark.parametrize(("field", "value"), [("key", "../photo"), ("ownerType", "users"), ("ownerId", "12")])
def test_malformed_field_is_named(worker_client, centre, field, value):
    response = upload_photo(worker_client, centre, **{field: value})

    assert (response.status_code, response.json()["fieldErrors"]) == (400, {field: ["invalid"]})


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"<svg xmlns='http://www.w3.org/2000/svg'/>", encode_image("GIF"), encode_image()[:-40]],
    ids=["text", "svg", "gif", "truncated_jpeg"],
)
def test_file_that_is_no_supported_image_is_refused(worker_client, centre, media_root, content):
    response = upload_photo(worker_client, centre, content)

    assert (response.status_code, response.json()) == (400, {"code": "invalid", "fieldErrors": {"file": ["invalid"]}})
    assert list_stored_files(media_root) == []


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(FIVE_MEGABYTES, 201), (FIVE_MEGABYTES + 1, 413), (2 * FIVE_MEGABYTES, 413)]
)
def test_file_size_is_limited_to_5_megabytes(worker_client, centre, byte_count, expected_status):
    response = upload_photo(worker_client, centre, encode_image().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("size", "expected_status"), [((5000, 5000), 201), ((5001, 5000), 413), ((14000, 14000), 413)])
def test_resolution_is_limited_to_25_megapixels(worker_client, centre, size, expected_status):
    response = upload_photo(worker_client, centre, encode_image("PNG", size, color=0, mode="1"))

    assert response.status_code == expected_status


def test_json_body_is_refused(worker_client):
    response = worker_client.post("/media", {"key": KEY})

    assert (response.status_code, response.json()) == (415, {"code": "unsupportedMediaType"})
