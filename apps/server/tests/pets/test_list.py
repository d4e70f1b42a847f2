from sqlalchemy import event

from tests.factories.lost_reports import create_lost_report
from tests.factories.pets import create_pet
from trotback.database import db


def count_list_queries(client):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    client.get("/pets")
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_list_includes_unresolved_report_with_true_position(owner, owner_client):
    pet = create_pet(owner)
    create_lost_report(pet, status="resolved")
    report = create_lost_report(pet, lat=53.8194)

    [item] = owner_client.get("/pets").json["items"]

    assert item["lostReport"]["publicCode"] == report.public_code
    assert item["lostReport"]["lat"] == 53.8194


def test_list_query_count_is_independent_of_pet_count(owner, owner_client):
    create_lost_report(create_pet(owner))
    expected_query_count = count_list_queries(owner_client)
    for _ in range(3):
        create_lost_report(create_pet(owner))

    assert count_list_queries(owner_client) == expected_query_count
