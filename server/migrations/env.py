"""Runs the migrations against DATABASE_URL, or against the address that the caller hands in."""

from alembic import context

import app.auth.models
import app.sync.models  # noqa: F401 (the model modules register their tables on import)
from app.config import DatabaseSettings
from app.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
try:
    with engine.begin() as connection:
        context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
        context.run_migrations()
finally:
    engine.dispose()
