from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from django.db.models import F, Func, QuerySet
from rest_framework.fields import Field

from centres.scope import Scope
from core.serializers import RecordSerializer
from sync.rules.base import WriteRules

CHANGED_AT = F("changed_at")


def get_changed_at(scope: Scope) -> F | Func:
    return CHANGED_AT


@dataclass(frozen=True, eq=False)
class Collection:
    """Everything that push and pull know about one kind of record."""

    name: str
    # A subclass of core.models.Record; of WritableRecord if the collection has rules_class.
    model: type[Any]
    serializer_class: type[RecordSerializer]
    # The rows of a directory collection in a user's scope. Without it, the rows are pulled by their centre.
    select_directory: Callable[[Scope], QuerySet[Any]] | None = None
    # Without it, the collection is pull-only.
    rules_class: type[WriteRules[Any]] | None = None
    # The time that a pull compares with `since`.
    get_change_time: Callable[[Scope], F | Func] = get_changed_at

    @cached_property
    def serializer(self) -> RecordSerializer:
        """Shared by all requests, since building its fields costs more than running them. It must hold no data."""
        return self.serializer_class()

    @cached_property
    def fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        """The serializer's bound fields by API name."""
        return dict(self.serializer.fields)
