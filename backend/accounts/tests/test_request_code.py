import smtplib
from datetime import timedelta
from unittest.mock import Mock

import kombu.exceptions
import pytest
from django.core.mail import EmailMessage

from accounts.codes import hash_code
from accounts.models import SignInCode, User
from accounts.tasks import send_sign_in_code
from tests.helpers import EMAIL, extract_code, get_error, post_code_request, post_verification, request_code, sign_in

pytestmark = pytest.mark.usefixtures("clock")


def test_mails_a_code_to_the_normalized_address(mailoutbox):
    assert post_code_request("  Ana@Example.COM\n").status_code == 204
    assert [message.to for message in mailoutbox] == [[EMAIL]]


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [
        ("fr", "Votre code de connexion Aviso"),
        ("fr-CA,en;q=0.8", "Votre code de connexion Aviso"),
        ("es-MX", "Tu código de acceso a Aviso"),
        ("en-GB", "Your Aviso sign-in code"),
        ("de", "Your Aviso sign-in code"),
        ("", "Your Aviso sign-in code"),
    ],
)
def test_mail_is_in_the_requested_language(mailoutbox, accept_language, expected_subject):
    post_code_request(headers={"Accept-Language": accept_language})
    assert mailoutbox[0].subject == expected_subject


def test_code_keeps_leading_zeros(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: 42)
    assert request_code() == "000042"


def test_stores_a_hash_that_depends_on_the_secret_key(settings):
    code = request_code()
    stored_hash = SignInCode.objects.get().code_hash
    assert stored_hash == hash_code(EMAIL, code)
    settings.SECRET_KEY = "another key"
    assert stored_hash != hash_code(EMAIL, code)


def test_creates_no_account():
    request_code()
    assert not User.objects.exists()


def test_response_is_the_same_for_known_and_unknown_addresses():
    sign_in()
    known, unknown = post_code_request(EMAIL), post_code_request("unknown@example.com")
    assert (known.status_code, known.content, known.headers) == (unknown.status_code, unknown.content, unknown.headers)


def test_ignores_an_invalid_bearer_token():
    assert post_code_request(headers={"Authorization": "Bearer expired"}).status_code == 204


@pytest.mark.parametrize("email", ["", "ana", "ana@", "ana@example.com\nBcc: b@example.com", f"{'a' * 250}@b.fr", None])
def test_rejects_an_invalid_address(mailoutbox, email):
    response = post_code_request(email)
    assert get_error(response) == (400, "invalid_request")
    assert list(response.json()["fieldErrors"]) == ["email"]
    assert mailoutbox == []


def test_limits_an_address_whatever_its_case_or_ip():
    for index in range(5):
        post_code_request(EMAIL, REMOTE_ADDR=f"192.0.2.{index}")
    assert get_error(post_code_request(EMAIL.upper(), REMOTE_ADDR="192.0.2.99")) == (429, "rate_limited")


def test_address_limit_ends_after_retry_after(clock):
    responses = [post_code_request() for _ in range(6)]
    clock.shift(timedelta(seconds=int(responses[-1].headers["Retry-After"])))
    assert post_code_request().status_code == 204


def test_limits_an_ip_across_addresses():
    statuses = [post_code_request(f"user{index}@example.com").status_code for index in range(31)]
    assert statuses == [204] * 30 + [429]


def test_ip_limit_uses_the_address_that_the_proxy_appended(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    for index in range(30):
        post_code_request(f"user{index}@example.com", headers={"X-Forwarded-For": f"198.51.100.{index}, 192.0.2.1"})
    assert post_code_request(headers={"X-Forwarded-For": "198.51.100.99, 192.0.2.1"}).status_code == 429
    assert post_code_request(headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 204


def test_ipv4_mapped_clients_have_separate_limits():
    for index in range(30):
        post_code_request(f"user{index}@example.com", REMOTE_ADDR="::ffff:192.0.2.1")
    assert post_code_request(REMOTE_ADDR="::ffff:192.0.2.2").status_code == 204


def test_task_receives_only_a_row_id(monkeypatch):
    monkeypatch.setattr(send_sign_in_code, "apply_async", apply_async := Mock())
    post_code_request()
    apply_async.assert_called_once_with((str(SignInCode.objects.get().pk),), expires=600)


def test_task_sends_nothing_for_a_deleted_row(mailoutbox):
    send_sign_in_code("00000000-0000-0000-0000-000000000000")
    assert mailoutbox == []


def test_broker_outage_is_a_logged_503_that_keeps_the_current_code(monkeypatch, caplog):
    code = request_code()
    monkeypatch.setattr(send_sign_in_code, "apply_async", Mock(side_effect=kombu.exceptions.OperationalError))
    assert get_error(post_code_request()) == (503, "service_unavailable")
    assert "broker is unavailable" in caplog.text
    assert post_verification(code).status_code == 200


def test_smtp_outage_is_logged_and_keeps_the_session(settings, closed_port, caplog):
    client = sign_in()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", closed_port
    post_code_request()
    assert "failed: ConnectionRefusedError" in caplog.text
    assert client.get("/account").status_code == 200


def test_mail_is_retried_after_an_smtp_error(monkeypatch):
    messages = []

    def fail_first_send(message):
        messages.append(message)
        if len(messages) == 1:
            raise smtplib.SMTPServerDisconnected

    monkeypatch.setattr(EmailMessage, "send", fail_first_send)
    post_code_request()
    assert post_verification(extract_code(messages[1].body)).status_code == 200
