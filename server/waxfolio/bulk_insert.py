"""An INSERT of many rows in one statement, several times faster than `executemany`."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Text, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from waxfolio.database import Base


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> Insert:
    """`rows` is not empty and each has the same keys. PostgreSQL converts their JSON forms."""
    names = list(rows[0])
    document = cast(literal(to_json(rows).decode(), Text), JSONB)
    row_type: Any = literal_column(f"NULL::{model.__tablename__}")
    records = func.jsonb_populate_recordset(row_type, document).table_valued(*names)
    return insert(model).from_select(names, select(records))
