import json
from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from testing.records import build_record
from tests.support import TIMEOUT_SECONDS

CHANGED = {"type": "changed"}


def open_socket(server):
    return connect(f"ws://127.0.0.1:{server.port}/sync/live", proxy=None)


@contextmanager
def subscribe_to_signals(server, account):
    with open_socket(server) as socket:
        socket.send(json.dumps({"token": account.token}))
        assert receive_message(socket) == {"type": "ready"}
        yield socket


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    """Fail if a message arrives first."""
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(socket)
    return closure.value.rcvd.code


def assert_no_signal_was_sent(server, socket, account, other_account):
    # Notifications are ordered, so once a later one has arrived, an earlier one has too.
    with subscribe_to_signals(server, other_account) as other_socket:
        other_account.push(build_record("tap"))
        assert receive_message(other_socket) == CHANGED
    account.delete()
    assert receive_close_code(socket) == 4401


# `account` pushes through the in-process app, so each signal has to cross processes.
def test_each_push_signals_every_device_of_the_owner(server, account):
    with (
        subscribe_to_signals(server, account) as phone,
        subscribe_to_signals(server, account) as tablet,
    ):
        for _ in range(2):
            account.push(build_record("tap"))

            assert receive_message(phone) == receive_message(tablet) == CHANGED


def test_push_of_another_owner_sends_no_signal(server, account, other_account):
    with subscribe_to_signals(server, account) as socket:
        other_account.push(build_record("tap"))

        assert_no_signal_was_sent(server, socket, account, other_account)


def test_push_that_applies_nothing_sends_no_signal(server, account, other_account):
    tap = build_record("tap")
    with subscribe_to_signals(server, account) as socket:
        account.push(tap)
        assert receive_message(socket) == CHANGED

        account.push(tap, build_record("tap", type="?"))

        assert_no_signal_was_sent(server, socket, account, other_account)


@pytest.mark.parametrize(
    "message", ['{"token": "nonsense"}', '{"token": "\\ud83d"}', "{}", "not JSON", b"\xff"]
)
def test_bad_first_message_closes_with_4401(server, message):
    with open_socket(server) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_password_reset_closes_the_sockets_of_earlier_tokens(server, client, account, mailer):
    client.post("/auth/password-reset/request", json={"email": account.email})
    code = mailer.get_last_code(account.email)
    with subscribe_to_signals(server, account) as socket:
        client.post(
            "/auth/password-reset/confirm",
            json={"email": account.email, "code": code, "password": "a new password"},
        )

        assert receive_close_code(socket) == 4401


def test_missing_token_closes_with_4408(client, monkeypatch):
    monkeypatch.setattr("app.live.routes.TOKEN_TIMEOUT_SECONDS", 0)

    with (
        client.websocket_connect("/sync/live") as socket,
        pytest.raises(WebSocketDisconnect) as closure,
    ):
        socket.receive_json()

    assert closure.value.code == 4408


def test_lost_listen_connection_is_followed_by_a_signal(server, account, database):
    with subscribe_to_signals(server, account) as socket:
        database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )

        assert receive_message(socket) == CHANGED
