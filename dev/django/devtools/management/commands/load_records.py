import sys
from typing import Any

import orjson
from django.contrib.auth import get_user_model
from django.core.management.base import BaseCommand, CommandParser
from django.db import connection

from devtools.loader import load_record_sets


class Command(BaseCommand):
    help = 'Inserts records from standard input: one JSON object {"<collection>": [record]} per line.'
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--if-empty", action="store_true", help="Do nothing if the database has a user.")

    def handle(self, *args: Any, **options: Any) -> None:
        if options["if_empty"] and get_user_model().objects.exists():
            return
        record_count = load_record_sets(orjson.loads(line) for line in sys.stdin.buffer)
        # Until autovacuum runs, the query planner would treat the tables as empty.
        with connection.cursor() as cursor:
            cursor.execute("ANALYZE")
        self.stdout.write(f"Loaded {record_count} records.")
