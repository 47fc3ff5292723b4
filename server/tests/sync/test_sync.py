from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.sync.schemas import SyncPage
from dev.sample_changes import build_entry, build_goal, build_snapshot
from tests.support import edit_change, get_error
from tests.sync.samples import CHANGE_BUILDERS, build_custom_food, build_favorite


@pytest.mark.parametrize("kind", CHANGE_BUILDERS)
def test_change_reaches_a_second_device_unaltered(device, second_device, kind):
    change = CHANGE_BUILDERS[kind]()

    device.sync(change)

    assert second_device.sync()["changes"] == [change]


def test_response_matches_the_documented_schema(device):
    response = device.post_changes(*(build() for build in CHANGE_BUILDERS.values()))

    assert SyncPage.model_validate_json(response.content).model_dump() == response.json()


@given(
    name=st.text(st.characters(codec="utf-8", min_codepoint=1), min_size=1, max_size=300),
    grams=st.floats(min_value=0, max_value=1_000_000, exclude_min=True),
)
def test_any_valid_text_and_number_round_trips_exactly(device, name, grams):
    entry = build_entry(grams=grams, foodSnapshot=build_snapshot(name=name))

    assert device.sync(entry)["changes"] == [entry]


def test_sync_without_new_changes_returns_nothing(device):
    cursor = device.sync(build_entry())["cursor"]

    page = device.sync()

    assert (page["changes"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_later_edit_wins(device, second_device):
    entry = build_entry()
    later_edit = edit_change(entry, quantity=3)
    device.sync(entry)

    second_device.sync(later_edit)

    assert device.sync()["changes"] == [later_edit]


@pytest.mark.parametrize("milliseconds_later", [-1, 0])
def test_older_or_tied_change_gets_the_stored_winner_whatever_the_cursor(
    device, milliseconds_later
):
    entry = build_entry()
    cursor = device.sync(entry)["cursor"]

    page = device.sync(edit_change(entry, milliseconds_later, quantity=3))

    assert (page["changes"], page["cursor"]) == ([entry], cursor)


def test_winner_that_is_also_in_the_page_is_returned_once(device, second_device):
    entry = build_entry()
    device.sync(entry)

    assert second_device.sync(edit_change(entry, -1))["changes"] == [entry]


def test_late_upload_of_an_old_edit_reaches_a_device_that_already_synced(device, second_device):
    device.sync(build_entry())
    offline_entry = edit_change(build_entry(), -3_600_000)

    second_device.sync(offline_entry)

    assert device.sync()["changes"] == [offline_entry]


def test_resent_batch_changes_nothing(device, second_device):
    batch = [build() for build in CHANGE_BUILDERS.values()]
    device.post_changes(*batch)
    cursor = second_device.sync()["cursor"]

    resent_page = device.sync(*batch)

    assert resent_page["cursor"] == cursor
    assert second_device.sync()["changes"] == []


def test_acceptance_11_tombstone_reaches_a_second_device(device, second_device):
    entry = build_entry()
    device.sync(entry)
    second_device.sync()
    tombstone = edit_change(entry) | {"deleted": True}

    device.sync(tombstone)

    assert second_device.sync()["changes"] == [tombstone]


def test_goals_edited_on_two_devices_both_survive(device, second_device):
    breakfast_goal = build_goal("2027-01-10", "breakfast", 30)
    dinner_goal = build_goal("2027-01-10", "dinner", 60)

    device.sync(breakfast_goal)
    second_device.sync(dinner_goal)

    assert device.export_all() == [breakfast_goal, dinner_goal]


def test_records_of_different_kinds_may_share_an_id(device):
    custom_food = build_custom_food()
    favorite = build_favorite(custom_food["id"])

    assert device.sync(custom_food, favorite)["changes"] == [custom_food, favorite]


@pytest.mark.parametrize(("offsets", "winner_index"), [([0, 2, 1], 1), ([2, 1], 0), ([1, 1], 0)])
def test_repeated_id_in_a_batch_resolves_like_separate_uploads(device, offsets, winner_index):
    entry = build_entry()
    batch = [edit_change(entry, offset, quantity=index + 1) for index, offset in enumerate(offsets)]

    assert device.sync(*batch)["changes"] == [batch[winner_index]]


def test_cursor_above_the_revision_returns_409_and_stores_nothing(device):
    response = device.post("/sync", {"cursor": 1, "changes": [build_entry()]})

    assert get_error(response) == (409, "cursor_ahead")
    assert device.export_all() == []


@given(st.lists(st.lists(st.tuples(st.integers(0, 3), st.integers(0, 5)), max_size=6), max_size=5))
def test_any_upload_order_leaves_the_first_latest_version(device, batches):
    record_ids = [str(uuid4()) for _ in range(4)]
    expected, pulled = {}, {}
    for batch_index, batch in enumerate(batches):
        changes = [
            build_entry(quantity=batch_index + 1, grams=index + 1)
            | {"id": record_ids[record_index], "updatedAt": updated_at}
            for index, (record_index, updated_at) in enumerate(batch)
        ]
        for change in changes:
            if change["updatedAt"] > expected.get(change["id"], {"updatedAt": -1})["updatedAt"]:
                expected[change["id"]] = change

        pulled |= {change["id"]: change for change in device.sync(*changes)["changes"]}

        assert pulled == expected
