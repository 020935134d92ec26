from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from accounts.models import DeviceSession, User
from core.signals import records_changed
from live_updates import groups
from live_updates.publishing import publish_event

# A region can have thousands of devices, which must not all pull in the same second.
REGION_SPREAD_SECONDS = 120


@receiver(records_changed)
def publish_record_hints(collections: set[str], centre_ids: set[UUID], region_ids: set[UUID], **kwargs: Any) -> None:
    # Summaries follow every push in a region, so they wait for an administrator's next routine pull.
    if collections == {"centreSummaries"}:
        return
    immediate_groups = groups.build_centre_groups(centre_ids)
    if collections & groups.DIRECTORY_COLLECTIONS:
        immediate_groups |= groups.list_managing_admin_groups(centre_ids, region_ids)
    publish_event(immediate_groups, {"type": "send.hint", "spread_seconds": 0})
    if collections & groups.REGION_WIDE_COLLECTIONS:
        region_event = {"type": "send.hint", "spread_seconds": REGION_SPREAD_SECONDS}
        publish_event(groups.build_region_groups(region_ids), region_event)


@receiver(post_save, sender=User)
def publish_user_change(instance: User, created: bool, **kwargs: Any) -> None:
    if not created:
        _request_session_check(instance.id)


@receiver(post_delete, sender=DeviceSession)
def publish_session_revocation(instance: DeviceSession, **kwargs: Any) -> None:
    _request_session_check(instance.user_id)


def _request_session_check(user_id: UUID) -> None:
    transaction.on_commit(partial(publish_event, {groups.build_user_group(user_id)}, {"type": "check.session"}))
