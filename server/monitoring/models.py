from django.contrib.postgres.fields import ArrayField
from django.db import models

from centres.models import Centre, build_pull_index
from core.models import AuthoredRecord, WritableRecord, build_change_time_index
from regions.models import Region


class ChecklistTemplate(WritableRecord):
    name = models.CharField(max_length=80)
    name_hindi = models.CharField(max_length=80, default="")
    # Null only for the built-in template.
    region = models.ForeignKey(Region, models.PROTECT, null=True, related_name="checklist_templates")
    version = models.PositiveIntegerField(default=1)
    items = models.JSONField()
    # [{ version, items }], oldest first.
    earlier_versions = models.JSONField(default=list)
    is_retired = models.BooleanField(default=False)

    class Meta:
        indexes = [build_change_time_index("template_change_time")]

    def __str__(self) -> str:
        return self.name


class MonitoringRecord(AuthoredRecord):
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="monitoring_records", db_index=False)
    template = models.ForeignKey(ChecklistTemplate, models.PROTECT, related_name="monitoring_records")
    template_version = models.PositiveIntegerField()
    items = models.JSONField()
    answers = models.JSONField()
    score = models.FloatField(null=True)
    date = models.DateTimeField()
    observations = models.TextField(default="")
    photo_keys = ArrayField(models.UUIDField(), default=list)

    class Meta:
        indexes = [build_pull_index("monitoring_record_pull")]

    def __str__(self) -> str:
        return str(self.id)
