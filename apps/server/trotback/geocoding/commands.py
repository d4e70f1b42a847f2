import click
from flask.cli import with_appcontext

from trotback.database import db
from trotback.geocoding.countries import load_country_names
from trotback.geocoding.importer import import_places


@click.command("import-places")
@click.option(
    "--country",
    "country_codes",
    multiple=True,
    metavar="CODE",
    help="Keep only this ISO 3166-1 country, such as GB. Repeatable. Default: all countries.",
)
@with_appcontext
def run_place_import(country_codes: tuple[str, ...]) -> None:
    """Replace the place tables with the bundled towns and postcodes."""
    country_codes = tuple(code.upper() for code in country_codes)
    if unknown_codes := [code for code in country_codes if code not in load_country_names()]:
        raise click.BadParameter(f"unknown codes {unknown_codes}", param_hint="--country")
    town_count, postcode_count = import_places(country_codes)
    db.session.commit()
    click.echo(f"Imported {town_count} towns and {postcode_count} postcodes")
