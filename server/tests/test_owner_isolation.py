import pytest

from testing.records import build_record
from tests.support import JPEG, get_statuses


def test_pull_omits_the_records_of_another_owner(account, other_account):
    own_tap = build_record("tap")
    other_account.push(build_record("tap"))
    account.push(own_tap)

    assert account.pull_all() == [own_tap]


@pytest.mark.parametrize("updated_at", ["2020-01-01T00:00:00.000Z", "2025-06-01T00:00:00.000Z"])
def test_same_id_is_a_separate_record_for_each_owner(account, other_account, updated_at):
    tap = build_record("tap")
    other_tap = tap | {"label": "Shower", "updatedAt": updated_at}
    account.push(tap)

    assert get_statuses(other_account.push(other_tap)) == ["applied"]
    assert (account.pull_all(), other_account.pull_all()) == ([tap], [other_tap])


def test_stale_result_returns_the_own_record(account, other_account):
    tap = build_record("tap")
    account.push(tap)
    other_account.push(tap | {"label": "Shower"})

    assert account.push(tap)[0]["record"] == tap
    assert other_account.push(tap)[0]["record"]["label"] == "Shower"


@pytest.mark.parametrize("field", ["ownerId", "owner_id"])
def test_owner_in_a_record_is_ignored(account, other_account, field):
    account.push(build_record("project", **{field: other_account.user_id}))

    assert other_account.pull_all() == []


def test_file_of_another_owner_is_not_found(account, other_account):
    key = other_account.upload_and_get_key(JPEG)

    assert account.get(f"/media/{key}").status_code == 404


def test_key_cannot_name_the_directory_of_another_owner(account, other_account):
    account.upload_and_get_key(JPEG)
    key = other_account.upload_and_get_key(JPEG)

    assert account.get(f"/media/..%2F{other_account.user_id}%2F{key}").status_code == 404


def test_account_deletion_keeps_the_data_of_another_owner(account, other_account):
    tap = build_record("tap")
    account.push(tap)
    other_account.push(tap)
    account.upload_and_get_key(JPEG)
    key = other_account.upload_and_get_key(JPEG)

    account.delete().raise_for_status()

    assert other_account.pull_all() == [tap]
    assert other_account.get(f"/media/{key}").content == JPEG
