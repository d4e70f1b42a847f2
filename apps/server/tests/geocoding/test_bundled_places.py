"""Searches the bundled data. The addresses share one test, since each test has to import."""

from trotback.database import db
from trotback.geocoding.importer import import_places

COUNTRY_CODES = ("AU", "BR", "CA", "DE", "DK", "FR", "GB", "IE", "LU", "MT", "NL", "UA", "US")
EXPECTED_LABEL_PREFIXES = {
    "12 High St, Leeds": "Leeds, England",
    "12 London Road, Leeds": "Leeds, England",
    "Flat 2, 14 York Rd, Leeds LS6 2AB": "LS6, ",
    "3 rue de Paris, Lyon": "Lyon, ",
    "The Green, Otley": "Otley, Leeds",
    "manch": "Manchester, England",
    "sao paulo brazil": "São Paulo, Brazil",
    "München": "Munich, ",
    "Mu\u0308nchen": "Munich, ",
    "MUENCHEN": "Munich, ",
    "Koln Deutschland": "Köln, ",
    "Kobenhavn": "Copenhagen, ",
    "Київ": "Kyiv, ",
    "New York": "New York City, ",
    "nyc": "New York City, ",
    "Portland, ME": "Portland, Maine",
    "London, ON": "London, Ontario",
    "Perth UK": "Perth, Perth and Kinross",
    "Newcastle NSW": "Newcastle, New South Wales",
    "Saint Albans": "St Albans, ",
    "st.louis": "St. Louis, Missouri",
    "kings lynn": "King's Lynn, ",
    "stratford on avon": "Stratford-upon-Avon, ",
    "sw1a1aa": "SW1A, ",
    "SW1A\u00a01AA": "SW1A, ",
    "LS1 4": "LS1, ",
    "M1 1AE": "M1, ",
    "k2c 0a1": "K2C, Ottawa",
    "02134-1234": "02134, Allston",
    "021341234": "02134, Allston",
    "1012 AB": "1012, Amsterdam",
    "D02 X285": "D02, ",
    "VLT 1117": "VLT, ",
    "L-1111": "L-1111, ",
    "1111 Luxembourg": "L-1111, ",
}


def test_typed_addresses_resolve(client):
    import_places(COUNTRY_CODES)
    db.session.commit()

    def search_places(text):
        return client.get("/places", query_string={"q": text}).json["items"]

    label_prefixes = {
        text: search_places(text)[0]["label"][: len(prefix)]
        for text, prefix in EXPECTED_LABEL_PREFIXES.items()
    }
    assert label_prefixes == EXPECTED_LABEL_PREFIXES
    assert [place["name"] for place in search_places("Springfield")].count("Springfield") > 2


def test_partial_postcode_is_completed_in_device_country(client):
    import_places(("DK",))
    db.session.commit()

    response = client.get("/places?q=800&country=DK")

    assert response.json["items"][0]["name"] == "8000"
