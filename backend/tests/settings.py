"""Test settings. The database is SQLite unless TEST_DATABASE_URL names a PostgreSQL server."""

import os
import tempfile
from pathlib import Path

# The environment takes precedence over a .env file, so the tests never reach a service named there.
os.environ.update(
    DATABASE_URL=os.environ.get("TEST_DATABASE_URL", "sqlite:///unused.sqlite3"),
    CELERY_BROKER_URL="",
    CACHE_URL="",
    AI_BASE_URL="",
)

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

if "TEST_DATABASE_URL" not in os.environ:
    # Threads and subprocesses cannot share Django's default in-memory test database.
    DATABASES["default"]["TEST"] = {"NAME": str(Path(tempfile.gettempdir()) / f"aviso-test-{os.getpid()}.sqlite3")}

AI_MONTHLY_QUOTA = 30
AI_DAILY_USER_LIMIT = 50
AI_DAILY_GLOBAL_LIMIT = 2000
