"""Validates the phone number or email address that a finder shares."""

import re
import unicodedata

from pydantic import validate_email
from pydantic_core import PydanticCustomError

# E.164 allows 15 digits. An international prefix and a trunk "(0)" add up to 4.
PHONE_NUMBER_PATTERN = re.compile(
    r"\(?\+?(?:[ ()./-]*\d){6,19}\)?(?:,? ?(?:x|ext\.?|extension) ?\d{1,6})?", re.IGNORECASE
)
LABEL_PATTERN = re.compile(r"^(?:tel|phone|mobile|mailto|e-?mail): ?", re.IGNORECASE)


def normalize_character(character: str) -> str:
    match unicodedata.category(character):
        case "Nd":
            return str(unicodedata.decimal(character))
        case "Pd":
            return "-"
        # Contacts apps wrap a copied number in invisible direction marks.
        case "Cf":
            return ""
        case _:
            return character


def parse_contact_details(text: str) -> str:
    """Return an email address, or a phone number with ASCII digits in the typed grouping."""
    text = "".join(map(normalize_character, unicodedata.normalize("NFKC", text)))
    text = LABEL_PATTERN.sub("", text).strip(" .,")
    if PHONE_NUMBER_PATTERN.fullmatch(text):
        return text
    try:
        _, email = validate_email(text)
    except PydanticCustomError:
        raise PydanticCustomError("invalid_contact", "Enter one phone number or email") from None
    return email
