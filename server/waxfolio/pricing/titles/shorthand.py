"""Reads what sellers abbreviate: a player's name, and a card number without its "#"."""

import re
from dataclasses import replace

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import split_words
from waxfolio.catalog.parsed_card import ParsedCard

# Below this, a shortened name is more likely someone whom the catalog lacks.
MIN_FAMOUS_CARD_COUNT = 500
MIN_SHORT_NAME_LENGTH = 4
LETTERED_CODE = re.compile(r"(?<![\w-])[a-z][a-z0-9]{0,4}-(?P<initials>[a-z]{2,3})(?![\w-])")


def complete_player(index: CatalogIndex, card: ParsedCard) -> ParsedCard:
    """Recognise "Steph Curry" or "V Wembanyama": the start of a first name, and a last name."""
    words = card.other_text.split()
    for position in range(1, len(words)):
        prefix = words[position - 1][:MIN_SHORT_NAME_LENGTH]
        for player in index.players.find_by_last_name(words[position]):
            if player.card_count >= MIN_FAMOUS_CARD_COUNT and player.words[0].startswith(prefix):
                other_text = " ".join(words[: position - 1] + words[position + 1 :])
                return replace(card, players=(player.name,), other_text=other_text)
    return card


def complete_number(card: ParsedCard, text: str) -> ParsedCard:
    """Recognise a number such as "RA-CCA" by its end, which abbreviates the player's name."""
    first_name, *other_names = split_words(card.players[0])
    for match in LETTERED_CODE.finditer(text):
        initials = match["initials"]
        if initials[0] == first_name[0] and any(name[0] in initials[1:] for name in other_names):
            code_words = split_words(match[0])
            words = [word for word in card.other_text.split() if word not in code_words]
            return replace(card, card_number=match[0].upper(), other_text=" ".join(words))
    return card
