"""How well a listed card explains the evidence, as factors on its prior probability."""

from functools import cache, lru_cache

from rapidfuzz import fuzz
from rapidfuzz.distance import Levenshtein

from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import compact_text, get_subset_key, split_terms
from waxfolio.catalog.vocabulary.products import get_set_key
from waxfolio.identification.evidence import SET_PRIOR, Evidence
from waxfolio.identification.lines import Role
from waxfolio.identification.manufacturers import is_other_manufacturer
from waxfolio.identification.schemas import CardFlag

# Cards print "Topps Chrome" whichever league or competition the catalog adds to the set's name.
LEAGUE_TERMS = frozenset(
    split_terms(
        "uefa club competitions champions league premier bundesliga mls la liga serie a fifa"
        " formula 1 f1 wwe ufc mma aew wnba tennis boxing wrestling golf"
    )
)
# Small print runs that repeat the checklist of their parent set.
SPECIAL_EDITION_TERMS = frozenset(
    split_terms("sapphire logofractor tiffany mini mega box factory complete lite sonic 1st")
)
GENERIC_SUBSET_TERMS = frozenset(
    split_terms("base rookie autograph signature relic memorabilia variation and the of")
)
# A box of one release holds mostly base cards.
RELEASE_BASE_FACTOR = 5
# A misread product line is nearly always a garbled name, not the name of another product.
OTHER_RELEASE_FACTOR = 0.01
ROOKIE_LOGO_FIRST_YEAR = 2006
CONFUSABLE_CHARACTERS = str.maketrans("oqdilszbga", "0001152864")


@lru_cache(maxsize=4096)
def remove_league(set_key: str) -> str:
    return " ".join(term for term in set_key.split() if term not in LEAGUE_TERMS)


