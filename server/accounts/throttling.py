import logging
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from django.core.cache import cache
from redis.exceptions import RedisError
from rest_framework.exceptions import Throttled

from accounts.identifiers import normalize_identifier
from accounts.models import User
from core.errors import UnavailableError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AttemptLimit:
    """Limits attempts per subject, never per address: a whole village can share one address."""

    name: str
    max_attempts: int
    window: timedelta

    def count_attempt(self, subject: str) -> None:
        """Raise Throttled beyond max_attempts. Call it before checking a secret, so parallel guesses count too."""
        timeout_seconds = int(self.window.total_seconds())
        try:
            attempt_count = _increment_counter(self._build_key(subject), timeout_seconds)
        except RedisError as error:
            logger.exception("The cache is unreachable, so an attempt under the limit %s was refused.", self.name)
            raise UnavailableError from error
        if attempt_count > self.max_attempts:
            raise Throttled(wait=timeout_seconds)

    def reset(self, *subjects: str) -> None:
        """A cache failure is only logged: the counters expire by themselves."""
        try:
            cache.delete_many([self._build_key(subject) for subject in subjects])
        except RedisError:
            logger.exception("The cache is unreachable, so the limit %s was not reset.", self.name)

    def _build_key(self, subject: str) -> str:
        return f"attempts:{self.name}:{sha256(subject.encode()).hexdigest()}"


LOGIN_LIMIT = AttemptLimit("login", max_attempts=10, window=timedelta(minutes=15))


def get_account_subject(identifier: str, user: User | None) -> str:
    """A user's phone number and e-mail address share one subject. An unknown identifier is limited like a user."""
    return str(user.id) if user else f"unknown:{normalize_identifier(identifier)}"


def _increment_counter(key: str, timeout_seconds: int) -> int:
    cache.add(key, 0, timeout_seconds)
    try:
        count = cache.incr(key)
    except ValueError:  # The key expired or was reset since add().
        count = 1
    if count == 1:
        cache.touch(key, timeout_seconds)
    return count
