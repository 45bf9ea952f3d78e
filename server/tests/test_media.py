import os
import random
import re

import pytest

from app.limits import MEGABYTE
from app.media.multipart import FieldExtractor
from app.media.storage import MediaStorage
from tests.support import (
    JPEG,
    MULTIPART_END,
    MULTIPART_HEADERS,
    MULTIPART_START,
    PDF,
    PNG,
    list_files,
)


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(JPEG, "image/jpeg"), (PNG, "image/png"), (PDF, "application/pdf")],
)
def test_file_is_downloaded_as_uploaded(account, content, expected_type):
    response = account.get(f"/media/{account.upload_and_get_key(content)}")

    assert (response.content, response.headers["Content-Type"]) == (content, expected_type)


def test_file_that_arrives_in_many_chunks_is_intact(server_account):
    content = PDF + random.Random(1).randbytes(3 * MEGABYTE)

    key = server_account.upload_and_get_key(content)

    assert server_account.get(f"/media/{key}").content == content


def test_key_is_safe_as_a_file_name(account):
    assert re.fullmatch("[0-9a-f]{64}", account.upload_and_get_key(JPEG))


def test_upload_repeated_eight_times_stores_one_file(account, settings):
    keys = {account.upload_and_get_key(JPEG) for _ in range(8)}

    assert len(keys) == 1
    assert {path.name for path in list_files(settings.media_directory / account.user_id)} == keys


def test_other_form_fields_are_ignored(account):
    response = account.post("/media", data={"kind": "photo"}, files={"file": ("a.heic", JPEG)})

    assert account.get(f"/media/{response.json()['remoteKey']}").content == JPEG


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"GIF89a" + b"\0" * 32])
def test_type_is_judged_by_content(account, content):
    response = account.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})

    assert response.status_code == 415


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": {}},
        {"files": {"photo": ("photo.jpg", JPEG)}},
        {"files": [("file", ("a.jpg", JPEG)), ("file", ("b.png", PNG))]},
        {"headers": MULTIPART_HEADERS, "content": b"nonsense"},
        {"headers": MULTIPART_HEADERS, "content": MULTIPART_START + JPEG + b"\0" * 20_000},
    ],
    ids=["not multipart", "wrong field", "two files", "malformed", "truncated"],
)
def test_bad_multipart_body_stores_nothing(account, settings, request_options):
    assert account.post("/media", **request_options).status_code == 400
    assert list_files(settings.media_directory / account.user_id) == []


@pytest.mark.parametrize("key", ["a" * 64, "photo.jpg", "%00", "a" * 5000], ids=len)
def test_unknown_key_is_not_found(account, key):
    assert account.get(f"/media/{key}").status_code == 404


def test_field_is_extracted_from_single_byte_chunks():
    content = JPEG + b"\r\n--bound\r\n"
    extractor = FieldExtractor(b"boundary", "file")

    body = MULTIPART_START + content + MULTIPART_END
    chunks = [extractor.extract_content(bytes([byte])) for byte in body]

    assert b"".join(chunks) == content
    assert extractor.is_complete


def test_start_up_deletes_only_abandoned_staging_files(tmp_path):
    storage = MediaStorage(tmp_path)
    storage.prepare_directories()
    abandoned_path, active_path = tmp_path / "staging" / "a", tmp_path / "staging" / "b"
    abandoned_path.touch()
    active_path.touch()
    os.utime(abandoned_path, (0, 0))

    storage.prepare_directories()

    assert list_files(tmp_path) == [active_path]
