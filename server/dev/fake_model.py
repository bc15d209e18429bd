"""A stand-in for the language model, for development and tests."""

import time
from threading import Lock

from aangan.api.language import Language
from aangan.assistant.model import ModelError, Prompt
from aangan.assistant.prompt import CATALOG_HEADING, ENTRY_SEPARATOR, LANGUAGE_RULES
from aangan.moodboards.notes_prompt import NOTE_RULES

ERROR_MARKER = "[error]"
SLOW_MARKER = "[slow]"
REPLY_ITEM_COUNT = 3

REPLY_TEMPLATES: dict[Language, str] = {
    "en": (
        "This is a sample reply, as no language model is connected. "
        "These catalog items match your question and your home best:\n{items}"
    ),
    "hi": (
        "यह नमूने का जवाब है, क्योंकि कोई लैंग्वेज मॉडल जुड़ा नहीं है। "
        "कैटलॉग की ये चीज़ें आपके सवाल और घर से सबसे ज़्यादा मेल खाती हैं:\n{items}"
    ),
}
NOTE_TEMPLATES: dict[Language, str] = {
    "en": (
        "This is a sample note, as no language model is connected. The board starts from {items}. "
        "Let one surface lead and keep the others quiet, so that daylight and greenery do the "
        "rest. Repeat the deepest colour of the palette in cushions or a rug, group the plants "
        "near the window, and look at real samples in your own room, morning and evening, before "
        "you place an order."
    ),
    "hi": (
        "यह नमूने का नोट है, क्योंकि कोई लैंग्वेज मॉडल जुड़ा नहीं है। इस बोर्ड की शुरुआत {items} से "
        "होती है। किसी एक सतह को उभरने दें और बाकी को सादा रखें, ताकि धूप और हरियाली अपना काम कर "
        "सकें। पैलेट का सबसे गहरा रंग कुशन या दरी में दोहराएँ, पौधों को खिड़की के पास रखें, और ऑर्डर "
        "देने से पहले असली सैंपल अपने कमरे में सुबह और शाम की रोशनी में ज़रूर देख लें।"
    ),
}


class FakeModel:
    """Returns canned text that names the first items of the prompt's catalog.

    A question containing `[error]` fails its first attempt and succeeds when retried.
    A question containing `[slow]` is answered after `delay_seconds`.
    """

    def __init__(self, delay_seconds: float = 4.0) -> None:
        self._delay_seconds = delay_seconds
        self._failed_questions: set[str] = set()
        self._lock = Lock()

    def generate_reply(self, prompt: Prompt) -> str:
        if SLOW_MARKER in prompt.question:
            time.sleep(self._delay_seconds)
        if ERROR_MARKER in prompt.question:
            self._fail_first_attempt(prompt.question)

        language: Language = "hi" if LANGUAGE_RULES["hi"] in prompt.instructions else "en"
        names = parse_catalog_names(prompt.instructions)[:REPLY_ITEM_COUNT]
        if prompt.instructions.startswith(NOTE_RULES):
            return NOTE_TEMPLATES[language].format(items=", ".join(names))
        return REPLY_TEMPLATES[language].format(items="\n".join(f"- **{name}**" for name in names))

    def _fail_first_attempt(self, question: str) -> None:
        with self._lock:
            if question in self._failed_questions:
                self._failed_questions.remove(question)
                return
            self._failed_questions.add(question)
        raise ModelError(f"Simulated failure: question contains {ERROR_MARKER}")


def parse_catalog_names(instructions: str) -> list[str]:
    lines = instructions.partition(f"{CATALOG_HEADING}\n")[2].splitlines()
    return [line.removeprefix("- ").partition(ENTRY_SEPARATOR)[0] for line in lines]
