"""How well a listed card explains the evidence, as factors on its prior probability."""

from functools import cache, lru_cache, partial

from rapidfuzz import fuzz

from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import compact_text, get_subset_key, split_terms
from waxfolio.catalog.vocabulary.products import get_set_key
from waxfolio.catalog.vocabulary.wording import is_base_section
from waxfolio.identification.evidence import SET_PRIOR, Evidence
from waxfolio.identification.flag_likelihood import weigh_flags
from waxfolio.identification.lines import Role
from waxfolio.identification.manufacturers import is_other_manufacturer
from waxfolio.identification.number_likelihood import (
    SUBSET_INITIALS_RATIO,
    get_lettered_number,
    is_listed_by_position,
    weigh_number,
)
from waxfolio.identification.schemas import CardFlag
from waxfolio.identification.set_keys import is_special_edition, remove_league
from waxfolio.schemas import Sport

# A box of one release holds mostly base cards.
RELEASE_BASE_FACTOR = 5
OTHER_SPORT_FACTOR = 0.02
OTHER_MANUFACTURER_FACTOR = 0.05
# A misread product line is nearly always a garbled name, not the name of another product.
OTHER_RELEASE_FACTOR = 0.01
# The probabilities that a card prints the name of a related set instead of its own.
FAMILY_NAME_SHARE = 0.1
SPECIAL_EDITION_NAME_SHARE = 0.02
BOWMAN_PRODUCT_LINE_SHARE = 0.0005

GENERIC_SUBSET_TERMS = frozenset(
    split_terms("base rookie autograph signature relic memorabilia variation and the of")
)
MIN_SUBSET_LENGTH = 4
MIN_EMBEDDED_SUBSET_LENGTH = 6
MIN_FUZZY_SUBSET_LENGTH = 8
MIN_SUBSET_SIMILARITY = 82
# For each letter of a subset's name that was read.
EXACT_SUBSET_FACTOR = 5.0
FUZZY_SUBSET_FACTOR = 2.0
UNREAD_SUBSET_FACTOR = 0.3
UNREAD_FRONT_SUBSET_FACTOR = 0.5
DESIGN_SUBSET_FACTOR = 5
# The share of a release's other subsets that a matched design rules out.
OTHER_DESIGN_SHARE = 0.7

MIN_TEAM_SIMILARITY = 85
SAME_TEAM_FACTOR = 1.2
OTHER_TEAM_FACTOR = 0.3


