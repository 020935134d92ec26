from django.db import models

from core.models import WritableRecord, build_change_time_index


class Region(WritableRecord):
    name = models.CharField(max_length=80)
    parent = models.ForeignKey("self", models.PROTECT, null=True, related_name="children")

    class Meta:
        indexes = [build_change_time_index("region_change_time")]
        constraints = [models.CheckConstraint(condition=~models.Q(parent=models.F("id")), name="region_not_own_parent")]

    def __str__(self) -> str:
        return self.name
