import pytest

from dev.sample_changes import (
    build_entry,
    build_goal,
    build_nutrients,
    build_setting,
    build_snapshot,
)
from tests.support import edit_change
from tests.web.support import get_text, sign_in

DAY_PATH = "/day/2027-01-10"
DIARY_PATHS = ["/", "/journal/2027-01", DAY_PATH]


@pytest.fixture
def read_page(browser, device):
    sign_in(browser, device)
    return lambda path: get_text(browser.get(path).raise_for_status())


def build_entry_with_carbs(carbs, **data):
    snapshot = build_snapshot(per100=build_nutrients(carbs=carbs))
    return build_entry(foodSnapshot=snapshot, grams=100, **data)


@pytest.mark.parametrize("path", DIARY_PATHS)
def test_page_redirects_to_sign_in_without_a_session(browser, path):
    assert browser.get(path).url.path == "/sign-in"


@pytest.mark.parametrize("path", DIARY_PATHS)
def test_page_shows_no_records_without_the_add_on(browser, device, sql, path):
    device.sync(build_entry())
    sql.execute("UPDATE accounts SET has_sync_add_on = false")
    sign_in(browser, device)

    response = browser.get(path)

    assert response.status_code == 403
    assert "Sync add-on needed" in get_text(response)
    assert "25.1" not in response.text


@pytest.mark.parametrize("path", DIARY_PATHS)
def test_page_is_unaffected_by_another_accounts_records(device, other_account, read_page, path):
    device.sync(build_entry())
    expected = read_page(path)

    other_account.sync(
        build_entry(),
        build_entry(date="2027-03-01"),
        build_goal("2027-01-01", "day", 10, 10),
        build_setting("headline", "net"),
    )

    assert read_page(path) == expected


def test_journal_opens_on_the_latest_month_with_entries(device, read_page):
    device.sync(build_entry(date="2026-11-30"), build_entry(date="2025-12-01"))

    assert read_page("/").startswith("November 2026")


def test_journal_lists_the_days_of_its_month_newest_first(device, read_page):
    days = ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"]
    device.sync(*(build_entry(date=day) for day in days))

    text = read_page("/journal/2027-01")

    assert text.count("1 entry") == 2
    assert text.index("Sunday, Jan 31") < text.index("Friday, Jan 1")


def test_daily_average_skips_days_without_entries(device, read_page):
    carbs_by_day = {"2027-01-01": 20, "2027-01-02": 0, "2027-01-04": 40}
    device.sync(*(build_entry_with_carbs(carbs, date=day) for day, carbs in carbs_by_day.items()))

    assert "Daily average 20.0 g carbs 3 days logged" in read_page("/")


def test_journal_counts_the_days_within_goal(device, read_page):
    device.sync(
        build_goal("2027-01-01", "day", 30),
        build_entry_with_carbs(30, date="2027-01-01"),
        build_entry_with_carbs(33, date="2027-01-02"),
    )

    assert "1 of 2 days within goal" in read_page("/")


def test_day_lists_entries_under_their_meal_in_creation_order(device, read_page):
    device.sync(
        build_entry(meal="lunch", createdAt=2, foodSnapshot=build_snapshot(name="Second")),
        build_entry(meal="lunch", createdAt=1, foodSnapshot=build_snapshot(name="First")),
    )

    text = read_page(DAY_PATH)

    assert text.index("Lunch") < text.index("First") < text.index("Second") < text.index("Dinner")


def test_meal_over_its_goal_says_by_how_much(device, read_page):
    device.sync(build_goal("2027-01-01", "breakfast", 30), build_entry_with_carbs(33))

    assert "Breakfast 3.0 g over 33.0 / 30 g" in read_page(DAY_PATH)


def test_unknown_nutrient_is_a_dash(device, read_page):
    device.sync(build_entry_with_carbs(10))

    assert "Protein – Fat – Calories –" in read_page(DAY_PATH)


def test_deleted_entry_is_hidden(device, read_page):
    entry = build_entry()
    device.sync(entry)

    device.sync(edit_change(entry) | {"deleted": True})

    assert "Nothing logged yet" in read_page("/")


def test_entry_moved_to_another_date_leaves_its_day(device, read_page):
    entry = build_entry()
    device.sync(entry)

    device.sync(edit_change(entry, date="2027-01-09"))

    assert "Apple" not in read_page(DAY_PATH)
    assert "Apple" in read_page("/day/2027-01-09")


def test_deleted_setting_falls_back_to_its_default(device, read_page):
    device.sync(build_entry(), build_setting("units", "us") | {"deleted": True})

    assert "1 medium · 182 g" in read_page(DAY_PATH)


def test_user_text_is_escaped(browser, device):
    markup = "<script>alert(1)</script>"
    snapshot = build_snapshot(name=markup, brand=markup)
    device.sync(build_entry(foodSnapshot=snapshot, servingLabel=markup))
    sign_in(browser, device)

    html = browser.get(DAY_PATH).text

    assert html.count("&lt;script&gt;alert(1)&lt;/script&gt;") == 3
    assert markup not in html


@pytest.mark.parametrize("day", ["0001-01-01", "9999-12-31"])
def test_ends_of_the_calendar_render(device, read_page, day):
    device.sync(build_entry(date=day))

    assert "Apple" in read_page(f"/day/{day}")
    assert "1 entry" in read_page("/")


@pytest.mark.parametrize(
    "path", ["/day/2027-02-30", "/day/today", "/day/%00", "/journal/2027-13", "/journal/0000-01"]
)
def test_impossible_date_returns_404(browser, device, path):
    sign_in(browser, device)

    assert browser.get(path).status_code == 404
