import click
from flask.cli import AppGroup

from aangan.accounts.schemas import normalize_email
from aangan.accounts.service import get_or_create_user
from aangan.database import db
from aangan.enums import Role

commands = AppGroup("accounts", help="Manage accounts.")


@commands.command("grant-curator")
@click.argument("email", type=normalize_email)
def grant_curator(email: str) -> None:
    """Make the account of EMAIL a curator, creating the account if it does not exist."""
    user = get_or_create_user(email)
    user.role = Role.CURATOR
    db.session.commit()
    click.echo(f"{email} is a curator (account ID {user.id}).")
