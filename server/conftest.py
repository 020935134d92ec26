from datetime import UTC, datetime

import pytest
from django.core.cache import cache

# 14:30 in India.
START_TIME = datetime(2026, 6, 15, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    """Start each test at START_TIME, so that none spans midnight. PostgreSQL's clock, and so changed_at, stays real."""
    time_machine.move_to(START_TIME, tick=True)


@pytest.fixture(autouse=True)
def _clear_cache():
    cache.clear()
