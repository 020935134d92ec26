import uuid
from functools import cached_property

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower

from core.dates import get_current_time
from core.models import Record, build_change_time_index
from regions.models import Region


class Role(models.TextChoices):
    WORKER = "worker"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


class User(AbstractBaseUser, Record):
    """An invited user has an unusable password until she sets one."""

    name = models.CharField(max_length=80)
    phone = models.CharField(max_length=10, unique=True)
    email = models.EmailField(null=True)
    role = models.CharField(max_length=10, choices=Role.choices)
    region = models.ForeignKey(Region, models.PROTECT, related_name="users")
    is_active = models.BooleanField(default=True)
    invitation_expires_at = models.DateTimeField(null=True)
    last_sync_at = models.DateTimeField(null=True)
    # Counts the moves of centres, regions and users that affect this user; part of her scopeVersion.
    scope_revision = models.PositiveIntegerField(default=0)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "phone"

    class Meta:
        indexes = [build_change_time_index("user_change_time")]
        constraints = [
            models.UniqueConstraint(Lower("email"), name="user_unique_email"),
            models.CheckConstraint(condition=models.Q(role__in=Role.values), name="user_valid_role"),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @cached_property
    def assigned_centre_ids(self) -> list[uuid.UUID]:
        return sorted(self.assignments.values_list("centre_id", flat=True))


class DeviceSession(models.Model):
    """One sign-in. Its tokens are valid only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=get_current_time)

    def __str__(self) -> str:
        return str(self.id)
