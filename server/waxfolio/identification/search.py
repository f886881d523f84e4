"""Load the catalog cards that the evidence points to, and rank them."""

from sqlalchemy.orm import Session

from waxfolio.catalog.index import CatalogIndex, KnownRelease
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.queries import get_player_cards, get_release_cards
from waxfolio.designs.service import find_design_matches
from waxfolio.identification.evidence import Evidence, add_design_clues
from waxfolio.identification.hypotheses import Hypothesis
from waxfolio.identification.ranking import rank_hypotheses
from waxfolio.recognition.geometry import Image

MAX_UNKNOWN_YEAR_PROBABILITY = 0.015
MIN_SETTLED_CONFIDENCE = 0.8


def find_hypotheses(
    session: Session, *, evidence: Evidence, index: CatalogIndex, card_image: Image | None
) -> list[Hypothesis]:
    """Return the identities that the card may have, the best first. `card_image` is its front."""
    ranked = _rank_cards(session, evidence, index)
    is_settled = ranked and ranked[0].confidence >= MIN_SETTLED_CONFIDENCE
    # Matching the design takes longer than all other steps, so it runs only when it can help.
    if not is_settled and card_image is not None:
        matches = find_design_matches(session, card_image=card_image)
        if matches:
            ranked = _rank_cards(session, add_design_clues(evidence, matches), index)
    return _narrow_to_release(ranked, evidence.release) if ranked and evidence.release else ranked


def _rank_cards(session: Session, evidence: Evidence, index: CatalogIndex) -> list[Hypothesis]:
    return rank_hypotheses(evidence, _load_cards(session, evidence, index), index)


def _load_cards(session: Session, evidence: Evidence, index: CatalogIndex) -> list[ListedCard]:
    """Return the cards of the players that were read, and those at the number that was read."""
    player_keys = [
        mention.key
        for mention in evidence.players[:4]
        if mention.known and mention.score > evidence.players[0].score - 5
    ]
    release_ids = [
        release.id
        for year in evidence.years.get_best_values(2)
        for set_key in evidence.sets.get_best_values(2)
        for release in index.get_releases(year=year, set_key=set_key)
    ]
    is_year_read = evidence.years.unknown_probability < MAX_UNKNOWN_YEAR_PROBABILITY
    years = evidence.years.get_best_values(4) if is_year_read else None
    cards = get_player_cards(session, player_keys=player_keys, years=years)
    cards += get_release_cards(
        session, release_ids=release_ids, number_keys=evidence.numbers.get_best_values(2)
    )
    return list(dict.fromkeys(cards))


def _narrow_to_release(ranked: list[Hypothesis], release: KnownRelease) -> list[Hypothesis]:
    """Keep the cards of `release`, unless the card's own text says that it is from another."""
    within = [
        item for item in ranked if (item.year, item.set_key) == (release.year, release.set_key)
    ]
    return within if ranked[0] in within else ranked
