"""Kills a server process in the middle of a request, then checks the data through another one."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from http.client import HTTPConnection

import httpx2
import psycopg
import pytest

from app.limits import MEGABYTE
from testing.records import build_record
from testing.server_process import start_server
from tests.support import (
    JPEG,
    MULTIPART_END,
    MULTIPART_HEADERS,
    MULTIPART_START,
    PDF,
    TIMEOUT_SECONDS,
    Account,
    connect_to,
    get_statuses,
    list_files,
    wait_until,
)


@pytest.fixture
def killable_server(settings):
    with start_server(settings.database_url, settings.media_directory) as process:
        yield process


@pytest.fixture
def killable_account(killable_server, account):
    """The user of `account`, connected to `killable_server`."""
    with connect_to(killable_server) as client:
        yield Account(client, account.email, account.user_id, account.token)


def is_waiting_for_runs_table(database):
    query = "SELECT 1 FROM pg_locks WHERE relation = 'runs'::regclass AND NOT granted"
    return database.execute(query).rowcount > 0


def test_kill_during_a_push_loses_nothing(
    killable_server, killable_account, account, database, database_url
):
    acknowledged_run = build_record("run")
    killable_account.push(acknowledged_run)
    batch = [build_record("tap"), build_record("run")]

    # The table lock stops the push after it has written the tap and before it writes the run.
    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as blocker:
        blocker.execute("LOCK TABLE runs IN SHARE MODE")
        push = executor.submit(killable_account.push, *batch)
        wait_until(lambda: is_waiting_for_runs_table(database))
        killable_server.kill()

    assert isinstance(push.exception(), httpx2.TransportError)
    assert account.pull_all() == [acknowledged_run]
    assert get_statuses(account.push(*batch)) == ["applied", "applied"]
    assert account.pull_all() == [acknowledged_run, *batch]


def test_kill_during_an_upload_leaves_no_partial_file(
    killable_server, killable_account, account, settings
):
    acknowledged_key = killable_account.upload_and_get_key(JPEG)
    files_before = set(list_files(settings.media_directory))
    content = PDF.ljust(50 * MEGABYTE)
    body = MULTIPART_START + content + MULTIPART_END
    headers = account.headers | MULTIPART_HEADERS | {"Content-Length": len(body)}

    # 40 MB exceed the socket buffers, so the server is writing the file when `request` returns.
    connection = HTTPConnection("127.0.0.1", killable_server.port, timeout=TIMEOUT_SECONDS)
    with closing(connection):
        connection.request("POST", "/media", body[: 40 * MEGABYTE], headers)
        killable_server.kill()

    assert set(list_files(settings.media_directory)) == files_before
    assert account.get(f"/media/{acknowledged_key}").content == JPEG
    assert account.get(f"/media/{account.upload_and_get_key(content)}").content == content