class CardLikelihood:
    """Caches the factors that many cards of one player share."""

    def __init__(self, evidence: Evidence) -> None:
        self.evidence = evidence
        headings = [line for line in evidence.text.lines if line.role is not Role.PROSE]
        self.heading_terms = {
            term
            for line in [*evidence.text.label_lines, *headings]
            for term in split_terms(line.text)
        }
        self.title_key = _join_title_keys(evidence)
        self.lettered_number = get_lettered_number(evidence)
        self.weigh_year = cache(evidence.years.get_likelihood_ratio)
        self.weigh_number = cache(partial(weigh_number, evidence))
        self.weigh_set = cache(self._weigh_set)
        self.weigh_subset = cache(self._weigh_subset)
        self.weigh_design = cache(self._weigh_design)
        self.weigh_team = cache(self._weigh_team)

    def get_printed_number(self, card: ListedCard) -> str:
        """Return the key of the number on `card`, which its checklist may have replaced."""
        if self.lettered_number and is_listed_by_position(
            card, self.lettered_number, is_signed=CardFlag.AUTOGRAPH in self.evidence.worded_flags
        ):
            return self.lettered_number
        return card.number_key

    def weigh_card(self, card: ListedCard) -> float:
        evidence = self.evidence
        is_renumbered = self.get_printed_number(card) != card.number_key
        return (
            self.weigh_year(card.year)
            * self.weigh_set(card.set_key, card.manufacturer)
            * (SUBSET_INITIALS_RATIO if is_renumbered else self.weigh_number(card.number_key))
            * self.weigh_subset(card.subset, card.set_key)
            * self.weigh_team(card.team)
            * weigh_flags(evidence, card)
            * self.weigh_design(card.year, card.set_key, card.subset)
            * (RELEASE_BASE_FACTOR if evidence.release and card.is_base else 1)
            * (1 if card.sport in (evidence.sport, Sport.OTHER) else OTHER_SPORT_FACTOR)
        )

    def _weigh_set(self, set_key: str, manufacturer: str) -> float:
        sets = self.evidence.sets
        ratio = sets.get_likelihood_ratio(set_key)
        if self.evidence.is_release_named and set_key not in sets.probabilities:
            ratio *= OTHER_RELEASE_FACTOR
        for read_key, probability in sets.probabilities.items():
            if read_key != set_key:
                ratio += self._get_alias_probability(read_key, set_key) * probability / SET_PRIOR
        is_other_maker = is_other_manufacturer(self.evidence.manufacturer, manufacturer)
        return ratio * (OTHER_MANUFACTURER_FACTOR if is_other_maker else 1)

    def _get_alias_probability(self, read_key: str, set_key: str) -> float:
        """Return the probability that a card of `set_key` prints the name `read_key`."""
        is_release_named = self.evidence.is_release_named
        read_terms = set(remove_league(read_key).split())
        terms = set(remove_league(set_key).split())
        if terms >= read_terms and terms - read_terms <= self.heading_terms:
            return 1.0
        # Bowman's packs include cards that call themselves Bowman Chrome.
        if terms < read_terms and "bowman" in terms:
            return BOWMAN_PRODUCT_LINE_SHARE if is_release_named else FAMILY_NAME_SHARE
        # A trademark notice or logo gives only the family: "Topps Chrome" on Topps Chrome Update.
        if terms > read_terms and read_key != get_set_key("Topps") and not is_release_named:
            return SPECIAL_EDITION_NAME_SHARE if is_special_edition(set_key) else FAMILY_NAME_SHARE
        return 0.0

    def _weigh_subset(self, subset: str | None, set_key: str) -> float:
        """An insert prints its name, so reading it counts for much and missing it for a little."""
        name, full_name = _list_subset_spellings(subset)
        if len(name) < MIN_SUBSET_LENGTH or name in set_key.split():
            return 1.0
        is_embedded = len(name) >= MIN_EMBEDDED_SUBSET_LENGTH and name in self.title_key
        if is_embedded or name in self.heading_terms or full_name in self.title_key:
            return EXACT_SUBSET_FACTOR * len(name)
        is_comparable = MIN_FUZZY_SUBSET_LENGTH <= len(name) < len(self.title_key)
        if is_comparable and fuzz.partial_ratio(
            name, self.title_key, score_cutoff=MIN_SUBSET_SIMILARITY
        ):
            return FUZZY_SUBSET_FACTOR * len(name)
        return UNREAD_SUBSET_FACTOR if self.evidence.text.back else UNREAD_FRONT_SUBSET_FACTOR

    def _weigh_design(self, year: int, set_key: str, subset: str | None) -> float:
        """The year and set of a matched design are clues already; this adds its subset."""
        matches = [
            (design, strength)
            for design, strength in self.evidence.design_matches
            if design.year == year
            and remove_league(get_set_key(design.set_name)) == remove_league(set_key)
        ]
        for design, strength in matches:
            if _get_design_key(design.subset) == _get_design_key(subset):
                return 1 + DESIGN_SUBSET_FACTOR * strength
        return 1 - OTHER_DESIGN_SHARE * matches[0][1] if matches else 1.0

    def _weigh_team(self, team: str) -> float:
        if not team or not self.evidence.team:
            return 1.0
        similarity = fuzz.partial_ratio(compact_text(team), compact_text(self.evidence.team))
        return SAME_TEAM_FACTOR if similarity >= MIN_TEAM_SIMILARITY else OTHER_TEAM_FACTOR


def _get_design_key(subset: str | None) -> str:
    """The sections of a base set share its design."""
    return "" if is_base_section(subset or "") else get_subset_key(subset)


def _join_title_keys(evidence: Evidence) -> str:
    """Return the headings without the player and team, which some subsets are named after."""
    key = evidence.text.display_key
    names = [evidence.team, *(player.name for player in evidence.players[:1] if player.known)]
    for name in filter(None, names):
        key = key.replace(compact_text(name), " " * len(name))
    return key


@lru_cache(maxsize=65536)
def _list_subset_spellings(subset: str | None) -> tuple[str, str]:
    """Return the key of the subset's distinctive words, and that of its whole name."""
    terms = [term for term in split_terms(subset or "") if term not in GENERIC_SUBSET_TERMS]
    return "".join(terms), compact_text(subset or "")
