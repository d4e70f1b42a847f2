"""The home page, where a finder types the code of a tag or poster."""

import re

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from trotback.public_profiles.codes import find_active_code
from trotback.tags.codes import parse_tag_code

LINK_PATTERN = re.compile(r"/t/([\w-]+)", re.IGNORECASE)
MALFORMED_CODE_MESSAGE = "Enter the 10 letters and numbers from a Trotback tag or poster"
INACTIVE_CODE_MESSAGE = "This tag is no longer active, or the code has a typo. Check it once more"

blueprint = Blueprint("home_page", __name__)


@blueprint.get("/")
def show_home_page() -> str:
    return render_template("home.html")


@blueprint.get("/find")
def open_typed_code() -> ResponseReturnValue:
    """Redirect to the profile of a typed code or a pasted link, or show the form again."""
    text = request.args.get("code", "")
    link_match = LINK_PATTERN.search(text)
    code = parse_tag_code(link_match[1] if link_match else text)
    if code is None:
        return render_template("home.html", text=text, error=MALFORMED_CODE_MESSAGE), 404
    if find_active_code(code) is None:
        return render_template("home.html", text=text, error=INACTIVE_CODE_MESSAGE), 404
    return redirect(f"/t/{code}", 303)
