from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from waxfolio.models import metadata


def test_migrations_match_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, metadata) == []
