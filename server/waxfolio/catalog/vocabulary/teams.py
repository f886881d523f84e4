from collections import defaultdict
from dataclasses import dataclass

from waxfolio.catalog.normalization import compact_text
from waxfolio.catalog.vocabulary.phrases import Match, PhraseIndex, load_vocabulary
from waxfolio.schemas import Sport


@dataclass(frozen=True)
class Team:
    name: str
    sport: Sport


def load_teams() -> dict[str, tuple[Team, ...]]:
    """Return the teams by the compact text of their full name and of their nickname."""
    teams: dict[str, tuple[Team, ...]] = defaultdict(tuple)
    for sport, entries in load_vocabulary("teams.toml").items():
        for entry in entries:
            team = Team(entry.replace("|", " "), Sport(sport))
            for key in {compact_text(entry), compact_text(entry.rpartition("|")[2])}:
                teams[key] += (team,)
    return dict(teams)


TEAMS_BY_KEY = load_teams()
TEAM_INDEX = PhraseIndex(TEAMS_BY_KEY)
# The leading words of full names: "Seattle", "New York", "Toronto Blue".
TEAM_PREFIX_KEYS = frozenset(
    compact_text("".join(team.name.split()[:word_count]))
    for teams in TEAMS_BY_KEY.values()
    for team in teams
    for word_count in (1, 2)
)


def is_team_name(key: str) -> bool:
    """Return whether the compact text `key` is a team, in the plural or not, or its city."""
    return key in TEAMS_BY_KEY or f"{key}s" in TEAMS_BY_KEY or key in TEAM_PREFIX_KEYS


def find_teams(text: str) -> list[Match[tuple[Team, ...]]]:
    """Return the team names in `text`, longest first. A nickname can stand for several teams."""
    return TEAM_INDEX.find_matches(text)
