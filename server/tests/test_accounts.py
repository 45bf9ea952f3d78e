from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from app.sync.models import MODELS_BY_ENTITY
from testing.records import build_record
from testing.server_process import SECRET_KEY
from tests.support import JPEG, PASSWORD, create_email

PROTECTED_ROUTES = [
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("POST", "/media"),
    ("GET", f"/media/{'a' * 64}"),
    ("POST", "/auth/delete-account"),
]


def post_registration(client, email, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def fail_logins(account, failure_count):
    return [account.log_in("wrong password").status_code for _ in range(failure_count)]


def test_registration_returns_a_session(client):
    response = post_registration(client, create_email())

    assert response.status_code == 201
    assert response.json().keys() == {"token", "userId"}


def test_registration_refuses_a_taken_address_in_any_case(client, account):
    assert post_registration(client, account.email.upper()).status_code == 409


def test_registration_refuses_a_malformed_address(client):
    response = post_registration(client, "office")

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", "email"]


@pytest.mark.parametrize("password", ["a" * 8, "ü" * 36])
def test_registration_accepts_a_password_at_the_limit(client, password):
    assert post_registration(client, create_email(), password).status_code == 201


@pytest.mark.parametrize(
    ("password", "expected_limit"), [("a" * 7, "8 characters"), ("ü" * 36 + "a", "72 bytes")]
)
def test_registration_names_the_password_limit(client, password, expected_limit):
    response = post_registration(client, create_email(), password)

    assert response.status_code == 422
    assert expected_limit in response.text


def test_validation_error_does_not_echo_the_password(client):
    assert "secret" not in post_registration(client, create_email(), "secret").text


def test_login_trims_the_address_and_ignores_its_case(client, account):
    credentials = {"email": f" {account.email.upper()} ", "password": PASSWORD}

    assert client.post("/auth/login", json=credentials).json()["userId"] == account.user_id


def test_login_answers_the_same_for_a_wrong_address_and_a_wrong_password(client, account):
    wrong_address = client.post("/auth/login", json={"email": create_email(), "password": PASSWORD})
    wrong_password = account.log_in("wrong")

    assert wrong_address.status_code == wrong_password.status_code == 401
    assert wrong_address.json() == wrong_password.json()


def test_login_is_blocked_after_ten_failures(account):
    assert fail_logins(account, 10) == [401] * 10
    assert account.log_in().status_code == 429


def test_login_block_does_not_affect_another_address(account, other_account):
    fail_logins(account, 10)

    assert other_account.log_in().status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
def test_login_block_lasts_fifteen_minutes(account, database, elapsed_minutes, expected_status):
    fail_logins(account, 10)
    database.execute(
        "UPDATE rate_limit_attempts SET expires_at = expires_at - %s",
        [timedelta(minutes=elapsed_minutes)],
    )

    assert account.log_in().status_code == expected_status


def test_successful_login_resets_the_failure_count(account):
    fail_logins(account, 9)
    account.log_in()

    assert fail_logins(account, 10) == [401] * 10


def test_parallel_guesses_on_several_workers_share_one_limit(server_account):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(server_account.log_in, ["wrong password"] * 24))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 14


def test_token_lasts_ninety_days(account):
    expires_at = datetime.fromtimestamp(
        jwt.decode(account.token, SECRET_KEY, ["HS256"])["exp"], UTC
    )

    assert round((expires_at - datetime.now(UTC)) / timedelta(days=1)) == 90


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer nonsense"}])
@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_requires_a_valid_token(client, method, path, headers):
    assert client.request(method, path, headers=headers).status_code == 401


@pytest.mark.parametrize(
    ("lifetime_days", "key", "expected_status"),
    [(1, SECRET_KEY, 200), (-1, SECRET_KEY, 401), (1, SECRET_KEY[::-1], 401)],
    ids=["valid", "expired", "signed with another key"],
)
def test_token_expiry_and_signature_are_checked(account, lifetime_days, key, expected_status):
    expires_at = datetime.now(UTC) + timedelta(days=lifetime_days)
    account.token = jwt.encode({"sub": account.user_id, "ver": 0, "exp": expires_at}, key)

    assert account.get("/sync/pull").status_code == expected_status


def test_deletion_with_a_wrong_password_keeps_the_account(account):
    assert account.delete("wrong password").status_code == 403
    assert account.log_in().status_code == 200


def test_deletion_shares_the_password_attempt_limit(account):
    fail_logins(account, 10)

    assert account.delete().status_code == 429


def test_deletion_revokes_the_token(account):
    assert account.delete().status_code == 204
    assert account.get("/sync/pull").status_code == 401


@pytest.mark.parametrize("entity", MODELS_BY_ENTITY)
def test_deletion_removes_the_rows(account, database, entity):
    account.push(build_record(entity, id=account.user_id))
    query = f"SELECT 1 FROM {MODELS_BY_ENTITY[entity].__tablename__} WHERE owner_id = %s"
    assert database.execute(query, [account.user_id]).rowcount == 1

    account.delete()

    assert database.execute(query, [account.user_id]).rowcount == 0


def test_deletion_removes_the_files(account, settings):
    account.upload_and_get_key(JPEG)

    account.delete()

    assert not (settings.media_directory / account.user_id).exists()


def test_address_can_register_again_after_deletion(client, account):
    account.delete()

    assert post_registration(client, account.email).status_code == 201
