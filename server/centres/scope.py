"""The only module that decides what a user may see and change."""

from collections.abc import Iterable
from functools import cached_property
from typing import cast
from uuid import UUID

from django.db.models import Q, QuerySet
from rest_framework.request import Request

from accounts.models import Role, User
from centres.models import Assignment, Centre, FormerAssignment
from regions.selectors import get_path_ids, get_subtree_ids


class Scope:
    """An administrator has her region's subtree; anyone else has her assigned centres. Valid for one request."""

    def __init__(self, user: User) -> None:
        self.user = user
        self.is_admin = user.role == Role.ADMIN
        self.is_worker = user.role == Role.WORKER

    @cached_property
    def subtree_region_ids(self) -> set[UUID]:
        return get_subtree_ids([self.user.region_id])

    @property
    def managed_region_ids(self) -> set[UUID]:
        """The regions whose centres, users and templates the user administers."""
        return self.subtree_region_ids if self.is_admin else set()

    @cached_property
    def path_region_ids(self) -> set[UUID]:
        """The user's region, her assigned centres' regions, and the ancestors of both."""
        centre_region_ids = [] if self.is_admin else self.select_centres().values_list("region_id", flat=True)
        return get_path_ids({self.user.region_id, *centre_region_ids})

    @property
    def visible_region_ids(self) -> set[UUID]:
        return self.path_region_ids | self.managed_region_ids

    @property
    def template_region_ids(self) -> set[UUID]:
        """The regions whose checklist templates the user sees."""
        return self.path_region_ids | self.subtree_region_ids

    def match_centres(self, relation: str = "centre") -> Q:
        """Return the filter for rows whose foreign key `relation` names a centre in scope."""
        if self.is_admin:
            return Q(**{f"{relation}__region_id__in": self.managed_region_ids})
        return Q(**{f"{relation}_id__in": self.user.assigned_centre_ids})

    def select_centres(self) -> QuerySet[Centre]:
        """Return the centres in scope, deleted ones included."""
        if self.is_admin:
            return Centre.objects.filter(region_id__in=self.managed_region_ids)
        return Centre.objects.filter(id__in=self.user.assigned_centre_ids)

    def filter_centre_ids(self, centre_ids: Iterable[UUID]) -> set[UUID]:
        """Return those of centre_ids that are in scope."""
        if self.is_admin:
            return set(self.select_centres().filter(id__in=set(centre_ids)).values_list("id", flat=True))
        return set(centre_ids) & set(self.user.assigned_centre_ids)

    def match_managed_users(self) -> Q:
        return Q(region_id__in=self.managed_region_ids)

    def select_users(self) -> QuerySet[User]:
        """Return the user, those she manages, and the other possible authors of records in her scope."""
        # One list of ids lets PostgreSQL look users up by key; an OR of these filters would scan the table.
        user_ids = (
            User.objects.filter(Q(id=self.user.id) | self.match_managed_users())
            .values("id")
            .union(
                User.objects.filter(role=Role.ADMIN, region_id__in=self.path_region_ids).values("id"),
                Assignment.objects.filter(self.match_centres()).values("user_id"),
                FormerAssignment.objects.filter(self.match_centres()).values("user_id"),
                all=True,
            )
        )
        return User.objects.filter(id__in=user_ids)


def get_scope(request: Request) -> Scope:
    return Scope(cast(User, request.user))
