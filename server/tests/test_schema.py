import psycopg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from pydantic.alias_generators import to_camel

from app.database import Base, create_database_engine
from app.main import create_api
from app.openapi import OPENAPI_PATH, render_openapi
from app.sync.models import MODELS_BY_ENTITY
from app.sync.statements import INTERNAL_COLUMN_NAMES
from testing.databases import create_alembic_config, create_temporary_database, migrate_database


def test_committed_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "openapi.json is out of date; run `python -m app.openapi` in server/"


@pytest.mark.parametrize("entity", MODELS_BY_ENTITY)
def test_table_has_exactly_the_fields_of_its_record(entity):
    schema = create_api().openapi()["components"]["schemas"][f"{entity.title()}Record"]
    column_names = set(MODELS_BY_ENTITY[entity].__table__.columns.keys()) - INTERNAL_COLUMN_NAMES

    assert set(schema["required"]) == {"entity", *map(to_camel, column_names)}


def test_migrations_match_the_models(database_url):
    engine = create_database_engine(database_url)
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        differences = compare_metadata(context, Base.metadata)
    engine.dispose()

    assert differences == []


def test_downgrade_drops_all_tables():
    with create_temporary_database() as url:
        migrate_database(url)

        command.downgrade(create_alembic_config(url), "base")

        with psycopg.connect(url) as connection:
            tables = connection.execute("SELECT relname FROM pg_stat_user_tables").fetchall()
    assert tables == [("alembic_version",)]
