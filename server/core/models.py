import uuid
from typing import Any

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Now

from core.dates import get_current_time


class ChangeTimeField(models.DateTimeField):
    """Takes PostgreSQL's statement_timestamp() on every save() and bulk_create().

    QuerySet.update() and bulk_update() bypass it: pass changed_at=Now() to them.
    """

    def pre_save(self, model_instance: models.Model, add: bool) -> Any:
        return Now()


def build_change_time_index(name: str) -> models.Index:
    """Return the index from which a pull learns whether a directory table has changed at all."""
    return models.Index(fields=["changed_at"], name=name)


class Record(models.Model):
    """A row that devices pull."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The time of the edit, which decides conflicts. Pulls compare changed_at instead.
    updated_at = models.DateTimeField(default=get_current_time)
    deleted = models.BooleanField(default=False)
    changed_at = ChangeTimeField(editable=False)

    class Meta:
        abstract = True


class WritableRecord(Record):
    """A row that devices also push."""

    updated_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The device that wrote the stored version. A write from any other source must reset it to "".
    device_id = models.CharField(max_length=64, default="")

    class Meta:
        abstract = True


class AuthoredRecord(WritableRecord):
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )

    class Meta:
        abstract = True


class ChangeOutcome(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    WON_CONFLICT = "wonConflict"
    LOST_CONFLICT = "lostConflict"
    REPEATED = "repeated"


class ChangeLogEntry(models.Model):
    """The append-only audit trail of accepted changes."""

    collection = models.CharField(max_length=40)
    record_id = models.UUIDField(db_index=True)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False)
    device_id = models.CharField(max_length=64, default="")
    sequence_number = models.BigIntegerField(null=True)
    updated_at = models.DateTimeField()
    received_at = models.DateTimeField(default=get_current_time)
    # The whole record in its API shape; null for a repeat, whose content is already logged.
    payload = models.JSONField(null=True)
    # The API names of the fields that differ from the version stored before.
    changed_fields = ArrayField(models.CharField(max_length=40), default=list)
    outcome = models.CharField(max_length=20, choices=ChangeOutcome.choices)

    def __str__(self) -> str:
        return f"{self.collection} {self.record_id} {self.outcome}"
