from doseleaf.labels.text.blocks import format_block, split_blocks


def list_lines(text):
    return list(map(format_block, split_blocks(text)))


def test_removes_the_spaces_inside_brackets():
    assert list_lines("Take with food [ see Dosage ( 2.2 ) ].") == [
        "Take with food [see Dosage (2.2)]."
    ]


def test_splits_a_list_of_hyphens():
    assert list_lines("■ pains due to: -flu -headache") == [
        "• pains due to:",
        "• flu",
        "• headache",
    ]


def test_a_hyphen_outside_such_a_list_is_text():
    assert list_lines("■ store at: -20 C in a light -proof box") == [
        "• store at: -20 C in a light -proof box"
    ]


def test_a_disclaimer_is_not_part_of_the_last_bullet():
    assert list_lines("• fatigue These statements are unproven.") == [
        "• fatigue",
        "These statements are unproven.",
    ]
