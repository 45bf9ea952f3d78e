"""Runs the production entry point in a child process on a free loopback port."""

import os
import secrets
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2
from tenacity import retry, stop_after_delay, wait_fixed

from testing.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60
SECRET_KEY = secrets.token_hex(32)


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def base_url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def kill(self) -> None:
        """Send SIGKILL to the server and its workers, which form their own process group."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


@contextmanager
def start_server(
    database_url: str, media_directory: Path, worker_count: int = 1
) -> Iterator[ServerProcess]:
    port = find_free_port()
    command = [
        *(sys.executable, "-m", "uvicorn", "--factory", "app.main:create_production_app"),
        *(f"--port={port}", f"--workers={worker_count}", "--log-level=warning"),
    ]
    environment = os.environ | {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "MEDIA_DIRECTORY": str(media_directory),
        "BCRYPT_ROUNDS": "4",
        "MAIL_FROM": "tap70@example.com",
        "SMTP_HOST": "smtp.invalid",  # Required at start-up; these servers send no mail.
    }
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, start_new_session=True
    )
    server = ServerProcess(process, port)
    try:
        wait_until_healthy(server.base_url)
        yield server
    finally:
        server.kill()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@retry(stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS), wait=wait_fixed(0.1), reraise=True)
def wait_until_healthy(base_url: str) -> None:
    httpx2.get(f"{base_url}/health", trust_env=False).raise_for_status()
