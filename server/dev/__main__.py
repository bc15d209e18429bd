"""Runs the development server: `python -m dev [--reset]`."""

import shutil

import click
import flask_migrate
import psycopg
from werkzeug.serving import run_simple

from aangan.catalog.starter_import import import_starter_catalog
from aangan.settings import load_settings
from dev.app import create_development_app
from dev.databases import create_database_if_missing, drop_database
from dev.job_threads import start_job_threads
from dev.logins import SIGN_IN_CODE, TEST_LOGINS, seed_test_logins
from dev.sample_vendors import seed_sample_vendors
from dev.settings import DevelopmentSettings


def prepare_database(settings: DevelopmentSettings, reset: bool) -> None:
    try:
        if reset:
            drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        create_database_if_missing(settings.database_url)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {reason}") from None


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database and its media files first.")
def run_server(reset: bool) -> None:
    settings = load_settings(DevelopmentSettings)
    prepare_database(settings, reset)
    app = create_development_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
        import_starter_catalog()
        seed_test_logins()
        seed_sample_vendors()
    start_job_threads(app)

    click.echo(f"Test logins, each with the code {SIGN_IN_CODE}:")
    for email, _display_name, _role in TEST_LOGINS:
        click.echo(f"  {email}")
    run_simple(settings.host, settings.port, app, threaded=True)


if __name__ == "__main__":
    run_server()
