"""SQL that moves records between JSON and the typed tables.

PostgreSQL does the conversion, so that the driver handles one string instead of a Python object
per reading. The statements are built once, and take named parameters.
"""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Executable,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert

from app.sync.models import MODELS_BY_ENTITY, SyncedRow

INTERNAL_COLUMN_NAMES = {"owner_id", "synced_at", "json_bytes"}
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def build_upsert(model: type[SyncedRow]) -> Executable:
    """Write `rows_json` where it is newer than the stored rows, and return the written ids."""
    column_names = model.__table__.columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"),
        cast(bindparam("rows_json", type_=Text), JSON),
    ).table_valued(*column_names)
    statement = insert(model).from_select(column_names, select(rows))
    updated_names = (
        ["deleted", "updated_at", "synced_at"]
        if model.is_immutable
        else [name for name in column_names if name not in ("owner_id", "id")]
    )
    return statement.on_conflict_do_update(
        index_elements=[model.owner_id, model.id],
        set_={name: statement.excluded[name] for name in updated_names},
        where=statement.excluded.updated_at > model.updated_at,
    ).returning(model.id)


def select_records_as_json(entity: str, model: type[SyncedRow]) -> Select[str, Any]:
    """Select `record_json` and `synced_at` of the rows of `owner_id`."""
    fields = [
        format_column(column).label(to_camel(column.name))
        for column in model.__table__.columns
        if column.name not in INTERNAL_COLUMN_NAMES
    ]
    record = select(literal(entity).label("entity"), *fields).correlate(model).lateral("record")
    return (
        select(
            cast(func.row_to_json(record.table_valued()), Text).label("record_json"),
            model.synced_at,
        )
        .join_from(model, record, true())
        .where(model.owner_id == bindparam("owner_id"))
    )


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column


UPSERT_BY_ENTITY = {entity: build_upsert(model) for entity, model in MODELS_BY_ENTITY.items()}

# Parameters: owner_id, ids.
SELECT_BY_IDS_BY_ENTITY = {
    entity: select_records_as_json(entity, model).where(model.id == any_(bindparam("ids")))
    for entity, model in MODELS_BY_ENTITY.items()
}

# Parameters: owner_id, since, row_limit.
SELECT_SIZES_SINCE = (
    union_all(
        *(
            select(model.synced_at, model.json_bytes)
            .where(model.owner_id == bindparam("owner_id"), model.synced_at > bindparam("since"))
            .order_by(model.synced_at)
            .limit(bindparam("row_limit"))
            for model in MODELS_BY_ENTITY.values()
        )
    )
    .order_by("synced_at")
    .limit(bindparam("row_limit"))
)

# Parameters: owner_id, since, until.
SELECT_RECORDS_BETWEEN = union_all(
    *(
        select_records_as_json(entity, model).where(
            model.synced_at > bindparam("since"), model.synced_at <= bindparam("until")
        )
        for entity, model in MODELS_BY_ENTITY.items()
    )
).order_by("synced_at")
