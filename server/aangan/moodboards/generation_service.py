from uuid import UUID

from sqlalchemy import select

from aangan.accounts.models import User
from aangan.api.errors import FieldValidationError
from aangan.api.language import Language
from aangan.assistant.catalog_entries import build_catalog_entries
from aangan.assistant.household import Household
from aangan.assistant.model_calls import (
    AssistantBusyError,
    AssistantUnavailableError,
    call_model,
    reserve_model_call,
)
from aangan.assistant.models import ModelCallKind
from aangan.catalog.items import load_listed_catalog
from aangan.catalog.models import MoodboardTemplate, Style
from aangan.database import db
from aangan.moodboards.generation import BoardItems, generate_board
from aangan.moodboards.generation_schemas import (
    MoodboardDraft,
    MoodboardDraftRequest,
    MoodboardNoteRequest,
)
from aangan.moodboards.notes_prompt import build_note_prompt, parse_note


def create_draft(user: User, body: MoodboardDraftRequest) -> MoodboardDraft:
    style = _get_listed_style(body.style_id)
    template = db.session.scalar(
        select(MoodboardTemplate).filter_by(
            style_id=style.id, room_type=body.room_type, archived=False
        )
    )
    board = generate_board(
        load_listed_catalog(),
        BoardItems(template.material_ids, template.plant_ids) if template else None,
        body.room_type,
        Household.from_user(user),
        body.variant_index,
    )
    return MoodboardDraft(
        room_type=body.room_type,
        style_id=style.id,
        palette=style.palette,
        material_ids=list(board.material_ids),
        plant_ids=list(board.plant_ids),
        variant_index=body.variant_index,
    )


def create_note(user: User, body: MoodboardNoteRequest, language: Language) -> str | None:
    style = _get_listed_style(body.style_id)
    household = Household.from_user(user)
    entries = {entry.id: entry for entry in build_catalog_entries(load_listed_catalog(), household)}
    item_ids = [*body.material_ids, *body.plant_ids]
    prompt = build_note_prompt(
        household=household,
        language=language,
        room_type=body.room_type,
        style_name=style.name,
        style_description=style.description,
        entries=[entries[item_id] for item_id in item_ids if item_id in entries],
    )
    try:
        with reserve_model_call(user.id, ModelCallKind.NOTE):
            return parse_note(call_model(prompt))
    except (AssistantBusyError, AssistantUnavailableError):
        return None


def _get_listed_style(style_id: UUID) -> Style:
    style = db.session.get(Style, style_id)
    if style is None or style.archived:
        raise FieldValidationError({"styleId": "This style is no longer listed"})
    return style
