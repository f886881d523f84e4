from datetime import UTC, datetime

import pytest

from tests.spreadsheets.requests import HEADER, TROUT, import_file, preview_file

COLLX_HEADER = "added,collx_id,number,name,team,year,set,flags,condition,market_value,location"
PSA_HEADER = "Item,Cert Number,Grade Issuer,Grade,Year,Set,Card Number,Subject,Variety,My Cost"
CARD_LADDER_HEADER = "Date Purchased,Subject,Year,Set,Number,Condition,Investment,Current Value"


def test_collx_value_keeps_its_source_and_date(collector):
    row = "4/11/25,1,1,Mike Trout,,2020,2020 Topps Chrome,,Near Mint,12.50,Box 1"
    [item] = import_file(collector, COLLX_HEADER, row)

    today = datetime.now(UTC).date().isoformat()
    assert item["ownValue"] == {"amount": 12.5, "currency": "USD", "source": "CollX", "date": today}
    assert item["addedAt"].startswith("2025-04-11")
    assert (item["folder"], item["tags"]) == ("Box 1", ["Near Mint"])


@pytest.mark.parametrize(
    ("number", "player", "variation", "expected"),
    [
        ("1", "Mike Trout", "Gold Refractor", (True, None, "Gold Refractor")),
        ("1", "Mike Trout", "Purple Refractor", (False, None, "Purple Refractor")),
        ("FS-1", "Pete Alonso", "Future Stars", (True, "Future Stars", None)),
        ("FS-1", "Pete Alonso", "Future Stars Gold", (False, "Future Stars", "Gold")),
    ],
)
def test_collx_set_suffix_names_an_insert_or_parallel(
    collector, number, player, variation, expected
):
    row = f",1,{number},{player},,2020,2020 Topps Chrome - {variation},,,,"
    [item] = import_file(collector, COLLX_HEADER, row)

    assert (item["card"]["isListed"], item["card"]["subset"], item["card"]["parallel"]) == expected


def test_collx_flags_describe_the_copy(collector):
    [item] = import_file(collector, COLLX_HEADER, ',1,7,Al Kay,,1999,1999 Ace,"AU, RC, SN99",,,')

    card = item["card"]
    assert (card["autograph"], card["rookie"], card["serialTotal"]) == (True, True, 99)


def test_psa_row_is_a_slab(collector):
    row = "2020 TOPPS CHROME #1 MIKE TROUT,01234567,PSA,9,2020,TOPPS CHROME,1,MIKE TROUT,-,-"
    [item] = import_file(collector, PSA_HEADER, row)

    assert item["card"]["isListed"]
    assert (item["grader"], item["grade"], item["certNumber"]) == ("PSA", 9, "01234567")
    assert item["purchasePrice"] is None


def test_card_ladder_row_has_a_grade_a_cost_and_a_month_first_date(collector):
    row = "08/12/2026,Mike Trout,2020,2020 Topps Chrome Baseball,1,BGS 9.5,100,80.25"
    [item] = import_file(collector, CARD_LADDER_HEADER, row)

    assert (item["grader"], item["grade"], item["purchasePrice"]["amount"]) == ("BGS", 9.5, 100)
    assert item["ownValue"]["source"] == "Card Ladder"
    assert item["addedAt"].startswith("2026-08-12")


@pytest.mark.parametrize(
    "header",
    [
        "PLAYER NAME;year;Set;Card #;Qty;Price paid (€)",
        "Joueur;Année;Série;N°;Quantité;Prix d'achat (€)",
        "Spieler;Jahr;Serie;Nummer;Anzahl;Kaufpreis EUR",
        "Giocatore;Anno;Collezione;Numero;Quantità;Prezzo di acquisto €",
        "Jogador;Ano;Coleção;Número;Quantidade;Preço de compra (EUR)",
        "Jugador;Año;Colección;Número;Cantidad;Precio de compra (€)",
    ],
)
def test_european_spreadsheet_is_read_in_each_language(collector, header):
    row = "Mike Trout;2020;Topps Chrome;1;2;1.234,50"
    [item] = import_file(collector, "\ufeffMy cards;;;;;", "", header, ";;;;;", row)

    assert item["card"]["isListed"]
    assert item["quantity"] == 2
    assert item["purchasePrice"] == {"amount": 1234.5, "currency": "EUR"}


def test_description_alone_identifies_a_slab(collector):
    [item] = import_file(collector, "Card", "2020 Topps Chrome Mike Trout #1 Gold Refractor PSA 10")

    assert (item["card"]["isListed"], item["card"]["parallel"]) == (True, "Gold Refractor")
    assert (item["grader"], item["grade"]) == ("PSA", 10)


def test_total_cost_is_divided_by_the_quantity(collector):
    [item] = import_file(collector, f"{HEADER},Qty,Total cost", f"{TROUT},4,10")

    assert item["purchasePrice"]["amount"] == 2.5


def test_user_maps_unrecognized_columns(collector):
    lines = "Who,When,What,Which", TROUT
    assert preview_file(collector, *lines)["rowCounts"]["rejected"] == 1

    [item] = import_file(collector, *lines, fields=["player", "year", "set", "card_number"])

    assert item["card"]["isListed"]


def test_user_settles_an_ambiguous_date_amount_and_currency(collector):
    lines = f"{HEADER},Date,Cost", f"{TROUT},01/02/2024,1.234"

    [item] = import_file(collector, *lines, dateOrder="day first", decimalMark=",", currency="GBP")

    assert item["addedAt"].startswith("2024-02-01")
    assert item["purchasePrice"] == {"amount": 1234, "currency": "GBP"}


@pytest.mark.parametrize(
    ("team", "expected"), [("Dallas Cowboys", "football"), ("New York Giants", "other")]
)
def test_team_gives_the_sport_unless_two_sports_share_its_name(collector, team, expected):
    [item] = import_file(collector, f"{HEADER},Team", f"Al Kay,1990,Score,7,{team}")

    assert item["card"]["sport"] == expected


def test_total_row_is_not_a_card(collector):
    preview = preview_file(collector, f"{HEADER},Qty", f"{TROUT},2", "Total,,,,2")

    assert preview["rows"][0]["rejection"]["reason"] == "total_row"
    assert preview["cardCount"] == 2


def test_card_number_that_was_saved_as_a_decimal_still_matches(collector):
    [item] = import_file(collector, HEADER, "Mike Trout,2020.0,Topps Chrome,1.0")

    assert item["card"]["isListed"]
