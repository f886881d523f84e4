"""Load the catalog cards that the evidence points to, and rank them."""

from sqlalchemy import any_, func, select
from sqlalchemy.orm import Session

from waxfolio.catalog.index import CatalogIndex, KnownRelease
from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.models import Card, Subset
from waxfolio.catalog.queries import get_player_cards, load_cards, select_cards
from waxfolio.columns import is_any_of
from waxfolio.designs.service import find_design_matches
from waxfolio.identification.design_clues import add_design_clues
from waxfolio.identification.evidence import Evidence
from waxfolio.identification.hypotheses import Hypothesis
from waxfolio.identification.ranking import rank_hypotheses
from waxfolio.identification.set_keys import is_related_set
from waxfolio.recognition.geometry import Image

MAX_LOADED_PLAYER_COUNT = 4
# In log-odds below the best player.
MAX_LOADED_SCORE_GAP = 5
# From this score the name is so certain that another player's card cannot rank.
CERTAIN_PLAYER_SCORE = 7
MAX_UNKNOWN_YEAR_PROBABILITY = 0.015
MAX_LOADED_YEAR_COUNT = 4
# For each of year, set and number.
MAX_LOADED_VALUE_COUNT = 2
MIN_SETTLED_CONFIDENCE = 0.8


def find_hypotheses(
    session: Session, *, evidence: Evidence, index: CatalogIndex, card_image: Image | None
) -> list[Hypothesis]:
    """Return the identities that the card may have, the best first. `card_image` is its front."""
    cards = _load_player_cards(session, evidence, index)
    cards += _load_numbered_cards(session, evidence, index)
    cards = list({card.id: card for card in cards}.values())
    ranked = rank_hypotheses(evidence, cards, index)
    if card_image is not None and _can_design_help(evidence, ranked):
        matches = find_design_matches(session, card_image=card_image)
        if matches:
            ranked = rank_hypotheses(add_design_clues(evidence, matches), cards, index)
    return _narrow_to_release(ranked, evidence.release) if ranked and evidence.release else ranked


def _can_design_help(evidence: Evidence, ranked: list[Hypothesis]) -> bool:
    """A design gives only year, set and subset, and its lookup takes longer than all else."""
    if not ranked or ranked[0].confidence >= MIN_SETTLED_CONFIDENCE:
        return False
    return not (evidence.is_release_named and ranked[0].number_key in evidence.printed_numbers)


def _load_player_cards(
    session: Session, evidence: Evidence, index: CatalogIndex
) -> list[ListedCard]:
    player_keys = [
        mention.key
        for mention in evidence.players[:MAX_LOADED_PLAYER_COUNT]
        if mention.known and mention.score > evidence.players[0].score - MAX_LOADED_SCORE_GAP
    ]
    if not player_keys:
        return []
    is_year_read = evidence.years.unknown_probability < MAX_UNKNOWN_YEAR_PROBABILITY
    years = evidence.years.get_best_values(MAX_LOADED_YEAR_COUNT) if is_year_read else None
    release_ids = (
        _list_related_releases(evidence, years, index)
        if years and evidence.is_release_named
        else None
    )
    return get_player_cards(session, player_keys=player_keys, years=years, release_ids=release_ids)


def _list_related_releases(evidence: Evidence, years: list[int], index: CatalogIndex) -> list[str]:
    """A product line rules out every set but those that extend or shorten its name."""
    return [
        release.id
        for release in index.releases.values()
        if release.year in years
        and any(is_related_set(release.set_key, key) for key in evidence.sets.probabilities)
    ]


def _load_numbered_cards(
    session: Session, evidence: Evidence, index: CatalogIndex
) -> list[ListedCard]:
    """Return the cards at the release and number that were read, in case the name was misread."""
    if any(player.known and player.score >= CERTAIN_PLAYER_SCORE for player in evidence.players):
        return []
    release_ids = [
        release.id
        for year in evidence.years.get_best_values(MAX_LOADED_VALUE_COUNT)
        for set_key in evidence.sets.get_best_values(MAX_LOADED_VALUE_COUNT)
        for release in index.get_releases(year=year, set_key=set_key)
    ]
    number_keys = evidence.numbers.get_best_values(MAX_LOADED_VALUE_COUNT)
    if not (release_ids and number_keys):
        return []
    # With a join instead of the array, PostgreSQL scans all cards for a rare number.
    subset_ids = select(Subset.id).where(is_any_of(Subset.release_id, release_ids)).correlate(None)
    statement = select_cards().where(
        Card.subset_id == any_(func.array(subset_ids.scalar_subquery())),
        is_any_of(Card.number_key, number_keys),
    )
    return load_cards(session, statement)


def _narrow_to_release(ranked: list[Hypothesis], release: KnownRelease) -> list[Hypothesis]:
    """Keep the cards of `release`, unless the card's own text says that it is from another."""
    within = [
        item for item in ranked if (item.year, item.set_key) == (release.year, release.set_key)
    ]
    return within if ranked[0] in within else ranked
