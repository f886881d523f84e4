import shutil
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests.scans.stored_photos import truncate_stored_photos
from tests.support import post_back, post_scan


def get_identity(scan):
    card = scan["candidates"][0]["card"]
    return card["player"], card["year"], card["set"], card["cardNumber"]


def test_scan_identifies_a_listed_card(client, seed_catalog):
    assert get_identity(post_scan(client).json()) == ("Mike Trout", 2020, "Topps Chrome", "1")


def test_card_that_the_catalog_lacks_can_be_priced(client):
    card_id = post_scan(client).json()["candidates"][0]["card"]["id"]

    assert client.get(f"/cards/{card_id}/price").status_code == 200


def test_repeated_id_returns_the_stored_scan(client):
    scan = post_scan(client).json()

    assert post_scan(client, "rookie-front", scan_id=scan["id"]).json() == scan


@pytest.mark.parametrize(
    ("sample", "error_code"), [("blurry-front", "blurry_image"), ("no-card-front", "no_card_found")]
)
def test_unusable_photo_fails_with_its_cause(client, sample, error_code):
    scan = post_scan(client, sample).json()

    assert (scan["status"], scan["errorCode"]) == ("failed", error_code)


@pytest.mark.parametrize("size", [(1, 1), (3, 2), (1, 9000), (9000, 1), (1600, 12), (70, 1600)])
def test_image_of_an_extreme_shape_shows_no_card(client, size):
    file = BytesIO()
    Image.effect_mandelbrot(size, (-2, -1, 1, 1), 50).save(file, "PNG")

    assert post_scan(client, file.getvalue()).json()["status"] == "failed"


def test_file_that_is_no_image_is_refused(client):
    assert post_scan(client, b"plain text").json()["code"] == "image_unreadable"


def test_back_settles_an_ambiguous_scan(client, seed_catalog):
    scan_id = post_scan(client, "ambiguous-front").json()["id"]

    scan = post_back(client, scan_id, "ambiguous-back").json()

    assert scan["status"] == "identified"
    assert get_identity(scan) == ("Shohei Ohtani", 2018, "Topps Chrome", "150")


def test_unusable_back_leaves_the_scan_unchanged(client):
    scan = post_scan(client).json()

    response = post_back(client, scan["id"], "blurry-front")

    assert response.json() == scan | {"backErrorCode": "blurry_image"}


def test_unusable_back_of_a_new_scan_is_reported_and_not_stored(client):
    scan = post_scan(client, back="blurry-front").json()

    assert (scan["backErrorCode"], scan["backImageUrl"]) == ("blurry_image", None)


def test_second_back_is_ignored(client):
    scan = post_scan(client, back="base-back").json()

    assert post_back(client, scan["id"], "rookie-back").json() == scan


def test_picked_candidate_becomes_the_first(client, seed_catalog):
    scan = post_scan(client, "ambiguous-front").json()
    card_id = scan["candidates"][-1]["card"]["id"]

    picked = client.put(f"/scans/{scan['id']}/card", json={"cardRefId": card_id}).json()

    assert (picked["status"], picked["candidates"][0]["card"]["id"]) == ("identified", card_id)


def test_back_that_shows_nothing_new_keeps_the_picked_candidate(client, seed_catalog):
    scan = post_scan(client, "ambiguous-front").json()
    card_id = scan["candidates"][-1]["card"]["id"]
    client.put(f"/scans/{scan['id']}/card", json={"cardRefId": card_id})

    scan = post_back(client, scan["id"], "ambiguous-front").json()

    assert (scan["status"], scan["candidates"][0]["card"]["id"]) == ("identified", card_id)


def test_pick_of_a_card_that_is_no_candidate_is_refused(client):
    scan_id = post_scan(client).json()["id"]

    assert client.put(f"/scans/{scan_id}/card", json={"cardRefId": "other"}).status_code == 422


def test_condition_estimate_is_withheld_from_a_free_user(client):
    scan = post_scan(client).json()

    assert (scan["hasConditionEstimate"], scan["conditionEstimate"]) == (True, None)


def test_condition_estimate_is_sent_to_a_pro_user(sign_in):
    assert len(post_scan(sign_in(is_pro=True)).json()["conditionEstimate"]["notes"]) == 4


def test_back_alone_has_no_condition_estimate(client):
    assert post_scan(client, "patch-back").json()["hasConditionEstimate"] is False


def test_front_added_to_a_back_gets_a_condition_estimate(client):
    scan_id = post_scan(client, "patch-back").json()["id"]

    assert post_back(client, scan_id, "patch-front").json()["hasConditionEstimate"] is True


