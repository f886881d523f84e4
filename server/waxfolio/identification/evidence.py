"""Everything that the photos say about a card, before any catalog card is considered."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace

from waxfolio.catalog.index import CatalogIndex, KnownRelease
from waxfolio.catalog.normalization import format_season, get_number_key
from waxfolio.catalog.vocabulary.products import Product, get_product, get_set_key
from waxfolio.designs.service import DesignMatch
from waxfolio.identification.card_numbers import (
    find_back_number_clues,
    find_front_number_clues,
    find_label_number_clues,
    get_number_prior,
)
from waxfolio.identification.clues import Clue, Estimate, combine_clues
from waxfolio.identification.manufacturers import find_manufacturer
from waxfolio.identification.players import PlayerMention, find_players
from waxfolio.identification.products import (
    find_product_mentions,
)
from waxfolio.identification.release_lines import ProductMention
from waxfolio.identification.schemas import CardFlag, FlagSource
from waxfolio.identification.serials import Serial, read_serial
from waxfolio.identification.sides import CardText
from waxfolio.identification.teams import read_sport, read_team
from waxfolio.identification.wording import find_worded_flags
from waxfolio.identification.years import SEASON_SPORTS, find_year_clues, get_year_prior
from waxfolio.recognition.material import MaterialWindow
from waxfolio.recognition.reading import BorderColor, SideReading
from waxfolio.schemas import Sport

SET_PRIOR = 0.03
# A design counts twice, for the year and for the set, and sister sets share their designs.
MAX_DESIGN_ODDS = 5


@dataclass(frozen=True)
class Evidence:
    """`sets` and `numbers` are over catalog keys, which `products` and `printed_numbers` spell."""

    text: CardText
    release: KnownRelease | None
    players: list[PlayerMention]
    sport: Sport
    team: str
    manufacturer: str | None
    is_release_named: bool
    years: Estimate[int]
    sets: Estimate[str]
    numbers: Estimate[str]
    seasons: dict[int, str]
    products: dict[str, Product]
    printed_numbers: dict[str, str]
    worded_flags: dict[CardFlag, FlagSource]
    serial: Serial | None
    material_window: MaterialWindow | None
    border_colors: list[BorderColor]
    design_matches: Sequence[DesignMatch] = ()

    def get_season(self, year: int) -> str:
        default = format_season(year) if self.sport in SEASON_SPORTS else str(year)
        return self.seasons.get(year, default)


def gather_evidence(
    text: CardText, front: SideReading, index: CatalogIndex, release: KnownRelease | None
) -> Evidence:
    """`release` is the one that the user chose for a batch, which counts as a product line."""
    players = find_players(text, index)
    sport = read_sport(text, players)
    manufacturer = find_manufacturer(text)
    mentions = find_product_mentions(text, index, manufacturer)
    if release:
        product = Product(release.set_name, release.manufacturer)
        mentions = [mention for mention in mentions if mention.season]
        mentions.append(ProductMention(product, 0.99, (release.year, release.season)))
        sport = Sport(release.sport)
    set_clues = [{get_set_key(mention.product.name): mention.probability} for mention in mentions]
    seasons = [mention.season for mention in mentions if mention.season]
    year_clues: list[Clue[int]] = [
        {mention.season[0]: max(mention.probability, 0.99)}
        for mention in mentions
        if mention.season
    ]
    number_clues = _find_all_number_clues(text)
    return Evidence(
        text=text,
        release=release,
        players=players,
        sport=sport,
        team=read_team(text, sport),
        manufacturer=manufacturer,
        is_release_named=any(mention.is_reliable_release for mention in mentions),
        years=combine_clues(
            year_clues or find_year_clues(text, sport, manufacturer), get_year_prior
        ),
        sets=combine_clues(set_clues, lambda _: SET_PRIOR),
        numbers=combine_clues(map(_key_numbers, number_clues), get_number_prior),
        seasons={year: label for year, label in seasons if "-" in label},
        products={get_set_key(mention.product.name): mention.product for mention in mentions},
        printed_numbers={
            get_number_key(number): number for clue in number_clues for number in clue
        },
        worded_flags=find_worded_flags(text),
        serial=read_serial(text.lines, text.label_lines),
        material_window=front.material_window,
        border_colors=front.border_colors,
    )


def add_design_clues(evidence: Evidence, matches: Sequence[DesignMatch]) -> Evidence:
    """Return `evidence` with the year and set of the known front designs that match."""
    strongest: dict[tuple[int, str], DesignMatch] = {}
    for match in matches:
        strongest.setdefault((match.design.year, get_set_key(match.design.set_name)), match)
    # The matches compete, so together they are one clue.
    odds = {
        key: min(match.strength / (1 - match.strength), MAX_DESIGN_ODDS)
        for key, match in strongest.items()
    }
    year_clue: dict[int, float] = defaultdict(float)
    set_clue: dict[str, float] = defaultdict(float)
    for (year, set_key), release_odds in odds.items():
        year_clue[year] += release_odds / (1 + sum(odds.values()))
        set_clue[set_key] += release_odds / (1 + sum(odds.values()))
    products = {key: get_product(match.design.set_name) for (_, key), match in strongest.items()}
    return replace(
        evidence,
        years=evidence.years.add_clue(year_clue),
        sets=evidence.sets.add_clue(set_clue),
        products=products | evidence.products,
        design_matches=list(matches),
    )


def _find_all_number_clues(text: CardText) -> Sequence[Clue[str]]:
    """The back comes last, so that its spelling wins: labels omit hyphens."""
    back_clues = list(find_back_number_clues(text.back, text.front))
    label_clues = find_label_number_clues(text.label, back_clues) if text.label else []
    return [*label_clues, *find_front_number_clues(text.front), *back_clues]


def _key_numbers(clue: Clue[str]) -> Clue[str]:
    return {get_number_key(number): probability for number, probability in clue.items()}
