import json

import pytest
from typer.testing import CliRunner

from tests.catalog.checklists import HEADER, import_checklist, list_cards, list_parallels
from waxfolio.catalog.importing import service
from waxfolio.catalog.importing.service import import_catalog
from waxfolio.cli import cli

TROUT = "Baseball,2020,2020 Topps Series 1 Baseball,Base,1,Mike Trout,Los Angeles Angels,"


def import_cardlists(session, directory, *cards):
    card_set = {"name": "Base Set", "parallels": [{"name": "Gold", "numberedTo": 2020}]}
    release = {"name": "2020 Topps Baseball", "sets": [card_set | {"cards": cards}]}
    path = directory / "2020-Topps.json"
    path.write_text(json.dumps(release))
    return import_catalog(session, paths=[path])


def test_repeated_import_changes_nothing(session):
    rows = TROUT, TROUT.replace("Base,", "Base Gold,")
    import_checklist(session, *rows)
    [card] = list_cards(session)
    parallels = list_parallels(session, card)

    import_checklist(session, *rows)

    assert (list_cards(session), list_parallels(session, card)) == ([card], parallels)


def test_card_number_written_as_a_decimal_number_is_whole(session):
    import_checklist(session, TROUT.replace(",1,", ",1.0,"))

    assert [card.card_number for card in list_cards(session)] == ["1"]


def test_both_formats_merge_into_one_card(session, tmp_path):
    import_checklist(session, TROUT)

    import_cardlists(session, tmp_path, {"number": "1", "name": "Mike Trout", "attributes": ["SP"]})

    [card] = list_cards(session)
    assert (card.set_name, card.team, card.short_print) == ("Topps", "Los Angeles Angels", True)
    assert [parallel.print_run for parallel in list_parallels(session, card)] == [2020]


def test_cardlists_variation_is_kept(session, tmp_path):
    variations = [{"variation": "No name on front", "attributes": ["SP"]}]
    import_cardlists(session, tmp_path, {"name": "Frank Thomas", "variations": variations})

    [card] = list_cards(session)
    short_prints = [item.name for item in list_parallels(session, card) if item.short_print]
    assert short_prints == ["No name on front"]


def test_bad_cardlists_card_is_reported_and_the_rest_loads(session, tmp_path):
    report = import_cardlists(session, tmp_path, {"number": "1"}, {"name": "Aaron Judge"})

    assert report.rejections == ["2020-Topps.json: Base Set, card 1: name: Field required"]
    assert [card.player for card in list_cards(session)] == ["Aaron Judge"]


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("Baseball,20,Topps,Base,2,Aaron Judge,,", "year '20'"),
        ("Baseball,2020,Topps,Base,2,,,", "player ''"),
        ("Baseball,2020,,Base,2,Aaron Judge,,", "product ''"),
        ("Baseball,2020,Topps,Base,2,Aaron\0Judge,,", "NUL"),
        ('Baseball,2020,Topps,Base,2,"Aaron Judge,,', "quotes are malformed"),
        ("Baseball,2020,Topps,Base,2,Aaron Judge,,/99999999999", "print run"),
    ],
)
def test_bad_row_is_reported_with_its_line_and_the_rest_loads(session, row, reason):
    report = import_checklist(session, row, TROUT)

    [rejection] = report.rejections
    assert rejection.startswith("checklist.csv:2: ")
    assert reason in rejection
    assert len(list_cards(session)) == report.accepted_count == 1


def test_interrupted_import_keeps_whole_releases(session, tmp_path, monkeypatch):
    monkeypatch.setattr(service, "BATCH_CARD_COUNT", 1)

    def list_paths():
        for year in ("2019", "2020"):
            path = tmp_path / f"{year}.csv"
            path.write_text(f"{HEADER}\n{TROUT.replace('2020', year)}")
            yield path
        raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        import_catalog(session, paths=list_paths())
    session.rollback()

    assert [card.year for card in list_cards(session)] == [2019]


def test_command_reports_an_unreadable_file_and_loads_the_others(session, tmp_path):
    (tmp_path / "bad.json").write_text("{")
    (tmp_path / "good.csv").write_text(f"{HEADER}\n{TROUT}")

    result = CliRunner().invoke(cli, ["import-catalog", str(tmp_path)])

    assert result.exit_code == 1
    assert "bad.json: Invalid JSON" in result.output
    assert "1 rows accepted, 0 rejected" in result.output
