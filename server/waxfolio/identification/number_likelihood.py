"""How well a listed card's number explains the numbers that were read."""

from functools import lru_cache

from rapidfuzz.distance import Levenshtein

from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import split_terms
from waxfolio.identification.evidence import Evidence

CONFUSABLE_CHARACTERS = str.maketrans("oqdilszbga", "0001152864")
MIN_DISTINCTIVE_LENGTH = 4
# The ratio for a distinctive number that stands within a longer line.
EMBEDDED_NUMBER_RATIO = 100
# The probabilities of the ways in which OCR or a label changes a number.
CONFUSED_CHARACTER_SHARE = 0.3
OMITTED_PREFIX_SHARE = 0.03
ONE_EDIT_SHARE = 0.01
ONE_EDIT_IN_SHORT_NUMBER_SHARE = 0.0005
MIN_PRINTED_NUMBER_PROBABILITY = 0.7
# The ratio for a subset whose initials begin the lettered number that was read.
SUBSET_INITIALS_RATIO = 30


def weigh_number(evidence: Evidence, number_key: str) -> float:
    numbers = evidence.numbers
    ratio = numbers.get_likelihood_ratio(number_key)
    if _is_distinctive(number_key) and number_key in evidence.text.display_key:
        ratio = max(ratio, EMBEDDED_NUMBER_RATIO)
    for read_key, probability in numbers.probabilities.items():
        if read_key != number_key and (share := _get_misreading_share(read_key, number_key)):
            ratio += share * probability / numbers.get_prior(read_key)
    return ratio


def get_lettered_number(evidence: Evidence) -> str | None:
    """Return the key of the number that was read, if it is clear and has letters only."""
    return next(
        (
            key
            for key, probability in evidence.numbers.probabilities.items()
            if probability >= MIN_PRINTED_NUMBER_PROBABILITY and key.isalpha()
        ),
        None,
    )


def is_listed_by_position(card: ListedCard, lettered_number: str, *, is_signed: bool) -> bool:
    """Panini's checklists count the cards of a subset that prints numbers such as "MS-BM"."""
    return (
        card.manufacturer == "Panini"
        and (card.autograph or card.memorabilia)
        and card.autograph == is_signed
        and card.number_key.isdecimal()
        and card.subset is not None
        and lettered_number.startswith(_get_initials(card.subset))
    )


@lru_cache(maxsize=16384)
def _get_initials(subset: str) -> str:
    return "".join(term[0] for term in split_terms(subset)[:2])


def _is_distinctive(number_key: str) -> bool:
    return len(number_key) >= MIN_DISTINCTIVE_LENGTH and not number_key.isdecimal()


@lru_cache(maxsize=16384)
def _merge_confusables(number_key: str) -> str:
    return number_key.translate(CONFUSABLE_CHARACTERS)


def _get_misreading_share(read_key: str, number_key: str) -> float:
    """Return the probability that OCR reads `number_key` as the different `read_key`."""
    if _merge_confusables(read_key) == _merge_confusables(number_key):
        return CONFUSED_CHARACTER_SHARE
    if number_key.endswith(read_key) and number_key.removesuffix(read_key).isalpha():
        return OMITTED_PREFIX_SHARE
    if Levenshtein.distance(read_key, number_key, score_cutoff=1) > 1:
        return 0.0
    if len(read_key) < len(number_key) or _is_distinctive(number_key):
        return ONE_EDIT_SHARE
    return ONE_EDIT_IN_SHORT_NUMBER_SHARE
