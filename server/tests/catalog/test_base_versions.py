"""The base version of a card that its owner has stored only in an unlisted parallel."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import select, update

from tests.catalog.checklists import import_checklist
from tests.pricing.factories import add_sales
from tests.support import create_card, get_only_item, save_item
from waxfolio.catalog.models import UnlistedCard
from waxfolio.maintenance import run_maintenance

LISTING = "Baseball,2011,2011 Topps Update,Diamond Duos,US175,Mike Trout,,"


@pytest.fixture
def owner(sign_in):
    return sign_in()


@pytest.fixture
def base(owner):
    parallel_id = create_card(owner, parallel="Gold", serialTotal=50)
    return owner.get(f"/cards/{parallel_id}/parallels").json()["results"][0]["card"]


def test_is_listed_first_without_the_print_run(base):
    assert (base["player"], base["parallel"], base["serialTotal"]) == ("Mike Trout", None, None)


def test_is_not_stored_by_listing_the_parallels(base, session):
    assert base["id"] not in session.scalars(select(UnlistedCard.card_ref_id)).all()


def test_is_hidden_from_other_owners(base, create_client):
    assert create_client().get(f"/cards/{base['id']}").status_code == 404


def test_can_be_priced(owner, base, session):
    add_sales(session, base["id"], [40])

    assert owner.get(f"/cards/{base['id']}/price").json()["rawMid"] == 40


def test_can_be_saved(owner, base):
    save_item(owner, base["id"])

    assert get_only_item(owner)["card"] == base


def test_follows_its_parallel_to_a_listing(owner, base, session):
    import_checklist(session, LISTING)

    card = owner.get(f"/cards/{base['id']}").json()
    assert (card["isListed"], card["subset"], card["parallel"]) == (True, "Diamond Duos", None)


def test_owned_slab_stays_visible_after_the_listing(owner, base, session):
    slab = {"grader": "PSA", "grade": 9}
    save_item(owner, base["id"], condition="graded", **slab)

    import_checklist(session, LISTING)

    assert owner.get(f"/cards/{base['id']}/price", params=slab).json()["slab"] is not None


def test_in_the_vault_is_kept_by_maintenance(owner, base, session):
    save_item(owner, base["id"])
    scanned_long_ago = {"search_text": None, "created_at": datetime(2020, 1, 1, tzinfo=UTC)}
    session.execute(update(UnlistedCard).values(scanned_long_ago))
    session.commit()

    run_maintenance()

    assert get_only_item(owner)["card"] == base
