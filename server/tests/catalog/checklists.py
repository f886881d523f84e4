from pathlib import Path
from tempfile import TemporaryDirectory

from waxfolio.catalog.importing.service import import_catalog
from waxfolio.catalog.queries import get_parallels, load_cards, select_cards

HEADER = "sport,year,product,subset,card_number,player,team,flags,back_code"


def import_checklist(session, *rows):
    with TemporaryDirectory() as directory:
        path = Path(directory) / "checklist.csv"
        path.write_text("\n".join([HEADER, *rows]), encoding="utf-8")
        return import_catalog(session, paths=[path])


def list_cards(session):
    cards = load_cards(session, select_cards())
    return sorted(cards, key=lambda card: (card.subset_key, card.number_key, card.player))


def list_parallels(session, card):
    return get_parallels(session, card_ids=[card.id])[card.id]
