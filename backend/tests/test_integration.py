"""Production settings with real processes: gunicorn, Redis, a Celery worker and an SMTP server."""

import email
import email.policy
import os
from contextlib import ExitStack
from urllib.parse import urlsplit

import httpx
import pytest
from aiosmtpd.controller import Controller
from django.db import connection

from dev.processes import find_free_port, run_gunicorn, run_module, wait_until
from tests.helpers import EMAIL, PRODUCTION_ENVIRONMENT, extract_code, get_error

pytestmark = pytest.mark.integration

PROXY_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.1"}
WORKER_ARGUMENTS = ["celery", "--app=config", "worker", "--concurrency=1", "--loglevel=INFO"]


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def environment(smtp_server):
    server_url = urlsplit(os.environ.get("TEST_DATABASE_URL", "sqlite://"))
    return PRODUCTION_ENVIRONMENT | {
        "DATABASE_URL": f"{server_url.scheme}://{server_url.netloc}/{connection.settings_dict['NAME']}",
        "CELERY_BROKER_URL": os.environ["TEST_REDIS_URL"],
        "CACHE_URL": os.environ["TEST_REDIS_URL"],
        "EMAIL_HOST": "127.0.0.1",
        "EMAIL_PORT": str(smtp_server.port),
        "EMAIL_HOST_USER": "",
        "EMAIL_USE_TLS": "false",
        "EMAIL_USE_SSL": "false",
    }


@pytest.fixture
def log_file(tmp_path):
    with (tmp_path / "processes.log").open("a+") as file:
        yield file
        print(read_log(file))


@pytest.fixture
def start_server(environment, log_file):
    with ExitStack() as stack:

        def start_gunicorn(**overrides):
            url = stack.enter_context(run_gunicorn(environment | overrides, log_file))
            return stack.enter_context(httpx.Client(base_url=url, headers=PROXY_HEADERS, timeout=20))

        yield start_gunicorn


def read_log(file):
    file.seek(0)
    return file.read()


def test_code_travels_through_redis_worker_and_smtp_to_a_token(start_server, environment, smtp_server, log_file):
    client, messages = start_server(), smtp_server.handler.messages
    assert client.post("/auth/request-code", json={"email": EMAIL}, headers={"Accept-Language": "es"}).is_success
    assert messages == []

    with run_module(WORKER_ARGUMENTS, environment, log_file):
        wait_until(lambda: messages, "the sign-in mail")
    code = extract_code(messages[0].get_content())
    token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json()["token"]

    assert messages[0]["Subject"] == "Tu código de acceso a Aviso"
    assert client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL
    assert code not in read_log(log_file)


def test_rate_limit_is_shared_between_servers(start_server):
    clients = [start_server(WEB_CONCURRENCY="1"), start_server(WEB_CONCURRENCY="1")]
    body, headers = {"email": EMAIL, "code": "123456"}, {"X-Forwarded-For": "192.0.2.2"}
    responses = [client.post("/auth/verify", json=body, headers=headers) for _ in range(59) for client in clients]
    assert 429 in {response.status_code for response in responses}


def test_broker_outage_is_a_logged_503(start_server, closed_port, log_file):
    client = start_server(CELERY_BROKER_URL=f"redis://127.0.0.1:{closed_port}")
    assert get_error(client.post("/auth/request-code", json={"email": EMAIL})) == (503, "service_unavailable")
    assert "broker is unavailable" in read_log(log_file)
