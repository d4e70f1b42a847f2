from functools import cache
from pathlib import Path

from flask import Flask
from markupsafe import Markup

from trotback.web.elapsed_time import format_time_ago
from trotback.web.security_headers import get_csp_nonce

ASSET_DIRECTORY = Path(__file__).parent / "assets"


@cache
def read_asset(file_name: str) -> str:
    return (ASSET_DIRECTORY / file_name).read_text(encoding="utf-8")


def render_inline_asset(file_name: str) -> Markup:
    """Embed a style sheet or script, which saves a round trip on a slow connection."""
    nonce, content = get_csp_nonce(), read_asset(file_name)
    if file_name.endswith(".css"):
        return Markup(f'<style nonce="{nonce}">{content}</style>')
    return Markup(f'<script type="module" nonce="{nonce}">{content}</script>')


def configure_templates(app: Flask) -> None:
    app.jinja_env.trim_blocks = True
    app.jinja_env.lstrip_blocks = True
    app.add_template_global(render_inline_asset)
    app.add_template_filter(format_time_ago)
