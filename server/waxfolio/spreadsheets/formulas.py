"""Keeps text that a spreadsheet would run as a formula as text, reversibly."""

import re

# Text that already starts with apostrophes gets one more, so that removing one always restores it.
UNSAFE_START = re.compile(r"'*[=+\-@\s\uff1d\uff0b\uff0d\uff20]")


def escape_formula(text: str) -> str:
    return f"'{text}" if UNSAFE_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and UNSAFE_START.match(text) else text
