"""Settings shared by every environment. Secrets and required values are in production.py."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from celery.schedules import crontab
from decouple import config

from config.database import build_database_settings

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "ai",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "api.middleware.disable_response_caching",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 256_000

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("fr", "French"), ("es", "Spanish")]

DATABASES = {"default": build_database_settings(config("DATABASE_URL", default=f"sqlite:///{BASE_DIR}/aviso.sqlite3"))}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
AUTH_USER_MODEL = "accounts.User"

CACHE_URL = config("CACHE_URL", default="")
CACHES: dict[str, dict[str, Any]] = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
if CACHE_URL:
    CACHES["default"] = {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": CACHE_URL,
        "OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
    }

CELERY_BROKER_URL = config("CELERY_BROKER_URL", default="") or "memory://"
CELERY_TASK_ALWAYS_EAGER = CELERY_BROKER_URL == "memory://"
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# A request must report a broker outage well within the app's 20 s timeout.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5, "max_retries": 1}
CELERY_BEAT_SCHEDULE = {
    "purge-sign-in-codes": {"task": "accounts.tasks.purge_sign_in_codes", "schedule": crontab(minute=0)},
    "purge-usage": {"task": "ai.tasks.purge_usage", "schedule": crontab(hour=3, minute=30)},
}

EMAIL_TIMEOUT = 10

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["api.negotiation.DepthSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "api.negotiation.JSONOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "api.error_handlers.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "body",
    "DATE_INPUT_FORMATS": ["%Y-%m-%d"],
    "NUM_PROXIES": 0,
}
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=30), "CHECK_REVOKE_TOKEN": True}
SPECTACULAR_SETTINGS = {
    "TITLE": "Aviso API",
    "DESCRIPTION": "Sign-in, quota and AI proposals for the Aviso app.",
    "VERSION": "1.0.0",
    "ENUM_SUFFIX": "",
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "api.errors.ERROR_CODES",
        "HealthStatus": ["ok"],
        "Language": LANGUAGES,
        "ProposalRecurrence": "ai.documents.RECURRENCES",
        "ProposalType": "ai.documents.REMINDER_TYPES",
    },
}

# django_ratelimit is not an installed app: it only adds a system check, which predates Django's own Redis backend.
RATELIMIT_IP_META_KEY = "accounts.rate_limits.get_client_ip"

RECEIPT_VERIFIER: str = config("RECEIPT_VERIFIER", default="accounts.receipts.reject_receipt")

AI_BASE_URL: str = config("AI_BASE_URL", default="")
AI_MODEL: str = config("AI_MODEL", default="")
AI_API_KEY: str = config("AI_API_KEY", default="")
AI_TIMEOUT_SECONDS = 15.0
AI_MONTHLY_QUOTA: int = config("AI_MONTHLY_QUOTA", default=30, cast=int)
AI_DAILY_USER_LIMIT: int = config("AI_DAILY_USER_LIMIT", default=50, cast=int)
AI_DAILY_GLOBAL_LIMIT: int = config("AI_DAILY_GLOBAL_LIMIT", default=2000, cast=int)

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
}
