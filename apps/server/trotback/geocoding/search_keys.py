"""Reduces the spellings of a name or postcode to one search key."""

import re
import unicodedata

# Letters that Unicode does not decompose, and apostrophes, which do not separate words.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ħ": "h"}
    | {"\N{LATIN SMALL LETTER DOTLESS I}": "i", "&": " and "}
    | dict.fromkeys("'`\u2018\u2019\u02bb\u02bc", "")
)
SHORT_FORMS_BY_WORD = {
    "saint": "st",
    "sankt": "st",
    "sainte": "ste",
    "mount": "mt",
    "fort": "ft",
    "upon": "on",
}
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents or punctuation, and with ASCII digits."""
    if not text.isascii():
        text = "".join(
            str(unicodedata.decimal(character, character))
            for character in unicodedata.normalize("NFKD", text)
            if not unicodedata.category(character).startswith("M")
        )
    return WORD_PATTERN.findall(text.casefold().translate(CHARACTER_REPLACEMENTS))


def join_words(words: list[str]) -> str:
    return "".join(SHORT_FORMS_BY_WORD.get(word, word) for word in words)


def build_search_key(text: str) -> str:
    return join_words(split_words(text))
