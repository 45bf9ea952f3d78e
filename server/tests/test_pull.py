import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from app.limits import KILOBYTE
from testing.records import build_record


def build_taps(tap_count, **fields):
    return [build_record("tap", **fields) for _ in range(tap_count)]


def test_new_account_has_an_empty_page_with_a_usable_cursor(account):
    page = account.pull_page()
    tap = build_record("tap")
    account.push(tap)

    assert (page["records"], page["hasMore"]) == ([], False)
    assert account.pull_all(since=page["nextCursor"]) == [tap]


def test_cursor_stays_when_nothing_changed(account):
    account.push(build_record("tap"))
    cursor = account.pull_page()["nextCursor"]

    page = account.pull_page(since=cursor)

    assert (page["records"], page["nextCursor"]) == ([], cursor)


def test_record_written_offline_long_ago_arrives_after_the_cursor(account):
    account.push(build_record("tap"))
    cursor = account.pull_page()["nextCursor"]
    old_run = build_record("run", updatedAt="2020-01-01T00:00:00.000Z")
    account.push(old_run)

    assert account.pull_all(since=cursor) == [old_run]


def test_push_after_a_large_batch_arrives_after_the_cursor(account):
    account.push(*build_taps(2000))  # Moves the cursor two seconds past the clock.
    page = account.pull_page()
    while page["hasMore"]:
        page = account.pull_page(since=page["nextCursor"])
    run = build_record("run")
    account.push(run)

    assert account.pull_all(since=page["nextCursor"]) == [run]


def test_stale_push_is_not_delivered_again(account):
    tap = build_record("tap")
    account.push(tap)
    cursor = account.pull_page()["nextCursor"]
    account.push(tap)

    assert account.pull_all(since=cursor) == []


@pytest.mark.parametrize("limit", [1, 2, 5])
def test_pages_deliver_all_entities_once_in_push_order(account, limit):
    records = [build_record(entity) for entity in ["run", "tap", "project", "run", "skip"]]
    account.push(*records)

    assert account.pull_all(limit=limit) == records


@pytest.mark.parametrize(("limit", "expected_has_more"), [(2, True), (3, False)])
def test_has_more_tells_whether_records_remain(account, limit, expected_has_more):
    account.push(*build_taps(3))

    page = account.pull_page(limit=limit)

    assert (len(page["records"]), page["hasMore"]) == (limit, expected_has_more)


def test_record_changed_between_pages_is_delivered_again(account):
    first, second = build_taps(2)
    account.push(first, second)
    cursor = account.pull_page(limit=1)["nextCursor"]
    renamed_first = first | {"label": "Shower", "updatedAt": "2025-03-05T00:00:00.000Z"}
    account.push(renamed_first)

    assert account.pull_all(since=cursor) == [second, renamed_first]


def test_page_ends_near_256_kilobytes(account):
    account.push(*build_taps(100, notes="x" * 5000))

    response = account.get("/sync/pull")

    assert 240 * KILOBYTE < len(response.content) < 260 * KILOBYTE
    assert response.json()["hasMore"]


def test_record_larger_than_a_page_is_delivered_alone(account):
    run = build_record(
        "run", readingTimesMs=[2_000_000_000] * 10_000, readingTempsC=[70.12345678901234] * 10_000
    )
    assert len(json.dumps(run, separators=(",", ":"))) > 256 * KILOBYTE
    account.push(run, build_record("tap"))

    page = account.pull_page()

    assert (page["records"], page["hasMore"]) == ([run], True)


def test_page_is_compressed(account):
    account.push(*build_taps(10))

    assert account.get("/sync/pull").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    "parameters",
    [{"limit": 0}, {"limit": 1001}, {"since": "yesterday"}, {"since": "0001-01-01T00:00:00Z"}],
)
def test_bad_parameter_is_named(account, parameters):
    response = account.get("/sync/pull", params=parameters)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", *parameters]


def test_paging_reader_loses_no_row_to_concurrent_writers(server_account):
    batches = [[build_record(entity) for entity in ["tap", "run"] * 5] for _ in range(200)]
    pulled_ids = []
    parameters = {"limit": 37}

    with ThreadPoolExecutor(8) as executor:
        pushes = [executor.submit(server_account.push, *batch) for batch in batches]
        while not all(push.done() for push in pushes):
            page = server_account.pull_page(**parameters)
            pulled_ids += [record["id"] for record in page["records"]]
            parameters["since"] = page["nextCursor"]
    pulled_ids += [record["id"] for record in server_account.pull_all(**parameters)]

    assert sorted(pulled_ids) == sorted(record["id"] for batch in batches for record in batch)
