import json
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser, MultiPartParser

from core.errors import TooLargeError

MAX_BODY_BYTES = 5 * 1024 * 1024
# Beside a file of MAX_BODY_BYTES, the other fields and the part headers take well under 16 kB.
MAX_MULTIPART_BYTES = MAX_BODY_BYTES + 16 * 1024
MAX_INTEGER_DIGITS = 18


def parse_integer(text: str) -> int | float:
    """Read an integer beyond 64 bits as a float, as JavaScript does. int() raises above 4,300 digits."""
    return int(text) if len(text) <= MAX_INTEGER_DIGITS else float(text)


class BoundedJSONParser(BaseParser):
    """Lets NaN, huge numbers and lone surrogates through, so that validation refuses one field and not the body."""

    media_type = "application/json"

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise TooLargeError
        try:
            return json.loads(body, parse_int=parse_integer)
        except (ValueError, RecursionError) as error:
            raise ParseError from error


class BoundedMultiPartParser(MultiPartParser):
    """Refuses an oversized body by its Content-Length, before Django copies the file out of it."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        if parser_context and int(parser_context["request"].META["CONTENT_LENGTH"]) > MAX_MULTIPART_BYTES:
            raise TooLargeError
        return super().parse(stream, media_type, parser_context)
