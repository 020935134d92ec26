from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.utils import timezone

from reports.models import SummaryCheckpoint
from reports.selectors import select_outdated_centres
from reports.services import refresh_summaries


class Command(BaseCommand):
    help = "Computes the outdated monthly summaries in this process, without Celery."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--all", action="store_true", help="Recompute every centre, after a definition changed.")

    def handle(self, *args: Any, **options: Any) -> None:
        if options["all"]:
            SummaryCheckpoint.objects.all().delete()
        today = timezone.localdate()
        centre_ids = list(select_outdated_centres(today).values_list("id", flat=True))
        for centre_id in centre_ids:
            refresh_summaries(centre_id, today)
        if options["verbosity"] > 0:
            self.stdout.write(f"Refreshed the summaries of {len(centre_ids)} centres.")
