from datetime import UTC, date, datetime

from dateutil.relativedelta import relativedelta
from django.utils import timezone


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    """Return the current time at the precision that devices store and send back."""
    return truncate_to_milliseconds(timezone.now())


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def add_months(start_date: date, month_count: int) -> date:
    """Clamp to the last day of a shorter month: 31 January plus one month is 28 February."""
    return start_date + relativedelta(months=month_count)


def count_completed_months(start_date: date, end_date: date) -> int:
    """Return the largest n for which add_months(start_date, n) is not after end_date."""
    month_count = (end_date.year - start_date.year) * 12 + end_date.month - start_date.month
    return month_count if add_months(start_date, month_count) <= end_date else month_count - 1
