from uuid import UUID

from flask import Blueprint

from aangan.accounts.access import get_caller
from aangan.api.conditional import ConditionalJson
from aangan.api.language import get_request_language
from aangan.api.operations import operation
from aangan.api.pagination import PageQuery
from aangan.quotes import queries
from aangan.quotes.creation import create_request
from aangan.quotes.schemas import (
    InboxPage,
    InboxQuery,
    InboxRequestSchema,
    QuoteCounts,
    QuoteCreation,
    QuoteRequestPage,
    QuoteRequestSchema,
    QuoteStateSchema,
    QuoteUpdate,
)
from aangan.quotes.service import mark_reply_read, update_request

blueprint = Blueprint("quotes", __name__)


@blueprint.get("/quotes")
@operation()
def list_quotes(query: PageQuery) -> ConditionalJson[QuoteRequestPage]:
    """The requests that the caller sent, newest first."""
    return ConditionalJson.from_content(queries.load_homeowner_page(get_caller().user_id, query))


@blueprint.post("/quotes")
@operation(status=201)
def create_quote(body: QuoteCreation) -> QuoteRequestSchema:
    """Repeating an `id` returns the existing request unchanged."""
    quote_request = create_request(get_caller().user_id, body, get_request_language())
    return QuoteRequestSchema.model_validate(quote_request)


@blueprint.get("/quotes/counts")
@operation()
def get_quote_counts() -> QuoteCounts:
    """Replies that the caller has not read, and requests to their listing with status `sent`."""
    return queries.count_new_items(get_caller().user_id)


@blueprint.get("/quotes/inbox")
@operation()
def list_inbox(query: InboxQuery) -> ConditionalJson[InboxPage]:
    """The requests to the caller's listing, newest first. `status` is a comma-separated list."""
    return ConditionalJson.from_content(queries.load_inbox_page(get_caller().user_id, query))


@blueprint.get("/quotes/inbox/<uuid:id>")
@operation()
def get_inbox_request(id: UUID) -> InboxRequestSchema:
    return InboxRequestSchema.model_validate(queries.get_inbox_request(get_caller().user_id, id))


@blueprint.get("/quotes/<uuid:id>")
@operation()
def get_quote(id: UUID) -> QuoteRequestSchema:
    quote_request = queries.get_homeowner_request(get_caller().user_id, id)
    return QuoteRequestSchema.model_validate(quote_request)


@blueprint.patch("/quotes/<uuid:id>")
@operation()
def patch_quote(id: UUID, body: QuoteUpdate) -> QuoteStateSchema:
    """The vendor sets `viewed`, `quoted` or `declined`; the homeowner sets `withdrawn`."""
    return QuoteStateSchema.model_validate(update_request(get_caller().user_id, id, body))


@blueprint.post("/quotes/<uuid:id>/read")
@operation()
def mark_quote_read(id: UUID) -> QuoteRequestSchema:
    """Has no effect unless the request has an unread reply."""
    return QuoteRequestSchema.model_validate(mark_reply_read(get_caller().user_id, id))
