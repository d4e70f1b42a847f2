from sqlalchemy import func, select

from tests.factories.places import create_place
from trotback.database import db
from trotback.geocoding.models import Town


def run_import(app, country_code):
    return app.test_cli_runner().invoke(args=["import-places", "--country", country_code])


def count_towns_by_country():
    statement = select(Town.country_code, func.count()).group_by(Town.country_code)
    return dict(db.session.execute(statement).all())


def test_import_keeps_only_given_country(app):
    create_place(country_code="GB")

    run_import(app, "mt")

    assert list(count_towns_by_country()) == ["MT"]


def test_import_is_idempotent(app):
    run_import(app, "MT")
    expected_counts = count_towns_by_country()

    assert run_import(app, "MT").exit_code == 0
    assert count_towns_by_country() == expected_counts


def test_import_with_unknown_country_changes_nothing(app):
    create_place(country_code="GB")

    assert "unknown codes ['UK']" in run_import(app, "UK").output
    assert count_towns_by_country() == {"GB": 1}
