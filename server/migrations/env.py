"""Alembic's entry point. The address is the `database_url` attribute, or else DATABASE_URL."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, TypeDecorator, create_engine
from sqlalchemy.dialects.postgresql import JSONB

from waxfolio.models import metadata
from waxfolio.settings import Settings


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write a custom type as its database type, so that migrations import no application code."""
    if not isinstance(item, TypeDecorator):
        return False
    if isinstance(item.impl, JSONB):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return f"sa.{item.impl!r}"


database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
