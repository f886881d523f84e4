"""A known front design, when the front prints only a name."""

import pytest

from dev.card_images.design import CardDesign
from tests.card_photos import scan_front
from tests.catalog.checklists import import_checklist
from tests.identification.written_cards import identify_best, write_side
from waxfolio.designs.service import Design, add_reference

REFERENCE = scan_front(CardDesign(has_release_on_front=False))
FRONT = write_side(
    "JOE BURROW", card_image=scan_front(CardDesign(player="Joe Burrow", has_release_on_front=False))
)


@pytest.mark.parametrize(
    ("design", "expected_number"),
    [
        (Design(2020, "Panini Prizm", ""), "307"),
        (Design(2020, "Panini Prizm", "Emergent"), "1"),
        (Design(2021, "Panini Mosaic", ""), "47"),
    ],
)
def test_the_design_selects_among_the_players_cards(session, design, expected_number):
    import_checklist(
        session,
        "Football,2020,2020 Panini Prizm,Base,307,Joe Burrow,Cincinnati Bengals,",
        "Football,2020,2020 Panini Prizm,Emergent,1,Joe Burrow,Cincinnati Bengals,",
        "Football,2021,2021 Panini Mosaic,Base,47,Joe Burrow,Cincinnati Bengals,",
    )
    add_reference(session, card_image=REFERENCE, design=design, user_id=None)

    assert identify_best(session, FRONT).card.card_number == expected_number
