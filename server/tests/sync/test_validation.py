import json
import math

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from app.middleware import MAX_BODY_BYTES
from dev.sample_changes import build_entry, build_goal, build_portion
from tests.support import get_error, get_locations, post_raw_json
from tests.sync.samples import CHANGE_BUILDERS

INVALID_VALUES = [
    ("entry", "id", "not-a-uuid"),
    ("entry", "updatedAt", -1),
    ("entry", "updatedAt", 2**53),
    ("entry", "updatedAt", 1.5),
    ("entry", "deleted", "false"),
    ("entry", "data.date", "2027-02-29"),
    ("entry", "data.date", "0000-01-01"),
    ("entry", "data.date", "20270110"),
    ("entry", "data.time", "24:00"),
    ("entry", "data.time", "12:00\n"),
    ("entry", "data.meal", "brunch"),
    ("entry", "data.grams", 0),
    ("entry", "data.grams", "182"),
    ("entry", "data.grams", True),
    ("entry", "data.grams", 10**400),
    ("entry", "data.quantity", 5000.1),
    ("entry", "data.quantity", math.nan),
    ("entry", "data.unknownField", 1),
    ("entry", "data.foodSnapshot.name", ""),
    ("entry", "data.foodSnapshot.name", "x" * 301),
    ("entry", "data.foodSnapshot.per100.carbs", None),
    ("entry", "data.foodSnapshot.per100.carbs", math.inf),
    ("entry", "data.foodSnapshot.per100.fiber", -0.1),
    ("favorite", "id", "x" * 101),
    ("preset", "data.name", "x" * 41),
    ("preset", "data.items", []),
    ("preset", "data.items", [build_portion()] * 101),
    ("customFood", "data.name", "x" * 61),
    ("customFood", "data.barcode", "012345678905"),
    ("customFood", "data.servingUnit", "cup"),
    ("goal", "data.carbs", -1),
    ("units", "data.value", "net"),
    ("headline", "data.value", "us"),
]

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: (
        st.lists(children, max_size=3)
        | st.dictionaries(st.text(st.characters()), children, max_size=3)
    ),
    max_leaves=4,
)


def build_change_with(kind, keys, value):
    change = parent = CHANGE_BUILDERS[kind]()
    for key in keys[:-1]:
        parent = parent[key]
    parent[keys[-1]] = value
    return change


def list_key_paths(value):
    """List the keys that lead to each value nested in `value`."""
    if isinstance(value, list):
        value = dict(enumerate(value))
    if not isinstance(value, dict):
        return []
    return [(key, *keys) for key, child in value.items() for keys in [(), *list_key_paths(child)]]


def post_batch(device, *changes):
    return post_raw_json(device, "/sync", {"cursor": 0, "changes": changes})


@pytest.mark.parametrize(("kind", "path", "value"), INVALID_VALUES, ids=lambda each: str(each)[:32])
def test_invalid_value_returns_422_with_its_location(device, kind, path, value):
    keys = path.split(".")

    response = post_batch(device, build_entry(), build_change_with(kind, keys, value))

    assert get_locations(response) == [["body", "changes", 1, *keys]]


@pytest.mark.parametrize("kind", CHANGE_BUILDERS)
@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["nul", "lone_surrogate"])
def test_every_field_rejects_text_that_postgresql_cannot_store(device, kind, text):
    statuses = {
        keys: post_batch(device, build_change_with(kind, keys, text)).status_code
        for keys in list_key_paths(CHANGE_BUILDERS[kind]())
    }

    assert statuses == dict.fromkeys(statuses, 422)


def test_field_name_with_a_lone_surrogate_returns_422(device):
    assert post_batch(device, build_entry() | {"\ud800": 1}).status_code == 422


@hypothesis_settings(max_examples=300)
@given(st.sampled_from(list(CHANGE_BUILDERS)), st.data(), JSON_VALUES)
def test_any_value_in_any_field_is_stored_or_rejected(device, kind, data, value):
    keys = data.draw(st.sampled_from(list_key_paths(CHANGE_BUILDERS[kind]())))

    assert post_batch(device, build_change_with(kind, keys, value)).status_code in (200, 422)


@pytest.mark.parametrize(
    "change",
    [
        None,
        build_entry() | {"kind": "weight"},
        CHANGE_BUILDERS["units"]() | {"id": "theme"},
        build_goal("2027-01-10", "lunch", 45) | {"id": "2027-01-10:dinner"},
    ],
    ids=["not_an_object", "unknown_kind", "unknown_setting", "goal_id_mismatch"],
)
def test_invalid_change_returns_422_with_its_index(device, change):
    assert get_locations(post_batch(device, change)) == [["body", "changes", 0]]


@pytest.mark.parametrize(
    ("scope", "grams", "expected"),
    [("lunch", 500, 200), ("lunch", 501, 422), ("day", 1000, 200), ("day", 1001, 422)],
)
def test_goal_limit_depends_on_its_scope(device, scope, grams, expected):
    assert post_batch(device, build_goal("2027-01-10", scope, 0, grams)).status_code == expected


def test_nullable_field_is_required(device):
    entry = build_entry()
    del entry["data"]["time"]

    assert get_locations(post_batch(device, entry)) == [["body", "changes", 0, "data", "time"]]


def test_invalid_change_rejects_the_whole_batch(device):
    post_batch(device, build_entry(), build_entry(grams=0))

    assert device.export_all() == []


def test_batch_of_501_changes_returns_422(device):
    response = post_batch(device, *(build_entry() for _ in range(501)))

    assert get_locations(response) == [["body", "changes"]]


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (b"", (422, "validation_failed")),
        (b'{"cursor": 0,', (422, "validation_failed")),
        (b"[]", (422, "validation_failed")),
        (b'{"cursor": "\xff"}', (400, "bad_request")),
        (b"[" * 100_000, (400, "bad_request")),
    ],
    ids=["empty", "truncated", "array", "invalid_utf8", "deeply_nested"],
)
def test_malformed_body_returns_4xx(device, body, expected):
    assert get_error(post_raw_json(device, "/sync", body)) == expected


def test_body_of_exactly_two_megabytes_is_accepted(device):
    body = json.dumps({"cursor": 0, "changes": []}).ljust(MAX_BODY_BYTES)

    assert post_raw_json(device, "/sync", body).status_code == 200


def test_body_over_two_megabytes_returns_413(device):
    response = post_raw_json(device, "/sync", b" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_over_two_megabytes_returns_413(device):
    response = post_raw_json(device, "/sync", iter([b" " * MAX_BODY_BYTES, b" "]))

    assert get_error(response) == (413, "body_too_large")
