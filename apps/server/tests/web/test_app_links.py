import pytest

from trotback.dependencies import get_settings

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_file_returns_404_without_its_setting(client, path):
    assert client.get(path).status_code == 404


def test_apple_file_claims_only_tag_links(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "apple_team_id", "A1B2C3D4E5")

    assert client.get(APPLE_PATH).json["applinks"]["details"] == [
        {"appIDs": ["A1B2C3D4E5.app.trotback.mobile"], "components": [{"/": "/t/*"}]}
    ]


def test_apple_file_allows_password_autofill(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "apple_team_id", "A1B2C3D4E5")

    assert client.get(APPLE_PATH).json["webcredentials"] == {
        "apps": ["A1B2C3D4E5.app.trotback.mobile"]
    }


def test_android_file_lists_each_fingerprint_in_upper_case(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "android_cert_fingerprint", "ab:01, CD:02")

    assert client.get(ANDROID_PATH).json == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.trotback.mobile",
                "sha256_cert_fingerprints": ["AB:01", "CD:02"],
            },
        }
    ]
