"""The state machine of a quote request."""

from dataclasses import dataclass
from enum import Enum, StrEnum, auto


class QuoteStatus(StrEnum):
    SENT = "sent"
    VIEWED = "viewed"
    QUOTED = "quoted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Party(Enum):
    HOMEOWNER = auto()
    VENDOR = auto()


OPEN_STATUSES = (QuoteStatus.SENT, QuoteStatus.VIEWED)
REPLIED_STATUSES = (QuoteStatus.QUOTED, QuoteStatus.DECLINED)


@dataclass(frozen=True)
class Transition:
    """The rule for one target status. A current status in neither tuple is a conflict."""

    party: Party
    allowed_from: tuple[QuoteStatus, ...]
    ignored_from: tuple[QuoteStatus, ...]


TRANSITIONS = {
    QuoteStatus.VIEWED: Transition(
        Party.VENDOR,
        allowed_from=(QuoteStatus.SENT,),
        ignored_from=(QuoteStatus.VIEWED, *REPLIED_STATUSES, QuoteStatus.WITHDRAWN),
    ),
    QuoteStatus.QUOTED: Transition(
        Party.VENDOR, allowed_from=(*OPEN_STATUSES, QuoteStatus.QUOTED), ignored_from=()
    ),
    QuoteStatus.DECLINED: Transition(
        Party.VENDOR, allowed_from=OPEN_STATUSES, ignored_from=(QuoteStatus.DECLINED,)
    ),
    QuoteStatus.WITHDRAWN: Transition(
        Party.HOMEOWNER, allowed_from=OPEN_STATUSES, ignored_from=(QuoteStatus.WITHDRAWN,)
    ),
}
