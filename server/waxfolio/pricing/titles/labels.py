"""The output of `waxfolio parse-titles`: what each title says, whether or not it is assigned."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from sqlalchemy.orm import Session

from waxfolio.catalog.normalization import split_terms
from waxfolio.pricing.titles.reading import TitleReading, read_titles

BATCH_SIZE = 2000


def guess_player(reading: TitleReading) -> str | None:
    """Take two adjacent unknown words for the name of a player whom the catalog lacks."""
    for words in pairwise(reading.parsed.other_text.split()):
        name = " ".join(words)
        if set(split_terms(name)) <= set(reading.wording.unknown_terms):
            return name.title()
    return None


def label_reading(reading: TitleReading) -> dict[str, object]:
    parsed, card = reading.parsed, reading.match.card
    # Only a number settles which card it is well enough to add what the title leaves out.
    is_known = card is not None and parsed.card_number is not None
    fields: dict[str, object] = {
        "player": parsed.players[0] if parsed.players else guess_player(reading),
        "year": parsed.year,
        "card_number": parsed.card_number,
        "is_parallel": bool(reading.wording.parallel_terms or parsed.print_run),
        "print_run": parsed.print_run,
        "autograph": bool(parsed.autograph or (is_known and card and card.autograph)),
        "memorabilia": bool(parsed.memorabilia or (is_known and card and card.memorabilia)),
        "grader": parsed.grader,
        "grade": parsed.grade,
    }
    if reading.exclusion:
        return {"excluded": reading.exclusion, **dict.fromkeys(fields)}
    return {"excluded": None, **fields}


def label_titles(session: Session, titles: Sequence[str]) -> Iterator[dict[str, object]]:
    for start in range(0, len(titles), BATCH_SIZE):
        batch = titles[start : start + BATCH_SIZE]
        for title, reading in zip(batch, read_titles(session, batch), strict=True):
            yield {"title": title, "sale_id": None} | label_reading(reading)
