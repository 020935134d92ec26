from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

KEY = "3f2b8c1e-7d4a-4e6b-9a35-0c1d2e3f4a5b"


def encode_image(image_format="JPEG", size=(64, 48), color="green", mode="RGB"):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format)
    return buffer.getvalue()


def upload_photo(client, owner, content=None, file_name="photo.jpg", **overrides):
    file = SimpleUploadedFile(file_name, encode_image() if content is None else content, "image/jpeg")
    fields = {"key": KEY, "ownerType": "centres", "ownerId": owner.id, "file": file, **overrides}
    return client.post("/media", fields, format="multipart")


def list_stored_files(media_root):
    return [path.relative_to(media_root).as_posix() for path in media_root.rglob("*") if path.is_file()]
