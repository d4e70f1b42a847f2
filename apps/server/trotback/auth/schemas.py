import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from trotback.accounts.schemas import AccountResponse, DisplayName
from trotback.schemas import RequestSchema, ResponseSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def remove_code_separators(code: object) -> object:
    return re.sub(r"[\s-]", "", code) if isinstance(code, str) else code


Email = Annotated[EmailStr, AfterValidator(str.lower)]
EmailedCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class CodeRequest(RequestSchema):
    email: Email


class CodeVerificationRequest(RequestSchema):
    email: Email
    code: EmailedCode
    password: NewPassword | None = Field(None, description="Becomes the account's password.")
    display_name: DisplayName | None = Field(None, description="Used only for a new account.")


class PasswordSignInRequest(RequestSchema):
    email: Email
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class SessionResponse(ResponseSchema):
    token: str
    user: AccountResponse
