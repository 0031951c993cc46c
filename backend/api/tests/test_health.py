from unittest.mock import Mock

from django.db import OperationalError, connection

from tests.helpers import get_error


def test_is_ok_without_a_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_cache_outage_is_a_503(client, settings, closed_port):
    location = f"redis://127.0.0.1:{closed_port}"
    settings.CACHES = {"default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": location}}
    assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_database_outage_is_a_503(client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        assert get_error(client.get("/health")) == (503, "service_unavailable")
