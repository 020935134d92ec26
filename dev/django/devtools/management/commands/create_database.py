from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


def connect(database_name: str) -> psycopg.Connection[Any]:
    parameters: dict[str, Any] = connection.get_connection_params() | {
        "dbname": database_name,
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    return psycopg.connect(**parameters, autocommit=True)


def is_reachable(database_name: str) -> bool:
    try:
        connect(database_name).close()
    except psycopg.OperationalError:
        return False
    return True


class Command(BaseCommand):
    help = "Creates the database of DATABASE_URL if it does not exist."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        if is_reachable(database_name):
            return
        try:
            with connect(MAINTENANCE_DATABASE) as maintenance_connection:
                maintenance_connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(
                f'Cannot open or create the database "{database_name}". Start PostgreSQL or set DATABASE_URL ({cause}).'
            ) from error
        self.stdout.write(f'Created the database "{database_name}".')
