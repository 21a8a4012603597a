"""The one tokenizer of message text, names and search queries."""

import re
import unicodedata

MAX_TERM_LENGTH = 40
# Japanese and Chinese have no spaces between words, so each character is a term.
UNSPACED_RANGES = "\u3040-\u30ff\u3400-\u9fff"
TERM_PATTERN = re.compile(rf"[{UNSPACED_RANGES}]|[^\W_{UNSPACED_RANGES}]+")


def extract_terms(text: str) -> list[str]:
    """Return the distinct words of `text`, without case, accents or apostrophes."""
    plain_text = "".join(
        character
        for character in unicodedata.normalize("NFKD", text).casefold()
        if not unicodedata.category(character).startswith("M") and character not in "'’"
    )
    return sorted({term[:MAX_TERM_LENGTH] for term in TERM_PATTERN.findall(plain_text)})


def matches_terms(text: str, query_terms: list[str]) -> bool:
    """Return whether each of `query_terms` starts a word of `text`."""
    terms = extract_terms(text)
    return all(any(term.startswith(prefix) for term in terms) for prefix in query_terms)
