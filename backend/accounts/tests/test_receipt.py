from datetime import timedelta
from unittest.mock import Mock

import pytest

from accounts.receipts import StoreUnavailableError
from tests.helpers import get_error, put_receipt, sign_in

pytestmark = pytest.mark.usefixtures("clock")


def test_valid_receipt_grants_premium_until_its_expiry():
    account = put_receipt(sign_in(), lifetime=timedelta(days=30)).json()
    assert (account["premium"], account["premiumExpiresAt"]) == (True, "2027-04-09T12:00:00Z")


def test_expired_receipt_ends_premium(premium_client):
    assert put_receipt(premium_client, lifetime=timedelta(seconds=-1)).json()["premium"] is False


def test_renewal_extends_premium(clock):
    client = sign_in()
    put_receipt(client, lifetime=timedelta(days=1))
    clock.shift(timedelta(days=2))
    assert put_receipt(client).json()["premium"] is True


@pytest.mark.parametrize("receipt", ["receipt", "fake-store:id:soon", f"fake-store:id:{'9' * 30}"])
def test_unrecognized_receipt_keeps_the_current_subscription(premium_client, receipt):
    response = premium_client.put("/account/receipt", {"receipt": receipt}, format="json")
    assert get_error(response) == (400, "invalid_receipt")
    assert premium_client.get("/account").json()["premium"] is True


def test_default_verifier_rejects_a_fake_store_receipt(settings):
    settings.RECEIPT_VERIFIER = "accounts.receipts.reject_receipt"
    assert get_error(put_receipt(sign_in())) == (400, "invalid_receipt")


def test_store_outage_is_a_503(monkeypatch):
    monkeypatch.setattr("dev.fake_receipt_verifier.verify_fake_receipt", Mock(side_effect=StoreUnavailableError))
    assert get_error(put_receipt(sign_in())) == (503, "service_unavailable")


def test_limits_receipt_checks():
    client = sign_in()
    assert [put_receipt(client).status_code for _ in range(61)] == [200] * 60 + [429]
