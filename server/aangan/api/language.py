from typing import Literal

from flask import request

Language = Literal["en", "hi"]


def get_request_language() -> Language:
    return "hi" if request.accept_languages.best_match(["en", "hi"]) == "hi" else "en"
