"""Decides, record by record, which records of a push are acceptable."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from app.schemas import format_timestamp
from app.sync.records import SyncRecord
from app.sync.schemas import ErrorCode

MAX_CLOCK_SKEW_MINUTES = 5
MAX_MESSAGE_LENGTH = 300

RECORD_ADAPTER: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


@dataclass(frozen=True)
class Rejection:
    error_code: ErrorCode
    message: str


def validate_records(
    raw_records: Sequence[object], owner_id: UUID, now: datetime
) -> list[SyncRecord | Rejection]:
    """Return the parsed record or its rejection for each of `raw_records`, in order."""
    outcomes: list[SyncRecord | Rejection] = []
    accepted_keys: set[tuple[str, UUID]] = set()
    for raw_record in raw_records:
        outcome = validate_record(raw_record, owner_id, now)
        if isinstance(outcome, Rejection):
            outcomes.append(outcome)
        elif (outcome.entity, outcome.id) in accepted_keys:
            outcomes.append(Rejection("duplicateId", f"id: {outcome.id} occurs twice in the push"))
        else:
            accepted_keys.add((outcome.entity, outcome.id))
            outcomes.append(outcome)
    return outcomes


def validate_record(raw_record: object, owner_id: UUID, now: datetime) -> SyncRecord | Rejection:
    try:
        record = RECORD_ADAPTER.validate_python(raw_record)
    except ValidationError as error:
        return Rejection("invalidRecord", describe_first_error(error))
    if record.entity == "profile" and record.id != owner_id:
        return Rejection("invalidRecord", f"id: must be the user id {owner_id}, got {record.id}")
    if record.updated_at - now > timedelta(minutes=MAX_CLOCK_SKEW_MINUTES):
        return Rejection(
            "clockSkew",
            f"updatedAt: {format_timestamp(record.updated_at)} is more than "
            f"{MAX_CLOCK_SKEW_MINUTES} minutes after the server time {format_timestamp(now)}",
        )
    return record


def describe_first_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    # The location starts with the entity, and is empty if the entity itself is wrong.
    location = first_error["loc"]
    field_path = ".".join(map(str, location[1:] or location)) or "entity"
    return f"{field_path}: {first_error['msg']}"[:MAX_MESSAGE_LENGTH]
