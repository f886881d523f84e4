from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from tests.support import post_scan, run_concurrently
from waxfolio.accounts.models import SignInCode
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.schemas import Language

EMAIL = "collector@example.com"


def request_code(client, email=EMAIL, language="en"):
    return client.post("/auth/request-code", json={"email": email, "language": language})


def verify_code(client, code, email=EMAIL):
    body = {"email": email, "code": code, "language": "de", "currency": "EUR"}
    return client.post("/auth/verify", json=body)


def get_incorrect_code(mailer):
    return f"{(int(mailer.get_latest_code()) + 1) % 1_000_000:06}"


def test_mailed_code_creates_an_account_with_the_device_preferences(client, mailer):
    request_code(client)

    account = verify_code(client, mailer.get_latest_code()).json()["account"]

    assert (account["email"], account["language"], account["currency"]) == (EMAIL, "de", "EUR")
    assert account["isPro"] is False


def test_letter_case_of_the_address_is_ignored(sign_in):
    assert sign_in("Collector@Example.com").user_id == sign_in(EMAIL).user_id


@pytest.mark.parametrize("local_part", ["=?utf-8?q?other?=", "=?utf-8?q?a=0ab?=", "=?utf-8?q??="])
def test_address_that_a_mail_header_would_decode_is_refused(client, local_part):
    assert request_code(client, f"{local_part}@example.com").status_code == 422


def test_code_is_stored_only_as_a_hash(client, mailer, session):
    request_code(client)

    assert mailer.get_latest_code() not in session.scalar(select(SignInCode.code_hash))


@pytest.mark.parametrize("language", list(Language))
def test_mail_is_in_the_requested_language(client, mailer, language):
    request_code(client, language=language)

    assert mailer.messages[0]["Content-Language"] == language
    assert mailer.get_latest_code() in mailer.messages[0].get_content()


def test_incorrect_code_is_refused(client, mailer):
    request_code(client)

    assert verify_code(client, get_incorrect_code(mailer)).json()["code"] == "code_incorrect"


def test_code_expires_after_ten_minutes(client, session):
    request_code(client)

    lifetime = session.scalar(select(SignInCode.expires_at)) - datetime.now(UTC)

    assert timedelta(minutes=9) < lifetime <= timedelta(minutes=10)


def test_expired_code_is_refused(client, mailer, session):
    request_code(client)
    session.execute(update(SignInCode).values(expires_at=datetime.now(UTC)))
    session.commit()

    assert verify_code(client, mailer.get_latest_code()).json()["code"] == "code_expired"


def test_code_works_only_once(client, mailer):
    request_code(client)
    verify_code(client, mailer.get_latest_code())

    assert verify_code(client, mailer.get_latest_code()).json()["code"] == "code_expired"


def test_parallel_requests_get_five_attempts_in_total(client, mailer):
    request_code(client)

    responses = run_concurrently(lambda: verify_code(client, get_incorrect_code(mailer)), 12)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "code_expired": 7}


def test_correct_code_is_refused_after_five_failed_attempts(client, mailer):
    request_code(client)
    for _ in range(5):
        verify_code(client, get_incorrect_code(mailer))

    assert verify_code(client, mailer.get_latest_code()).json()["code"] == "code_expired"


def test_code_requests_for_one_email_are_rate_limited(client, settings):
    settings.code_requests_per_email_per_hour = 2

    responses = [request_code(client) for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
    assert int(responses[-1].headers["Retry-After"]) > 0


def test_undelivered_code_does_not_count_against_the_email(client, settings, mailer, monkeypatch):
    async def fail_delivery(message):
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP is stopped.")

    settings.code_requests_per_email_per_hour = 1
    with monkeypatch.context() as patch:
        patch.setattr(mailer, "send_message", fail_delivery)
        assert request_code(client).json()["code"] == "mail_unavailable"

    assert request_code(client).status_code == 204


def test_code_requests_from_one_client_address_are_rate_limited(client, settings):
    settings.code_requests_per_address_per_hour = 1
    request_code(client, "first@example.com")

    assert request_code(client, "second@example.com").json()["code"] == "rate_limited"


def test_code_request_does_not_reveal_whether_the_account_exists(client, sign_in):
    sign_in(EMAIL)

    existing, unknown = request_code(client, EMAIL), request_code(client, "new@example.com")

    assert (existing.status_code, existing.content) == (unknown.status_code, unknown.content)


def test_address_with_a_line_break_is_refused(client):
    assert request_code(client, f"{EMAIL}\nBcc: other@example.com").status_code == 422


def test_sign_out_revokes_the_token(sign_in):
    client = sign_in()

    client.post("/auth/signout")

    assert client.get("/account").json()["code"] == "unauthorized"


def test_late_sign_out_leaves_the_scans_that_the_device_made_since(sign_in):
    client = sign_in()
    authorization = client.headers.pop("Authorization")
    scan_id = post_scan(client).json()["id"]

    client.post("/auth/signout", headers={"Authorization": authorization}).raise_for_status()

    assert client.get(f"/scans/{scan_id}").status_code == 200


def test_sign_out_keeps_other_devices_signed_in(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.post("/auth/signout")

    assert tablet.get("/account").status_code == 200


def test_token_with_another_signature_is_refused(sign_in):
    client = sign_in()
    client.headers["Authorization"] = f"Bearer {client.token.rsplit('.', 1)[0]}.{'A' * 43}"

    assert client.get("/account").status_code == 401
