"""Loads the history and the photo that a message's prompt needs."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import aliased

from aangan.api.language import Language
from aangan.assistant.household import Household
from aangan.assistant.model import Exchange, Prompt
from aangan.assistant.models import Message
from aangan.assistant.prompt import build_chat_prompt
from aangan.assistant.ranking import CatalogEntry, rank_entries
from aangan.database import db
from aangan.media.service import find_image
from aangan.settings import get_settings

MAX_HISTORY_EXCHANGES = 10


def load_chat_prompt(
    message: Message, entries: Sequence[CatalogEntry], household: Household, language: Language
) -> Prompt:
    exchanges = _load_recent_exchanges(message)
    discussed_item_ids = exchanges[0][1].item_refs if exchanges else []
    questions = [message, *(question for question, _reply in exchanges)]
    photo_id = next((question.photo_id for question in questions if question.photo_id), None)
    return build_chat_prompt(
        household=household,
        language=language,
        ranked_entries=rank_entries(
            entries, message.text, message.focus_item_ids, discussed_item_ids
        ),
        focus_item_ids=message.focus_item_ids,
        history=[Exchange(question.text, reply.text) for question, reply in reversed(exchanges)],
        question=message.text,
        # A lost file must not fail every later message of the conversation.
        photo_jpeg=find_image(photo_id) if photo_id else None,
        max_characters=get_settings().assistant_prompt_max_characters,
    )


def _load_recent_exchanges(message: Message) -> list[tuple[Message, Message]]:
    """Return the answered questions with their replies, newest first."""
    reply_alias = aliased(Message)
    rows = db.session.execute(
        select(Message, reply_alias)
        .join(reply_alias, reply_alias.reply_to_id == Message.id)
        .where(Message.conversation_id == message.conversation_id)
        .order_by(Message.created_at.desc())
        .limit(MAX_HISTORY_EXCHANGES)
    )
    return [(question, reply) for question, reply in rows]
