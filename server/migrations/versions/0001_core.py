"""Accounts, media, the catalog and synced records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

ENUM_VALUES = {
    "budgetband": "economy mid premium",
    "climatezone": "hot_dry warm_humid composite temperate cold",
    "itemtype": "material plant",
    "materialcategory": "flooring wall_finish paint roofing structure insulation furniture_board",
    "materialunit": "sqft litre piece",
    "mediapurpose": "chat catalog",
    "plantcare": "easy moderate demanding",
    "plantlight": "low medium bright_indirect direct_sun",
    "role": "homeowner vendor curator",
    "roomtype": "living bedroom kitchen bathroom balcony study",
    "voclevel": "zero low medium",
}
TIMESTAMP = sa.DateTime(timezone=True)


def create_enum(name):
    values = ENUM_VALUES[name].split()
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=32)


def create_column(name, column_type, *constraints, nullable=False, **options):
    return sa.Column(name, column_type, *constraints, nullable=nullable, **options)


def create_id_column():
    return create_column("id", sa.Uuid(), primary_key=True)


def create_user_column(name="user_id", **options):
    return create_column(name, sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), **options)


def create_curated_columns():
    return [
        create_id_column(),
        create_column("image_id", sa.Uuid(), sa.ForeignKey("media.id"), nullable=True),
        create_column("archived", sa.Boolean(), server_default="false"),
    ]


def create_catalog_item_columns():
    return [
        *create_curated_columns(),
        create_column("slug", sa.Text(), unique=True),
        create_column("name", sa.Text()),
        create_column("description", sa.Text()),
    ]


def create_named_record_columns():
    return [
        create_id_column(),
        create_user_column(index=True),
        create_column("updated_at", TIMESTAMP),
        create_column("name", sa.Text()),
    ]


def create_account_tables():
    op.create_table(
        "cities",
        create_id_column(),
        create_column("name", sa.Text()),
        create_column("state", sa.Text()),
        create_column("aliases", sa.ARRAY(sa.Text())),
        create_column("climate_zone", create_enum("climatezone")),
    )
    op.create_index("ix_cities_name", "cities", [sa.text("lower(name)")], unique=True)
    op.create_table(
        "users",
        create_id_column(),
        create_column("email", sa.Text()),
        create_column("display_name", sa.Text(), nullable=True),
        create_column("role", create_enum("role")),
        create_column("city_id", sa.Uuid(), sa.ForeignKey("cities.id"), nullable=True),
        create_column("climate_zone", create_enum("climatezone"), nullable=True),
        create_column("budget_band", create_enum("budgetband"), nullable=True),
        create_column("has_pets", sa.Boolean()),
        create_column("created_at", TIMESTAMP),
        create_column("deleted_at", TIMESTAMP, nullable=True),
        sa.Index(None, "email", unique=True, postgresql_where=sa.text("deleted_at IS NULL")),
        sa.Index(None, "deleted_at", postgresql_where=sa.text("deleted_at IS NOT NULL")),
    )
    op.create_table(
        "auth_sessions",
        create_id_column(),
        create_user_column(index=True),
        create_column("expires_at", TIMESTAMP, index=True),
    )
    op.create_table(
        "sign_in_challenges",
        create_id_column(),
        create_column("email", sa.Text()),
        create_column("client_ip", sa.Text()),
        create_column("code_hmac", sa.Text()),
        create_column("attempt_count", sa.Integer()),
        create_column("consumed", sa.Boolean()),
        create_column("created_at", TIMESTAMP),
        sa.Index(None, "email", "created_at"),
        sa.Index(None, "client_ip", "created_at"),
    )
    op.create_table(
        "media",
        create_id_column(),
        create_column("purpose", create_enum("mediapurpose")),
        create_user_column("owner_user_id", nullable=True, index=True),
        create_column("created_at", TIMESTAMP),
        sa.CheckConstraint("(purpose = 'chat') = (owner_user_id IS NOT NULL)", name="owner"),
    )


def create_catalog_tables():
    op.create_table(
        "materials",
        *create_catalog_item_columns(),
        create_column("category", create_enum("materialcategory")),
        create_column("aliases", sa.ARRAY(sa.Text())),
        create_column("carbon_score", sa.Integer()),
        create_column("carbon_kg_per_unit", sa.Double()),
        create_column("voc_level", create_enum("voclevel")),
        create_column("unit", create_enum("materialunit")),
        create_column("price_min_inr", sa.Integer()),
        create_column("price_max_inr", sa.Integer()),
        create_column("coverage_per_unit_sqft", sa.Double()),
        create_column("installed_min_inr_per_sqft", sa.Integer(), nullable=True),
        create_column("installed_max_inr_per_sqft", sa.Integer(), nullable=True),
        create_column("climates", sa.ARRAY(sa.String(32))),
        create_column("surfaces", sa.ARRAY(sa.String(32))),
        create_column("wet_area_safe", sa.Boolean()),
        create_column("conventional", sa.Boolean()),
        sa.CheckConstraint("carbon_score BETWEEN 1 AND 5", name="carbon_score"),
        sa.CheckConstraint("coverage_per_unit_sqft > 0", name="coverage"),
        sa.CheckConstraint("price_min_inr <= price_max_inr", name="price_range"),
    )
    op.create_table(
        "plants",
        *create_catalog_item_columns(),
        create_column("botanical_name", sa.Text()),
        create_column("aliases", sa.ARRAY(sa.Text())),
        create_column("light", create_enum("plantlight")),
        create_column("care", create_enum("plantcare")),
        create_column("pet_safe", sa.Boolean()),
        create_column("pollutants", sa.ARRAY(sa.Text())),
        create_column("water_every_days", sa.Integer()),
        create_column("size_cm", sa.Integer()),
    )
    op.create_table(
        "styles", *create_catalog_item_columns(), create_column("palette", sa.ARRAY(sa.Text()))
    )
    op.create_table(
        "moodboard_templates",
        *create_curated_columns(),
        create_column("style_id", sa.Uuid(), sa.ForeignKey("styles.id")),
        create_column("room_type", create_enum("roomtype")),
        create_column("material_ids", sa.ARRAY(sa.Uuid())),
        create_column("plant_ids", sa.ARRAY(sa.Uuid())),
        sa.UniqueConstraint("style_id", "room_type"),
    )


def create_catalog_version():
    # The version is random, not a counter, so it cannot repeat after a restore from backup.
    op.create_table("catalog_version", create_column("version", sa.Uuid(), primary_key=True))
    op.execute("INSERT INTO catalog_version VALUES (gen_random_uuid())")
    op.execute(
        """
        CREATE FUNCTION replace_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE catalog_version SET version = gen_random_uuid();
            RETURN NULL;
        END $$
        """
    )
    for table_name in ("cities", "materials", "plants", "styles"):
        op.execute(
            f"""
            CREATE TRIGGER replace_catalog_version
            BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION replace_catalog_version()
            """
        )


def create_synced_tables():
    op.create_table(
        "tombstones",
        create_user_column(primary_key=True),
        create_column("record_key", sa.Text(), primary_key=True),
        create_column("updated_at", TIMESTAMP),
    )
    op.create_table(
        "favorites",
        create_user_column(primary_key=True),
        create_column("item_type", create_enum("itemtype"), primary_key=True),
        create_column("item_id", sa.Uuid(), primary_key=True),
        create_column("updated_at", TIMESTAMP),
    )
    op.create_table(
        "air_kits",
        *create_named_record_columns(),
        create_column("room", create_enum("roomtype")),
        create_column("items", JSONB()),
    )
    op.create_table(
        "estimates",
        *create_named_record_columns(),
        create_column("room_type", create_enum("roomtype")),
        create_column("length_m", sa.Double()),
        create_column("width_m", sa.Double()),
        create_column("height_m", sa.Double()),
        create_column("lines", JSONB()),
        create_column("total_low_inr", sa.BigInteger()),
        create_column("total_high_inr", sa.BigInteger()),
    )
    op.create_table(
        "moodboards",
        *create_named_record_columns(),
        create_column("room_type", create_enum("roomtype")),
        create_column("style_id", sa.Uuid(), sa.ForeignKey("styles.id")),
        create_column("palette", sa.ARRAY(sa.Text())),
        create_column("material_ids", sa.ARRAY(sa.Uuid())),
        create_column("plant_ids", sa.ARRAY(sa.Uuid())),
        create_column("notes", sa.Text(), nullable=True),
        create_column("variant_index", sa.Integer()),
        create_column("created_at", TIMESTAMP),
    )


def upgrade() -> None:
    create_account_tables()
    create_catalog_tables()
    create_catalog_version()
    create_synced_tables()


def downgrade() -> None:
    op.execute(
        """
        DROP TABLE moodboards, estimates, air_kits, favorites, tombstones, catalog_version,
            moodboard_templates, styles, plants, materials, media, sign_in_challenges,
            auth_sessions, users, cities
        """
    )
    op.execute("DROP FUNCTION replace_catalog_version")