def test_back_that_leaves_no_candidate_keeps_the_condition_estimate(client, monkeypatch):
    scan_id = post_scan(client).json()["id"]
    monkeypatch.setattr("waxfolio.identification.service.create_candidates", lambda *_, **__: [])

    assert post_back(client, scan_id, "base-back").json()["hasConditionEstimate"] is True


def test_slab_has_no_condition_estimate(sign_in):
    scan = post_scan(sign_in(is_pro=True), "slab-front").json()

    assert (scan["slab"]["grade"], scan["conditionEstimate"]) == (9, None)


def test_thumbnail_is_a_small_jpeg(client):
    image = Image.open(BytesIO(client.get(post_scan(client).json()["thumbnailUrl"]).content))

    assert (image.format, max(image.size)) == ("JPEG", 420)


def test_signing_in_transfers_the_scan_and_its_image(client, sign_in):
    scan = post_scan(client).json()
    sign_in(client=client)

    second_device = sign_in()

    assert second_device.get(f"/scans/{scan['id']}").status_code == 200
    assert second_device.get(scan["imageUrl"]).status_code == 200


def test_signed_out_device_cannot_repeat_the_scan_id_of_its_account(sign_in):
    client = sign_in()
    scan_id = post_scan(client).json()["id"]

    del client.headers["Authorization"]

    assert post_scan(client, scan_id=scan_id).json()["code"] == "conflict"


def test_unknown_scan_is_not_found(client):
    assert client.get(f"/scans/{uuid4()}").json()["code"] == "not_found"


def test_unwritable_media_directory_uses_no_quota(client, settings):
    settings.media_directory.write_text("a file where the directory should be")

    response = post_scan(client)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
    assert client.get("/quota").json()["used"] == 0


class TestPhotoLostFromTheStore:
    @pytest.fixture
    def client(self, sign_in):
        return sign_in(is_pro=True)

    @pytest.fixture
    def scan(self, client, settings, seed_catalog):
        scan = post_scan(client, "ambiguous-front").json()
        shutil.rmtree(settings.media_directory)
        return scan

    def test_image_is_not_found(self, client, scan):
        assert client.get(scan["imageUrl"]).json()["code"] == "not_found"

    def test_back_still_settles_the_scan(self, client, scan):
        assert post_back(client, scan["id"], "ambiguous-back").json()["status"] == "identified"

    def test_back_keeps_the_condition_estimate(self, client, scan):
        updated = post_back(client, scan["id"], "ambiguous-back").json()

        assert scan["conditionEstimate"]["estGrade"] is not None
        assert updated["conditionEstimate"] == scan["conditionEstimate"]


def test_damaged_stored_front_does_not_refuse_the_back(client, settings):
    scan_id = post_scan(client).json()["id"]
    truncate_stored_photos(settings)

    assert post_back(client, scan_id, "base-back").status_code == 200


class TestFullQueue:
    @pytest.fixture(autouse=True)
    def fill_queue(self, running_app, monkeypatch):
        app, _ = running_app
        monkeypatch.setattr(app.state.scan_scheduler, "idle_worker_count", 0)
        monkeypatch.setattr(app.state.scan_scheduler, "queue_length", 0)

    def test_refusal_says_when_to_retry(self, client):
        response = post_scan(client)

        assert response.json()["code"] == "server_busy"
        assert 3 <= int(response.headers["Retry-After"]) <= 7

    def test_refusal_uses_no_quota(self, client):
        post_scan(client)

        assert client.get("/quota").json()["used"] == 0


class TestAnotherOwner:
    @pytest.fixture(params=["device", "user"])
    def other_client(self, request, create_client, sign_in):
        return create_client() if request.param == "device" else sign_in("other@example.com")

    @pytest.fixture
    def scan(self, client):
        return post_scan(client).json()

    def test_cannot_read_the_scan(self, other_client, scan):
        assert other_client.get(f"/scans/{scan['id']}").status_code == 404

    def test_cannot_repeat_the_scan_id(self, other_client, scan):
        assert post_scan(other_client, scan_id=scan["id"]).json()["code"] == "conflict"

    def test_cannot_add_a_back(self, other_client, scan):
        assert post_back(other_client, scan["id"], "base-back").status_code == 404

    def test_cannot_pick_a_candidate(self, other_client, scan):
        pick = {"cardRefId": scan["candidates"][0]["card"]["id"]}

        assert other_client.put(f"/scans/{scan['id']}/card", json=pick).status_code == 404

    def test_cannot_read_the_image(self, other_client, scan):
        assert other_client.get(scan["imageUrl"]).status_code == 404
