import logging
import re

REDACTIONS = [
    # PostgreSQL quotes the offending row, which can hold a comment, from DETAIL onward.
    (re.compile(r"DETAIL: .*?(?=\n\nThe above exception|\Z)", re.S), "DETAIL: [redacted]"),
    # Device ids cannot be distinguished from other UUIDs.
    (re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.I), "[uuid]"),
    # Session tokens and the tokens of password links.
    (re.compile(r"[0-9a-f]{32,}", re.I), "[token]"),
]


class RedactingFormatter(logging.Formatter):
    """Removes tokens, device ids and row contents from messages and tracebacks."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text
