from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from centres.scope import get_scope
from core.serializers import describe_errors
from history.selectors import select_history
from history.serializers import HistoryPageSerializer, HistoryQuerySerializer

PAGE_SIZE = 30


class HistoryView(APIView):
    @extend_schema(
        operation_id="getRecordHistory",
        parameters=[HistoryQuerySerializer],
        responses={200: HistoryPageSerializer, **describe_errors(400, 401, 403)},
    )
    def get(self, request: Request) -> Response:
        """Return up to 30 changes of a centre or a beneficiary, the last received first. Workers get 403."""
        serializer = HistoryQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        query = serializer.validated_data
        history = select_history(get_scope(request), query["collection"], query["record_id"])
        entries = list(history.filter(id__lte=query["cursor"]).order_by("-id")[: PAGE_SIZE + 1])
        page = {"entries": entries[:PAGE_SIZE], "next_cursor": entries[-1].id if len(entries) > PAGE_SIZE else None}
        return Response(HistoryPageSerializer(page).data)
