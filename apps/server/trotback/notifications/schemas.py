from pydantic import Field

from trotback.schemas import RequestSchema


class PushTokenRequest(RequestSchema):
    push_token: str = Field(pattern=r"^Expo(nent)?PushToken\[[!-Z^-~]{1,200}\]$")
