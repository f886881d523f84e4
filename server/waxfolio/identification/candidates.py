"""Turn a hypothesis into a card that its owner can price and save."""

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
from waxfolio.identification.wording import find_back_code


def build_candidate(
    session: Session,
    *,
    evidence: Evidence,
    hypothesis: Hypothesis,
    confidence: float,
    owner_key: str,
) -> Candidate:
    listed = hypothesis.card
    parallels = get_parallels(session, card_ids=[listed.id])[listed.id] if listed else []
    details = (
        _describe_listed(listed, evidence) if listed else _describe_unlisted(hypothesis, evidence)
    )
    flags = decide_flags(evidence, hypothesis)
    parallel = choose_parallel(
        evidence,
        parallels,
        identity=f"{details.player} {details.set} {details.subset or ''}",
        print_run=listed.print_run if listed else None,
        is_insert=CardFlag.INSERT in flags,
    )
    copy_fields = {
        "rookie": CardFlag.ROOKIE in flags,
        "autograph": CardFlag.AUTOGRAPH in flags,
        "memorabilia": CardFlag.MEMORABILIA in flags,
        "insert": CardFlag.INSERT in flags,
    }
    details = details.model_copy(
        update={
            **copy_fields,
            "parallel": parallel.name,
            "short_print": CardFlag.SHORT_PRINT in flags,
        }
    )
    if evidence.serial:
        details.serial_number, details.serial_total = evidence.serial
        flags[CardFlag.SERIAL] = FlagSource.CARD_WORDING
    card = (
        build_listed_card_ref(details, listed, parallels)
        if listed
        else build_unlisted_card_ref(details)
    )
    card = card.model_copy(update={**copy_fields, "team": card.team or evidence.team})
    if parallel.name and parallel.source:
        flags[CardFlag.PARALLEL] = parallel.source
        if card.short_print:
            flags.setdefault(CardFlag.SHORT_PRINT, parallel.source)
    card.short_print = CardFlag.SHORT_PRINT in flags
    if not card.is_listed:
        add_unlisted_cards(session, cards=[card], owner_key=owner_key)
    return Candidate(
        confidence=round(confidence, 3),
        card=card,
        parallel_confidence=round(parallel.confidence, 3),
        is_parallel_unsure=parallel.confidence < MIN_CONFIDENCE,
        memorabilia_kind=decide_memorabilia_kind(evidence, card.subset)
        if card.memorabilia
        else None,
        short_print_variation=None
        if card.short_print or not listed
        else _find_possible_variation(evidence, listed, parallels),
        flag_reasons=[FlagReason(flag=flag, reason=reason) for flag, reason in flags.items()],
    )


def _describe_listed(card: ListedCard, evidence: Evidence) -> CardDetails:
    return CardDetails.model_validate({**card._asdict(), "set": card.set_name})


def _describe_unlisted(hypothesis: Hypothesis, evidence: Evidence) -> CardDetails:
    product = evidence.products.get(hypothesis.set_key or "")
    return CardDetails(
        sport=evidence.sport,
        player=PLAYER_SEPARATOR.join(mention.name for mention in hypothesis.players),
        team=evidence.team,
        year=hypothesis.year,
        season=evidence.get_season(hypothesis.year) if hypothesis.year else None,
        set=product.name if product else "",
        card_number=evidence.printed_numbers.get(hypothesis.number_key or "", ""),
        manufacturer=(product and product.manufacturer) or evidence.manufacturer or "",
    )


def _find_possible_variation(
    evidence: Evidence, card: ListedCard, parallels: list[ListedParallel]
) -> CardRef | None:
    """Return a short-print variation, unless a label, a serial or the back code rules it out."""
    back_code = find_back_code(evidence.text)
    has_base_code = back_code and card.back_code and back_code.endswith(card.back_code[-6:])
    if evidence.text.label or has_base_code:
        return None
    print_run = evidence.serial.total if evidence.serial else None
    variations = (p for p in parallels if p.short_print and p.print_run == print_run)
    variation = next(variations, None)
    return build_card_ref(card, variation) if variation else None
