from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.serializers import ProfileSerializer
from centres.scope import get_scope
from centres.services import record_sync
from core.dates import format_timestamp
from core.serializers import describe_errors
from sync.pull.selectors import pull_page
from sync.push.services import push_changes
from sync.schema_serializers import PullResponseSerializer, PushRequestSerializer, PushResponseSerializer
from sync.serializers import PullQuerySerializer, PushSerializer
from sync.z_score_serializers import ZScoreRequestSerializer
from sync.z_scores import update_z_scores


class PushView(APIView):
    @extend_schema(
        operation_id="pushChanges",
        request=PushRequestSerializer,
        responses={200: PushResponseSerializer, **describe_errors(400, 401, 413)},
    )
    def post(self, request: Request) -> Response:
        """Apply up to 500 changes of at most 5 MB in all. Each change is accepted or refused on its own."""
        serializer = PushSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(push_changes(get_scope(request).user, **serializer.validated_data))


class PullView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[PullQuerySerializer],
        responses={200: PullResponseSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Return up to 2,000 records that changed since an earlier pull. Repeat the parameters with each cursor."""
        serializer = PullQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        scope = get_scope(request)
        # Before the page, so that the stamp precedes pulledAt and does not make the next pull non-empty.
        record_sync(scope.user)
        page = pull_page(scope, **serializer.validated_data)
        body = {
            "changes": page.changes,
            "nextCursor": page.next_cursor,
            "pulledAt": page.pulled_at,
            "serverTime": format_timestamp(timezone.now()),
            "profile": ProfileSerializer(scope.user).data,
        }
        return Response(body)


class ZScoreView(APIView):
    @extend_schema(
        operation_id="updateZScores",
        request=ZScoreRequestSerializer,
        responses={204: None, **describe_errors(400, 401, 413)},
    )
    def post(self, request: Request) -> Response:
        """Store up to 500 recomputed z-scores. An update from outdated inputs, or out of scope, is ignored."""
        serializer = ZScoreRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        update_z_scores(get_scope(request), serializer.validated_data["updates"])
        return Response(status=204)