class CardLikelihood:
    """Caches the factors that many cards of one player share."""

    def __init__(self, evidence: Evidence) -> None:
        self.evidence = evidence
        self.display_key = evidence.text.display_key
        headings = [line for line in evidence.text.lines if line.role is not Role.PROSE]
        self.heading_words = {
            term
            for line in [*evidence.text.label_lines, *headings]
            for term in split_terms(line.text)
        }
        self.weigh_year = cache(evidence.years.get_likelihood_ratio)
        self.weigh_set = cache(self._weigh_set)
        self.weigh_number = cache(self._weigh_number)
        self.weigh_subset = cache(self._weigh_subset)
        self.weigh_team = cache(self._weigh_team)

    def weigh_card(self, card: ListedCard) -> float:
        evidence = self.evidence
        return (
            self.weigh_year(card.year)
            * self.weigh_set(card.set_key, card.manufacturer)
            * self.weigh_number(card.number_key)
            * self.weigh_subset(card.subset, card.set_key)
            * self.weigh_team(card.team)
            * self._weigh_flags(card)
            * self._weigh_design(card)
            * (RELEASE_BASE_FACTOR if evidence.release and card.is_base else 1)
            * (1 if card.sport in (evidence.sport, "other") else 0.02)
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
        return ratio * (0.05 if is_other_maker else 1)

    def _get_alias_probability(self, read_key: str, set_key: str) -> float:
        """Return the probability that a card of `set_key` prints the name `read_key`."""
        read_terms = set(remove_league(read_key).split())
        terms = set(remove_league(set_key).split())
        if terms >= read_terms and terms - read_terms <= self.heading_words:
            return 1.0
        # Bowman's packs include cards that call themselves Bowman Chrome.
        if terms < read_terms and "bowman" in terms:
            return 0.0005 if self.evidence.is_release_named else 0.1
        # A trademark notice or logo gives only the family: "Topps Chrome" on Topps Chrome Update.
        if (
            terms > read_terms
            and read_key != get_set_key("Topps")
            and not self.evidence.is_release_named
        ):
            return 0.1 if terms.isdisjoint(SPECIAL_EDITION_TERMS) else 0.02
        return 0.0

    def _weigh_number(self, number_key: str) -> float:
        numbers = self.evidence.numbers
        ratio = numbers.get_likelihood_ratio(number_key)
        if len(number_key) >= 4 and not number_key.isdecimal() and number_key in self.display_key:
            ratio = max(ratio, 100)
        for read_key, probability in numbers.probabilities.items():
            if read_key != number_key and (share := _get_misreading_share(read_key, number_key)):
                ratio += share * probability / numbers.get_prior(read_key)
        return ratio

    def _weigh_subset(self, subset: str | None, set_key: str) -> float:
        """An insert prints its name, so a name that was read counts for much and its absence for
        a little."""
        name, full_name = _list_subset_spellings(subset)
        if len(name) < 4 or name in set_key.split():
            return 1.0
        if name in self.display_key or full_name in self.display_key:
            return 5.0 * len(name)
        is_comparable = 8 <= len(name) < len(self.display_key)
        if is_comparable and fuzz.partial_ratio(name, self.display_key, score_cutoff=82):
            return 2.0 * len(name)
        return 0.3 if self.evidence.text.back else 0.5

    def _weigh_design(self, card: ListedCard) -> float:
        """The year and set of a matched design are clues already; this adds its subset."""
        for match in self.evidence.design_matches:
            is_same_subset = get_subset_key(match.design.subset) == get_subset_key(card.subset)
            if match.design.year == card.year and is_same_subset:
                return 1 + 5 * match.strength
        return 1.0

    def _weigh_team(self, team: str) -> float:
        if not team or not self.evidence.team:
            return 1.0
        is_same = fuzz.partial_ratio(compact_text(team), compact_text(self.evidence.team)) >= 85
        return 1.2 if is_same else 0.3

    def _weigh_flags(self, card: ListedCard) -> float:
        evidence = self.evidence
        has_back = bool(evidence.text.back or evidence.text.label)
        if CardFlag.AUTOGRAPH in evidence.worded_flags:
            ratio = 3.0 if card.autograph else 0.1
        elif card.autograph:
            # A label always says that a card is signed, and a back nearly always.
            ratio = 1e-5 if evidence.text.label else 0.15 if has_back else 0.6
        else:
            ratio = 1.2
        window = evidence.material_window.probability if evidence.material_window else 0.15
        if CardFlag.MEMORABILIA in evidence.worded_flags:
            ratio *= 3.0 if card.memorabilia else 0.1
        elif card.memorabilia:
            ratio *= (0.1 + 4 * window) * (0.3 if has_back else 1)
        else:
            ratio *= 1.2 - window
        if CardFlag.ROOKIE in evidence.worded_flags:
            ratio *= 2.0 if card.rookie else 0.6
        elif card.rookie and card.year >= ROOKIE_LOGO_FIRST_YEAR:
            ratio *= 0.5
        if evidence.serial and card.print_run:
            ratio *= 5.0 if card.print_run == evidence.serial.total else 0.5
        elif card.print_run:
            ratio *= 0.5
        return ratio


@lru_cache(maxsize=65536)
def _list_subset_spellings(subset: str | None) -> tuple[str, str]:
    """Return the key of the subset's distinctive words, and that of its whole name."""
    terms = [term for term in split_terms(subset or "") if term not in GENERIC_SUBSET_TERMS]
    return "".join(terms), compact_text(subset or "")


@lru_cache(maxsize=16384)
def _merge_confusables(number_key: str) -> str:
    return number_key.translate(CONFUSABLE_CHARACTERS)


def _get_misreading_share(read_key: str, number_key: str) -> float:
    """Return the probability that OCR reads `number_key` as the different `read_key`."""
    if _merge_confusables(read_key) == _merge_confusables(number_key):
        return 0.3
    # A slab label may omit the letters before the number.
    if number_key.endswith(read_key) and number_key.removesuffix(read_key).isalpha():
        return 0.03
    if Levenshtein.distance(read_key, number_key, score_cutoff=1) > 1:
        return 0.0
    if len(read_key) < len(number_key):
        return 0.01
    return 0.01 if len(number_key) >= 4 and not number_key.isdecimal() else 0.0005
