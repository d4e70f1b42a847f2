"""The privacy notice and the terms of use."""

from email.utils import parseaddr

from flask import Blueprint, render_template

from trotback.dependencies import get_settings

blueprint = Blueprint("legal_pages", __name__)


def get_contact_email() -> str:
    _, address = parseaddr(get_settings().mail_from)
    return address


@blueprint.get("/privacy")
def show_privacy_notice() -> str:
    return render_template("privacy.html", contact_email=get_contact_email())


@blueprint.get("/terms")
def show_terms() -> str:
    return render_template("terms.html", contact_email=get_contact_email())
