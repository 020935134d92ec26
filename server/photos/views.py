from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from centres.scope import get_scope
from core.parsers import BoundedMultiPartParser
from core.serializers import describe_errors
from photos.selectors import find_visible_photo
from photos.serializers import PhotoKeySerializer, PhotoUploadSerializer
from photos.services import store_photo


class PhotoUploadView(APIView):
    parser_classes = [BoundedMultiPartParser]

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={200: PhotoKeySerializer, 201: PhotoKeySerializer, **describe_errors(400, 401, 403, 409, 413, 415)},
    )
    def post(self, request: Request) -> Response:
        """Store a JPEG, PNG or WebP of at most 5 MB and 25 megapixels. A repeat gets 200 and changes nothing."""
        serializer = PhotoUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        is_created = store_photo(get_scope(request), **serializer.validated_data)
        body = {"key": serializer.validated_data["key"]}
        return Response(body, status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)


class PhotoView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # The renderer serves only refusals, so "Accept: image/*" must not get 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getPhoto", responses={(200, "image/*"): OpenApiTypes.BINARY, **describe_errors(401, 404)}
    )
    def get(self, request: Request, key: UUID) -> HttpResponse:
        """Return a photo. One that is out of the user's scope gets 404, like one that does not exist."""
        photo = find_visible_photo(get_scope(request), key)
        if photo is None:
            raise NotFound
        with photo.file.open("rb") as file:
            return HttpResponse(file.read(), content_type=photo.content_type)
