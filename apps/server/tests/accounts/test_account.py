def test_update_account_stores_trimmed_display_name(owner_client):
    owner_client.patch("/account", json={"displayName": "  Ana  "})

    assert owner_client.get("/account").json["displayName"] == "Ana"


def test_update_account_refuses_blank_display_name(owner_client):
    assert owner_client.patch("/account", json={"displayName": "  "}).status_code == 422
