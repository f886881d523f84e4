"""What adding the back does to a candidate that the user picked."""

from waxfolio.catalog.resolution import build_unlisted_card_ref
from waxfolio.catalog.schemas import CardDetails
from waxfolio.identification.schemas import Candidate, Identification
from waxfolio.scans.picks import apply_pick, merge_back_result


def build_identification(status, *card_numbers, confidence=0.4):
    cards = [
        build_unlisted_card_ref(CardDetails(player="Mike Trout", card_number=number))
        for number in card_numbers
    ]
    return Identification.model_construct(
        status=status,
        confidence=confidence,
        is_verified=False,
        candidates=[Candidate.model_construct(card=card, confidence=confidence) for card in cards],
    )


FRONT = build_identification("ambiguous", "1", "2")
PICKED = apply_pick(FRONT, FRONT.candidates[1].card.id)


def get_outcome_after_back(previous, both_sides):
    merged = merge_back_result(previous, both_sides)
    return merged.status, merged.candidates[0].card.card_number


def test_pick_stands_when_the_back_settles_nothing():
    both_sides = build_identification("ambiguous", "3", "1", "2")

    assert get_outcome_after_back(PICKED, both_sides) == ("identified", "2")


def test_back_that_identifies_the_card_replaces_the_pick():
    both_sides = build_identification("identified", "1", "2", confidence=0.95)

    assert get_outcome_after_back(PICKED, both_sides) == ("identified", "1")


def test_back_that_excludes_the_pick_asks_again():
    both_sides = build_identification("ambiguous", "3", "4")

    assert get_outcome_after_back(PICKED, both_sides) == ("ambiguous", "3")


def test_back_that_gives_no_candidate_keeps_what_the_front_gave():
    assert get_outcome_after_back(FRONT, build_identification("failed")) == ("ambiguous", "1")
