"""Stores pushed records. The later `updatedAt` wins."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from app.auth.dependencies import InvalidTokenError
from app.auth.users import lock_user
from app.limits import MAX_NAME_LENGTH
from app.live.listener import publish_change
from app.schemas import parse_timestamp
from app.sync.records import SyncRecord
from app.sync.schemas import PushResponse, PushResult
from app.sync.statements import SELECT_BY_IDS_BY_ENTITY, UPSERT_BY_ENTITY
from app.sync.validation import RECORD_ADAPTER, Rejection, validate_records

MILLISECOND = timedelta(milliseconds=1)

RecordKey = tuple[str, UUID]


def apply_push(engine: Engine, owner_id: UUID, raw_records: Sequence[object]) -> PushResponse:
    outcomes = validate_records(raw_records, owner_id, datetime.now(UTC))
    records = [outcome for outcome in outcomes if not isinstance(outcome, Rejection)]
    with Session(engine) as session, session.begin():
        stale_records = store_records(session, owner_id, records)
        if len(stale_records) < len(records):
            publish_change(session, owner_id)
    results = [
        create_result(get_printable_id(raw_record), outcome, stale_records)
        for raw_record, outcome in zip(raw_records, outcomes, strict=True)
    ]
    return PushResponse(server_time=datetime.now(UTC), results=results)


def store_records(
    session: Session, owner_id: UUID, records: Sequence[SyncRecord]
) -> dict[RecordKey, SyncRecord]:
    """Write `records`. Return the stored version of those that were not newer."""
    cursors = reserve_cursors(session, owner_id, len(records))
    rows_by_entity: defaultdict[str, list[dict[str, Any]]] = defaultdict(list)
    for record, synced_at in zip(records, cursors, strict=True):
        rows_by_entity[record.entity].append(create_row(record, owner_id, synced_at))

    connection = session.connection()
    stale_records: dict[RecordKey, SyncRecord] = {}
    for entity, rows in rows_by_entity.items():
        parameters = {"rows_json": to_json(rows).decode()}
        written_ids = set(connection.scalars(UPSERT_BY_ENTITY[entity], parameters))
        stale_ids = [row["id"] for row in rows if row["id"] not in written_ids]
        for stored_record in load_records(session, owner_id, entity, stale_ids):
            stale_records[entity, stored_record.id] = stored_record
    return stale_records


def reserve_cursors(session: Session, owner_id: UUID, cursor_count: int) -> list[datetime]:
    """Reserve distinct `synced_at` values after both the owner's last one and the current time.

    The owner's row stays locked until the commit, so pushes become visible in cursor order and a
    pull can never advance past a row that has yet to commit.
    """
    owner = lock_user(session, owner_id)
    if owner is None:
        raise InvalidTokenError
    now = parse_timestamp(datetime.now(UTC))
    start = max(now, owner.last_synced_at or now).astimezone(UTC)
    owner.last_synced_at = start + cursor_count * MILLISECOND
    return [start + (index + 1) * MILLISECOND for index in range(cursor_count)]


def create_row(record: SyncRecord, owner_id: UUID, synced_at: datetime) -> dict[str, Any]:
    fields = vars(record)
    return fields | {
        "owner_id": owner_id,
        "synced_at": synced_at,
        "json_bytes": len(to_json(fields)),
    }


def load_records(
    session: Session, owner_id: UUID, entity: str, record_ids: list[UUID]
) -> list[SyncRecord]:
    if not record_ids:
        return []
    parameters = {"owner_id": owner_id, "ids": record_ids}
    json_texts = session.connection().scalars(SELECT_BY_IDS_BY_ENTITY[entity], parameters)
    return [RECORD_ADAPTER.validate_json(json_text) for json_text in json_texts]


def create_result(
    record_id: str | None,
    outcome: SyncRecord | Rejection,
    stale_records: dict[RecordKey, SyncRecord],
) -> PushResult:
    if isinstance(outcome, Rejection):
        return PushResult(
            id=record_id, status="rejected", error_code=outcome.error_code, message=outcome.message
        )
    stored_record = stale_records.get((outcome.entity, outcome.id))
    if stored_record is not None:
        return PushResult(id=record_id, status="stale", record=stored_record)
    return PushResult(id=record_id, status="applied")


def get_printable_id(raw_record: object) -> str | None:
    record_id = raw_record.get("id") if isinstance(raw_record, dict) else None
    if isinstance(record_id, str) and len(record_id) <= MAX_NAME_LENGTH and record_id.isprintable():
        return record_id
    return None
