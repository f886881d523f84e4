from dev.sample_sales import seed_sample_sales
from dev.sample_values import FEATURED_VALUES
from tests.catalog.checklists import import_checklist
from tests.support import create_card
from waxfolio.catalog.normalization import get_player_key
from waxfolio.catalog.queries import load_cards, select_cards
from waxfolio.pricing.service import get_unit_values
from waxfolio.schemas import Grader


def test_acceptance_card_is_worth_40_raw_and_150_in_psa_9(session, client):
    import_checklist(session, "Baseball,2020,2020 Topps Chrome,Base,1,Mike Trout,,")
    seed_sample_sales(session)
    card_id = create_card(client, year=2020, set="Topps Chrome", cardNumber="1")

    values = get_unit_values(session, [(card_id, None, None), (card_id, Grader.PSA, 9)])

    assert [(value.amount, value.is_sample) for value in values] == [(40, True), (150, True)]


def test_every_featured_card_is_in_the_seed_catalog(session, seed_catalog):
    cards = load_cards(session, select_cards())
    keys = {(card.year, get_player_key(card.player), card.card_number) for card in cards}
    assert set(FEATURED_VALUES) <= keys
