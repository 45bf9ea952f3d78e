"""Serves the API for development, with a test login and mail printed to the console."""

import argparse
import json
import os
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy.exc import ArgumentError
from sqlalchemy.orm import Session

sys.path.insert(0, str(Path(__file__).resolve().parents[2] / "server"))

from app.auth.passwords import hash_password
from app.auth.users import create_user
from app.config import Settings
from app.database import create_database_engine
from app.mail import Mail
from app.main import create_app
from testing.databases import (
    create_database_if_absent,
    create_temporary_database,
    get_database_url,
    migrate_database,
)

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
TEST_LOGIN_PATH = REPOSITORY_DIRECTORY / "dev" / "testLogin.json"
DEFAULT_MEDIA_DIRECTORY = REPOSITORY_DIRECTORY / ".dev-data" / "media"
SECRET_KEY = SecretStr("tap70-development-key-never-use-in-production")
BCRYPT_ROUNDS = 4
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
SHUTDOWN_TIMEOUT_SECONDS = 2
EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)


class ConsoleMailer:
    def send_mail(self, mail: Mail) -> None:
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)


class DevelopmentServer(uvicorn.Server):
    def handle_exit(self, _signal_number: int, _frame: FrameType | None) -> None:
        # Under `npm run dev`, Ctrl-C arrives twice, and uvicorn would abort on the second signal.
        self.should_exit = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database and media directory, and delete both on exit",
    )
    parser.add_argument(
        "--prepare-only",
        action="store_true",
        help="create and migrate the database, add the test login and exit",
    )
    return parser.parse_args()


def exit_on_signal(_signal_number: int, _frame: FrameType | None) -> None:
    # A second signal must not interrupt the deletion of the temporary database.
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def prepare_storage(cleanup: ExitStack, is_temporary: bool) -> Settings:
    if is_temporary:
        database_url = cleanup.enter_context(create_temporary_database())
        media_directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="tap70-media-")))
    else:
        database_url = get_database_url()
        media_directory = Path(os.environ.get("MEDIA_DIRECTORY") or DEFAULT_MEDIA_DIRECTORY)
        create_database_if_absent(database_url)
    migrate_database(database_url)
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        media_directory=media_directory,
        bcrypt_rounds=BCRYPT_ROUNDS,
    )


def add_test_login(database_url: str) -> None:
    login = json.loads(TEST_LOGIN_PATH.read_text(encoding="utf-8"))
    engine = create_database_engine(database_url)
    with Session(engine) as session, session.begin():
        create_user(session, login["email"], hash_password(login["password"], BCRYPT_ROUNDS))
    engine.dispose()


def serve_api(settings: Settings, host: str, port: int) -> None:
    api = create_app(settings, ConsoleMailer())
    api.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    config = uvicorn.Config(
        api, host=host, port=port, timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS
    )
    DevelopmentServer(config).run()


def main() -> None:
    arguments = parse_arguments()
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, exit_on_signal)
    with ExitStack() as cleanup:
        try:
            settings = prepare_storage(cleanup, arguments.temporary_database)
        except (psycopg.Error, ArgumentError, ValueError) as error:
            sys.exit(
                "Cannot use the database: start PostgreSQL, or set DATABASE_URL to "
                "postgresql://USER:PASSWORD@HOST/tap70 with a user that may create databases "
                f"({str(error).splitlines()[0]})"
            )
        add_test_login(settings.database_url)
        if not arguments.prepare_only:
            serve_api(settings, arguments.host, arguments.port)


if __name__ == "__main__":
    main()
