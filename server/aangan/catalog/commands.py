import click
from flask.cli import AppGroup

from aangan.catalog.starter_import import import_starter_catalog

commands = AppGroup("catalog", help="Manage the catalog.")


@commands.command("import")
def import_catalog() -> None:
    """Add the missing starter rows and images. Existing rows are never changed."""
    for table_name, row_count in import_starter_catalog().items():
        click.echo(f"{table_name}: {row_count} added")
