from datetime import UTC, datetime, timedelta

import pytest

from app.schemas import format_timestamp
from testing.records import FIELDS_BY_ENTITY, TIMESTAMP, build_record
from tests.support import get_statuses

EARLIER = "2025-03-04T08:15:30.119Z"
LATER = "2025-03-04T08:15:30.121Z"


def omit_fields(record, names):
    return {name: value for name, value in record.items() if name not in names}


def get_future_timestamp(minutes):
    return format_timestamp(datetime.now(UTC) + timedelta(minutes=minutes))


@pytest.mark.parametrize("entity", FIELDS_BY_ENTITY)
def test_record_is_pulled_exactly_as_pushed(account, entity):
    record = build_record(entity, id=account.user_id)

    assert account.push(record) == [{"id": record["id"], "status": "applied"}]
    assert account.pull_all() == [record]


@pytest.mark.parametrize("entity", FIELDS_BY_ENTITY)
def test_repeated_push_is_stale_and_returns_the_stored_record(account, entity):
    record = build_record(entity, id=account.user_id)
    account.push(record)

    assert account.push(record) == [{"id": record["id"], "status": "stale", "record": record}]


def test_later_update_wins(account):
    tap = build_record("tap")
    renamed_tap = tap | {"label": "Basin right", "updatedAt": LATER}
    account.push(tap)

    assert get_statuses(account.push(renamed_tap)) == ["applied"]
    assert account.pull_all() == [renamed_tap]


@pytest.mark.parametrize("updated_at", [EARLIER, TIMESTAMP])
def test_update_that_is_not_later_changes_nothing(account, updated_at):
    tap = build_record("tap")
    account.push(tap)

    [result] = account.push(tap | {"label": "Basin right", "updatedAt": updated_at})

    assert result["record"] == tap
    assert account.pull_all() == [tap]


def test_results_are_in_request_order(account):
    stored_tap = build_record("tap")
    account.push(stored_tap)
    records = [build_record("run"), build_record("tap", type="?"), stored_tap, build_record("run")]

    results = account.push(*records)

    assert [result["id"] for result in results] == [record["id"] for record in records]
    assert get_statuses(results) == ["applied", "rejected", "stale", "applied"]


def test_empty_push_returns_the_server_time(account):
    before = format_timestamp(datetime.now(UTC))

    body = account.post("/sync/push", json={"records": []}).json()

    assert body["results"] == []
    assert before <= body["serverTime"] <= format_timestamp(datetime.now(UTC))


def test_update_four_minutes_ahead_is_applied(account):
    results = account.push(build_record("tap", updatedAt=get_future_timestamp(minutes=4)))

    assert get_statuses(results) == ["applied"]


def test_update_six_minutes_ahead_is_rejected_as_clock_skew(account):
    [result] = account.push(build_record("tap", updatedAt=get_future_timestamp(minutes=6)))

    assert (result["status"], result["errorCode"]) == ("rejected", "clockSkew")
    assert account.pull_all() == []


@pytest.mark.parametrize(
    ("entity", "changes"),
    [("run", {"result": "failed", "readingTempsC": [1, 2, 3]}), ("skip", {"note": "Defective"})],
)
def test_stored_evidence_accepts_only_a_change_of_deleted(account, entity, changes):
    record = build_record(entity)
    deletion = {"deleted": True, "updatedAt": LATER}
    account.push(record)

    account.push(record | changes | deletion)

    assert account.pull_all() == [record | deletion]


def test_deleted_run_can_be_restored(account):
    run = build_record("run", deleted=True)
    restored_run = run | {"deleted": False, "updatedAt": LATER}
    account.push(run)

    account.push(restored_run)

    assert account.pull_all() == [restored_run]


@pytest.mark.parametrize(
    ("entity", "expected_defaults"),
    [
        ("project", {"deleted": False, "completedAt": None, "heaterReset": None}),
        ("contact", {"sortIndex": 0, "role": None}),
        ("run", {"readingTimesMs": [], "readingTempsC": [], "sortTimestamp": TIMESTAMP}),
        ("run", {"probeName": "", "isSimulated": False, "utcOffsetMinutes": 0}),
        ("skip", {"sortTimestamp": TIMESTAMP}),
        ("report", {"resultsHash": "", "language": "en"}),
    ],
)
def test_omitted_fields_get_defaults(account, entity, expected_defaults):
    record = build_record(entity)

    account.push(omit_fields(record, expected_defaults))

    assert account.pull_all() == [record | expected_defaults]


def test_timestamp_is_stored_in_utc_with_milliseconds(account):
    account.push(build_record("photo", takenAt="2025-07-01T20:00:00.123999+02:00"))

    assert account.pull_all()[0]["takenAt"] == "2025-07-01T18:00:00.123Z"


@pytest.mark.parametrize(
    ("entity", "fields"),
    [
        ("tap", {"label": "🚿" * 200, "notes": "🚿" * 5000}),
        ("run", {"readingTimesMs": list(range(10_000)), "readingTempsC": [70.1] * 10_000}),
    ],
)
def test_record_at_the_limits_is_stored(account, entity, fields):
    record = build_record(entity, **fields)

    account.push(record)

    assert account.pull_all() == [record]
