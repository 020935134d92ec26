import logging

from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import UnavailableError
from core.serializers import ErrorSerializer, HealthSerializer

logger = logging.getLogger(__name__)


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, 503: ErrorSerializer})
    def get(self, request: Request) -> Response:
        """Report whether the server reaches PostgreSQL, the only service that sync needs."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            logger.exception("The health check could not query PostgreSQL.")
            raise UnavailableError from error
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "invalid"}, status=status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "notFound"}, status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "serverError"}, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
