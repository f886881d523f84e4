"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "card_players",
        sa.Column("player_key", sa.Text(collation="C"), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("release_id", sa.Text(collation="C"), nullable=False),
        sa.Column("card_id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint(
            "player_key", "year", "release_id", "card_id", name=op.f("pk_card_players")
        ),
    )
    op.create_table(
        "card_values",
        sa.Column("card_ref_id", sa.Text(), nullable=False),
        sa.Column("condition", sa.Text(), nullable=False),
        sa.Column("era", sa.Text(), nullable=False),
        sa.Column("mid", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "currency",
            sa.Enum("USD", "EUR", "GBP", name="currency", native_enum=False),
            nullable=False,
        ),
        sa.Column("log_spread", sa.Double(), nullable=False),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.Column("last_sold_at", sa.Date(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("card_ref_id", "condition", name=op.f("pk_card_values")),
    )
    op.create_table(
        "catalog_revisions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_revisions")),
    )
    op.create_table(
        "exchange_rates",
        sa.Column(
            "currency",
            sa.Enum("USD", "EUR", "GBP", name="currency", native_enum=False),
            nullable=False,
        ),
        sa.Column("published_on", sa.Date(), nullable=False),
        sa.Column("units_per_euro", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.PrimaryKeyConstraint("currency", "published_on", name=op.f("pk_exchange_rates")),
    )
    op.create_table(
        "feed_imports",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("modified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("path", "byte_count", "modified_at", name=op.f("pk_feed_imports")),
    )
    op.create_table(
        "grade_ratios",
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("era", sa.Text(), nullable=False),
        sa.Column("basis", sa.Text(), nullable=False),
        sa.Column("condition", sa.Text(), nullable=False),
        sa.Column("ratio", sa.Double(), nullable=False),
        sa.Column("log_spread", sa.Double(), nullable=False),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "is_sample", "era", "basis", "condition", name=op.f("pk_grade_ratios")
        ),
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_key", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_owner_key"), "images", ["owner_key"], unique=False)
    op.create_table(
        "players",
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("sport", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.Column("first_year", sa.Integer(), nullable=False),
        sa.Column("last_year", sa.Integer(), nullable=False),
        sa.Column("rookie_year", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("key", "sport", name=op.f("pk_players")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", "starts_at", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "releases",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("sport", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("season", sa.Text(), nullable=False),
        sa.Column("set_name", sa.Text(), nullable=False),
        sa.Column("set_key", sa.Text(), nullable=False),
        sa.Column("manufacturer", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_releases")),
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("marketplace", sa.Text(), nullable=False),
        sa.Column("listing_id", sa.Text(), nullable=False),
        sa.Column("sold_at", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "currency",
            sa.Enum("USD", "EUR", "GBP", name="currency", native_enum=False),
            nullable=False,
        ),
        sa.Column("is_best_offer", sa.Boolean(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("card_ref_id", sa.Text(), nullable=True),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("era", sa.Text(), nullable=True),
        sa.Column("condition", sa.Text(), nullable=True),
        sa.Column("unassigned_reason", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
        sa.UniqueConstraint(
            "marketplace", "listing_id", name=op.f("uq_sales_marketplace_listing_id")
        ),
    )
    op.create_index(
        op.f("ix_sales_card_ref_id_condition_is_sample_sold_at_id"),
        "sales",
        ["card_ref_id", "condition", "is_sample", "sold_at", "id"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "unlisted_cards",
        sa.Column("owner_key", sa.Text(), nullable=False),
        sa.Column("card_ref_id", sa.Text(collation="C"), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_correction", sa.Boolean(), nullable=False),
        sa.Column("listed_card_ref_id", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("owner_key", "card_ref_id", name=op.f("pk_unlisted_cards")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("vault_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "access_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_access_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_tokens")),
    )
    op.create_index(op.f("ix_access_tokens_user_id"), "access_tokens", ["user_id"], unique=False)
    op.create_table(
        "design_references",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("set_name", sa.Text(), nullable=False),
        sa.Column("subset", sa.Text(), nullable=False),
        sa.Column("features", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_design_references_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_design_references")),
        sa.UniqueConstraint("fingerprint", name=op.f("uq_design_references_fingerprint")),
    )
    op.create_index(
        op.f("ix_design_references_user_id"), "design_references", ["user_id"], unique=False
    )
    op.create_index(
        op.f("ix_design_references_year_set_name_subset"),
        "design_references",
        ["year", "set_name", "subset"],
        unique=False,
    )
    op.create_table(
        "entitlements",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_entitlements")),
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
    op.create_table(
        "import_batches",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.Column("owner_cards", postgresql.JSONB(), nullable=False),
        sa.Column("fields_by_item_id", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_import_batches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "import_id", "batch_index", name=op.f("pk_import_batches")
        ),
    )
    op.create_table(
        "scan_charges",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("device_key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scan_charges_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scan_charges")),
    )
    op.create_index(
        op.f("ix_scan_charges_device_key"), "scan_charges", ["device_key"], unique=False
    )
    op.create_index(op.f("ix_scan_charges_user_id"), "scan_charges", ["user_id"], unique=False)
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_key", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("release_id", sa.Text(), nullable=True),
        sa.Column("front_image_id", sa.Uuid(), nullable=False),
        sa.Column("back_image_id", sa.Uuid(), nullable=True),
        sa.Column("front_reading", postgresql.JSONB(), nullable=False),
        sa.Column("identification", postgresql.JSONB(), nullable=False),
        sa.Column("condition_estimate", postgresql.JSONB(), nullable=True),
        sa.Column("is_counted", sa.Boolean(), nullable=False),
        sa.Column("is_design_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["back_image_id"], ["images.id"], name=op.f("fk_scans_back_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["front_image_id"], ["images.id"], name=op.f("fk_scans_front_image_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    op.create_index(op.f("ix_scans_back_image_id"), "scans", ["back_image_id"], unique=False)
    op.create_index(
        op.f("ix_scans_created_at"),
        "scans",
        ["created_at"],
        unique=False,
        postgresql_where="is_design_pending",
    )
    op.create_index(op.f("ix_scans_front_image_id"), "scans", ["front_image_id"], unique=False)
    op.create_index(op.f("ix_scans_owner_key"), "scans", ["owner_key"], unique=False)
    op.create_table(
        "subsets",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("release_id", sa.Text(collation="C"), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("is_insert", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["release_id"], ["releases.id"], name=op.f("fk_subsets_release_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subsets")),
    )
    op.create_index(op.f("ix_subsets_release_id"), "subsets", ["release_id"], unique=False)
    op.create_table(
        "vault_applied_changes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column(
            "applied_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_vault_applied_changes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "change_id", name=op.f("pk_vault_applied_changes")),
    )
    op.create_index(
        op.f("ix_vault_applied_changes_applied_at"),
        "vault_applied_changes",
        ["applied_at"],
        unique=False,
    )
    op.create_table(
        "vault_snapshots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("total_value", sa.Numeric(precision=21, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_vault_snapshots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_vault_snapshots")),
    )
    op.create_table(
        "vault_tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_vault_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_vault_tombstones")),
    )
    op.create_index(
        op.f("ix_vault_tombstones_user_id_revision"),
        "vault_tombstones",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "watched_cards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_ref_id", sa.Text(), nullable=False),
        sa.Column("target", postgresql.JSONB(), nullable=True),
        sa.Column("is_reached", sa.Boolean(), nullable=False),
        sa.Column("crossing", postgresql.JSONB(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watched_cards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "card_ref_id", name=op.f("pk_watched_cards")),
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("subset_id", sa.Text(collation="C"), nullable=False),
        sa.Column("section", sa.Text(), nullable=True),
        sa.Column("card_number", sa.Text(), nullable=False),
        sa.Column("number_key", sa.Text(collation="C"), nullable=False),
        sa.Column("player", sa.Text(), nullable=False),
        sa.Column("team", sa.Text(), nullable=False),
        sa.Column("rookie", sa.Boolean(), nullable=False),
        sa.Column("autograph", sa.Boolean(), nullable=False),
        sa.Column("memorabilia", sa.Boolean(), nullable=False),
        sa.Column("short_print", sa.Boolean(), nullable=False),
        sa.Column("print_run", sa.Integer(), nullable=True),
        sa.Column("back_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["subset_id"], ["subsets.id"], name=op.f("fk_cards_subset_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
    )
    op.create_index(op.f("ix_cards_subset_id"), "cards", ["subset_id"], unique=False)
    op.create_table(
        "design_words",
        sa.Column("word", sa.Integer(), nullable=False),
        sa.Column("reference_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reference_id"],
            ["design_references.id"],
            name=op.f("fk_design_words_reference_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("word", "reference_id", name=op.f("pk_design_words")),
    )
    op.create_index(
        op.f("ix_design_words_reference_id"), "design_words", ["reference_id"], unique=False
    )
    op.create_table(
        "parallels",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("subset_id", sa.Text(collation="C"), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("print_run", sa.Integer(), nullable=True),
        sa.Column("is_variation", sa.Boolean(), nullable=False),
        sa.Column("short_print", sa.Boolean(), nullable=False),
        sa.Column("back_code", sa.Text(), nullable=True),
        sa.Column("number_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["subset_id"], ["subsets.id"], name=op.f("fk_parallels_subset_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parallels")),
    )
    op.create_index(op.f("ix_parallels_subset_id"), "parallels", ["subset_id"], unique=False)
    op.create_table(
        "vault_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("card_ref_id", sa.Text(), nullable=False),
        sa.Column("scan_id", sa.Uuid(), nullable=True),
        sa.Column("attributes", postgresql.JSONB(), nullable=True),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("purchase_price", postgresql.JSONB(), nullable=True),
        sa.Column("condition", sa.Text(), nullable=False),
        sa.Column("grader", sa.Text(), nullable=True),
        sa.Column("grade", sa.Double(), nullable=True),
        sa.Column("cert_number", sa.Text(), nullable=True),
        sa.Column("folder", sa.Text(), nullable=True),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("own_value", postgresql.JSONB(), nullable=True),
        sa.Column("sale", postgresql.JSONB(), nullable=True),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valuation", postgresql.JSONB(), nullable=True),
        sa.Column("value_history", postgresql.JSONB(), nullable=False),
        sa.Column("last_priced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_vault_items_scan_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_vault_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_vault_items")),
    )
    op.create_index(op.f("ix_vault_items_scan_id"), "vault_items", ["scan_id"], unique=False)
    op.create_index(
        op.f("ix_vault_items_user_id_card_ref_id"),
        "vault_items",
        ["user_id", "card_ref_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_vault_items_user_id_revision"),
        "vault_items",
        ["user_id", "revision"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_vault_items_user_id_revision"), table_name="vault_items")
    op.drop_index(op.f("ix_vault_items_user_id_card_ref_id"), table_name="vault_items")
    op.drop_index(op.f("ix_vault_items_scan_id"), table_name="vault_items")
    op.drop_table("vault_items")
    op.drop_index(op.f("ix_parallels_subset_id"), table_name="parallels")
    op.drop_table("parallels")
    op.drop_index(op.f("ix_design_words_reference_id"), table_name="design_words")
    op.drop_table("design_words")
    op.drop_index(op.f("ix_cards_subset_id"), table_name="cards")
    op.drop_table("cards")
    op.drop_table("watched_cards")
    op.drop_index(op.f("ix_vault_tombstones_user_id_revision"), table_name="vault_tombstones")
    op.drop_table("vault_tombstones")
    op.drop_table("vault_snapshots")
    op.drop_index(op.f("ix_vault_applied_changes_applied_at"), table_name="vault_applied_changes")
    op.drop_table("vault_applied_changes")
    op.drop_index(op.f("ix_subsets_release_id"), table_name="subsets")
    op.drop_table("subsets")
    op.drop_index(op.f("ix_scans_owner_key"), table_name="scans")
    op.drop_index(op.f("ix_scans_front_image_id"), table_name="scans")
    op.drop_index(
        op.f("ix_scans_created_at"), table_name="scans", postgresql_where="is_design_pending"
    )
    op.drop_index(op.f("ix_scans_back_image_id"), table_name="scans")
    op.drop_table("scans")
    op.drop_index(op.f("ix_scan_charges_user_id"), table_name="scan_charges")
    op.drop_index(op.f("ix_scan_charges_device_key"), table_name="scan_charges")
    op.drop_table("scan_charges")
    op.drop_table("import_batches")
    op.drop_index(op.f("ix_entitlements_user_id"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_design_references_year_set_name_subset"), table_name="design_references")
    op.drop_index(op.f("ix_design_references_user_id"), table_name="design_references")
    op.drop_table("design_references")
    op.drop_index(op.f("ix_access_tokens_user_id"), table_name="access_tokens")
    op.drop_table("access_tokens")
    op.drop_table("users")
    op.drop_table("unlisted_cards")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_sales_card_ref_id_condition_is_sample_sold_at_id"), table_name="sales")
    op.drop_table("sales")
    op.drop_table("releases")
    op.drop_table("rate_limit_windows")
    op.drop_table("players")
    op.drop_index(op.f("ix_images_owner_key"), table_name="images")
    op.drop_table("images")
    op.drop_table("grade_ratios")
    op.drop_table("feed_imports")
    op.drop_table("exchange_rates")
    op.drop_table("catalog_revisions")
    op.drop_table("card_values")
    op.drop_table("card_players")
