"""Seeded property tests. The app retries a 5xx forever, so no input may cause one."""

from datetime import UTC, datetime

from hypothesis import given
from hypothesis import strategies as st

from testing.records import FIELDS_BY_ENTITY, build_record
from tests.support import PASSWORD, post_json

# The default alphabet rarely produces the characters that break storage and encoding.
texts = st.text(st.characters(exclude_categories=()) | st.sampled_from('\0\ud800\udfff"\\'))
timestamps = st.datetimes(timezones=st.none() | st.just(UTC)).map(datetime.isoformat)
scalars = st.one_of(
    st.none(), st.booleans(), st.integers(), st.floats(), texts, timestamps, st.uuids().map(str)
)
json_values = scalars | st.lists(scalars, max_size=3) | st.dictionaries(texts, scalars, max_size=2)
storable_texts = st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=200)
finite_floats = st.floats(allow_nan=False, allow_infinity=False)


@st.composite
def mutated_records(draw):
    record = build_record(draw(st.sampled_from(list(FIELDS_BY_ENTITY))))
    field_names = st.sampled_from(list(record))
    record |= draw(st.dictionaries(field_names, json_values, min_size=1, max_size=2))
    for name in draw(st.sets(field_names, max_size=1)):
        del record[name]
    return record


@given(records=st.lists(mutated_records() | json_values, min_size=5, max_size=20))
def test_arbitrary_records_never_block_a_valid_one(account, records):
    results = account.push(*records, build_record("run"))

    assert len(results) == len(records) + 1
    assert results[-1]["status"] == "applied"


@given(name=storable_texts, temperatures=st.lists(finite_floats, max_size=20))
def test_valid_text_and_readings_round_trip_exactly(account, name, temperatures):
    times = list(range(len(temperatures)))
    run = build_record("run", technicianName=name, readingTimesMs=times, readingTempsC=temperatures)
    account.push(run)

    [result] = account.push(run)

    assert result["record"] == run


@given(
    path=st.sampled_from(["register", "login", "password-reset/request", "password-reset/confirm"]),
    fields=st.dictionaries(
        st.sampled_from(["email", "password", "code", "language"]), texts | json_values, max_size=2
    ),
)
def test_arbitrary_account_request_is_no_server_error(client, account, path, fields):
    body = {"email": account.email, "password": PASSWORD, "code": "12345678"} | fields

    assert post_json(client, f"/auth/{path}", body).status_code < 500
