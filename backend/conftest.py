import socket
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from dev.fake_model_server import Behavior, FakeModelServer
from dev.sample_accounts import create_premium_token
from tests.helpers import EMAIL, SUBSCRIPTION_ID


@pytest.fixture(scope="session", autouse=True)
def _disable_post_migrate():
    """The flush after each test would recreate Django's unused permission and content type rows, which is slow."""
    with patch("django.core.management.commands.flush.emit_post_migrate_signal"):
        yield


@pytest.fixture(autouse=True)
def _isolate_state(transactional_db):
    """Use real commits, because the code depends on on_commit hooks, row locks and closing connections."""
    cache.clear()


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2027, 3, 10, 12, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture(scope="session")
def running_model_server():
    with FakeModelServer() as server:
        yield server


@pytest.fixture
def model_server(running_model_server, settings):
    running_model_server.behavior = Behavior()
    running_model_server.requests.clear()
    settings.AI_BASE_URL = running_model_server.base_url
    return running_model_server


@pytest.fixture
def client():
    return APIClient()


@pytest.fixture
def premium_client(model_server):
    return APIClient(headers={"Authorization": f"Bearer {create_premium_token(EMAIL, SUBSCRIPTION_ID)}"})


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]
