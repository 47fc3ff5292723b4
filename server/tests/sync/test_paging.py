import pytest

from dev.sample_changes import build_entry, build_portion, build_snapshot
from tests.support import edit_change, get_error, get_locations
from tests.sync.samples import build_preset


def upload_entries(device, entry_count):
    entries = [build_entry() for _ in range(entry_count)]
    for start in range(0, entry_count, 500):
        device.sync(*entries[start : start + 500])
    return entries


def build_large_preset():
    """About 600 kB."""
    servings = [{"label": "x" * 200, "grams": 1, "isVolume": False}] * 50
    return build_preset([build_portion(foodSnapshot=build_snapshot(servings=servings))] * 47)


@pytest.mark.parametrize(("entry_count", "expected"), [(500, False), (501, True)])
def test_page_holds_500_records(device, second_device, entry_count, expected):
    upload_entries(device, entry_count)

    page = second_device.sync()

    assert (len(page["changes"]), page["hasMore"]) == (500, expected)


def test_export_returns_every_record_in_order_across_pages(device):
    entries = upload_entries(device, 1001)

    assert device.export_all() == entries


def test_export_includes_tombstones(device):
    tombstone = build_entry() | {"deleted": True}
    device.sync(tombstone)

    assert device.export_all() == [tombstone]


def test_winner_beyond_the_page_does_not_advance_the_cursor(device, second_device):
    entries = upload_entries(device, 502)

    first_page = second_device.sync(edit_change(entries[-1], -1))
    second_page = second_device.sync()

    assert first_page["changes"] == [*entries[:500], entries[-1]]
    assert second_page["changes"] == entries[500:]


def test_loser_of_a_repeated_id_gets_its_winner_beyond_the_page(device, second_device):
    upload_entries(device, 500)
    entry = build_entry()

    assert second_device.sync(entry, edit_change(entry, -1))["changes"][-1] == entry


def test_record_edited_between_pages_arrives_again(device, second_device):
    entries = upload_entries(device, 501)
    second_device.sync()
    edit = edit_change(entries[0], quantity=2)

    device.sync(edit)

    assert second_device.sync()["changes"] == [entries[-1], edit]


def test_page_ends_after_one_megabyte(device, second_device):
    for _ in range(3):
        device.sync(build_large_preset())

    pages = [second_device.sync() for _ in range(2)]

    assert [(len(page["changes"]), page["hasMore"]) for page in pages] == [(2, True), (1, False)]


def test_export_cursor_above_the_revision_returns_409(device):
    assert get_error(device.get("/sync/export?cursor=1")) == (409, "cursor_ahead")


@pytest.mark.parametrize("cursor", ["-1", "abc", "1.5", "9" * 30])
def test_export_rejects_an_invalid_cursor(device, cursor):
    assert get_locations(device.get(f"/sync/export?cursor={cursor}")) == [["query", "cursor"]]


def test_sync_page_ends_at_the_limit(device):
    entries = upload_entries(device, 3)

    page = device.post("/sync", {"cursor": 0, "changes": [], "limit": 2}).json()

    assert (page["changes"], page["hasMore"]) == (entries[:2], True)


def test_limit_does_not_drop_a_winner(device):
    entries = upload_entries(device, 3)
    body = {"cursor": 0, "changes": [edit_change(entries[2], -1)], "limit": 1}

    assert device.post("/sync", body).json()["changes"] == [entries[0], entries[2]]


def test_export_continues_after_a_limited_page(device):
    entries = upload_entries(device, 3)

    first_page = device.get("/sync/export?limit=2").json()
    second_page = device.get(f"/sync/export?cursor={first_page['cursor']}&limit=2").json()

    assert [first_page["changes"], second_page["changes"]] == [entries[:2], entries[2:]]


@pytest.mark.parametrize("limit", [0, 501, "abc"])
def test_sync_rejects_an_invalid_limit(device, limit):
    response = device.post("/sync", {"cursor": 0, "changes": [], "limit": limit})

    assert get_locations(response) == [["body", "limit"]]


@pytest.mark.parametrize("limit", [0, 501, "abc"])
def test_export_rejects_an_invalid_limit(device, limit):
    assert get_locations(device.get(f"/sync/export?limit={limit}")) == [["query", "limit"]]
