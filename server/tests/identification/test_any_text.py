"""Whatever OCR returns, identification gives a valid result."""

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from tests.identification.written_cards import identify, write_slab
from waxfolio.recognition.reading import Box, SideReading, TextLine

pytestmark = pytest.mark.usefixtures("seed_catalog")

FRAGMENTS = st.sampled_from(
    [
        *["2020", "9999", "1880-81", "2O2S", "PANINI", "TOPPS", "PRIZM", "FOOTBALL", "from", "No."],
        *["JOE BURROW", "John", "JR.", "BURROW", "AUTO", "GOLD", "ROOKIE", "YEAR", "RA-JB", "of"],
        *["#", "#307", "©", "/", "-", ".", "|", "1", "99", "0", "00", "²", "٣", "12345678"],
        *["MINT", "10+", "\0", "A" * 90, "#" + "1" * 50, "WORDY " * 60, "Aa-" * 120 + "Aa"],
    ]
)
ROWS = st.builds(
    str.join,
    st.sampled_from([" ", ""]),
    st.lists(FRAGMENTS | st.text(max_size=6), min_size=1, max_size=5),
)
SHARES = st.floats(0, 1)
LINES = st.builds(
    TextLine,
    text=ROWS,
    confidence=SHARES,
    box=st.builds(Box, SHARES, SHARES, SHARES, SHARES),
    text_height=SHARES,
    rotation=st.sampled_from([0, 90, 180, 270]),
    is_outside_card=st.booleans(),
)
SCATTERED_SIDES = st.builds(SideReading, lines=st.lists(LINES, max_size=8))
# Random rows would almost never form a label or name a player.
OPENING_ROWS = st.sampled_from(
    [[], ["JOE BURROW"], ["2020 PANINI PRIZM | GEM MT", "JOE BURROW | 54321678"], ["2020 X | MINT"]]
)
WRITTEN_SIDES = st.builds(
    lambda opening, rows: write_slab(*opening, *rows), OPENING_ROWS, st.lists(ROWS, max_size=6)
)


@settings(
    derandomize=True, max_examples=300, deadline=None, suppress_health_check=list(HealthCheck)
)
@given(sides=st.lists(SCATTERED_SIDES | WRITTEN_SIDES, min_size=1, max_size=2))
@example(sides=[write_slab("2020 PANINI PRIZM | GEM MT", "#" + "1" * 50, "JOE BURROW")])
@example(sides=[write_slab("2020 " + "WORDY " * 60 + "| GEM MT", "JOE BURROW | 54321678")])
def test_any_lines_give_distinct_candidates_with_valid_confidences(session, sides):
    candidates = identify(session, *sides).candidates
    assert len({candidate.card.id for candidate in candidates}) == len(candidates) <= 3
    assert all(0 <= candidate.confidence <= 1 for candidate in candidates)
