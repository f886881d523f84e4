"""Card sides written as text, for tests that need no photo."""

from waxfolio.catalog.index import CatalogIndex
from waxfolio.identification.evidence import gather_evidence
from waxfolio.identification.service import identify_readings
from waxfolio.identification.sides import sort_sides
from waxfolio.recognition.reading import Box, SideReading, TextLine

OWNER_KEY = "device:test"
LINE_HEIGHT = 0.025


def write_side(*rows, row_pitch=0.06, **fields):
    """Return the reading of `rows`, from the top down. " | " separates the cells of a row."""
    lines = []
    for row_index, row in enumerate(rows):
        cells = row.split(" | ")
        top = 0.04 + row_index * row_pitch
        for column_index, text in enumerate(cells):
            left = 0.05 + 0.9 * column_index / len(cells)
            box = Box(left, top, left + 0.6 / len(cells), top + LINE_HEIGHT)
            lines.append(TextLine(text=text, confidence=0.99, box=box, text_height=LINE_HEIGHT))
    return SideReading(lines=lines, **fields)


def write_slab(*rows):
    return write_side(*rows, row_pitch=LINE_HEIGHT)


def read_evidence(*sides):
    """Return what `sides` say without any catalog."""
    text = sort_sides(sides)
    return gather_evidence(text, sides[text.front_index], CatalogIndex([], []), None)


def identify(session, *sides, release_id=None):
    outcome = identify_readings(session, readings=sides, owner_key=OWNER_KEY, release_id=release_id)
    return outcome.identification


def identify_best(session, *sides):
    return identify(session, *sides).candidates[0]


def get_identity(candidate):
    card = candidate.card
    return card.player, card.year, card.set, card.card_number


def get_reasons(candidate):
    return {reason.flag: reason.reason for reason in candidate.flag_reasons}
