"""Catches a value that crosses its target and moves back before the app is next opened."""

from contextlib import suppress

from waxfolio.database import open_session
from waxfolio.errors import ApiError
from waxfolio.watchlist.service import check_targets, list_users_with_targets


def check_all_targets() -> None:
    with open_session() as session:
        for user_id in list_users_with_targets(session):
            with suppress(ApiError):  # The account was deleted during this run.
                check_targets(session, user_id=user_id)
            session.commit()
