from tests.factories.lost_reports import create_lost_report
from tests.factories.messages import contact_owner, send_finder_reply
from tests.factories.pets import create_pet
from tests.factories.photos import create_cover_photo


def sign_in(client, sent_mails, user):
    client.post("/auth/request-code", json={"email": user.email})
    body = {"email": user.email, "code": sent_mails[-1].subject[:6]}
    return client.post("/auth/verify", json=body)


def test_disabling_ends_sessions(run_command, owner, owner_client):
    run_command("disable-account", owner.email.upper())

    assert owner_client.get("/account").status_code == 401


def test_disabled_account_cannot_sign_in(run_command, client, sent_mails, owner):
    run_command("disable-account", owner.id)

    response = sign_in(client, sent_mails, owner)

    assert (response.status_code, response.json["code"]) == (403, "account_disabled")


def test_disabling_deactivates_only_that_accounts_codes(run_command, client, owner):
    report = create_lost_report(create_pet(owner))
    codes = [report.public_code, report.pet.tag.code, create_pet().tag.code]

    run_command("disable-account", owner.id)

    assert [client.get(f"/t/{code}").status_code for code in codes] == [404, 404, 200]


def test_disabling_removes_reports_from_lost_nearby(run_command, owner_client):
    report = create_lost_report()

    run_command("disable-account", report.pet.owner_id)

    assert owner_client.get(f"/lost?lat={report.lat}&lng={report.lng}").json["items"] == []


def test_disabling_closes_threads(run_command, client, owner):
    thread_token = contact_owner(client, create_pet(owner).tag.code).json["threadToken"]

    run_command("disable-account", owner.id)

    assert send_finder_reply(client, thread_token).json["code"] == "thread_closed"


def test_disabling_hides_photo_in_threads(run_command, client, owner):
    pet = create_pet(owner)
    create_cover_photo(pet)
    thread_token = contact_owner(client, pet.tag.code).json["threadToken"]

    run_command("disable-account", owner.id)

    assert client.get(f"/finder-threads/{thread_token}").json["photoPath"] is None


def test_enabling_restores_sign_in(run_command, client, sent_mails, owner):
    run_command("disable-account", owner.id)

    run_command("enable-account", owner.id)

    assert sign_in(client, sent_mails, owner).status_code == 200


def test_enabling_restores_printed_tags(run_command, client, owner):
    pet = create_pet(owner)
    run_command("disable-account", owner.id)

    run_command("enable-account", owner.id)

    assert client.get(f"/t/{pet.tag.code}").status_code == 200


def test_unknown_account_is_an_error(run_command):
    result = run_command("disable-account", "nobody@example.com")

    assert result.exit_code == 1
    assert "No account with email_or_id=nobody@example.com" in result.output
