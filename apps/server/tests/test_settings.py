import pytest
from pydantic import ValidationError

from tests.factories.settings import build_settings
from tests.support.ports import find_free_port
from trotback.database import check_database_connection
from trotback.settings import Settings, load_settings


def test_load_settings_names_missing_variable(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)

    with pytest.raises(SystemExit, match="TRUSTED_PROXY_COUNT: Field required"):
        load_settings(Settings)


def test_public_base_url_must_use_https():
    with pytest.raises(ValidationError, match="public_base_url"):
        build_settings(public_base_url="http://trotback.example")


def test_unreachable_database_names_variable_to_set():
    settings = build_settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/trotback")

    with pytest.raises(SystemExit, match="set DATABASE_URL"):
        check_database_connection(settings.sqlalchemy_url)
