"""The declarative base, and sessions for routes, jobs and commands."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, MetaData, Text, create_engine, func, select
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from waxfolio.settings import Settings

SessionFactory = sessionmaker[Session]

MAX_REQUEST_SESSION_COUNT = 10
# For the sessions that begin and end within one call: token checks and the steps of an upload.
SHORT_SESSION_CONNECTION_COUNT = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


@cache
def get_session_factory(database_url: str) -> SessionFactory:
    """Return the process's session factory for `database_url`."""
    # pool_pre_ping replaces the connections that a PostgreSQL restart closed.
    # hide_parameters keeps email addresses and code hashes out of logged exceptions.
    # A prepared statement's generic plan compares each row with every item of an array parameter.
    engine = create_engine(
        database_url,
        connect_args={"prepare_threshold": None},
        pool_size=MAX_REQUEST_SESSION_COUNT,
        max_overflow=SHORT_SESSION_CONNECTION_COUNT,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def open_session() -> Iterator[Session]:
    """Open a session on DATABASE_URL for a job or command, and commit unless the block raises."""
    with get_session_factory(Settings().database_url)() as session:
        yield session
        session.commit()


def lock_key(session: Session, key: str) -> None:
    """Wait for an exclusive lock on `key`, which is held until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def get_app_session_factory(connection: HTTPConnection) -> SessionFactory:
    return get_session_factory(connection.app.state.settings.database_url)


AppSessionFactory = Annotated[SessionFactory, Depends(get_app_session_factory)]


async def acquire_session_slot(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait on the event loop, not in a thread, until a database connection is available.

    A request keeps its connection while it moves between threads. If other requests occupied all
    threads to wait for the pool, neither they nor it could proceed.
    """
    async with connection.app.state.session_semaphore:
        yield


def open_request_session(
    session_factory: AppSessionFactory,
    _slot: Annotated[None, Depends(acquire_session_slot, scope="function")],
) -> Iterator[Session]:
    with session_factory() as session:
        yield session
        session.commit()


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
