"""Migrate the development database, then run Django with the model stand-in. Sign-in mails are printed to stdout."""

import argparse
import os
from pathlib import Path

import django
from django.core.management import call_command

from dev.fake_model_server import Behavior, FakeModelServer, Outcome


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.serve", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="default: every interface, so that a phone can connect")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database", type=Path, default=Path(__file__).parent / "dev.sqlite3", help="a SQLite file")
    parser.add_argument("--model-outcome", type=Outcome, choices=list(Outcome), default=Outcome.SUCCEED)
    parser.add_argument("--model-delay", type=float, default=0.8, metavar="SECONDS")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    with FakeModelServer(Behavior(arguments.model_outcome, arguments.model_delay)) as model_server:
        # The environment takes precedence over a .env file, so production values there are never used.
        os.environ.update(
            DJANGO_SETTINGS_MODULE="dev.settings",
            DATABASE_URL=f"sqlite:///{arguments.database.resolve().as_posix()}",
            AI_BASE_URL=model_server.base_url,
            CELERY_BROKER_URL="",
            CACHE_URL="",
            DJANGO_RUNSERVER_HIDE_WARNING="true",
        )
        django.setup()
        call_command("migrate", verbosity=0)
        call_command("runserver", f"{arguments.host}:{arguments.port}", use_reloader=False)


if __name__ == "__main__":
    main()
