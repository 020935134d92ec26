"""The groups of callers in the access tables. The `users` fixture defines each caller."""

from django.core.cache import cache
from django.db import transaction

ADMIN = {"admin"}
SUPERVISOR_AND_ADMIN = {"supervisor", *ADMIN}
CENTRE_USERS = {"worker", *SUPERVISOR_AND_ADMIN}
SECTOR_USERS = {*CENTRE_USERS, "neighbour_worker", "neighbour_supervisor"}
ALL_ADMINS = {*ADMIN, "remote_admin"}
ALL_USERS = {*SECTOR_USERS, "remote_worker", "remote_supervisor", "remote_admin"}
ALL_CALLERS = {*ALL_USERS, "anonymous"}


def collect_results(clients, send_request):
    """Return send_request(client) by caller. Each call is undone, so that all start from the same data."""
    results = {}
    for caller, client in clients.items():
        with transaction.atomic():
            results[caller] = send_request(client)
            transaction.set_rollback(True)
        cache.clear()
    return results
