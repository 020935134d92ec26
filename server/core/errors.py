"""The error vocabulary of the API: { code, fieldErrors }, where fieldErrors maps a field path to error codes."""

from collections.abc import Iterator
from typing import Any

from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings

FieldErrors = dict[str, list[str]]

FIELD_ERROR_CODES = [
    *["required", "invalid", "tooShort", "tooLong", "outOfRange", "futureDate", "beforeBirth"],
    *["tooOld", "tooYoung", "dateOrder", "invalidPhone", "notApplicable", "immutable", "duplicate"],
]

FIELD_ERROR_CODE_BY_DRF_CODE = {
    "null": "required",
    "blank": "required",
    "empty": "required",
    "min_length": "tooShort",
    "max_length": "tooLong",
    "min_value": "outOfRange",
    "max_value": "outOfRange",
}

ERROR_CODE_BY_STATUS = {
    400: "invalid",
    401: "unauthorized",
    403: "forbidden",
    404: "notFound",
    405: "methodNotAllowed",
    406: "notAcceptable",
    413: "tooLarge",
    415: "unsupportedMediaType",
    429: "throttled",
}


class RefusalError(APIException):
    """A refusal with one of the API's codes: of a request, or of one change in a push."""

    def __init__(self, status_code: int, code: str, field_errors: FieldErrors | None = None) -> None:
        super().__init__(code)
        self.status_code = status_code
        self.code = code
        self.field_errors = field_errors or {}


class InvalidError(RefusalError):
    def __init__(self, field_errors: FieldErrors) -> None:
        super().__init__(status.HTTP_400_BAD_REQUEST, "invalid", field_errors)


class ForbiddenError(RefusalError):
    def __init__(self) -> None:
        super().__init__(status.HTTP_403_FORBIDDEN, "forbidden")


class ConflictError(RefusalError):
    def __init__(self, code: str, field_errors: FieldErrors | None = None) -> None:
        super().__init__(status.HTTP_409_CONFLICT, code, field_errors)


class TooLargeError(RefusalError):
    def __init__(self) -> None:
        super().__init__(status.HTTP_413_REQUEST_ENTITY_TOO_LARGE, "tooLarge")


class UnavailableError(RefusalError):
    def __init__(self) -> None:
        super().__init__(status.HTTP_503_SERVICE_UNAVAILABLE, "unavailable")


def collect_field_errors(error: ValidationError) -> FieldErrors:
    """Flatten DRF's nested error details into { "data.weightKg": ["outOfRange"] }."""
    field_errors: FieldErrors = {}
    for path, drf_code in _walk_details(error.detail, ()):
        code = drf_code if drf_code in FIELD_ERROR_CODES else FIELD_ERROR_CODE_BY_DRF_CODE.get(drf_code, "invalid")
        codes = field_errors.setdefault(".".join(path) or "body", [])
        if code not in codes:
            codes.append(code)
    return field_errors


def _walk_details(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[tuple[str, ...], str]]:
    if isinstance(detail, ErrorDetail):
        yield path, detail.code or "invalid"
    elif isinstance(detail, dict):
        for key, child in detail.items():
            yield from _walk_details(child, path if key == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(key)))
    else:
        for index, child in enumerate(detail):
            yield from _walk_details(child, path if isinstance(child, ErrorDetail) else (*path, str(index)))


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the configured parsers, which import this module.
    from rest_framework.views import exception_handler

    if isinstance(exception, ValidationError):
        exception = InvalidError(collect_field_errors(exception))
    response = exception_handler(exception, context)
    if response is None:
        return None
    if not isinstance(exception, RefusalError):
        response.data = {"code": ERROR_CODE_BY_STATUS.get(response.status_code, "error")}
    elif exception.field_errors:
        response.data = {"code": exception.code, "fieldErrors": exception.field_errors}
    else:
        response.data = {"code": exception.code}
    return response
