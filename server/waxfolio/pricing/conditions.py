"""A condition is raw, or a grader and a grade. Each has its own sales and value."""

from functools import cache
from typing import NamedTuple

from sqlalchemy import Dialect, Text, TypeDecorator

from waxfolio.schemas import Grader

RAW_LABEL = "raw"


class Condition(NamedTuple):
    grader: Grader | None
    grade: float | None


RAW = Condition(None, None)


@cache
def parse_condition(label: str) -> Condition:
    if label == RAW_LABEL:
        return RAW
    grader, grade = label.split()
    return Condition(Grader(grader), float(grade))


def format_condition(condition: Condition) -> str:
    return RAW_LABEL if condition == RAW else f"{condition.grader} {condition.grade:g}"


class ConditionLabel(TypeDecorator[Condition]):
    """Stores "raw" or "PSA 9.5". Unlike two nullable columns, one label can be part of a key."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: Condition | None, dialect: Dialect) -> str | None:
        return None if value is None else format_condition(value)

    def process_result_value(self, value: str | None, dialect: Dialect) -> Condition | None:
        return None if value is None else parse_condition(value)
