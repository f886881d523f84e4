from collections import Counter
from uuid import uuid4

from tests.support import post_back, post_scan, run_concurrently


def get_used_count(client):
    return client.get("/quota").json()["used"]


def spend_free_quota(client):
    for _ in range(3):
        assert post_scan(client).json()["status"] == "identified"


def test_free_limit_is_three(client):
    assert client.get("/quota").json()["limit"] == 3


def test_pro_limit_is_two_hundred(sign_in):
    assert sign_in(is_pro=True).get("/quota").json()["limit"] == 200


def test_identified_scan_counts(client):
    assert post_scan(client).json()["quota"]["used"] == 1


def test_failed_scan_does_not_count(client):
    assert post_scan(client, "no-card-front").json()["quota"]["used"] == 0


def test_ambiguous_scan_does_not_count(client, seed_catalog):
    scan = post_scan(client, "ambiguous-front").json()

    assert (scan["status"], scan["quota"]["used"]) == ("ambiguous", 0)


def test_picking_a_candidate_counts_once(client, seed_catalog):
    scan = post_scan(client, "ambiguous-front").json()

    for candidate in scan["candidates"]:
        client.put(f"/scans/{scan['id']}/card", json={"cardRefId": candidate["card"]["id"]})

    assert get_used_count(client) == 1


def test_back_that_identifies_the_card_counts(client, seed_catalog):
    scan_id = post_scan(client, "ambiguous-front").json()["id"]

    assert post_back(client, scan_id, "ambiguous-back").json()["quota"]["used"] == 1


def test_back_of_a_counted_scan_does_not_count_again(client):
    scan_id = post_scan(client).json()["id"]

    assert post_back(client, scan_id, "base-back").json()["quota"]["used"] == 1


def test_concurrent_repeats_of_one_scan_count_once(client):
    scan_id = uuid4()

    responses = run_concurrently(lambda: post_scan(client, scan_id=scan_id), 4)

    assert {response.status_code for response in responses} == {200}
    assert get_used_count(client) == 1


def test_concurrent_scans_stop_exactly_at_the_limit(client):
    responses = run_concurrently(lambda: post_scan(client), 6)

    assert Counter(response.status_code for response in responses) == {200: 3, 429: 3}


def test_spent_quota_refuses_a_scan_before_reading_the_image(client):
    spend_free_quota(client)

    assert post_scan(client, b"not an image").json()["code"] == "quota_exhausted"


def test_repeat_of_the_last_allowed_scan_succeeds(client):
    scan_ids = [post_scan(client).json()["id"] for _ in range(3)]

    assert post_scan(client, scan_id=scan_ids[-1]).status_code == 200


def test_signing_in_keeps_the_count_of_the_device(client, sign_in):
    post_scan(client)

    assert get_used_count(sign_in(client=client)) == 1


def test_signing_out_keeps_the_count(sign_in):
    client = sign_in()
    post_scan(client)

    del client.headers["Authorization"]

    assert get_used_count(client) == 1


def test_deleting_the_account_keeps_the_count_of_the_device(sign_in):
    client = sign_in()
    post_scan(client)

    client.delete("/account")
    del client.headers["Authorization"]

    assert get_used_count(client) == 1


def test_second_device_shares_the_count_of_the_account(client, sign_in):
    post_scan(client)
    sign_in(client=client)

    assert get_used_count(sign_in()) == 1


def test_another_device_has_its_own_count(client, create_client):
    post_scan(client)

    assert get_used_count(create_client()) == 0


def test_later_local_day_starts_a_new_count(client):
    client.headers["X-Time-Zone"] = "Etc/GMT+12"
    post_scan(client)

    client.headers["X-Time-Zone"] = "Pacific/Kiritimati"

    assert get_used_count(client) == 0


def test_earlier_time_zone_does_not_return_to_an_earlier_day(client):
    client.headers["X-Time-Zone"] = "Pacific/Kiritimati"
    post_scan(client)

    client.headers["X-Time-Zone"] = "Etc/GMT+12"

    assert get_used_count(client) == 1


def test_uncounted_uploads_are_rate_limited(client, settings):
    settings.uncounted_uploads_per_owner_per_hour = 1
    post_scan(client, "no-card-front")

    assert post_scan(client, "no-card-front").json()["code"] == "rate_limited"


def test_counted_uploads_are_not_rate_limited(client, settings):
    settings.uncounted_uploads_per_owner_per_hour = 1
    post_scan(client)

    assert post_scan(client).status_code == 200


def test_new_device_ids_do_not_evade_the_address_limit(create_client, settings):
    settings.anonymous_uploads_per_address_per_hour = 1
    post_scan(create_client(), "no-card-front")

    assert post_scan(create_client(), "no-card-front").json()["code"] == "rate_limited"
