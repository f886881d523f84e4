"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from waxfolio.settings import Settings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def connect_to_cluster(database_url: str) -> Connection:
    cluster_url = make_url(database_url).set(database="postgres")
    return create_engine(cluster_url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :n"), {"n": name}):
            return
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING UTF8"))


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database in DATABASE_URL's cluster."""
    url = make_url(Settings().database_url).set(database=f"waxfolio_temporary_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
