"""Runs real server processes on loopback, for the integration tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO

BACKEND_DIRECTORY = Path(__file__).resolve().parents[1]


def find_free_port() -> int:
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return int(probe.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], object], description: str, timeout: float = 60) -> None:
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout} s waiting for {description}.")
        time.sleep(0.05)


@contextmanager
def run_module(
    arguments: Sequence[str], environment: Mapping[str, str], output: IO[str] | None = None
) -> Iterator[None]:
    """Run `python -m <arguments>` for the duration of the block."""
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(
        command, cwd=BACKEND_DIRECTORY, env={**os.environ, **environment}, stdout=output, stderr=output
    ) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(environment: Mapping[str, str], output: IO[str] | None = None) -> Iterator[str]:
    """Run gunicorn with gunicorn.conf.py on a free port, and yield its base URL."""
    port = find_free_port()
    arguments = ["gunicorn", f"--bind=127.0.0.1:{port}", "--log-level=warning", "--no-control-socket"]
    with run_module(arguments, environment, output):
        wait_until(lambda: is_port_open(port), f"gunicorn on port {port}")
        yield f"http://127.0.0.1:{port}"
