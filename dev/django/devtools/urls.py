"""The server's routes plus an unauthenticated loader. Only the test harness mounts it, on the loopback interface."""

import orjson
from django.http import HttpRequest, HttpResponse
from django.urls import include, path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from config.urls import handler400, handler404, handler500
from devtools.loader import load_record_sets

# Django reads the error handlers from the root URL configuration only.
__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


@csrf_exempt
@require_POST
def load_records(request: HttpRequest) -> HttpResponse:
    # Unlike `request.body`, `read()` is not limited to DATA_UPLOAD_MAX_MEMORY_SIZE.
    load_record_sets([orjson.loads(request.read())])
    return HttpResponse(status=204)


urlpatterns = [path("devtools/records", load_records), path("", include("config.urls"))]
