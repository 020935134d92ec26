from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import MultiPartParser

from core.errors import TooLargeError
from photos.images import MAX_FILE_BYTES

# The other fields and the part headers take well under 1 kB.
MAX_BODY_BYTES = MAX_FILE_BYTES + 16 * 1024


class BoundedMultiPartParser(MultiPartParser):
    """Refuses an oversized body by its Content-Length, before Django copies the file out of it."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        if parser_context and int(parser_context["request"].META["CONTENT_LENGTH"]) > MAX_BODY_BYTES:
            raise TooLargeError
        return super().parse(stream, media_type, parser_context)
