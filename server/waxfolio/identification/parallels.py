"""Name the parallel from the slab label, the back code, the print run, wording and colour."""

from collections.abc import Sequence
from dataclasses import dataclass
from string import capwords

from rapidfuzz import fuzz

from waxfolio.catalog.listed_card import ListedParallel
from waxfolio.catalog.normalization import get_parallel_key, split_terms, split_words
from waxfolio.catalog.vocabulary.wording import COLOR_WORDS, FINISH_WORDS, PARALLEL_WORDS
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.schemas import FlagSource
from waxfolio.identification.wording import expand_label_words, find_back_code

FINISH_MARKS = {"refractor": "Refractor", "prizm": "Silver"}


@dataclass(frozen=True)
class ParallelChoice:
    """`name` is None for the base card."""

    name: str | None
    confidence: float
    source: FlagSource | None = None


def choose_parallel(
    evidence: Evidence,
    parallels: Sequence[ListedParallel],
    *,
    identity: str,
    print_run: int | None,
    is_insert: bool,
) -> ParallelChoice:
    """`identity` holds the card's player, set and subset, whose words name no parallel."""
    back_code = find_back_code(evidence.text)
    for parallel in parallels:
        if back_code and parallel.back_code and back_code.endswith(parallel.back_code[-6:]):
            return ParallelChoice(parallel.name, 0.95, FlagSource.BACK_CODE)
    if evidence.text.label:
        name = _read_label_parallel(evidence, identity)
        return ParallelChoice(name, 0.92, FlagSource.SLAB_LABEL if name else None)
    finish = _find_finish_mark(evidence)
    if evidence.serial and evidence.serial.total != print_run:
        total = evidence.serial.total
        return _choose_by_print_run(evidence, [p for p in parallels if p.print_run == total])
    if finish and not evidence.serial:
        return ParallelChoice(None if is_insert else finish, 0.5, FlagSource.CARD_WORDING)
    return ParallelChoice(None, 0.85)


def _read_label_parallel(evidence: Evidence, identity: str) -> str | None:
    identity_words = set(split_words(identity)) - {"prizm"}
    for line in evidence.text.label_lines:
        words = [word for word in expand_label_words([line]).split() if word not in identity_words]
        words = [word for word in words if split_terms(word)[0] in PARALLEL_WORDS]
        if not (COLOR_WORDS | FINISH_WORDS).isdisjoint(split_terms(" ".join(words))):
            return capwords(" ".join(words))
    return None


def _find_finish_mark(evidence: Evidence) -> str | None:
    """A lone "PRIZM" or "REFRACTOR" on the back marks some parallel, most often the plainest."""
    for line in evidence.text.back:
        for mark, name in FINISH_MARKS.items():
            if fuzz.ratio(line.key, mark) >= 80:
                return name
    return None


def _choose_by_print_run(evidence: Evidence, parallels: Sequence[ListedParallel]) -> ParallelChoice:
    if not parallels:
        return ParallelChoice(None, 0.3)
    if len(parallels) == 1:
        return ParallelChoice(parallels[0].name, 0.75, FlagSource.PRINT_RUN)
    shares = {color.name: color.share for color in evidence.border_colors}
    weights = [
        (0.05 + max(shares.get(word, 0) for word in get_parallel_key(parallel.name).split("-")))
        / len(parallel.key.split("-"))
        for parallel in parallels
    ]
    best_weight = max(weights)
    best = parallels[weights.index(best_weight)]
    source = FlagSource.BORDER_COLOR if best_weight > 0.05 else FlagSource.PRINT_RUN
    return ParallelChoice(best.name, 0.75 * best_weight / sum(weights), source)
