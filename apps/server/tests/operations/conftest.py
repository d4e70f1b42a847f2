import pytest


@pytest.fixture
def run_command(app):
    """Return a function that runs a Flask command with a database session of its own."""

    def invoke_command(*arguments):
        with app.app_context():
            return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return invoke_command
