from uuid import uuid4

from sqlalchemy import select

from waxfolio.accounts.models import User
from waxfolio.accounts.users import get_or_create_user
from waxfolio.columns import is_any_of


def test_comparison_takes_more_values_than_a_query_has_parameters(session):
    user = get_or_create_user(session, email="a@example.com", language="en", currency="USD")
    user_ids = [user.id, *(uuid4() for _ in range(70_000))]

    assert session.scalars(select(User).where(is_any_of(User.id, user_ids))).all() == [user]
