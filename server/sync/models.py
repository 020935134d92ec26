from datetime import timedelta

from django.db import models

from accounts.models import User
from centres.models import Centre
from core.models import Record, build_change_time_index
from regions.models import Region

CONFLICT_RETENTION = timedelta(days=90)


class Conflict(Record):
    """Both versions of a concurrent edit, in their API shape. updated_at is the time of detection."""

    collection = models.CharField(max_length=40)
    record_id = models.UUIDField()
    # The owner of the record, which decides who may still pull the conflict: a centre, or else a region.
    centre = models.ForeignKey(Centre, models.CASCADE, null=True, related_name="+", db_index=False)
    region = models.ForeignKey(Region, models.CASCADE, null=True, related_name="+", db_index=False)
    winning_version = models.JSONField()
    losing_version = models.JSONField()
    winning_user = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    losing_user = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")

    class Meta:
        indexes = [build_change_time_index("conflict_change_time")]

    def __str__(self) -> str:
        return f"{self.collection} {self.record_id}"
