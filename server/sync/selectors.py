from django.db.models import Q, QuerySet
from django.utils import timezone

from centres.scope import Scope
from sync.models import CONFLICT_RETENTION, Conflict


def select_conflicts(scope: Scope) -> QuerySet[Conflict]:
    """Return the recent conflicts that the user is an author of, while their record is in her scope."""
    return Conflict.objects.filter(
        Q(winning_user_id=scope.user.id) | Q(losing_user_id=scope.user.id),
        scope.match_centres() | Q(region_id__in=scope.managed_region_ids),
        updated_at__gte=timezone.now() - CONFLICT_RETENTION,
    )
