"""Sends generated valid and invalid requests to every operation of the committed openapi.yaml."""

import hypothesis
import pytest
import schemathesis
from django.core.cache import cache

from config.wsgi import application
from dev.processes import BACKEND_DIRECTORY
from dev.sample_accounts import create_premium_token

SEED = 1


def call_application(environ, start_response):
    """Add the client address that a real WSGI server supplies and the in-process transport omits."""
    return application({"REMOTE_ADDR": "192.0.2.1", **environ}, start_response)


schema = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.yaml", config=schemathesis.Config(seed=SEED))
schema.app = call_application

CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]


@pytest.fixture(autouse=True)
def _raise_limits(settings, model_server):
    settings.AI_MONTHLY_QUOTA = settings.AI_DAILY_USER_LIMIT = 10_000


@schema.parametrize()
@hypothesis.seed(SEED)
@hypothesis.settings(max_examples=30, deadline=None, database=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_response_matches_the_schema(case):
    cache.clear()
    # Generated requests sign out, withdraw the age declaration and delete the account.
    token = create_premium_token("contract@example.com", "contract")
    case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)
