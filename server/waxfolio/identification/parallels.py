"""Name the parallel from the back code, the slab label, the print run, wording and colour."""

from collections.abc import Sequence
from dataclasses import dataclass
from string import capwords

from rapidfuzz import fuzz

from waxfolio.catalog.listed_card import ListedCard, ListedParallel
from waxfolio.catalog.normalization import split_terms, split_words
from waxfolio.catalog.schemas import CardDetails
from waxfolio.catalog.vocabulary.wording import COLOR_WORDS, FINISH_WORDS, PARALLEL_WORDS
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.schemas import FlagSource
from waxfolio.identification.wording import expand_label_words, has_back_code

# A lone mark on the back says that the card is some parallel, most often the plainest.
PLAINEST_PARALLELS_BY_MARK = {"refractor": "Refractor", "prizm": "Silver"}
MIN_MARK_SIMILARITY = 80
UNSEEN_COLOR_SHARE = 0.05
BACK_CODE_CONFIDENCE = 0.95
LABEL_CONFIDENCE = 0.9
OWN_PRINT_RUN_CONFIDENCE = 0.9
UNMARKED_CONFIDENCE = 0.85
MAX_PRINT_RUN_CONFIDENCE = 0.75
MARK_CONFIDENCE = 0.5
UNLISTED_PRINT_RUN_CONFIDENCE = 0.3


@dataclass(frozen=True)
class ParallelChoice:
    """`name` is None for the base card."""

    name: str | None
    confidence: float
    source: FlagSource | None = None


def choose_parallel(
    evidence: Evidence,
    details: CardDetails,
    listed: ListedCard | None,
    parallels: Sequence[ListedParallel],
) -> ParallelChoice:
    for parallel in parallels:
        if has_back_code(evidence.text, parallel.back_code):
            return ParallelChoice(parallel.name, BACK_CODE_CONFIDENCE, FlagSource.BACK_CODE)
    if evidence.text.label:
        name = _read_label_parallel(evidence, details)
        return ParallelChoice(name, LABEL_CONFIDENCE, FlagSource.SLAB_LABEL)
    if evidence.serial:
        print_run = evidence.serial.total
        if listed and listed.print_run == print_run:
            return ParallelChoice(None, OWN_PRINT_RUN_CONFIDENCE)
        numbered = [parallel for parallel in parallels if parallel.print_run == print_run]
        return _choose_by_color(evidence, numbered)
    if name := _find_marked_parallel(evidence):
        # Some inserts have the finish, and so the mark, on every copy.
        is_insert = listed.insert if listed else not details.card_number.isdecimal()
        return ParallelChoice(None if is_insert else name, MARK_CONFIDENCE, FlagSource.CARD_WORDING)
    return ParallelChoice(None, UNMARKED_CONFIDENCE)


def _read_label_parallel(evidence: Evidence, details: CardDetails) -> str | None:
    """A colour in the name of the player, the set or the subset names no parallel."""
    identity = f"{details.player} {details.set} {details.subset or ''}"
    identity_words = set(split_words(identity)) - {"prizm"}
    words = [
        word
        for word in expand_label_words(evidence.text.label_lines).split()
        if word not in identity_words and split_terms(word)[0] in PARALLEL_WORDS
    ]
    name = " ".join(words)
    return None if (COLOR_WORDS | FINISH_WORDS).isdisjoint(split_terms(name)) else capwords(name)


def _find_marked_parallel(evidence: Evidence) -> str | None:
    for line in evidence.text.back:
        for mark, name in PLAINEST_PARALLELS_BY_MARK.items():
            if fuzz.ratio(line.key, mark) >= MIN_MARK_SIMILARITY:
                return name
    return None


def _choose_by_color(evidence: Evidence, parallels: Sequence[ListedParallel]) -> ParallelChoice:
    """Choose among the parallels of one print run; a plainer name is the more common card."""
    if not parallels:
        return ParallelChoice(None, UNLISTED_PRINT_RUN_CONFIDENCE)
    shares = {color.name: color.share for color in evidence.border_colors}
    weights = {}
    for parallel in parallels:
        terms = parallel.key.split("-")
        color_share = max(shares.get(term, 0) for term in terms)
        weights[parallel] = (UNSEEN_COLOR_SHARE + color_share) / len(terms)
    best = max(weights, key=lambda parallel: weights[parallel])
    has_color = len(parallels) > 1 and weights[best] > UNSEEN_COLOR_SHARE
    source = FlagSource.BORDER_COLOR if has_color else FlagSource.PRINT_RUN
    confidence = MAX_PRINT_RUN_CONFIDENCE * weights[best] / sum(weights.values())
    return ParallelChoice(best.name, confidence, source)
