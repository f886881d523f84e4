import pytest

from tests.catalog.checklists import import_checklist
from tests.identification.written_cards import get_reasons, identify_best, write_side, write_slab
from waxfolio.recognition.material import MaterialKind, MaterialWindow
from waxfolio.recognition.reading import BorderColor

FRONT = write_side("MIKE TROUT")
NOTICE = "© 2020 THE TOPPS COMPANY, INC."
HERITAGE_NOTICE = "TOPPS AND TOPPS HERITAGE ARE REGISTERED TRADEMARKS"


def write_back(number, *rows):
    return write_side(number, "MIKE TROUT", *rows, NOTICE)


def write_label(variety):
    return write_slab("2020 TOPPS | #1", "MIKE TROUT | MINT", f"{variety} | 9", "54321678")


@pytest.fixture(autouse=True)
def catalog(session):
    import_checklist(
        session,
        "Baseball,2020,2020 Topps,Base,1,Mike Trout,Los Angeles Angels,,269",
        "Baseball,2020,2020 Topps,Base Image Variations,1,Mike Trout,Los Angeles Angels,SP,284",
        "Baseball,2020,2020 Topps,Base Gold,1,Mike Trout,Los Angeles Angels,/2020",
        "Baseball,2020,2020 Topps,Base Blue,1,Mike Trout,Los Angeles Angels,/50",
        "Baseball,2020,2020 Topps,Base Pink,1,Mike Trout,Los Angeles Angels,/50",
        "Baseball,2020,2020 Topps,Major League Material,MLM-MT,Mike Trout,Los Angeles Angels,MEM",
        "Baseball,2020,2020 Topps Heritage,Base,466,Mike Trout,Los Angeles Angels,SP",
    )


def test_a_number_in_the_short_print_range_is_a_short_print(session):
    best = identify_best(session, FRONT, write_back("466", HERITAGE_NOTICE))
    assert (best.card.short_print, get_reasons(best)["short_print"]) == (True, "checklist")


def test_a_variation_that_the_photo_cannot_rule_out_is_offered(session):
    best = identify_best(session, FRONT, write_back("1"))
    assert (best.card.short_print, best.short_print_variation.short_print) == (False, True)


def test_the_back_code_of_the_variation_identifies_it(session):
    best = identify_best(session, FRONT, write_back("1", "CODE#CMP031284"))
    assert (best.card.short_print, get_reasons(best)["short_print"]) == (True, "back_code")


def test_the_back_code_of_the_base_card_rules_the_variation_out(session):
    best = identify_best(session, FRONT, write_back("1", "CODE#CMP031269"))
    assert (best.card.short_print, best.short_print_variation) == (False, None)


def test_a_slab_label_names_the_short_print(session):
    best = identify_best(session, write_label("SP VARIATION"))
    assert (best.card.parallel, get_reasons(best)["short_print"]) == (
        "Image Variations",
        "slab_label",
    )


def test_a_label_that_describes_the_photo_leaves_the_variation_open(session):
    assert identify_best(session, write_label("IN DUGOUT")).short_print_variation is not None


def test_the_checklist_flags_memorabilia(session):
    best = identify_best(session, FRONT, write_back("MLM-MT"))
    assert (best.memorabilia_kind, get_reasons(best)["memorabilia"]) == ("swatch", "checklist")


def test_a_window_on_the_front_flags_memorabilia(session):
    front = write_side("JOHN DOE", material_window=MaterialWindow(0.9, MaterialKind.PATCH))
    best = identify_best(session, front)
    assert (best.memorabilia_kind, get_reasons(best)["memorabilia"]) == ("patch", "material_window")


def test_a_back_without_a_guarantee_outweighs_a_doubtful_window(session):
    front = write_side("MIKE TROUT", material_window=MaterialWindow(0.75, MaterialKind.SWATCH))
    assert not identify_best(session, front, write_back("1")).card.memorabilia


def test_a_commemorative_patch_is_manufactured(session):
    back = write_back("CP-MT", "You have received a commemorative patch card.")
    assert identify_best(session, FRONT, back).memorabilia_kind == "manufactured"


def test_a_print_run_names_its_only_parallel(session):
    card = identify_best(session, FRONT, write_back("1", "0412/2020")).card
    assert (card.parallel, card.serial_number, card.serial_total) == ("Gold", 412, 2020)


def test_the_border_colour_decides_between_parallels_of_one_print_run(session):
    front = write_side("MIKE TROUT", border_colors=[BorderColor(name="pink", share=0.8)])
    best = identify_best(session, front, write_back("1", "12/50"))
    assert (best.card.parallel, best.is_parallel_unsure) == ("Pink", False)


def test_parallels_of_one_print_run_are_unsure_without_a_colour(session):
    assert identify_best(session, FRONT, write_back("1", "12/50")).is_parallel_unsure


def test_an_unlisted_print_run_is_not_the_base_card(session):
    base = identify_best(session, FRONT, write_back("1"))
    numbered = identify_best(session, FRONT, write_back("1", "03/10"))
    assert numbered.is_parallel_unsure
    assert numbered.card.id != base.card.id


def test_a_slab_label_names_an_unlisted_parallel(session):
    card = identify_best(session, write_label("RAINBOW FOIL")).card
    assert (card.parallel, card.is_listed) == ("Rainbow Foil", False)
