from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.schema import describe_errors
from api.serializers import HealthSerializer


class PublicView(APIView):
    """Ignores the Authorization header, so that an expired token cannot block a new sign-in."""

    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Check that the database and the cache respond."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("health")
        return Response(HealthSerializer({"status": "ok"}).data)
