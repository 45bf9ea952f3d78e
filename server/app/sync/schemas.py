"""Request and response bodies of push and pull."""

from typing import Literal

from pydantic import Field, SkipValidation
from pydantic.json_schema import SkipJsonSchema

from app.limits import MAX_PUSH_RECORD_COUNT
from app.schemas import ApiModel, Timestamp
from app.sync.records import SyncRecord

ErrorCode = Literal["invalidRecord", "duplicateId", "clockSkew"]


def is_none(value: object) -> bool:
    return value is None


class PushRequest(ApiModel):
    # Validated one by one in `app.sync.validation`, so that a bad record rejects only itself.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class PushResult(ApiModel):
    id: str | None = Field(description="The id as sent; null if the record has no printable id.")
    status: Literal["applied", "stale", "rejected"]
    record: SyncRecord | SkipJsonSchema[None] = Field(
        default=None, exclude_if=is_none, description="The stored record, if `stale`."
    )
    error_code: ErrorCode | SkipJsonSchema[None] = Field(default=None, exclude_if=is_none)
    message: str | SkipJsonSchema[None] = Field(default=None, exclude_if=is_none)


class PushResponse(ApiModel):
    server_time: Timestamp
    results: list[PushResult] = Field(description="One result per record, in request order.")


class PullResponse(ApiModel):
    records: list[SyncRecord]
    next_cursor: Timestamp = Field(description="The `since` of the next pull.")
    has_more: bool
    server_time: Timestamp
