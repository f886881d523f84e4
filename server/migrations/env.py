"""Alembic's entry point. The address is the `database_url` attribute, or else DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from waxfolio.models import metadata
from waxfolio.settings import Settings

database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
