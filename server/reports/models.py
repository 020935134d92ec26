from django.db import models

from centres.models import Centre
from core.models import Record


class CentreSummary(Record):
    """One centre's figures of one month. docs/reports.md defines them."""

    centre = models.ForeignKey(Centre, models.CASCADE, related_name="summaries", db_index=False)
    # YYYY-MM
    month = models.CharField(max_length=7)
    # { group: { name: number } }, without zeros.
    figures = models.JSONField()
    latest_score = models.FloatField(null=True)
    latest_inspection_date = models.DateField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["centre", "month"], name="centre_summary_unique_month")]
        indexes = [models.Index(fields=["changed_at", "id"], name="centre_summary_pull")]

    def __str__(self) -> str:
        return f"{self.centre_id} in {self.month}"


class SummaryCheckpoint(models.Model):
    """What a centre's summaries were last computed from. Outdated ones are found from this, without the job queue."""

    centre = models.OneToOneField(Centre, models.CASCADE, primary_key=True, related_name="summary_checkpoint")
    # The summaries include every record whose changed_at is earlier.
    records_read_at = models.DateTimeField()
    # The day that the current month's figures are as of.
    as_of_date = models.DateField()

    def __str__(self) -> str:
        return f"{self.centre_id} as of {self.as_of_date}"
