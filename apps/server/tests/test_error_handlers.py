from tests.factories.pets import build_pet_body


def test_unknown_path_returns_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_malformed_json_returns_error_body(owner_client):
    response = owner_client.post("/pets", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_body_over_64_kib_returns_413(owner_client):
    response = owner_client.post("/pets", json=build_pet_body(name="x" * 65_536))

    assert response.status_code == 413


def test_validation_error_names_field(owner_client):
    response = owner_client.post("/pets", json=build_pet_body(birthDate="2199-01-01"))

    assert response.json == {
        "code": "validation_error",
        "message": "Birth date: This date can’t be in the future",
        "fields": {"birthDate": "This date can’t be in the future"},
    }
