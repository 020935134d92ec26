from django.core.files.uploadedfile import UploadedFile
from PIL import Image

from core.errors import InvalidError, TooLargeError

MAX_PIXEL_COUNT = 25_000_000
DECODER_NAMES = ["JPEG", "PNG", "WEBP"]
# Pillow reports a JPEG with several frames, which many cameras write, as MPO.
CONTENT_TYPE_BY_FORMAT = {"JPEG": "image/jpeg", "MPO": "image/jpeg", "PNG": "image/png", "WEBP": "image/webp"}


def validate_image(file: UploadedFile) -> str:
    """Return the content type of file, or refuse it. The resolution is checked from the header, before any decoding."""
    try:
        with Image.open(file, formats=DECODER_NAMES) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooLargeError
            # Only decoding detects a truncated JPEG; draft() makes it decode at an eighth of the size.
            image.draft(None, (1, 1))
            image.load()
            return CONTENT_TYPE_BY_FORMAT[str(image.format)]
    except Image.DecompressionBombError as error:
        raise TooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidError({"file": ["invalid"]}) from error
