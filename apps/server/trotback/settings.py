"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?://")

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    # Printed into QR tags, so it is permanent and never derived from the Host header.
    public_base_url: str = Field(pattern=r"^https://[^/]+/?$")
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    trusted_proxy_count: int = Field(ge=0)

    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    expo_push_base_url: str = "https://exp.host/--/api/v2/push"
    expo_access_token: SecretStr | None = None

    apple_team_id: str | None = None
    android_cert_fingerprint: str | None = None

    @field_validator("public_base_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read the settings, or exit with one line per missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
