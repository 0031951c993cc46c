"""Write openapi.yaml from the views and serializers: python -m dev.export_schema [--file PATH]."""

import argparse
import os
from pathlib import Path

import django
from django.core.management import call_command


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--file", default=str(Path(__file__).resolve().parents[1] / "openapi.yaml"))
    arguments = parser.parse_args()

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    call_command("spectacular", file=arguments.file, validate=True, fail_on_warn=True)


if __name__ == "__main__":
    main()
