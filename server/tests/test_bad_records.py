import pytest

from testing.records import build_record
from tests.support import get_statuses

BAD_FIELDS = {
    "NUL": ("tap", "label", "Basin\0"),
    "lone surrogate": ("tap", "notes", "\ud83d"),
    "lone surrogate in an enum": ("tap", "type", "\ud83d"),
    "lone surrogate in the entity": ("tap", "entity", "\ud83d"),
    "lone surrogate in the id": ("tap", "id", "\ud83d"),
    "lone surrogate in a timestamp": ("tap", "updatedAt", "\ud83d"),
    "NaN": ("run", "meanC", float("nan")),
    "infinite reading": ("run", "readingTempsC", [70.1, float("inf"), 72]),
    "float overflow": ("run", "maxC", 10**400),
    "integer overflow": ("tap", "sortIndex", 2**31),
    "integer overflow in a reading": ("run", "readingTimesMs", [0, 1, 2**63]),
    "year 1": ("project", "createdAt", "0001-01-01T00:00:00.000Z"),
    "year 1 with an offset": ("tap", "updatedAt", "0001-01-01T00:00:00.000+14:00"),
    "year 9999 with an offset": ("photo", "takenAt", "9999-12-31T23:59:59.999-14:00"),
    "timestamp without an offset": ("tap", "updatedAt", "2025-03-04T08:15:30"),
    "number as a timestamp": ("run", "startedWaitAt", 1741076130),
    "string as a number": ("run", "minC", "70.1"),
    "null in a required field": ("tap", "label", None),
    "malformed id": ("tap", "id", "42"),
    "unknown entity": ("tap", "entity", "device"),
    "unfinished run": ("run", "result", "running"),
    "reading lists of different lengths": ("run", "readingTempsC", [70.1]),
    "empty project name": ("project", "name", ""),
    "empty customer name": ("project", "customerName", ""),
    "empty skip note": ("skip", "note", ""),
    "profile of another user": ("profile", "id", "5d0c5b0e-7c53-4f0f-9d5e-0d6f1f6a3b21"),
}


@pytest.mark.parametrize(("entity", "field", "value"), BAD_FIELDS.values(), ids=BAD_FIELDS)
def test_bad_field_rejects_only_its_record_and_is_named(account, entity, field, value):
    before, after = build_record("tap"), build_record("run")

    results = account.push(before, build_record(entity, **{field: value}), after)

    assert get_statuses(results) == ["applied", "rejected", "applied"]
    assert results[1]["errorCode"] == "invalidRecord"
    assert field in results[1]["message"]
    assert account.pull_all() == [before, after]


@pytest.mark.parametrize(
    ("entity", "field", "value", "expected_limit"),
    [
        ("tap", "label", "x" * 201, 200),
        ("tap", "notes", "x" * 5001, 5000),
        ("run", "readingTimesMs", [0] * 10_001, 10_000),
        ("run", "readingTempsC", [70.1] * 10_001, 10_000),
    ],
    ids=["label", "notes", "reading times", "reading temperatures"],
)
def test_field_past_its_limit_is_rejected_with_the_limit(
    account, entity, field, value, expected_limit
):
    [result] = account.push(build_record(entity, **{field: value}))

    assert result["message"].startswith(field)
    assert f"at most {expected_limit} " in result["message"]


@pytest.mark.parametrize(("entity", "field"), [("tap", "entity"), ("run", "startedWaitAt")])
def test_missing_field_is_named(account, entity, field):
    record = build_record(entity)
    del record[field]

    [result] = account.push(record)

    assert result["message"].startswith(f"{field}: ")


@pytest.mark.parametrize("value", [None, 42, "tap", []])
def test_value_that_is_no_object_is_rejected_without_an_id(account, value):
    results = account.push(value, build_record("tap"))

    assert get_statuses(results) == ["rejected", "applied"]
    assert results[0]["id"] is None


def test_second_record_with_the_same_id_is_rejected(account):
    tap = build_record("tap")

    results = account.push(tap, tap | {"label": "Basin right"})

    assert get_statuses(results) == ["applied", "rejected"]
    assert results[1]["errorCode"] == "duplicateId"
    assert account.pull_all() == [tap]


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"{}",
        b'{"records": NaN}',
        b'{"records": "\\ud83d"}',
        b"\xff",
        b"[" * 10**5,
    ],
    ids=lambda body: repr(body[:24]),
)
def test_malformed_body_is_a_client_error(account, body):
    response = account.post("/sync/push", {"Content-Type": "application/json"}, content=body)

    assert response.status_code in (400, 422)
