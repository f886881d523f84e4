"""The made-up values around which sample sales are generated."""

from random import Random
from typing import NamedTuple

from waxfolio.catalog.identity import split_card_ref_id
from waxfolio.catalog.normalization import get_player_key
from waxfolio.catalog.schemas import CardRef
from waxfolio.pricing.conditions import RAW, Condition
from waxfolio.schemas import Grader

PSA_9 = Condition(Grader.PSA, 9)
# Each condition's value relative to PSA 9, and the share of cards that have sales in it.
GRADED_CONDITIONS = {
    Condition(Grader.PSA, 10): (2.8, 0.9),
    PSA_9: (1.0, 1.0),
    Condition(Grader.PSA, 8): (0.55, 0.6),
    Condition(Grader.PSA, 7): (0.35, 0.3),
    Condition(Grader.PSA, 5): (0.2, 0.1),
    Condition(Grader.BGS, 9.5): (1.4, 0.5),
    Condition(Grader.BGS, 9): (0.8, 0.3),
    Condition(Grader.SGC, 10): (1.6, 0.4),
    Condition(Grader.SGC, 9): (0.7, 0.2),
    Condition(Grader.CGC, 10): (1.3, 0.2),
}
# Raw and PSA 9 values of the cards in dev/samples, by year, player and number. The end-to-end
# tests expect exactly 40 and 150 for the first.
FEATURED_VALUES = {
    (2020, "miketrout", "1"): (40, 150),
    (2023, "victorwembanyama", "136"): (85, 140),
    (2020, "joeburrow", "1"): (55, 110),
    (2018, "lukadoncic", "280"): (70, 120),
    (2017, "patrickmahomes", "269"): (900, 1900),
    (2015, "connormcdavid", "201"): (750, 1100),
    (2018, "kylianmbappe", "80"): (45, 90),
    (2020, "lewishamilton", "1"): (65, 130),
    (1989, "kengriffey", "1"): (60, 240),
    (2018, "ronaldacuna", "193"): (22, 45),
    (1986, "michaeljordan", "57"): (3200, 19500),
    (2018, "shoheiohtani", "150"): (210, 380),
}
UNSOLD_CARD_SHARE = 0.05
UNSOLD_PARALLEL_SHARE = 0.5


class SampleValue(NamedTuple):
    condition: Condition
    value: float
    sale_count: int


def generate_base_values(card: CardRef, random: Random) -> tuple[float, float]:
    """Return a raw and a PSA 9 value. Old cards, rookies and autographs cost more."""
    years_before_1985 = max(1985 - (card.year or 1985), 0)
    raw_value = 12 * random.lognormvariate(0, 0.6) * 1.12 ** min(years_before_1985, 40)
    raw_value *= (3 if card.rookie else 1) * (10 if card.autograph else 1)
    raw_value *= 2 if card.memorabilia or card.short_print else 1
    return raw_value, raw_value * random.uniform(2, 3) * (1 + years_before_1985 / 4) + 10


def list_sample_values(card: CardRef) -> list[SampleValue]:
    card_id, _ = split_card_ref_id(card.id)
    featured = FEATURED_VALUES.get((card.year or 0, get_player_key(card.player), card.card_number))
    raw_value, psa_9_value = featured or generate_base_values(card, Random(card_id))

    random = Random(card.id)
    unsold_share = UNSOLD_PARALLEL_SHARE if card.parallel else UNSOLD_CARD_SHARE
    if not featured and random.random() < unsold_share:
        return []
    if card.parallel:
        factor = 2 + 60 / (card.serial_total or 2500) ** 0.5
        return [
            SampleValue(RAW, raw_value * factor, random.randint(3, 8)),
            SampleValue(PSA_9, psa_9_value * factor, random.randint(1, 3)),
        ]

    values = [SampleValue(RAW, raw_value, 36 if featured else random.randint(6, 20))]
    for condition, (factor, sold_share) in GRADED_CONDITIONS.items():
        if random.random() < sold_share:
            variation = 1 if condition == PSA_9 else random.uniform(0.88, 1.12)
            sale_count = random.randint(8, 16) if featured else random.randint(2, 5)
            values.append(SampleValue(condition, psa_9_value * factor * variation, sale_count))
    return values
