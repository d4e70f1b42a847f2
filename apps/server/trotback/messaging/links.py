import re
import unicodedata

# The first alternative consumes an email address, so that its host name is not a link.
LINK_PATTERN = re.compile(
    r"""
    (?<![\w.+-]) [\w.+-]+ @ [\w-]+ (?:\.[\w-]+)+
    | (?P<link>
        (?<=\w) ://
        | \b www\.\w
        | (?<![\w-]) (?<![\w-]\.) (?:[\w-]+\.)+ (?: [a-z]{2,}/ | (?:com|net|org|io)\b )
    )
    """,
    re.IGNORECASE | re.VERBOSE,
)


def contains_link(text: str) -> bool:
    matches = LINK_PATTERN.finditer(unicodedata.normalize("NFKC", text))
    return any(match["link"] for match in matches)
