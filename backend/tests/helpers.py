import re
import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from django.core import mail
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

EMAIL = "ana@example.com"
SUBSCRIPTION_ID = "subscription-1"
BILL = "Clearbrook Water\nIssued 2 March 2027\nTotal to pay £161.93 by 30 March 2027"
TRIP = {"destination": "Oslo", "startDate": "2027-12-20", "endDate": "2028-01-03"}

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz-0123456789abcdefghijklmnopqrstuvwxyz",
    "ALLOWED_HOSTS": "127.0.0.1",
    "CELERY_BROKER_URL": "redis://broker.invalid",
    "CACHE_URL": "redis://cache.invalid",
    "EMAIL_HOST": "smtp.invalid",
    "DEFAULT_FROM_EMAIL": "Aviso <no-reply@example.com>",
    "AI_BASE_URL": "https://model.invalid/v1",
    "AI_MODEL": "model",
    "AI_API_KEY": "key",
}


def extract_code(text):
    return re.search(r"\b\d{6}\b", text)[0]


def post_code_request(email=EMAIL, **options):
    return APIClient().post("/auth/request-code", {"email": email}, format="json", **options)


def request_code(email=EMAIL):
    assert post_code_request(email).status_code == 204
    return extract_code(mail.outbox[-1].body)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def post_verification(code, email=EMAIL, **options):
    return APIClient().post("/auth/verify", {"email": email, "code": code}, format="json", **options)


def sign_in(email=EMAIL):
    token = post_verification(request_code(email), email).json()["token"]
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def put_age_declaration(client, is_declared=True):
    return client.put("/account/age-declaration", {"ageDeclared16": is_declared}, format="json")


def put_receipt(client, subscription_id=SUBSCRIPTION_ID, lifetime=timedelta(days=365)):
    receipt = f"fake-store:{subscription_id}:{int((timezone.now() + lifetime).timestamp() * 1000)}"
    return client.put("/account/receipt", {"receipt": receipt}, format="json")


def sign_in_with_premium(email=EMAIL, subscription_id=SUBSCRIPTION_ID):
    client = sign_in(email)
    put_age_declaration(client)
    put_receipt(client, subscription_id)
    return client


def post_document(client, text=BILL, language="en"):
    return client.post("/ai/document", {"text": text, "language": language}, format="json")


def post_trip(client, language="en", **fields):
    return client.post("/ai/trip-suggestions", {**TRIP, **fields}, format="json", headers={"Accept-Language": language})


def get_used_count(client):
    return client.get("/ai/usage").json()["used"]


def get_error(response):
    return response.status_code, response.json().get("code")


def run_concurrently(function, thread_count):
    """Call `function` on `thread_count` threads that start together, and return the results."""
    barrier = threading.Barrier(thread_count)

    def call_function(_index):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_function, range(thread_count)))
