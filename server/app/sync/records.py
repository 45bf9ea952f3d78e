"""The synced records as they appear in JSON."""

from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, Strict, model_validator
from typing_extensions import TypeAliasType

from app.limits import MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_READING_COUNT
from app.schemas import ApiModel, Language, Timestamp

MAX_INT32 = 2**31 - 1
MINUTES_PER_DAY = 24 * 60


def reject_nul(text: str) -> str:
    if "\0" in text:  # PostgreSQL cannot store it.
        raise ValueError("text must not contain NUL (U+0000)")
    return text


WithoutNul = AfterValidator(reject_nul)
Name = Annotated[str, Field(max_length=MAX_NAME_LENGTH), WithoutNul]
NonEmptyName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), WithoutNul]
Notes = Annotated[str, Field(max_length=MAX_NOTES_LENGTH), WithoutNul]
NonEmptyNotes = Annotated[str, Field(min_length=1, max_length=MAX_NOTES_LENGTH), WithoutNul]
RecordId = Annotated[UUID, Strict(False)]  # Strict mode would refuse a string.
Int32 = Annotated[int, Field(ge=-MAX_INT32, le=MAX_INT32)]
Count = Annotated[int, Field(ge=0, le=MAX_INT32)]


def require_all_properties(schema: dict[str, Any]) -> None:
    """Describe a record as the server returns it: with every field, also the defaulted ones."""
    schema["required"] = list(schema["properties"])


class BaseRecord(ApiModel):
    model_config = ConfigDict(
        strict=True,
        allow_inf_nan=False,
        validate_by_name=False,
        json_schema_extra=require_all_properties,
    )

    entity: str
    id: RecordId
    updated_at: Timestamp
    deleted: bool = False


class ProjectRecord(BaseRecord):
    entity: Literal["project"]
    name: NonEmptyName
    customer_name: NonEmptyName
    street: Name
    postcode: Name
    city: Name
    status: Literal["active", "completed", "archived"]
    created_at: Timestamp
    completed_at: Timestamp | None = None
    heater_reset: bool | None = None
    scald_protection_restored: bool | None = None
    hot_water_drained: bool | None = None


class ContactRecord(BaseRecord):
    entity: Literal["contact"]
    project_id: RecordId
    name: Name
    role: Name | None = None
    phone: Name | None = None
    email: Name | None = None
    sort_index: Int32 = 0


class LocationRecord(BaseRecord):
    entity: Literal["location"]
    project_id: RecordId
    parent_id: RecordId | None = None
    kind: Literal["section", "floor", "unit", "room"]
    name: Name
    sort_index: Int32


class TapRecord(BaseRecord):
    entity: Literal["tap"]
    project_id: RecordId
    location_id: RecordId
    label: Name
    type: Literal["washbasin", "shower", "kitchenSink", "other"]
    notes: Notes
    sort_index: Int32


class PhotoRecord(BaseRecord):
    entity: Literal["photo"]
    tap_id: RecordId
    remote_key: Name | None = None
    taken_at: Timestamp


class RunRecord(BaseRecord):
    entity: Literal["run"]
    tap_id: RecordId
    attempt_no: Count
    device_id: Name
    started_wait_at: Timestamp
    log_start_at: Timestamp | None = None
    log_end_at: Timestamp | None = None
    result: Literal["passed", "failed", "aborted"]
    fail_reason: Literal["belowThreshold", "signalLost", "timeoutHeating", "userStopped"] | None = (
        None
    )
    min_c: float | None = None
    max_c: float | None = None
    mean_c: float | None = None
    checklist_done: bool
    reading_times_ms: list[Int32] = Field(default=[], max_length=MAX_READING_COUNT, fail_fast=True)
    reading_temps_c: list[float] = Field(default=[], max_length=MAX_READING_COUNT, fail_fast=True)
    probe_name: Name = ""
    probe_firmware: Name = ""
    probe_serial: Name = ""
    phone_name: Name = ""
    technician_name: Name = ""
    is_simulated: bool = False
    utc_offset_minutes: int = Field(default=0, ge=-MINUTES_PER_DAY, le=MINUTES_PER_DAY)
    sort_timestamp: Timestamp = Field(default_factory=lambda fields: fields.get("started_wait_at"))

    @model_validator(mode="after")
    def check_reading_counts(self) -> Self:
        time_count, temperature_count = len(self.reading_times_ms), len(self.reading_temps_c)
        if time_count != temperature_count:
            raise ValueError(
                "readingTimesMs and readingTempsC must have the same length, "
                f"got {time_count} and {temperature_count}"
            )
        return self


class SkipRecord(BaseRecord):
    entity: Literal["skip"]
    tap_id: RecordId
    note: NonEmptyNotes
    skipped_at: Timestamp
    sort_timestamp: Timestamp = Field(default_factory=lambda fields: fields.get("skipped_at"))


class ReportRecord(BaseRecord):
    entity: Literal["report"]
    project_id: RecordId
    created_at: Timestamp
    remote_key: Name | None = None
    tap_count: Count
    passed_count: Count
    results_hash: Name = ""
    language: Language = "en"


class ProfileRecord(BaseRecord):
    """Its `id` is the user id."""

    entity: Literal["profile"]
    display_name: Name
    company: Name
    logo_key: Name | None = None


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        ProjectRecord
        | ContactRecord
        | LocationRecord
        | TapRecord
        | PhotoRecord
        | RunRecord
        | SkipRecord
        | ReportRecord
        | ProfileRecord,
        Field(discriminator="entity"),
    ],
)
