"""Development settings. DEBUG stays off: the server listens on the LAN, and errors keep their JSON shape."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE

SECRET_KEY = "insecure-development-key-that-production-settings-never-load"
ALLOWED_HOSTS = ["*"]

# The browser preview is served from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

EMAIL_BACKEND = "dev.terminal_email.TerminalEmailBackend"
DEFAULT_FROM_EMAIL = "Aviso <no-reply@aviso.test>"
RECEIPT_VERIFIER = "dev.fake_receipt_verifier.verify_fake_receipt"
AI_MODEL = "stand-in"
AI_API_KEY = "stand-in"
