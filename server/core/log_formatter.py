"""An exception's message can quote a record, as PostgreSQL's "Failing row contains (...)" does, so logs omit it."""

import copy
import logging
import traceback
from collections.abc import Mapping
from typing import Any

import psycopg

REDACTED = "(redacted)"
# Celery formats its task messages from a mapping, in which these keys hold the task's data or its exception's message.
CELERY_DATA_KEYS = {"args", "kwargs", "return_value", "exc", "traceback"}


class RedactingFormatter(logging.Formatter):
    """Writes the type and stack frames of an exception, and never its message."""

    def format(self, record: logging.LogRecord) -> str:
        redacted_record = copy.copy(record)
        # Another handler's formatter may have cached the full traceback.
        redacted_record.exc_text = None
        redacted_record.msg = _redact_value(record.msg)
        if isinstance(record.args, Mapping):
            redacted_record.args = {
                key: REDACTED if key in CELERY_DATA_KEYS else _redact_value(value) for key, value in record.args.items()
            }
        elif record.args:
            redacted_record.args = tuple(map(_redact_value, record.args))
        return super().format(redacted_record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        sections = [
            f"{_describe_exception(error)}\n{''.join(traceback.format_tb(error.__traceback__))}"
            for error in _list_causes(exc_info[1])
        ]
        return "Caused by ".join(sections).rstrip()


def _list_causes(error: BaseException | None) -> list[BaseException]:
    causes: list[BaseException] = []
    while error is not None and error not in causes:
        causes.append(error)
        error = error.__cause__ or error.__context__
    return causes


def _redact_value(value: object) -> object:
    return _describe_exception(value) if isinstance(value, BaseException) else value


def _describe_exception(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if not isinstance(error, psycopg.Error):
        return type_name
    schema_names = [error.diag.table_name, error.diag.column_name, error.diag.constraint_name]
    return " ".join([type_name, *filter(None, schema_names)])
