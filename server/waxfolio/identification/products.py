"""Collect the clues to a card's set, from the most direct that the card offers."""

from collections.abc import Sequence
from dataclasses import replace

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text, split_words
from waxfolio.catalog.vocabulary.products import get_product
from waxfolio.identification.lines import Role, join_keys
from waxfolio.identification.logos import find_logos
from waxfolio.identification.product_names import is_known_product
from waxfolio.identification.release_lines import ProductMention, find_release_mentions
from waxfolio.identification.sides import CardText
from waxfolio.identification.trademarks import find_trademarks
from waxfolio.identification.years import find_copyright_year

LEAGUE_NAMES = ("UEFA", "Bundesliga", "Premier League", "Formula 1")
# Before this year a maker had little but its flagship set.
FIRST_PREMIUM_YEAR = 1991


def find_product_mentions(
    text: CardText, index: CatalogIndex, manufacturer: str | None
) -> list[ProductMention]:
    release_mentions = find_release_mentions(text, index, manufacturer)
    if any(mention.is_reliable_release for mention in release_mentions):
        return release_mentions
    mentions = [
        *find_trademarks(text, index, manufacturer),
        *find_logos(text.front, manufacturer),
        *find_logos(text.back, manufacturer),
    ]
    # A maker's name stands on all its cards, so it names the flagship set only when alone.
    mentions = [mention for mention in mentions if mention.product.name != manufacturer]
    mentions = release_mentions + [
        mention for mention in mentions if not _is_family_name(mention, mentions + release_mentions)
    ]
    if (
        manufacturer
        and not release_mentions
        and all(mention.probability < 0.5 for mention in mentions)
    ):
        mentions.append(
            ProductMention(get_product(manufacturer), _weigh_flagship(text, manufacturer))
        )
    return [_add_league(mention, text, index) for mention in mentions]


def _is_family_name(mention: ProductMention, mentions: Sequence[ProductMention]) -> bool:
    """A "Chrome" logo is no evidence against "Bowman Chrome" or "Topps Cosmic Chrome"."""
    words = set(split_words(mention.product.name)) - {"topps"}
    return any(
        other.probability > 0.5 and words < set(split_words(other.product.name)) - {"topps"}
        for other in mentions
    )


def _weigh_flagship(text: CardText, manufacturer: str) -> float:
    """Panini and today's Leaf have no flagship set; other makers name other sets on the back."""
    if not text.back or manufacturer in ("Panini", "Leaf"):
        return 0.4
    copyright_year = find_copyright_year(text)
    return 0.95 if copyright_year and copyright_year < FIRST_PREMIUM_YEAR else 0.7


def _add_league(mention: ProductMention, text: CardText, index: CatalogIndex) -> ProductMention:
    """A soccer or Formula 1 card names its league apart from its product."""
    key = join_keys([line for line in text.lines if line.role is not Role.PROSE])
    for league in LEAGUE_NAMES:
        product = get_product(f"{mention.product.name} {league}")
        if (
            compact_text(league) in key
            and league not in mention.product.name
            and is_known_product(product, index)
        ):
            return replace(mention, product=product)
    return mention
