from typing import Any

from rest_framework.exceptions import ValidationError
from rest_framework.fields import Field

from core.errors import collect_field_errors
from imports.errors import RowError


def validate_values(validator: Field, values: Any, field_by_path: dict[str, str] | None = None) -> Any:
    """Run the API's own validation, and raise its first error as a RowError of the matching import field."""
    try:
        return validator.run_validation(values)
    except ValidationError as error:
        path, codes = next(iter(collect_field_errors(error).items()))
        raise RowError((field_by_path or {}).get(path, path), codes[0]) from error
