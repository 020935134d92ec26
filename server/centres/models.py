from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower

from accounts.models import User
from core.models import AuthoredRecord, WritableRecord, build_change_time_index
from regions.models import Region

FACILITIES = ["water", "toilet", "electricity", "kitchen", "playArea", "solar", "smartTv"]


def get_default_facilities() -> dict[str, bool]:
    return dict.fromkeys(FACILITIES, False)


class BuildingCondition(models.TextChoices):
    GOOD = "good"
    FAIR = "fair"
    POOR = "poor"


class ClosureReason(models.TextChoices):
    HOLIDAY = "holiday"
    WORKER_ABSENT = "workerAbsent"
    TRAINING = "training"
    WEATHER = "weather"
    OTHER = "other"


class Centre(WritableRecord):
    # The C collation folds ASCII only, so codes that differ under str.casefold() never collide in the index.
    code = models.CharField(max_length=20, db_collation="C")
    name = models.CharField(max_length=80)
    region = models.ForeignKey(Region, models.PROTECT, related_name="centres")
    village = models.CharField(max_length=80, default="")
    district = models.CharField(max_length=80, default="")
    state = models.CharField(max_length=80, default="")
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    photo_key = models.UUIDField(null=True)
    facilities = models.JSONField(default=get_default_facilities)
    rooms = models.PositiveSmallIntegerField(default=0)
    building_condition = models.CharField(max_length=10, choices=BuildingCondition.choices, null=True)
    last_sync_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [build_change_time_index("centre_change_time")]
        constraints = [
            models.UniqueConstraint(
                "region", Lower("code"), condition=models.Q(deleted=False), name="centre_unique_code"
            )
        ]

    def __str__(self) -> str:
        return self.code


class Assignment(models.Model):
    """Write these through centres.services.assign_user(), which also informs the devices."""

    user = models.ForeignKey(User, models.CASCADE, related_name="assignments", db_index=False)
    centre = models.ForeignKey(Centre, models.CASCADE, related_name="assignments")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "centre"], name="assignment_unique")]

    def __str__(self) -> str:
        return f"{self.user_id} at {self.centre_id}"


class FormerAssignment(models.Model):
    """Grants no access. It keeps a user's name on the devices of a centre whose records she wrote."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    centre = models.ForeignKey(Centre, models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "centre"], name="former_assignment_unique")]

    def __str__(self) -> str:
        return f"{self.user_id} formerly at {self.centre_id}"


def build_pull_index(name: str) -> models.Index:
    """Return the index that serves a pull's keyset on a table of centre records, and its centre foreign key."""
    return models.Index(fields=["centre", "changed_at", "id"], name=name)


class DailyRegister(AuthoredRecord):
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="daily_registers", db_index=False)
    date = models.DateField()
    is_open = models.BooleanField(default=True)
    closure_reason = models.CharField(max_length=20, choices=ClosureReason.choices, null=True)
    present_child_ids = ArrayField(models.UUIDField(), default=list)
    has_snack = models.BooleanField(default=False)
    has_hot_meal = models.BooleanField(default=False)
    has_preschool_activity = models.BooleanField(default=False)

    class Meta:
        indexes = [build_pull_index("daily_register_pull")]
        constraints = [models.UniqueConstraint(fields=["centre", "date"], name="daily_register_unique_day")]

    def __str__(self) -> str:
        return f"{self.centre_id} on {self.date}"
