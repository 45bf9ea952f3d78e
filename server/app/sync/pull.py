"""Reads an owner's records in pages, ordered by the server's cursor."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import accumulate
from uuid import UUID

from sqlalchemy import Engine

from app.limits import MAX_PULL_PAGE_BYTES
from app.sync.schemas import PullResponse
from app.sync.statements import SELECT_RECORDS_BETWEEN, SELECT_SIZES_SINCE

INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Page:
    record_json_texts: Sequence[str]
    next_cursor: datetime
    has_more: bool


def read_page(engine: Engine, owner_id: UUID, since: datetime, limit: int) -> Page:
    parameters = {"owner_id": owner_id, "since": since}
    # REPEATABLE READ gives both statements the same snapshot.
    with engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        sizes = connection.execute(SELECT_SIZES_SINCE, parameters | {"row_limit": limit + 1}).all()
        if not sizes:
            return Page([], since, has_more=False)
        record_count = count_fitting_records([row.json_bytes for row in sizes[:limit]])
        until = sizes[record_count - 1].synced_at
        json_texts = connection.scalars(SELECT_RECORDS_BETWEEN, parameters | {"until": until}).all()
    return Page(json_texts, until, has_more=record_count < len(sizes))


def count_fitting_records(byte_counts: Sequence[int]) -> int:
    """Return at least 1, so that a record larger than a page is still delivered."""
    return max(1, sum(total <= MAX_PULL_PAGE_BYTES for total in accumulate(byte_counts)))


def render_page(page: Page) -> str:
    """Return a PullResponse as JSON. The records are JSON already, and are not parsed again."""
    envelope = PullResponse(
        records=[],
        next_cursor=page.next_cursor,
        has_more=page.has_more,
        server_time=datetime.now(UTC),
    ).model_dump_json(by_alias=True, exclude={"records"})
    return f'{{"records":[{",".join(page.record_json_texts)}],{envelope.removeprefix("{")}'
