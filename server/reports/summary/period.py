from dataclasses import dataclass
from datetime import date, timedelta

from core.dates import add_months

REPORT_MONTH_COUNT = 13


@dataclass(frozen=True)
class Period:
    """The days that a month's figures cover. The figures are as of end_date."""

    start_date: date
    end_date: date

    @property
    def month(self) -> str:
        return f"{self.start_date:%Y-%m}"

    def __contains__(self, day: date | None) -> bool:
        return day is not None and self.start_date <= day <= self.end_date


def get_period(start_date: date, today: date) -> Period:
    return Period(start_date, min(add_months(start_date, 1) - timedelta(days=1), today))


def list_report_periods(today: date) -> list[Period]:
    """Return the months that have summaries, oldest first."""
    offsets = range(1 - REPORT_MONTH_COUNT, 1)
    return [get_period(add_months(today.replace(day=1), offset), today) for offset in offsets]
