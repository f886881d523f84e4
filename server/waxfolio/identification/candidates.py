"""Turn a hypothesis into a card that its owner can price and save."""

from collections.abc import Sequence

from pydantic import ValidationError
from sqlalchemy.orm import Session

from waxfolio.catalog.listed_card import ListedCard, ListedParallel, build_card_ref
from waxfolio.catalog.normalization import PLAYER_SEPARATOR
from waxfolio.catalog.queries import get_parallels
from waxfolio.catalog.resolution import build_listed_card_ref, build_unlisted_card_ref
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.catalog.unlisted import add_unlisted_cards
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.flags import decide_flags, decide_memorabilia_kind
from waxfolio.identification.hypotheses import Hypothesis
from waxfolio.identification.parallels import choose_parallel
from waxfolio.identification.schemas import (
    MIN_CONFIDENCE,
    Candidate,
    CardFlag,
    FlagReason,
    FlagSource,
)
from waxfolio.identification.subsets import read_subset
from waxfolio.identification.wording import has_back_code

# Each of these flags is also the name of a CardRef field.
FIELD_FLAGS = (CardFlag.ROOKIE, CardFlag.AUTOGRAPH, CardFlag.MEMORABILIA, CardFlag.INSERT)


def create_candidates(
    session: Session, *, evidence: Evidence, hypotheses: Sequence[Hypothesis], owner_key: str
) -> list[Candidate]:
    """Return a candidate for each hypothesis, and store those that the catalog lacks."""
    parallels = get_parallels(session, card_ids=[item.card.id for item in hypotheses if item.card])
    candidates = []
    for hypothesis in hypotheses:
        listed = hypothesis.card
        try:
            details = (
                _describe_listed(listed) if listed else _describe_unlisted(hypothesis, evidence)
            )
        except ValidationError:  # The text is too long to be a card's set, subset or number.
            continue
        card_parallels = parallels[listed.id] if listed else []
        candidates.append(_build_candidate(evidence, hypothesis, details, card_parallels))
    unlisted_cards = [candidate.card for candidate in candidates if not candidate.card.is_listed]
    add_unlisted_cards(session, cards=unlisted_cards, owner_key=owner_key)
    return candidates


def _build_candidate(
    evidence: Evidence,
    hypothesis: Hypothesis,
    details: CardDetails,
    parallels: list[ListedParallel],
) -> Candidate:
    listed = hypothesis.card
    flags = decide_flags(evidence, hypothesis, details.subset)
    parallel = choose_parallel(evidence, details, listed, parallels)
    flag_fields = {flag.value: flag in flags for flag in FIELD_FLAGS}
    details = details.model_copy(update=flag_fields)
    details.short_print = CardFlag.SHORT_PRINT in flags
    details.parallel = parallel.name
    details.serial_total = evidence.serial.total if evidence.serial else None
    if listed:
        card = build_listed_card_ref(details, listed, parallels).model_copy(update=flag_fields)
        if hypothesis.number_key and hypothesis.number_key != listed.number_key:
            card.card_number = evidence.printed_numbers[hypothesis.number_key]
    else:
        card = build_unlisted_card_ref(details)
    card.team = card.team or evidence.team

    if parallel.name and parallel.source:
        flags[CardFlag.PARALLEL] = parallel.source
        if card.short_print:
            flags.setdefault(CardFlag.SHORT_PRINT, parallel.source)
    if evidence.serial:
        card.serial_number, card.serial_total = evidence.serial
        flags[CardFlag.SERIAL] = FlagSource.CARD_WORDING
    return Candidate(
        confidence=round(hypothesis.confidence, 3),
        card=card,
        parallel_confidence=round(parallel.confidence, 3),
        is_parallel_unsure=parallel.confidence < MIN_CONFIDENCE,
        memorabilia_kind=decide_memorabilia_kind(evidence, card),
        short_print_variation=(
            _find_variation(evidence, listed, parallels)
            if listed and not (card.short_print or (evidence.text.label and parallel.name))
            else None
        ),
        flag_reasons=[FlagReason(flag=flag, reason=reason) for flag, reason in flags.items()],
    )


def _describe_listed(card: ListedCard) -> CardDetails:
    return CardDetails.model_construct(**dict(build_card_ref(card)))


def _describe_unlisted(hypothesis: Hypothesis, evidence: Evidence) -> CardDetails:
    product = hypothesis.product
    names = [mention.name for mention in hypothesis.players]
    set_name = product.name if product else ""
    return CardDetails(
        sport=evidence.sport,
        player=PLAYER_SEPARATOR.join(names),
        year=hypothesis.year,
        season=evidence.get_season(hypothesis.year) if hypothesis.year else None,
        set=set_name,
        subset=read_subset(evidence.text, [*names, set_name]),
        card_number=evidence.printed_numbers.get(hypothesis.number_key or "", ""),
        manufacturer=(product and product.manufacturer) or evidence.manufacturer or "",
    )


def _find_variation(
    evidence: Evidence, card: ListedCard, parallels: list[ListedParallel]
) -> CardRef | None:
    """Return a short-print variation, unless a label, a serial or the back code rules it out."""
    # A label has the player's row, and a further row when it describes a variation's photo.
    is_plain_label = len(evidence.text.label_lines) == 1
    if is_plain_label or has_back_code(evidence.text, card.back_code):
        return None
    print_run = evidence.serial.total if evidence.serial else None
    for parallel in parallels:
        if parallel.short_print and parallel.print_run == print_run:
            return build_card_ref(card, parallel)
    return None
