from datetime import timedelta

import pytest

from tests.support import create_email

NEW_PASSWORD = "a new password"


def request_reset(client, email, **fields):
    return client.post("/auth/password-reset/request", json={"email": email, **fields})


def confirm_reset(account, code, password=NEW_PASSWORD):
    body = {"email": account.email, "code": code, "password": password}
    return account.client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def code(client, account, mailer):
    request_reset(client, account.email)
    return mailer.get_last_code(account.email)


def test_unknown_address_is_accepted_but_gets_no_mail(client, mailer):
    email = create_email()

    assert request_reset(client, email).status_code == 202
    assert mailer.get_mails_to(email) == []


@pytest.mark.parametrize(
    ("fields", "expected_word"),
    [({}, "password"), ({"language": "en"}, "password"), ({"language": "de"}, "Passwort")],
)
def test_mail_uses_the_requested_language(client, account, mailer, fields, expected_word):
    request_reset(client, account.email, **fields)

    [mail] = mailer.get_mails_to(account.email)
    assert expected_word in mail.subject
    assert expected_word in mail.body


def test_fourth_request_in_an_hour_is_accepted_but_gets_no_mail(client, account, mailer):
    statuses = [request_reset(client, account.email).status_code for _ in range(4)]

    assert statuses == [202] * 4
    assert len(mailer.get_mails_to(account.email)) == 3


def test_code_replaces_the_password(account, code):
    confirm_reset(account, code)

    assert account.log_in(NEW_PASSWORD).status_code == 200
    assert account.log_in().status_code == 401


def test_code_returns_a_working_token(account, code):
    account.token = confirm_reset(account, code).json()["token"]

    assert account.get("/sync/pull").status_code == 200


def test_code_revokes_earlier_tokens(account, code):
    confirm_reset(account, code)

    assert account.get("/sync/pull").status_code == 401


def test_code_works_once(account, code):
    assert [confirm_reset(account, code).status_code for _ in range(2)] == [200, 400]


def test_code_does_not_work_for_another_account(client, other_account, code):
    request_reset(client, other_account.email)

    assert confirm_reset(other_account, code).status_code == 400


def test_new_code_replaces_the_earlier_one(client, account, mailer, code):
    request_reset(client, account.email)

    assert confirm_reset(account, code).status_code == 400
    assert confirm_reset(account, mailer.get_last_code(account.email)).status_code == 200


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_guesses(account, code, wrong_guess_count, expected_status):
    for _ in range(wrong_guess_count):
        assert confirm_reset(account, "wrong").status_code == 400

    assert confirm_reset(account, code).status_code == expected_status


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_code_lasts_fifteen_minutes(account, code, database, elapsed_minutes, expected_status):
    database.execute(
        "UPDATE password_reset_codes SET expires_at = expires_at - %s",
        [timedelta(minutes=elapsed_minutes)],
    )

    assert confirm_reset(account, code).status_code == expected_status


def test_too_short_password_does_not_consume_the_code(account, code):
    assert confirm_reset(account, code, "short").status_code == 422
    assert confirm_reset(account, code).status_code == 200


def test_code_lifts_the_login_block(account, code):
    for _ in range(10):
        account.log_in("wrong password")

    confirm_reset(account, code)

    assert account.log_in(NEW_PASSWORD).status_code == 200
