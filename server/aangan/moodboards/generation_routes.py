from flask import Blueprint

from aangan.accounts.access import get_current_user
from aangan.api.language import get_request_language
from aangan.api.operations import operation
from aangan.moodboards.generation_schemas import (
    MoodboardDraft,
    MoodboardDraftRequest,
    MoodboardNote,
    MoodboardNoteRequest,
)
from aangan.moodboards.generation_service import create_draft, create_note

blueprint = Blueprint("moodboard_generation", __name__)


@blueprint.post("/moodboards/drafts")
@operation()
def create_moodboard_draft(body: MoodboardDraftRequest) -> MoodboardDraft:
    """Stores nothing and does not call the model. Increment `variantIndex` for another board."""
    return create_draft(get_current_user(), body)


@blueprint.post("/moodboards/notes")
@operation()
def create_moodboard_note(body: MoodboardNoteRequest) -> MoodboardNote:
    """Blocks until the model replies, in the language of `Accept-Language`.

    `notes` is null if the model is busy or unavailable, or if its text is not 60 to 120 words.
    """
    return MoodboardNote(notes=create_note(get_current_user(), body, get_request_language()))
