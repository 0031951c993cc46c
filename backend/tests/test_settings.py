import importlib
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured

from config import celery_app
from tests.helpers import PRODUCTION_ENVIRONMENT

REQUIRED_NAMES = [name for name in PRODUCTION_ENVIRONMENT if name != "DJANGO_SETTINGS_MODULE"]


@pytest.fixture
def import_production_settings(monkeypatch):
    def import_settings(**overrides):
        for name, value in (PRODUCTION_ENVIRONMENT | overrides).items():
            monkeypatch.setenv(name, value)
        for module_name in ("config.settings.base", "config.settings.production"):
            monkeypatch.delitem(sys.modules, module_name, raising=False)
        return importlib.import_module("config.settings.production")

    return import_settings


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_production_names_a_missing_setting(import_production_settings, name):
    with pytest.raises(ImproperlyConfigured, match=name):
        import_production_settings(**{name: ""})


def test_production_rejects_a_short_secret_key(import_production_settings):
    with pytest.raises(ImproperlyConfigured, match="50 characters"):
        import_production_settings(SECRET_KEY="secret")


def test_production_uses_the_broker_and_the_shared_cache(import_production_settings):
    production = import_production_settings()
    assert production.CELERY_TASK_ALWAYS_EAGER is False
    assert production.CACHES["default"]["BACKEND"].endswith("RedisCache")


def test_production_has_no_stand_in_and_no_cors(import_production_settings):
    production = import_production_settings()
    assert production.RECEIPT_VERIFIER == "accounts.receipts.reject_receipt"
    assert "corsheaders" not in production.INSTALLED_APPS


def test_beat_schedule_names_registered_tasks(settings):
    celery_app.loader.import_default_modules()
    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= set(celery_app.tasks)
