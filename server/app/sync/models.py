"""One table per synced entity.

A child can arrive before its parent, so these tables have no foreign keys to each other.
"""

from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ARRAY, Double, ForeignKey, Index, Integer, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from app.database import Base


class SyncedRow(Base):
    __abstract__ = True

    # An immutable record is evidence: once it is stored, only `deleted` can change.
    is_immutable: ClassVar[bool] = False

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(sort_order=-1)
    updated_at: Mapped[datetime] = mapped_column(sort_order=-1)
    deleted: Mapped[bool] = mapped_column(sort_order=-1)
    # The pull cursor: assigned by the server, unique and increasing per owner across all tables.
    synced_at: Mapped[datetime] = mapped_column(sort_order=-1)
    # The approximate size as JSON, so that a pull can end its page without reading the records.
    json_bytes: Mapped[int] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[PrimaryKeyConstraint, Index]:
        return PrimaryKeyConstraint("owner_id", "id"), Index(None, "owner_id", "synced_at")


class Project(SyncedRow):
    __tablename__ = "projects"

    name: Mapped[str]
    customer_name: Mapped[str]
    street: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[str]
    status: Mapped[str]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    heater_reset: Mapped[bool | None]
    scald_protection_restored: Mapped[bool | None]
    hot_water_drained: Mapped[bool | None]


class Contact(SyncedRow):
    __tablename__ = "contacts"

    project_id: Mapped[UUID]
    name: Mapped[str]
    role: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    sort_index: Mapped[int]


class Location(SyncedRow):
    __tablename__ = "locations"

    project_id: Mapped[UUID]
    parent_id: Mapped[UUID | None]
    kind: Mapped[str]
    name: Mapped[str]
    sort_index: Mapped[int]


class Tap(SyncedRow):
    __tablename__ = "taps"

    project_id: Mapped[UUID]
    location_id: Mapped[UUID]
    label: Mapped[str]
    type: Mapped[str]
    notes: Mapped[str]
    sort_index: Mapped[int]


class Photo(SyncedRow):
    __tablename__ = "photos"

    tap_id: Mapped[UUID]
    remote_key: Mapped[str | None]
    taken_at: Mapped[datetime]


class Run(SyncedRow):
    __tablename__ = "runs"
    is_immutable = True

    tap_id: Mapped[UUID]
    attempt_no: Mapped[int]
    device_id: Mapped[str]
    started_wait_at: Mapped[datetime]
    log_start_at: Mapped[datetime | None]
    log_end_at: Mapped[datetime | None]
    result: Mapped[str]
    fail_reason: Mapped[str | None]
    min_c: Mapped[float | None]
    max_c: Mapped[float | None]
    mean_c: Mapped[float | None]
    checklist_done: Mapped[bool]
    reading_times_ms: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # `real` would store 70.1 as 70.099998.
    reading_temps_c: Mapped[list[float]] = mapped_column(ARRAY(Double))
    probe_name: Mapped[str]
    probe_firmware: Mapped[str]
    probe_serial: Mapped[str]
    phone_name: Mapped[str]
    technician_name: Mapped[str]
    is_simulated: Mapped[bool]
    utc_offset_minutes: Mapped[int]
    sort_timestamp: Mapped[datetime]


class Skip(SyncedRow):
    __tablename__ = "skips"
    is_immutable = True

    tap_id: Mapped[UUID]
    note: Mapped[str]
    skipped_at: Mapped[datetime]
    sort_timestamp: Mapped[datetime]


class Report(SyncedRow):
    __tablename__ = "reports"

    project_id: Mapped[UUID]
    created_at: Mapped[datetime]
    remote_key: Mapped[str | None]
    tap_count: Mapped[int]
    passed_count: Mapped[int]
    results_hash: Mapped[str]
    language: Mapped[str]


class Profile(SyncedRow):
    __tablename__ = "profiles"

    display_name: Mapped[str]
    company: Mapped[str]
    logo_key: Mapped[str | None]


MODELS_BY_ENTITY: dict[str, type[SyncedRow]] = {
    "project": Project,
    "contact": Contact,
    "location": Location,
    "tap": Tap,
    "photo": Photo,
    "run": Run,
    "skip": Skip,
    "report": Report,
    "profile": Profile,
}
