import pytest

from tests.catalog.checklists import import_checklist, list_cards
from tests.identification.written_cards import (
    OWNER_KEY,
    get_identity,
    identify,
    identify_best,
    write_side,
    write_slab,
)
from waxfolio.catalog.card_refs import get_card_refs
from waxfolio.identification.service import identify_readings
from waxfolio.recognition.reading import SideReading, Verdict

FRONT = write_side("JOE BURROW", "BENGALS")
BIOGRAPHY = "Burrow threw for more yards than Justin Herbert that season."


def write_back(number, product_line):
    return write_side(f"No. {number}", "JOE BURROW", BIOGRAPHY, product_line)


PRIZM_BACK = write_back("307", "2020 PANINI - PRIZM FOOTBALL")


@pytest.fixture(autouse=True)
def catalog(session):
    import_checklist(
        session,
        "Football,2020,2020 Panini Prizm,Base,307,Joe Burrow,Cincinnati Bengals,RC",
        "Football,2020,2020 Panini Prizm,Emergent,1,Joe Burrow,Cincinnati Bengals,RC",
        "Football,2020,2020 Panini Prizm,Base,325,Justin Herbert,Los Angeles Chargers,RC",
        "Football,2020,2020 Donruss,Base,301,Joe Burrow,Cincinnati Bengals,RC",
        "Football,2021,2021 Panini Mosaic,Base,47,Joe Burrow,Cincinnati Bengals,",
    )


def test_front_and_back_identify_the_listed_card(session):
    result = identify(session, FRONT, PRIZM_BACK)
    assert get_identity(result.candidates[0]) == ("Joe Burrow", 2020, "Panini Prizm", "307")
    assert (result.status, result.is_verified) == ("identified", True)


def test_a_heading_is_not_offered_as_an_alternative_to_a_known_player(session):
    front = write_side("JOE BURROW", "FIELD GENERAL", "ERIC SHOWDOWN", "PANINI MOSAIC")
    players = {candidate.card.player for candidate in identify(session, front).candidates}
    assert players == {"Joe Burrow"}


def test_the_back_may_come_first(session):
    outcome = identify_readings(session, readings=[PRIZM_BACK, FRONT], owner_key=OWNER_KEY)
    assert (outcome.front_index, outcome.identification.status) == (1, "identified")


def test_an_unlisted_card_is_not_forced_onto_a_listed_one_of_its_number(session):
    best = identify_best(session, FRONT, write_back("301", "2020 PANINI - PHOENIX FOOTBALL"))
    assert get_identity(best) == ("Joe Burrow", 2020, "Panini Phoenix", "301")
    assert not best.card.is_listed


def test_an_unlisted_card_is_visible_only_to_its_owner(session):
    best = identify_best(session, FRONT, write_back("9", "2022 PANINI - SELECT FOOTBALL"))
    card_ids = [best.card.id]
    assert list(get_card_refs(session, card_ref_ids=card_ids, owner_key=OWNER_KEY)) == card_ids
    assert get_card_refs(session, card_ref_ids=card_ids, owner_key="device:other") == {}


def test_a_name_alone_offers_three_listed_cards_and_asks_for_the_back(session):
    result = identify(session, FRONT)
    assert [candidate.card.is_listed for candidate in result.candidates] == [True] * 3
    assert (result.status, result.is_back_helpful) == ("ambiguous", True)


def test_the_title_on_the_front_selects_the_insert(session):
    assert identify_best(session, write_side("EMERGENT", "JOE BURROW")).card.subset == "Emergent"


def test_the_checklist_corrects_a_misread_number(session):
    back = write_back("3O7", "2020 PANINI - PRIZM FOOTBALL")
    assert identify_best(session, FRONT, back).card.card_number == "307"


def test_a_number_without_a_name_is_not_certain(session):
    result = identify(session, write_side("No. 325", "2020 PANINI - PRIZM FOOTBALL"))
    assert (result.status, result.candidates[0].card.player) == ("ambiguous", "Justin Herbert")


def test_two_players_share_one_card(session):
    front = write_side("JOE BURROW | JUSTIN HERBERT")
    back = write_side("No. 4", "JOE BURROW | JUSTIN HERBERT", "2022 PANINI - SELECT FOOTBALL")
    players = identify_best(session, front, back).card.player
    assert sorted(players.split(" / ")) == ["Joe Burrow", "Justin Herbert"]


def test_a_slab_label_identifies_the_card_without_the_back(session):
    slab = write_slab("2020 PANINI PRIZM | #307", "JOE BURROW | GEM MT", "54321678 | 10")
    result = identify(session, slab)
    assert (result.status, result.slab.grade, result.is_back_helpful) == ("identified", 10, False)


def test_a_back_alone_is_not_verified_as_a_front_design(session):
    result = identify(session, PRIZM_BACK)
    assert (result.status, result.is_verified) == ("identified", False)


def test_a_name_is_joined_from_headings_that_stand_apart(session):
    front = write_side("BURROW", "9", "BENGALS", "QUARTERBACK", "JOE")
    assert identify_best(session, front).card.player == "Joe Burrow"


@pytest.fixture
def position_numbered_autograph(session):
    import_checklist(
        session, "Football,2022,2022 Panini Select,Rookie Autographs,3,Joe Burrow,Bengals,AU"
    )


@pytest.mark.usefixtures("position_numbered_autograph")
def test_a_card_that_its_checklist_counts_keeps_its_printed_number(session):
    guarantee = "The autograph is guaranteed by Panini America, Inc."
    back = write_side("No. RA-JB", "JOE BURROW", guarantee, "2022 PANINI - SELECT FOOTBALL")
    card = identify_best(session, FRONT, back).card
    assert (card.is_listed, card.subset, card.card_number) == (True, "Rookie Autographs", "RA-JB")


@pytest.mark.usefixtures("position_numbered_autograph")
def test_an_unsigned_card_is_not_taken_for_the_autograph_with_its_initials(session):
    back = write_back("RA-JB", "2022 PANINI - SELECT FOOTBALL")
    assert not identify_best(session, FRONT, back).card.autograph


@pytest.mark.usefixtures("position_numbered_autograph")
def test_a_beckett_label_alone_leaves_an_autographs_number_in_doubt(session):
    slab = write_slab("2022 SELECT | BECKETT", "ROOKIE AUTOGRAPHS", "#3 JOE BURROW | MINT")
    result = identify(session, slab)
    assert (result.status, result.is_back_helpful) == ("ambiguous", True)


def get_prizm_release_id(session):
    return next(card.release_id for card in list_cards(session) if card.set_name == "Panini Prizm")


def test_a_release_filter_identifies_its_base_card_from_the_front(session):
    result = identify(session, FRONT, release_id=get_prizm_release_id(session))
    assert (result.status, result.candidates[0].card.card_number) == ("identified", "307")
    assert {candidate.card.set for candidate in result.candidates} == {"Panini Prizm"}


def test_a_release_filter_yields_to_the_product_line(session):
    back = write_back("47", "2021 PANINI - MOSAIC FOOTBALL")
    result = identify(session, FRONT, back, release_id=get_prizm_release_id(session))
    assert result.candidates[0].card.set == "Panini Mosaic"


@pytest.mark.parametrize(
    ("verdict", "expected"),
    [
        (Verdict.BLURRY, "blurry_image"),
        (Verdict.NO_CARD, "no_card_found"),
        (Verdict.READABLE, "no_card_found"),
    ],
)
def test_a_photo_without_a_legible_card_fails(session, verdict, expected):
    result = identify(session, SideReading(verdict=verdict))
    assert (result.status, result.error_code, result.candidates) == ("failed", expected, [])
