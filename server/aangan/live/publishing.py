from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, cast, func, select

from aangan.database import db

# Each notification's payload is the ID of one affected user.
QUOTE_CHANNEL = "quote_changes"


def publish_quote_change(user_ids: Iterable[UUID | None]) -> None:
    """Notify the users' sockets, in every process, if and when the current transaction commits.

    None, the owner of an unlinked listing, is skipped.
    """
    payloads = cast([str(user_id) for user_id in set(user_ids) if user_id], ARRAY(Text))
    db.session.execute(select(func.pg_notify(QUOTE_CHANNEL, func.unnest(payloads))))
