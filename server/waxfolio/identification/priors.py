"""The odds of a listed card when only the players' names are known."""

import math
from collections.abc import Sequence
from functools import lru_cache

from waxfolio.catalog.normalization import get_player_keys
from waxfolio.identification.card_words import MASS_MARKET_SET_KEYS
from waxfolio.identification.players import PlayerMention
from waxfolio.identification.set_keys import is_special_edition, remove_league

# Checklists hold about two thirds of real cards, and fewer of a player with few listed cards.
LISTED_SHARE = 0.65
HALF_COVERAGE_CARD_COUNT = 130
# Factors for each player that was read but is not listed on the card, and the reverse.
UNLISTED_PLAYER_FACTOR = 0.1
UNREAD_PLAYER_FACTOR = 0.2
MAX_UNREAD_PLAYER_COUNT = 2
FURTHER_PLAYER_FACTOR = 5
NO_PLAYER_READ_ODDS = 1e-4

COMMON_PRINT_RUN = 300
INSERT_PRINT_WEIGHT = 0.3
SPECIAL_EDITION_PRINT_WEIGHT = 0.15
MASS_MARKET_PRINT_WEIGHT = 1.8
OTHER_SET_PRINT_WEIGHT = 0.6
# Collectors scan the packs that they open, so a new card is scanned more often than an old one.
OLD_CARD_WEIGHT = 0.7
NEW_CARD_WEIGHT = 2
NEW_CARD_HALF_LIFE_YEARS = 2


def estimate_coverage(player: PlayerMention) -> float:
    """Return the probability that the catalog lists a card of `player`."""
    return LISTED_SHARE * player.card_count / (player.card_count + HALF_COVERAGE_CARD_COUNT)


def weigh_players(
    card_players: str, mentions: Sequence[PlayerMention], featured: Sequence[PlayerMention]
) -> tuple[tuple[PlayerMention, ...], float]:
    """Return the mentions of `card_players`, and the prior odds of one of their base cards."""
    keys = get_player_keys(card_players)
    players = tuple(mention for mention in mentions if mention.key in keys)
    odds = UNLISTED_PLAYER_FACTOR ** sum(mention not in players for mention in featured)
    if not players:
        return players, odds * NO_PLAYER_READ_ODDS
    odds *= math.exp(players[0].score) * FURTHER_PLAYER_FACTOR ** (len(players) - 1)
    odds *= UNREAD_PLAYER_FACTOR ** min(len(keys) - len(players), MAX_UNREAD_PLAYER_COUNT)
    total_weight = INSERT_PRINT_WEIGHT * (players[0].card_count + HALF_COVERAGE_CARD_COUNT)
    # Some checklists give each player of one card a row, and those rows must not compete.
    shown_players = tuple(featured) if players[0] in featured else players
    return shown_players, odds * LISTED_SHARE / total_weight


@lru_cache(maxsize=16384)
def get_print_weight(
    set_key: str, is_base: bool, is_short_print: bool, print_run: int | None
) -> float:
    """Base cards are printed, and so scanned, far more often than inserts and numbered cards."""
    weight = math.sqrt(min(print_run / COMMON_PRINT_RUN, 1)) if print_run else 1
    if is_special_edition(set_key):
        weight *= SPECIAL_EDITION_PRINT_WEIGHT
    elif remove_league(set_key) in MASS_MARKET_SET_KEYS:
        weight *= MASS_MARKET_PRINT_WEIGHT
    else:
        weight *= OTHER_SET_PRINT_WEIGHT
    return weight * (1.0 if is_base and not is_short_print else INSERT_PRINT_WEIGHT)


@lru_cache(maxsize=256)
def get_age_weight(age_years: int) -> float:
    newness = math.exp2(-max(age_years - 1, 0) / NEW_CARD_HALF_LIFE_YEARS)
    return OLD_CARD_WEIGHT + (NEW_CARD_WEIGHT - OLD_CARD_WEIGHT) * newness
