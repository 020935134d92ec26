"""Runs code on other database connections."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from django.db import connection, transaction

TIMEOUT_SECONDS = 30


def run_and_disconnect(action):
    try:
        return action()
    finally:
        connection.close()


def run_concurrently(actions):
    barrier = Barrier(len(actions), timeout=TIMEOUT_SECONDS)

    def run_with_others(action):
        barrier.wait()
        return run_and_disconnect(action)

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_with_others, actions))


@contextmanager
def hold_transaction(action):
    """Run action in a transaction that commits only when the with block ends."""
    barrier = Barrier(2, timeout=TIMEOUT_SECONDS)

    @transaction.atomic
    def run_and_wait():
        action()
        barrier.wait()
        barrier.wait()

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(run_and_disconnect, run_and_wait)
        barrier.wait()
        yield
        barrier.wait()
        future.result()
