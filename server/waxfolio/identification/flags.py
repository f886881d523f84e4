"""Decide the flags of the scanned copy from the checklist, the wording and the picture."""

from waxfolio.catalog.schemas import CardRef
from waxfolio.catalog.vocabulary.wording import is_base_section
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.hypotheses import Hypothesis
from waxfolio.identification.schemas import CardFlag, FlagSource, MemorabiliaKind
from waxfolio.identification.wording import find_memorabilia_kind

MAX_PROSPECT_YEARS = 6
MIN_YEAR_CONFIDENCE = 0.15
MIN_WINDOW_PROBABILITY = 0.7
# A back nearly always certifies its material, so a window without that wording needs more.
MIN_UNCERTIFIED_WINDOW_PROBABILITY = 0.93


def decide_flags(
    evidence: Evidence, hypothesis: Hypothesis, subset: str | None
) -> dict[CardFlag, FlagSource]:
    """Return each flag that is set, with the reason."""
    flags = {}
    if card := hypothesis.card:
        listed_flags = {
            CardFlag.ROOKIE: card.rookie,
            CardFlag.AUTOGRAPH: card.autograph,
            CardFlag.MEMORABILIA: card.memorabilia,
            CardFlag.INSERT: card.insert,
            CardFlag.SHORT_PRINT: card.short_print,
        }
        flags = {flag: FlagSource.CHECKLIST for flag, is_set in listed_flags.items() if is_set}
    elif subset and not is_base_section(subset):
        flags[CardFlag.INSERT] = FlagSource.CARD_WORDING
    elif hypothesis.number_key and not hypothesis.number_key.isdecimal():
        flags[CardFlag.INSERT] = FlagSource.CARD_NUMBER
    if _has_material_window(evidence):
        flags[CardFlag.MEMORABILIA] = FlagSource.MATERIAL_WINDOW
    if _is_rookie_year(hypothesis):
        flags.setdefault(CardFlag.ROOKIE, FlagSource.ROOKIE_YEAR)
    return flags | evidence.worded_flags


def decide_memorabilia_kind(evidence: Evidence, card: CardRef) -> MemorabiliaKind | None:
    if not card.memorabilia:
        return None
    window = evidence.material_window
    pictured_kind = MemorabiliaKind(window.kind) if window else MemorabiliaKind.SWATCH
    return find_memorabilia_kind(evidence.text, card.subset) or pictured_kind


def _has_material_window(evidence: Evidence) -> bool:
    has_wording = evidence.text.has_back_or_label
    minimum = MIN_UNCERTIFIED_WINDOW_PROBABILITY if has_wording else MIN_WINDOW_PROBABILITY
    return evidence.material_window is not None and evidence.material_window.probability >= minimum


def _is_rookie_year(hypothesis: Hypothesis) -> bool:
    known = hypothesis.players[0].known if hypothesis.players else None
    return (
        known is not None
        and hypothesis.year is not None
        and known.rookie_year == hypothesis.year
        and hypothesis.year - known.first_year <= MAX_PROSPECT_YEARS
        and hypothesis.confidence >= MIN_YEAR_CONFIDENCE
    )
