import numpy as np
import pytest
from sqlalchemy import delete, func, select

from dev.card_images.design import CardDesign
from tests.card_photos import scan_front
from waxfolio.accounts.models import User
from waxfolio.designs import service
from waxfolio.designs.models import DesignReference, DesignWord
from waxfolio.designs.service import Design, add_reference, find_design_matches

CHROME = Design(2020, "Topps Chrome", "")
REFERENCE = scan_front(CardDesign(has_release_on_front=False))
OTHER_PLAYER = scan_front(
    CardDesign(player="Anthony Rendon", has_release_on_front=False), rotation_degrees=15, fill=0.55
)
BLANK = np.full((700, 500, 3), 200, np.uint8)


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


@pytest.fixture
def chrome_reference(session):
    add_reference(session, card_image=REFERENCE, design=CHROME, user_id=None)


@pytest.mark.usefixtures("chrome_reference")
def test_another_card_of_the_design_matches(session):
    [match] = find_design_matches(session, card_image=OTHER_PLAYER)

    assert match.design == CHROME
    assert match.strength > 0.8


@pytest.mark.usefixtures("chrome_reference")
def test_a_shared_logo_sized_detail_is_no_match(session):
    card = np.full_like(REFERENCE, 200)
    card[-110:-30, 40:220] = REFERENCE[-110:-30, 40:220]

    assert find_design_matches(session, card_image=card) == []


@pytest.mark.usefixtures("chrome_reference")
def test_featureless_front_matches_nothing(session):
    assert find_design_matches(session, card_image=BLANK) == []


def test_featureless_front_is_not_indexed(session):
    add_reference(session, card_image=BLANK, design=CHROME, user_id=None)

    assert count_rows(session, DesignReference) == 0


@pytest.mark.usefixtures("chrome_reference")
def test_adding_a_front_again_adds_nothing(session):
    add_reference(session, card_image=REFERENCE, design=CHROME, user_id=None)

    assert count_rows(session, DesignReference) == 1


@pytest.mark.usefixtures("chrome_reference")
def test_well_covered_design_takes_no_more_references(session, monkeypatch):
    monkeypatch.setattr(service, "MAX_REFERENCES_PER_DESIGN", 1)

    add_reference(session, card_image=OTHER_PLAYER, design=CHROME, user_id=None)

    assert count_rows(session, DesignReference) == 1


def test_deleting_a_user_deletes_their_references(session):
    user = User(email="collector@example.com", language="en", currency="USD")
    session.add(user)
    session.flush()
    add_reference(session, card_image=REFERENCE, design=CHROME, user_id=user.id)
    assert count_rows(session, DesignWord) > 0

    session.execute(delete(User))

    assert (count_rows(session, DesignReference), count_rows(session, DesignWord)) == (0, 0)
