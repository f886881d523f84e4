"""A column type and array parameters that several packages share."""

from collections.abc import Collection
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Dialect,
    TableValuedAlias,
    Text,
    TypeDecorator,
    any_,
    func,
    literal,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import QueryableAttribute


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column that holds a value of a pydantic type."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.validate_python(value)


def is_any_of(
    column: QueryableAttribute[Any] | ColumnElement[Any], values: Collection[Any]
) -> ColumnElement[bool]:
    """Compare with one array parameter, since IN takes at most 65,535 parameters."""
    item_type = Text() if isinstance(column.type, Text) else column.type  # Without its collation.
    return column == any_(literal(list(values), ARRAY(item_type)))


def unnest_arrays(**arrays: ColumnElement[Any]) -> TableValuedAlias:
    """Return a table with a column for each of `arrays`, and a row for each array index."""
    return func.unnest(*arrays.values()).table_valued(*arrays).render_derived()
