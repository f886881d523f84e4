from tests.catalog.checklists import import_checklist, list_cards, list_parallels


def import_rows(session, *rows):
    import_checklist(session, *(f"Baseball,2020,2020 Topps Baseball,{row}" for row in rows))
    return list_cards(session)


def get_parallel_names(session, card):
    return [parallel.name for parallel in list_parallels(session, card)]


def test_base_parallels_fold_into_the_base_card(session):
    [card] = import_rows(
        session, "Base Gold,1,Mike Trout,,/50", "Base,1,Mike Trout,,", "Vintage,1,Mike Trout,,/99"
    )

    parallels = list_parallels(session, card)
    assert [(item.name, item.print_run) for item in parallels] == [("Vintage", 99), ("Gold", 50)]


def test_parallel_applies_only_to_the_cards_that_it_lists(session):
    trout, judge = import_rows(
        session, "Base,1,Mike Trout,,", "Base,2,Aaron Judge,,", "Base Clear,1,Mike Trout,,/10"
    )

    assert get_parallel_names(session, trout) == ["Clear"]
    assert get_parallel_names(session, judge) == []


def test_insert_parallel_folds_into_its_insert(session):
    [card] = import_rows(session, "Legends Row,1,Babe Ruth,,", "Legends Row Red,1,Babe Ruth,,/5")

    assert (card.subset, card.insert) == ("Legends Row", True)
    assert get_parallel_names(session, card) == ["Red"]


def test_subset_listed_only_in_colors_is_one_subset(session):
    [card] = import_rows(session, "Icons Red,1,Babe Ruth,,/5", "Icons Gold,1,Babe Ruth,,/10")

    assert (card.subset, get_parallel_names(session, card)) == ("Icons", ["Gold", "Red"])


def test_autograph_with_the_base_number_is_its_own_card(session):
    base, signed = import_rows(session, "Base,1,Mike Trout,,", "Base Autographs,1,Mike Trout,,")

    assert (base.autograph, signed.autograph) == (False, True)


def test_memorabilia_is_inferred_from_the_subset_name(session):
    [card] = import_rows(session, "Major League Material,MLM-MT,Mike Trout,,")

    assert card.memorabilia


def test_subset_that_continues_the_numbering_is_part_of_the_base_set(session):
    _, card = import_rows(session, "Base,1,Mike Trout,,", "Rated Rookies,201,Bo Bichette,,")

    assert (card.is_base, card.subset, card.rookie) == (True, "Rated Rookies", True)


def test_short_print_range_flags_its_cards(session):
    cards = import_rows(session, "Base,1,Bo Bichette,,", "Base Short Prints,500,Mike Trout,,")

    assert [(card.is_base, card.short_print) for card in cards] == [(True, False), (True, True)]


def test_image_variation_keeps_its_back_code(session):
    [card] = import_rows(
        session, "Base,1,Mike Trout,,,269", "Base Image Variations,1,Mike Trout,,,284"
    )

    [variation] = list_parallels(session, card)
    assert (card.short_print, card.back_code) == (False, "269")
    assert (variation.short_print, variation.back_code) == (True, "284")


def test_flagged_row_with_the_base_number_is_a_variation(session):
    [card] = import_rows(session, "Base,1,Mike Trout,,SP", "Base,1,Mike Trout,,")

    assert (card.short_print, get_parallel_names(session, card)) == (False, ["Short Print"])


def test_variation_of_another_player_is_a_short_printed_card(session):
    cards = import_rows(session, "Base,1,Mike Trout,,", "Base Image Variations,1,Babe Ruth,,")

    assert {card.player: card.short_print for card in cards} == {
        "Mike Trout": False,
        "Babe Ruth": True,
    }


def test_lettered_number_is_a_variation_of_the_plain_number(session):
    [card] = import_rows(session, "Base,307,Joe Burrow,,", "Base,307b,Joe Burrow,,")

    assert (card.card_number, get_parallel_names(session, card)) == ("307", ["Variation"])


def test_variations_in_their_own_file_do_not_flag_the_base_card(session):
    import_rows(session, "Base,27,Mike Trout,,")

    [card] = import_rows(session, "Base Variation SP,27,Mike Trout,,")

    assert (card.short_print, get_parallel_names(session, card)) == (False, ["Variation SP"])


def test_codes_after_a_name_are_not_part_of_it(session):
    [card] = import_rows(session, "Base,1,Robert Griffin III RC / Earl Weaver MG,,")

    assert card.player == "Robert Griffin III / Earl Weaver"


def test_adjacent_rows_with_one_number_are_one_card(session):
    [card] = import_rows(session, "Base,177,Jerry Koosman,Mets,", "Base,177,Nolan Ryan,Mets,")

    assert (card.player, card.team) == ("Jerry Koosman / Nolan Ryan", "Mets")
