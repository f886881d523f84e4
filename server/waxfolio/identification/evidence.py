"""Everything that the photos say about a card, before any catalog card is considered."""

from collections.abc import Sequence
from dataclasses import dataclass

from waxfolio.catalog.index import CatalogIndex, KnownRelease
from waxfolio.catalog.normalization import format_season, get_number_key
from waxfolio.catalog.vocabulary.products import Product, get_set_key
from waxfolio.designs.service import DesignMatch
from waxfolio.identification.card_numbers import find_number_clues, get_number_prior
from waxfolio.identification.clues import Clue, Estimate, combine_clues
from waxfolio.identification.manufacturers import find_manufacturer
from waxfolio.identification.players import PlayerMention, find_players
from waxfolio.identification.product_mention import ProductMention
from waxfolio.identification.products import find_product_mentions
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
NAMED_RELEASE_PROBABILITY = 0.99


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
        mentions.append(
            ProductMention(product, NAMED_RELEASE_PROBABILITY, (release.year, release.season))
        )
        sport = Sport(release.sport)
    set_clues = [{get_set_key(mention.product.name): mention.probability} for mention in mentions]
    seasons = [mention.season for mention in mentions if mention.season]
    year_clues: list[Clue[int]] = [
        {mention.season[0]: max(mention.probability, NAMED_RELEASE_PROBABILITY)}
        for mention in mentions
        if mention.season
    ]
    number_clues = find_number_clues(text)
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


def _key_numbers(clue: Clue[str]) -> Clue[str]:
    return {get_number_key(number): probability for number, probability in clue.items()}
