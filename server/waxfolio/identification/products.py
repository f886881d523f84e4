"""Collect the clues to a card's set, from the most direct that the card offers."""

from collections.abc import Sequence
from dataclasses import replace

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text, split_words
from waxfolio.catalog.vocabulary.products import get_product
from waxfolio.identification.introductions import find_introductions
from waxfolio.identification.logos import find_logos
from waxfolio.identification.product_mention import ProductMention
from waxfolio.identification.product_names import is_known_product
from waxfolio.identification.release_lines import find_release_mentions
from waxfolio.identification.set_keys import HEADING_LEAGUE_NAMES
from waxfolio.identification.sides import CardText
from waxfolio.identification.trademarks import find_trademarks
from waxfolio.identification.years import find_copyright_year

# Before this year a maker had little but its flagship set.
FIRST_PREMIUM_YEAR = 1991
MANUFACTURERS_WITHOUT_FLAGSHIP = ("Panini", "Leaf")
VINTAGE_FLAGSHIP_PROBABILITY = 0.95
FLAGSHIP_PROBABILITY = 0.7
UNCONFIRMED_FLAGSHIP_PROBABILITY = 0.4
CONVENTION_PROBABILITY = 0.85
MIN_READ_PROBABILITY = 0.5
# From this probability, a longer name explains the logo of its family.
MIN_FAMILY_PROBABILITY = 0.55


def find_product_mentions(
    text: CardText, index: CatalogIndex, manufacturer: str | None
) -> list[ProductMention]:
    release_mentions = find_release_mentions(text, index, manufacturer)
    if any(mention.is_reliable_release for mention in release_mentions):
        return release_mentions
    mentions = [
        *find_introductions(text, index),
        *find_trademarks(text, index, manufacturer),
        *find_logos(text.front, index, manufacturer),
        *find_logos(text.back, index, manufacturer),
    ]
    # A maker's name stands on all its cards, so it names the flagship set only when alone.
    mentions = [mention for mention in mentions if mention.product.name != manufacturer]
    mentions = release_mentions + [
        mention for mention in mentions if not _is_family_name(mention, mentions + release_mentions)
    ]
    is_set_read = any(mention.probability >= MIN_READ_PROBABILITY for mention in mentions)
    if manufacturer and not release_mentions and not is_set_read:
        mentions.append(_infer_product(text, manufacturer))
    return [_add_league(mention, text, index) for mention in mentions]


def _is_family_name(mention: ProductMention, mentions: Sequence[ProductMention]) -> bool:
    """A "Chrome" logo is no evidence against "Bowman Chrome" or "Topps Cosmic Chrome"."""
    words = set(split_words(mention.product.name)) - {"topps"}
    return any(
        other.probability >= MIN_FAMILY_PROBABILITY
        and words < set(split_words(other.product.name)) - {"topps"}
        for other in mentions
    )


def _infer_product(text: CardText, manufacturer: str) -> ProductMention:
    """A maker names every set but its flagship in the legal notice, if that was legible."""
    has_flagship = manufacturer not in MANUFACTURERS_WITHOUT_FLAGSHIP
    if text.is_convention_card and not has_flagship:
        return ProductMention(get_product(f"{manufacturer} The National"), CONVENTION_PROBABILITY)
    copyright_year = find_copyright_year(text)
    if not (has_flagship and text.back and copyright_year):
        probability = UNCONFIRMED_FLAGSHIP_PROBABILITY
    elif copyright_year < FIRST_PREMIUM_YEAR:
        probability = VINTAGE_FLAGSHIP_PROBABILITY
    else:
        probability = FLAGSHIP_PROBABILITY
    return ProductMention(get_product(manufacturer), probability)


def _add_league(mention: ProductMention, text: CardText, index: CatalogIndex) -> ProductMention:
    """A soccer or Formula 1 card names its league apart from its product."""
    for league in HEADING_LEAGUE_NAMES:
        product = get_product(f"{mention.product.name} {league}")
        if (
            compact_text(league) in text.non_prose_key
            and league not in mention.product.name
            and is_known_product(product, index)
        ):
            return replace(mention, product=product)
    return mention
