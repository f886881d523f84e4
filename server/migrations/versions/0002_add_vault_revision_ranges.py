"""Add vault revision ranges"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "vault_revision_ranges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_revision", sa.BigInteger(), nullable=False),
        sa.Column("first_revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_vault_revision_ranges_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "last_revision", name=op.f("pk_vault_revision_ranges")),
    )


def downgrade() -> None:
    op.drop_table("vault_revision_ranges")
