from decouple import Csv, config
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK


def get_required_setting(name: str) -> str:
    value: str = config(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"{name} must be set in the environment or in .env.")
    return value


SECRET_KEY = get_required_setting("SECRET_KEY")
# SECRET_KEY signs session tokens, and gunicorn does not run the system check that would warn about its length.
if len(SECRET_KEY) < 50:
    raise ImproperlyConfigured("SECRET_KEY must have at least 50 characters.")

ALLOWED_HOSTS = Csv()(get_required_setting("ALLOWED_HOSTS"))

# Without a broker, mail is sent inside the request. Without a shared cache, each process has its own rate limits.
CELERY_BROKER_URL = get_required_setting("CELERY_BROKER_URL")
CACHE_URL = get_required_setting("CACHE_URL")

EMAIL_HOST = get_required_setting("EMAIL_HOST")
EMAIL_PORT = config("EMAIL_PORT", default=587, cast=int)
EMAIL_HOST_USER = config("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = config("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_SSL = config("EMAIL_USE_SSL", default=False, cast=bool)
EMAIL_USE_TLS = config("EMAIL_USE_TLS", default=not EMAIL_USE_SSL, cast=bool)
DEFAULT_FROM_EMAIL = get_required_setting("DEFAULT_FROM_EMAIL")

AI_BASE_URL = get_required_setting("AI_BASE_URL")
AI_MODEL = get_required_setting("AI_MODEL")
AI_API_KEY = get_required_setting("AI_API_KEY")

# A reverse proxy terminates TLS, sets X-Forwarded-Proto and appends the client's address to X-Forwarded-For.
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": config("TRUSTED_PROXY_COUNT", default=1, cast=int)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
