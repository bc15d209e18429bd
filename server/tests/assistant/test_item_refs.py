from uuid import uuid4

import pytest

from aangan.assistant.item_refs import find_item_refs

NAMES_BY_ID = {
    uuid4(): name
    for name in [
        "Lime plaster",
        "Limewash (chuna)",
        "Athangudi tiles",
        "Peace lily",
        "Snake plant",
        "Cork",
        "Cork insulation board",
        "Zero-VOC emulsion",
        "(Untitled)",
    ]
}


@pytest.mark.parametrize(
    ("reply", "expected_names"),
    [
        ("Use **LIME PLASTER** here.", ["Lime plaster"]),
        ("A coat of limewash helps.", ["Limewash (chuna)"]),
        ("Limewash (chuna) helps.", ["Limewash (chuna)"]),
        ("Lay one Athangudi tile first.", ["Athangudi tiles"]),
        ("Two peace lilies and three snake plants.", ["Peace lily", "Snake plant"]),
        ("Try zero\u2011VOC emulsion.", ["Zero-VOC emulsion"]),
        ("Fit cork insulation board.", ["Cork insulation board"]),
        ("Cork insulation board, or cork.", ["Cork insulation board", "Cork"]),
        ("Snake plant, lime plaster, snake plant.", ["Snake plant", "Lime plaster"]),
        ("दीवार पर Lime plaster लगाएँ और कोने में Snake plantरखें।", ["Lime plaster", "Snake plant"]),
    ],
)
def test_finds_named_items_in_order_of_first_occurrence(reply, expected_names):
    item_ids = find_item_refs(reply, NAMES_BY_ID)

    assert [NAMES_BY_ID[item_id] for item_id in item_ids] == expected_names


@pytest.mark.parametrize(
    "reply",
    ["Italian marble would look grand.", "A sublime plaster corkscrew.", "Add lime. Plaster it."],
    ids=["not in catalog", "part of a word", "across sentences"],
)
def test_finds_nothing_when_no_catalog_name_occurs(reply):
    assert find_item_refs(reply, NAMES_BY_ID) == []
