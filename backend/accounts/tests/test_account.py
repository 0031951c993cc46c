from datetime import timedelta

import pytest

from accounts.models import SignInCode, User
from ai.models import DailyUserAttempts
from tests.helpers import get_error, post_document, put_age_declaration, request_code, sign_in


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
def test_requires_a_valid_token(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})
    assert get_error(response) == (401, "not_authenticated")
    assert response.headers["WWW-Authenticate"].startswith("Bearer")


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (31, 401)])
def test_token_is_valid_for_30_days(clock, age_days, expected_status):
    client = sign_in()
    clock.shift(timedelta(days=age_days))
    assert client.get("/account").status_code == expected_status


def test_sign_out_revokes_the_token():
    client = sign_in()
    assert client.post("/auth/sign-out").status_code == 204
    assert client.get("/account").status_code == 401


def test_new_sign_in_does_not_revive_a_revoked_token():
    client = sign_in()
    client.post("/auth/sign-out")
    sign_in()
    assert client.get("/account").status_code == 401


def test_sign_out_keeps_the_account(premium_client):
    premium_client.post("/auth/sign-out")
    assert sign_in().get("/account").json()["premium"] is True


def test_deletion_removes_the_address_and_its_counters(premium_client):
    request_code()
    post_document(premium_client)
    assert premium_client.delete("/account").status_code == 204
    assert [model.objects.count() for model in (User, SignInCode, DailyUserAttempts)] == [0, 0, 0]


def test_token_of_a_deleted_account_does_not_open_its_successor():
    client = sign_in()
    client.delete("/account")
    sign_in()
    assert client.get("/account").status_code == 401


def test_stores_the_age_declaration():
    client = sign_in()
    put_age_declaration(client)
    assert client.get("/account").json()["ageDeclared16"] is True


def test_withdraws_the_age_declaration(premium_client):
    put_age_declaration(premium_client, False)
    assert premium_client.get("/account").json()["ageDeclared16"] is False


def test_age_declaration_has_no_default():
    assert get_error(sign_in().put("/account/age-declaration", {}, format="json")) == (400, "invalid_request")
