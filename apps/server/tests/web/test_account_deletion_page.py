import pytest

from trotback.auth.service import find_user_by_email


@pytest.fixture
def request_code(client, sent_mails):
    def request_and_read_code(email):
        client.post("/delete-account", data={"email": email})
        return sent_mails[-1].subject[:6]

    return request_and_read_code


def confirm_deletion(client, email, code):
    return client.post("/delete-account/confirm", data={"email": email, "code": code})


def test_emailed_code_deletes_account(client, owner, request_code):
    response = confirm_deletion(client, owner.email, request_code(owner.email))

    assert "Your account is deleted" in response.text
    assert find_user_by_email(owner.email) is None


def test_email_and_code_are_accepted_as_typed(client, owner, request_code):
    typed_email = f" {owner.email.upper()} "
    code = request_code(typed_email)

    confirm_deletion(client, typed_email, f"{code[:3]} {code[3:]}")

    assert find_user_by_email(owner.email) is None


def test_email_states_that_the_code_deletes_the_account(owner, request_code, sent_mails):
    request_code(owner.email)

    assert "delete your Trotback account" in sent_mails[0].subject


def test_wrong_code_keeps_account(client, owner, request_code):
    wrong_code = f"{(int(request_code(owner.email)) + 1) % 1_000_000:06d}"

    response = confirm_deletion(client, owner.email, wrong_code)

    assert "That code is wrong or has expired" in response.text
    assert find_user_by_email(owner.email) is not None


def test_malformed_code_shows_the_form_again(client, owner):
    response = confirm_deletion(client, owner.email, "12")

    assert "Enter the 6 digits from the email" in response.text


def test_unknown_email_is_not_revealed_before_the_code(client):
    response = client.post("/delete-account", data={"email": "unknown@example.com"})

    assert "<h1>Check your email</h1>" in response.text


def test_unknown_email_creates_no_account(client, request_code):
    email = "unknown@example.com"

    response = confirm_deletion(client, email, request_code(email))

    assert "There is no account to delete" in response.text
    assert find_user_by_email(email) is None


def test_invalid_email_is_kept_as_text(client):
    response = client.post("/delete-account", data={"email": "<b>ana"})

    assert response.status_code == 422
    assert 'value="&lt;b&gt;ana"' in response.text


def test_sixth_code_request_is_refused(client, owner, request_code):
    for _ in range(5):
        request_code(owner.email)

    response = client.post("/delete-account", data={"email": owner.email})

    assert response.status_code == 429
