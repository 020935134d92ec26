"""Turns the untrusted `changes` of a request into Change objects and per-change errors, without the database."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from core.errors import InvalidError, RefusalError, collect_field_errors
from sync.collection import Collection
from sync.registry import WRITABLE_COLLECTIONS
from sync.serializers import ChangeSerializer

CLOCK_TOLERANCE = timedelta(minutes=1)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_ECHOED_LENGTH = 100
# Shared for the same reason as Collection.serializer.
CHANGE_SERIALIZER = ChangeSerializer()


@dataclass(frozen=True, eq=False)
class Change:
    collection: Collection
    # The unsaved row built from the payload, with updated_at on the server's clock.
    record: Any
    base_updated_at: datetime | None
    sequence_number: int | None


def correct_clock(updated_at: datetime, sent_at: datetime | None, received_at: datetime) -> datetime:
    """Move updated_at from the device's clock to the server's, and keep it between 1970 and received_at."""
    is_skewed = sent_at is not None and abs(received_at - sent_at) > CLOCK_TOLERANCE
    age = (sent_at if sent_at and is_skewed else received_at) - updated_at
    return received_at - min(max(age, timedelta(0)), received_at - EPOCH)


def describe_error(collection_name: Any, record_id: Any, error: RefusalError) -> dict[str, Any]:
    return {
        "collection": _echo_text(collection_name),
        "id": _echo_text(record_id),
        "status": error.status_code,
        "code": error.code,
        "fieldErrors": error.field_errors,
    }


def _echo_text(value: Any) -> str | None:
    """Return value if it is safe to render; a lone surrogate is not."""
    return value if isinstance(value, str) and len(value) <= MAX_ECHOED_LENGTH and value.isprintable() else None


class ChangeParser:
    """Parses one push."""

    def __init__(self, sent_at: datetime | None, received_at: datetime) -> None:
        self.sent_at = sent_at
        self.received_at = received_at
        self.seen_ids: set[UUID] = set()

    def parse_changes(self, raw_changes: list[Any]) -> tuple[list[Change], list[dict[str, Any]]]:
        changes, errors = [], []
        for raw_change in raw_changes:
            try:
                changes.append(self._parse_change(raw_change))
            except InvalidError as error:
                raw_fields = raw_change if isinstance(raw_change, dict) else {}
                errors.append(describe_error(raw_fields.get("collection"), raw_fields.get("id"), error))
        return changes, errors

    def _parse_change(self, raw_change: Any) -> Change:
        try:
            fields = CHANGE_SERIALIZER.run_validation(raw_change)
            collection = WRITABLE_COLLECTIONS.get(fields["collection"])
            if collection is None:
                raise InvalidError({"collection": ["invalid"]})
            values = collection.serializer.run_validation(fields["payload"])
        except ValidationError as error:
            raise InvalidError(collect_field_errors(error)) from error
        if fields["id"] in self.seen_ids:
            raise InvalidError({"id": ["duplicate"]})
        self.seen_ids.add(fields["id"])
        updated_at = correct_clock(fields["updated_at"], self.sent_at, self.received_at)
        record = collection.model(id=fields["id"], updated_at=updated_at, **values)
        return Change(collection, record, fields["base_updated_at"], fields["sequence_number"])
