from celery import shared_task
from django.utils import timezone

from beneficiaries.services import apply_due_exits


@shared_task
def apply_automatic_status_changes() -> None:
    apply_due_exits(timezone.localdate())
