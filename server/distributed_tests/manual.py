"""Reads docs/operations.md, so that the tests run what an administrator would."""

import re

from benchmarks.deployment import SERVER_DIRECTORY

MANUAL_TEXT = (SERVER_DIRECTORY.parent / "docs" / "operations.md").read_text(encoding="utf-8")


def get_documented_script(heading):
    """Return the first shell block under `heading`."""
    return re.search(rf"\n## {heading}\n.*?```sh\n(.*?)```", MANUAL_TEXT, re.DOTALL)[1]
