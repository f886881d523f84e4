"""Runs the API and the job worker as child processes, for fault tests and benchmarks."""

import os
import re
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[1]
# `httpx.get` would load the certificate bundle for every poll, and slow the start that it awaits.
HTTP_CLIENT = httpx.Client()


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen[bytes]

    def get_peak_memory_mb(self) -> int:
        """Return the highest resident size so far. Linux only: psutil does not report it."""
        status = Path(f"/proc/{self.process.pid}/status").read_text()
        return int(re.findall(r"VmHWM:\s*(\d+)", status)[0]) // 1024


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], *, timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} seconds")
        time.sleep(0.05)


def is_api_ready(url: str) -> bool:
    try:
        return HTTP_CLIENT.get(f"{url}/ready").is_success
    except httpx.TransportError:
        return False


@contextmanager
def start_api_process(**environment: str) -> Iterator[ApiProcess]:
    """Yield a ready API on a free loopback port. `environment` overrides its settings."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with subprocess.Popen(
        [sys.executable, "-m", "dev", "serve", "--port", str(port)],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.DEVNULL,
    ) as process:
        try:
            wait_until(lambda: process.poll() is not None or is_api_ready(url))
            if process.returncode is not None:
                raise RuntimeError(f"the API exited at startup with status {process.returncode}")
            yield ApiProcess(url, process)
        finally:
            process.kill()


@contextmanager
def start_worker_process(**environment: str) -> Iterator[None]:
    """Run a job worker. Leaving the block kills it and its pool process with SIGKILL."""
    with subprocess.Popen(
        [sys.executable, "-m", "celery", "--app", "waxfolio.jobs", "worker", "--concurrency", "1"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.DEVNULL,
        start_new_session=True,
    ) as process:
        try:
            yield
        finally:
            os.killpg(process.pid, signal.SIGKILL)
