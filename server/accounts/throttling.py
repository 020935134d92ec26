from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from django.core.cache import cache
from rest_framework.exceptions import Throttled


@dataclass(frozen=True)
class AttemptLimit:
    """Limits attempts per subject, never per address: a whole village can share one address."""

    name: str
    max_attempts: int
    window: timedelta

    def count_attempt(self, subject: str) -> None:
        """Raise Throttled beyond max_attempts. Call it before checking a secret, so parallel guesses count too."""
        key = self._build_key(subject)
        timeout_seconds = int(self.window.total_seconds())
        cache.add(key, 0, timeout_seconds)
        try:
            attempt_count = cache.incr(key)
        except ValueError:  # The key expired or was reset since add().
            attempt_count = 1
        if attempt_count == 1:
            cache.touch(key, timeout_seconds)
        if attempt_count > self.max_attempts:
            raise Throttled(wait=timeout_seconds)

    def reset(self, subject: str) -> None:
        cache.delete(self._build_key(subject))

    def _build_key(self, subject: str) -> str:
        return f"attempts:{self.name}:{sha256(subject.encode()).hexdigest()}"


LOGIN_LIMIT = AttemptLimit("login", max_attempts=10, window=timedelta(minutes=15))
