from celery import shared_task
from django.utils import timezone

from sync.models import CONFLICT_RETENTION, Conflict


@shared_task
def delete_expired_conflicts() -> None:
    Conflict.objects.filter(updated_at__lt=timezone.now() - CONFLICT_RETENTION).delete()
