from trotback.settings import Settings

DEFAULT_SETTINGS = {
    "database_url": "postgresql://localhost/unused",
    "public_base_url": "https://trotback.example",
    "secret_key": "test-secret-key-of-at-least-32-characters",
    "media_directory": "unused",
    "trusted_proxy_count": 1,
    "mail_from": "Trotback <hello@trotback.example>",
    "smtp_host": "127.0.0.1",
}


def build_settings(**overrides):
    return Settings(_env_file=None, **DEFAULT_SETTINGS | overrides)
