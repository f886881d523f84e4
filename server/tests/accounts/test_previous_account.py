"""Signing in tells a device whether the account that it last used was deleted."""

from uuid import uuid4

import pytest

EMAIL = "collector@example.com"


@pytest.fixture
def sign_in_again(client, mailer):
    def sign_in_with(previous_account_id):
        body = {"email": EMAIL, "language": "en"}
        client.post("/auth/request-code", json=body)
        verification = body | {
            "code": mailer.get_latest_code(),
            "currency": "USD",
            "previousAccountId": str(previous_account_id),
        }
        return client.post("/auth/verify", json=verification).raise_for_status().json()

    return sign_in_with


def test_deleted_account_is_reported(sign_in, sign_in_again):
    other_device = sign_in(EMAIL)
    other_device.delete("/account").raise_for_status()

    assert sign_in_again(other_device.user_id)["isPreviousAccountDeleted"] is True


def test_account_that_a_restore_removed_is_not_reported(sign_in_again):
    assert sign_in_again(uuid4())["isPreviousAccountDeleted"] is False


def test_existing_account_is_not_reported(sign_in, sign_in_again):
    assert sign_in_again(sign_in(EMAIL).user_id)["isPreviousAccountDeleted"] is False
