"""Development defaults for every required setting. The environment and .env override them."""

import socket
from pathlib import Path

import psutil
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings

from trotback.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


def find_lan_address() -> str:
    """Return the address at which a phone on the same network reaches this computer."""
    for addresses in psutil.net_if_addrs().values():
        for address in addresses:
            if address.family == socket.AF_INET and address.broadcast:
                return address.address
    return "localhost"


class DevServerOptions(BaseSettings):
    port: int = 8000
    data_directory: Path = SERVER_DIRECTORY / "var"


class DevSettings(Settings, DevServerOptions):
    database_url: str = "postgresql://localhost/trotback_dev"
    public_base_url: str = Field(
        default_factory=lambda values: f"http://{find_lan_address()}:{values['port']}"
    )
    media_directory: Path = Field(default_factory=lambda values: values["data_directory"] / "media")
    secret_key: SecretStr = SecretStr("development-only-secret-key")
    trusted_proxy_count: int = 0
    mail_from: str = "Trotback <hello@trotback.example>"
    smtp_host: str = "localhost"

    @property
    def preview_url(self) -> str:
        """The browser preview listens on the port after the server's."""
        return f"http://localhost:{self.port + 1}"
