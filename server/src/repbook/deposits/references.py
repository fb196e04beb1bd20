"""The reference numbers that advisors read to clients and to the back office."""

import secrets

# Omits 0, 1, I, L and O, which are easily misread, and U, to avoid accidental words.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"


def generate_reference() -> str:
    """Return a random reference such as "DEP-7K4M-92QX"."""
    characters = "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(8))
    return f"DEP-{characters[:4]}-{characters[4:]}"
