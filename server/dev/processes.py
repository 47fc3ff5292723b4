"""Runs the development server as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2

from dev.databases import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

TEST_SETTINGS = {
    "LOG_LEVEL": "warning",
    # Suites sign up many accounts from one address.
    "BCRYPT_ROUNDS": "4",
    "RATE_LIMIT_PER_EMAIL": "1000000",
    "RATE_LIMIT_PER_IP": "1000000",
}


@dataclass(frozen=True)
class ServerProcess:
    base_url: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {WAIT_TIMEOUT_SECONDS} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_healthy(base_url: str) -> bool:
    try:
        return httpx2.get(f"{base_url}/health", trust_env=False).status_code == 200
    except httpx2.TransportError:
        return False


@contextmanager
def run_server(database_url: str) -> Iterator[ServerProcess]:
    """Yield a healthy server on a free loopback port, and stop it on exit."""
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    environment = {"DATABASE_URL": database_url, "HOST": "127.0.0.1", "PORT": str(port)}
    with subprocess.Popen(
        [sys.executable, "-m", "dev.server"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | TEST_SETTINGS | environment,
        stdin=subprocess.DEVNULL,
        stdout=subprocess.DEVNULL,
    ) as process:
        try:
            wait_until(lambda: process.poll() is not None or is_healthy(base_url), "start-up")
            if process.returncode is not None:
                raise RuntimeError(f"dev.server exited with code {process.returncode}")
            yield ServerProcess(base_url, process)
        finally:
            process.terminate()
