from itertools import count

from trotback.database import db
from trotback.geocoding.models import Town, TownName
from trotback.geocoding.search_keys import build_search_key

town_ids = count(1)


def create_place(
    name="Leeds", lat=53.7965, lng=-1.5479, *, region="England", country_code="GB", population=1000
):
    """Create a town that both the search and the nearest-place lookup find."""
    ranking_columns = {"country_code": country_code, "population": population}
    town = Town(
        id=next(town_ids),
        name=name,
        district="",
        region=region,
        area_keys=[build_search_key(region)],
        lat=lat,
        lng=lng,
        **ranking_columns,
    )
    key = build_search_key(name)
    db.session.add(town)
    db.session.add(TownName(key=key, town_id=town.id, is_alternate=False, **ranking_columns))
    db.session.commit()
    return town
