"""The operator's commands: `flask --app trotback.wsgi COMMAND`."""

import json
from datetime import timedelta
from urllib.parse import urlsplit

import click
from flask.cli import with_appcontext
from sqlalchemy import or_, select

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.dependencies import get_dependencies, get_settings
from trotback.lost_reports.models import LostReport
from trotback.notifications.mail_sender import Mail, MailDeliveryError
from trotback.operations.abuse_reports import collect_abuse_reports
from trotback.operations.moderation import close_false_report, disable_user, enable_user
from trotback.pets.models import Pet
from trotback.tags.codes import parse_tag_code
from trotback.tags.models import QrTag


def get_user(email_or_id: str) -> User:
    key = email_or_id.strip().lower()
    user = db.session.scalar(select(User).where(or_(User.email == key, User.id == key)))
    if user is None:
        raise click.ClickException(f"No account with email_or_id={email_or_id}")
    return user


def lock_unresolved_report(code_or_url: str) -> LostReport:
    code = parse_tag_code(urlsplit(code_or_url).path.removeprefix("/t/").rstrip("/"))
    has_code = or_(
        Pet.tag.has(QrTag.code == code), Pet.lost_report.has(LostReport.public_code == code)
    )
    pet = db.session.scalar(select(Pet).where(has_code).with_for_update())
    if pet is None or pet.lost_report is None:
        raise click.ClickException(f"No unresolved lost report with code_or_url={code_or_url}")
    return pet.lost_report


@click.command("list-abuse-reports")
@click.option("--days", "day_count", type=click.IntRange(1, 36500), default=30, show_default=True)
@with_appcontext
def list_abuse_reports(day_count: int) -> None:
    """Print recent reports of threads and profiles as JSON."""
    reports = collect_abuse_reports(since=get_current_time() - timedelta(days=day_count))
    click.echo(json.dumps(reports, indent=2, ensure_ascii=False, default=str))


@click.command("close-lost-report")
@click.argument("code_or_url")
@with_appcontext
def close_lost_report(code_or_url: str) -> None:
    """Close a false lost report, and tell its owner."""
    report = lock_unresolved_report(code_or_url)
    close_false_report(report)
    db.session.commit()
    click.echo(f"Closed lost report id={report.id} of owner_id={report.pet.owner_id}")


@click.command("disable-account")
@click.argument("email_or_id")
@with_appcontext
def disable_account(email_or_id: str) -> None:
    """Refuse sign-in, and hide the account's tags and reports."""
    user = get_user(email_or_id)
    disable_user(user)
    db.session.commit()
    click.echo(f"Disabled account id={user.id}")


@click.command("enable-account")
@click.argument("email_or_id")
@with_appcontext
def enable_account(email_or_id: str) -> None:
    """Restore a disabled account's sign-in and tags."""
    user = get_user(email_or_id)
    enable_user(user)
    db.session.commit()
    click.echo(f"Enabled account id={user.id}")


@click.command("send-test-email")
@click.argument("recipient")
@with_appcontext
def send_test_email(recipient: str) -> None:
    """Send an email through the configured SMTP server."""
    settings = get_settings()
    mail = Mail(recipient, "Trotback test email", f"{settings.public_base_url} can send email.")
    try:
        get_dependencies().mail_sender.send_mail(mail)
    except MailDeliveryError as error:
        raise click.ClickException(
            f"{error} at SMTP_HOST={settings.smtp_host} SMTP_PORT={settings.smtp_port} "
            f"SMTP_SECURITY={settings.smtp_security}: {error.__cause__}"
        ) from error
    click.echo(f"The SMTP server accepted an email for {recipient}")
