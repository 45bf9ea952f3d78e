"""A refusal is quick if it arrives while the request body is still unfinished."""

import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from app.limits import KILOBYTE, MEGABYTE
from testing.records import build_record
from tests.support import (
    JPEG,
    MULTIPART_HEADERS,
    MULTIPART_START,
    PDF,
    PNG,
    TIMEOUT_SECONDS,
    get_statuses,
)

CHUNKED = {"Transfer-Encoding": "chunked"}


def send_unfinished_request(server, path, headers, body=b""):
    with closing(HTTPConnection("127.0.0.1", server.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, body, headers)
        response = connection.getresponse()
        return response.status, json.load(response)["detail"]


def encode_chunk(content):
    return b"%x\r\n%b\r\n" % (len(content), content)


@pytest.mark.parametrize(
    ("path", "byte_count", "expected_limit"),
    [
        ("/auth/login", 16 * KILOBYTE + 1, "16 KB"),
        ("/sync/push", 10 * MEGABYTE + 1, "10 MB"),
        ("/media", 101 * MEGABYTE, "100 MB"),
    ],
)
def test_declared_size_is_refused_before_the_body(
    server, server_account, path, byte_count, expected_limit
):
    headers = server_account.headers | MULTIPART_HEADERS | {"Content-Length": byte_count}

    response = send_unfinished_request(server, path, headers)

    assert response == (413, f"request body must be at most {expected_limit}")


@pytest.mark.parametrize(
    ("path", "max_bytes", "expected_limit"),
    [("/auth/login", 16 * KILOBYTE, "16 KB"), ("/sync/push", 10 * MEGABYTE, "10 MB")],
)
def test_chunked_body_is_refused_at_the_limit(
    server, server_account, path, max_bytes, expected_limit
):
    body = encode_chunk(b" " * (max_bytes + 1))

    response = send_unfinished_request(server, path, server_account.headers | CHUNKED, body)

    assert response == (413, f"request body must be at most {expected_limit}")


@pytest.mark.parametrize(
    ("signature", "max_megabytes"), [(JPEG, 15), (PNG, 15), (PDF, 100)], ids=["JPEG", "PNG", "PDF"]
)
def test_file_is_refused_at_its_limit(server, server_account, signature, max_megabytes):
    headers = server_account.headers | MULTIPART_HEADERS | CHUNKED
    content = signature.ljust(max_megabytes * MEGABYTE + KILOBYTE)

    status, detail = send_unfinished_request(
        server, "/media", headers, encode_chunk(MULTIPART_START + content)
    )

    assert status == 413
    assert detail.endswith(f"at most {max_megabytes} MB")


@pytest.mark.parametrize(
    ("signature", "byte_count", "expected_status"),
    [(JPEG, 15 * MEGABYTE, 200), (JPEG, 15 * MEGABYTE + 1, 413), (PDF, 100 * MEGABYTE, 200)],
    ids=["image at the limit", "image one byte larger", "PDF at the limit"],
)
def test_file_limit_is_exact(server_account, signature, byte_count, expected_status):
    assert server_account.upload(signature.ljust(byte_count)).status_code == expected_status


def test_wrong_file_type_is_refused_at_the_start(server, server_account):
    headers = server_account.headers | MULTIPART_HEADERS | CHUNKED
    body = encode_chunk(MULTIPART_START + b"x" * 16 * KILOBYTE)

    assert send_unfinished_request(server, "/media", headers, body)[0] == 415


def test_upload_without_a_token_is_refused_before_the_body(server):
    assert send_unfinished_request(server, "/media", MULTIPART_HEADERS | CHUNKED)[0] == 401


def test_push_of_2000_records_is_applied(account):
    results = account.push(*(build_record("tap") for _ in range(2000)))

    assert get_statuses(results) == ["applied"] * 2000


def test_push_of_2001_records_is_refused_with_the_limit(account):
    response = account.post("/sync/push", json={"records": [build_record("tap")] * 2001})

    assert response.status_code == 422
    assert "at most 2000 " in response.json()["detail"][0]["msg"]
