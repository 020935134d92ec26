"""Serializer fields that accept only their own JSON type, where DRF's would coerce "12", 1 or "yes"."""

import math
import re
from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.fields import empty

from core.dates import format_timestamp, truncate_to_milliseconds
from core.errors import TooLargeError
from core.parsers import MAX_BODY_BYTES

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d", re.ASCII)
TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)", re.ASCII)
PHONE_PATTERN = re.compile(r"[0-9]{10}")

# Leaves room for date arithmetic on either side without overflowing Python's years 1 to 9999.
SUPPORTED_YEARS = range(1900, 9000)
# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1


class TextField(serializers.CharField):
    def run_validation(self, data: Any = empty) -> Any:
        if data is not empty and not isinstance(data, str | None):
            self.fail("invalid")
        return super().run_validation(data)


class ChoiceField(serializers.ChoiceField):
    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid_choice", input=type(data).__name__)
        return super().to_internal_value(data)


class NameField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=2, max_length=80, **kwargs)


@extend_schema_field({"type": "string", "pattern": f"^{PHONE_PATTERN.pattern}$"})
class PhoneField(TextField):
    default_error_messages = {"invalidPhone": "Expected 10 digits."}

    def to_internal_value(self, data: Any) -> str:
        phone = super().to_internal_value(data)
        if not PHONE_PATTERN.fullmatch(phone):
            self.fail("invalidPhone")
        return phone


class NumberField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        if type(data) not in (int, float) or not math.isfinite(data):
            self.fail("invalid")
        return data


class IntegerField(serializers.IntegerField):
    def to_internal_value(self, data: Any) -> int:
        if type(data) not in (int, float):
            self.fail("invalid")
        return super().to_internal_value(data)


class BooleanField(serializers.BooleanField):
    def to_internal_value(self, data: Any) -> bool:
        if not isinstance(data, bool):
            self.fail("invalid", input=type(data).__name__)
        return data


class IdField(serializers.UUIDField):
    """Accepts only the lower-case form, which is the one that a pull returns and a device compares."""

    def to_internal_value(self, data: Any) -> UUID:
        if not isinstance(data, str) or not UUID_PATTERN.fullmatch(data):
            self.fail("invalid")
        return UUID(data)


class DateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        if not isinstance(value, str) or not DATE_PATTERN.fullmatch(value):
            self.fail("invalid", format="YYYY-MM-DD")
        parsed_date = super().to_internal_value(value)
        if parsed_date.year not in SUPPORTED_YEARS:
            self.fail("invalid", format="YYYY-MM-DD")
        return parsed_date


class TimestampField(serializers.DateTimeField):
    """An ISO 8601 timestamp with an offset, stored and returned in UTC with milliseconds."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)

    def to_internal_value(self, value: Any) -> datetime:
        if not isinstance(value, str) or not TIMESTAMP_PATTERN.fullmatch(value):
            self.fail("invalid", format="ISO 8601")
        timestamp = super().to_internal_value(value)
        if timestamp.year not in SUPPORTED_YEARS:
            self.fail("invalid", format="ISO 8601")
        return truncate_to_milliseconds(timestamp)

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


class PastDateField(DateField):
    default_error_messages = {"futureDate": "Expected a date that is not after today in India."}

    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        if parsed_date > timezone.localdate():
            self.fail("futureDate")
        return parsed_date


class PastTimestampField(TimestampField):
    default_error_messages = {"futureDate": "Expected a timestamp that is not after today in India."}

    def to_internal_value(self, value: Any) -> datetime:
        timestamp = super().to_internal_value(value)
        if timezone.localdate(timestamp) > timezone.localdate():
            self.fail("futureDate")
        return timestamp


class ListField(serializers.ListField):
    """Checks max_length before the members, so that an oversized list costs no time and gets one error."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    """A file of at most MAX_BODY_BYTES. It is documented as its bytes; the default schema of a FileField is a URL."""

    def to_internal_value(self, data: Any) -> Any:
        file = super().to_internal_value(data)
        if file.size > MAX_BODY_BYTES:
            raise TooLargeError
        return file
