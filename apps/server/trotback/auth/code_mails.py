"""The emails that carry a one-time code."""

from trotback.auth.codes import CODE_LIFETIME_MINUTES
from trotback.notifications.mail_sender import Mail

CODE_ADVICE = (
    f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. Never share it, even "
    "with someone who says they have found your pet.\n\n"
    "If you didn’t ask for a code, you can ignore this email."
)


def build_sign_in_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Trotback code",
        body=f"Your Trotback code is {code}\n\n{CODE_ADVICE}",
    )


def build_deletion_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your code to delete your Trotback account",
        body=f"To delete your Trotback account for good, enter the code {code}\n\n{CODE_ADVICE}",
    )
