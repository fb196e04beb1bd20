"""Turning a brokerage's action text into an activity kind and description."""

import re
from functools import lru_cache

from repbook.activity.models import ActivityKind
from repbook.imports.vocabulary import ACTION_PHRASES, EMPTY_DESCRIPTIONS

MAX_DESCRIPTION_LENGTH = 500
# An action that quotes the security's name may cut it short.
COMPARED_PREFIX_LENGTH = 20

_KIND_NAMES = frozenset(kind.lower() for kind in ActivityKind)
_KINDS_BY_PHRASE = {phrase: kind for kind, phrases in ACTION_PHRASES.items() for phrase in phrases}
_PHRASE = re.compile(rf"\b(?:{'|'.join(sorted(_KINDS_BY_PHRASE, key=len, reverse=True))})\b")


@lru_cache(maxsize=8192)
def find_kind(action: str) -> ActivityKind | None:
    match = _PHRASE.search(re.sub(r"[\W_]+", " ", action.lower()))
    return _KINDS_BY_PHRASE[match[0]] if match else None


def build_description(action: str, description: str) -> str:
    """Keep what `action` says beyond its kind, such as "Sell Short", in the description."""
    if action.lower() in _KIND_NAMES or description.lower().startswith(f"{action.lower()} "):
        return description
    if description.lower() in EMPTY_DESCRIPTIONS or description[:COMPARED_PREFIX_LENGTH] in action:
        return action
    combined = f"{action}: {description}"
    return combined if len(combined) <= MAX_DESCRIPTION_LENGTH else description
