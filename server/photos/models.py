from django.conf import settings
from django.db import models

from centres.models import Centre
from core.dates import get_current_time


class OwnerType(models.TextChoices):
    CENTRES = "centres"
    BENEFICIARIES = "beneficiaries"
    HOME_VISITS = "homeVisits"
    MONITORING_RECORDS = "monitoringRecords"


def build_file_name(photo: "Photo", uploaded_name: str) -> str:
    """Ignore the client's uploaded_name, and spread the files over 256 directories."""
    return f"photos/{photo.key.hex[:2]}/{photo.key}"


class Photo(models.Model):
    """An uploaded photo. Neither the row nor its file ever changes."""

    key = models.UUIDField(primary_key=True)
    owner_type = models.CharField(max_length=20, choices=OwnerType.choices)
    owner_id = models.UUIDField()
    # The owner's centre, which decides the scope. A record never moves to another centre.
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="+", db_index=False)
    file = models.FileField(upload_to=build_file_name)
    content_type = models.CharField(max_length=20)
    uploaded_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False)
    uploaded_at = models.DateTimeField(default=get_current_time)

    def __str__(self) -> str:
        return str(self.key)
