from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, OuterRef, Q, QuerySet, When

from accounts.models import User
from centres.models import Assignment
from centres.scope import Scope


def select_user_directory(scope: Scope) -> QuerySet[User]:
    """Return the users in scope with the annotations that UserSerializer reads."""
    may_see_details = Q(id=scope.user.id) | scope.match_managed_users()
    details = {
        "visible_phone": F("phone"),
        "visible_email": F("email"),
        "visible_last_sync_at": F("last_sync_at"),
        "visible_is_invited": Q(password__startswith=UNUSABLE_PASSWORD_PREFIX),
        "visible_invitation_expires_at": F("invitation_expires_at"),
    }
    assignments = Assignment.objects.filter(user=OuterRef("id")).order_by("centre_id")
    return scope.select_users().annotate(
        centre_ids=ArraySubquery(assignments.values("centre_id")),
        **{name: Case(When(may_see_details, then=value)) for name, value in details.items()},
    )
