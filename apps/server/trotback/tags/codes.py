"""Tag codes: 10 characters of Crockford base32."""

import re
import secrets
import unicodedata

from trotback.dependencies import get_settings

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10
CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")
# Includes the Unicode dashes that keyboards and word processors substitute for a hyphen.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")


def generate_tag_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_tag_code(text: str) -> str | None:
    """Return the canonical form of a typed code, or None if `text` is malformed."""
    normalized_text = unicodedata.normalize("NFKC", text).upper()
    code = SEPARATOR_PATTERN.sub("", normalized_text).translate(CONFUSABLE_CHARACTERS)
    return code if CODE_PATTERN.fullmatch(code) else None


def build_public_url(code: str) -> str:
    """Return the link in a QR code. Printed tags hold it, so its format never changes."""
    return f"{get_settings().public_base_url}/t/{code}"
