"""Read the team and the sport."""

import re
from collections import Counter
from collections.abc import Sequence

from waxfolio.catalog.vocabulary.teams import Team, find_teams
from waxfolio.catalog.vocabulary.wording import find_sport
from waxfolio.identification.lines import Role
from waxfolio.identification.players import PlayerMention
from waxfolio.identification.sides import CardText
from waxfolio.schemas import Sport

SPORT_PATTERNS = {
    Sport.BASEBALL: re.compile(r"mlb|batting|pitch(ing|er)|batsright|batsleft|outfield|baseman"),
    Sport.FOOTBALL: re.compile(r"nflpa|quarterback|runningback|widereceiver|touchdown"),
    Sport.BASKETBALL: re.compile(r"nbaprop|rebounds|pointguard|shootingguard"),
    Sport.HOCKEY: re.compile(r"nhlpa|nhlseason|shoots(left|right)|stanleycup|goaltender"),
    Sport.SOCCER: re.compile(r"premierleague|bundesliga|laliga|midfielder|goalkeeper|uefa"),
    Sport.RACING: re.compile(r"formula(1|one)|grandprix|speedway|motorsport|firesuit"),
    Sport.OTHER: re.compile(r"wrestl|olympic|octagon|smackdown"),
}
MIN_VOTING_PLAYER_SCORE = 0.5
PRODUCT_LINE_VOTES = 20
SPORT_TERM_VOTES = 2
MAX_TEAM_SPORT_VOTES = 3
PLAYER_SPORT_VOTES = 3
FULL_TEAM_NAME_VOTES = 3
MIN_FULL_TEAM_NAME_LENGTH = 12


def read_sport(text: CardText, players: Sequence[PlayerMention]) -> Sport:
    votes: Counter[Sport] = Counter()
    for sport, pattern in SPORT_PATTERNS.items():
        votes[sport] += SPORT_TERM_VOTES * len({match[0] for match in pattern.finditer(text.key)})
    for line in text.lines:
        if named_sport := find_sport(line.text):
            is_product_line = line.role is Role.DISPLAY and line.key[:4].isdigit()
            votes[named_sport] += PRODUCT_LINE_VOTES if is_product_line else 1
    for team, team_votes in _count_teams(text).items():
        votes[team.sport] += min(team_votes + 1, MAX_TEAM_SPORT_VOTES)
    if players and players[0].known and players[0].score >= MIN_VOTING_PLAYER_SCORE:
        # Two players of different sports may share a name.
        sports = players[0].known.sports
        votes.update(dict.fromkeys(sports[:2], PLAYER_SPORT_VOTES))
        votes[sports[0]] += 1
    sport, count = votes.most_common(1)[0]
    return sport if count else Sport.OTHER


def read_team(text: CardText, sport: Sport) -> str:
    ranked_teams = (team for team, _ in _count_teams(text).most_common())
    return next((team.name for team in ranked_teams if team.sport == sport), "")


def _count_teams(text: CardText) -> Counter[Team]:
    """Count headings only: a biography or a statistics table names opponents and former teams."""
    votes: Counter[Team] = Counter()
    for line in text.display_lines:
        if not line.is_table_cell:
            for match in find_teams(line.text):
                is_full_name = match.end - match.start >= MIN_FULL_TEAM_NAME_LENGTH
                for team in match.value:
                    votes[team] += FULL_TEAM_NAME_VOTES if is_full_name else 1
    return votes
