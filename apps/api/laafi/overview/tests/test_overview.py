from laafi.accounts.tests.factories import OperatorFactory
from laafi.atms.tests.factories import AtmFactory
from laafi.banks.tests.factories import BankFactory
from laafi.reports.models import CommentVisibility
from laafi.reports.tests.factories import ReportFactory
from laafi.suggestions.tests.factories import SuggestionFactory


def get_overview(client):
    return client.get("/admin/overview").json()


def test_every_count_is_zero_on_an_empty_database(admin_client):
    assert set(get_overview(admin_client).values()) == {0}


def test_counts_banks(admin_client):
    BankFactory.create_batch(2)

    assert get_overview(admin_client)["bank_count"] == 2


def test_atm_count_excludes_retired_atms(admin_client, atm):
    AtmFactory(active=False)

    assert get_overview(admin_client)["atm_count"] == 1


def test_operator_count_excludes_deactivated_operators(admin_client, operator):
    OperatorFactory(is_active=False)

    assert get_overview(admin_client)["operator_count"] == 1


def test_suggestion_count_excludes_reviewed_suggestions(now, admin_client):
    SuggestionFactory()
    SuggestionFactory(reviewed_at=now)

    assert get_overview(admin_client)["pending_suggestion_count"] == 1


def test_comment_count_includes_held_comments(admin_client):
    ReportFactory(comment="Écran noir", comment_visibility=CommentVisibility.HELD)

    assert get_overview(admin_client)["pending_comment_count"] == 1
