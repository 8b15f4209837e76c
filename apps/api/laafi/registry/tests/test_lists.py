import pytest

from laafi.atms.tests.factories import AtmFactory


def test_atm_list_includes_retired_atms(admin_client):
    AtmFactory(name="Cissin", active=False)
    AtmFactory(name="Pissy")

    atms = admin_client.get("/admin/atms").json()

    assert [(atm["name"], atm["active"]) for atm in atms] == [("Cissin", False), ("Pissy", True)]


def test_atm_list_is_compressed(admin_client):
    AtmFactory.create_batch(10)

    response = admin_client.get("/admin/atms", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/admin/atms", "/admin/banks"])
@pytest.mark.parametrize("row_count", [1, 20])
def test_query_count_is_constant(admin_client, django_assert_max_num_queries, path, row_count):
    AtmFactory.create_batch(row_count)

    with django_assert_max_num_queries(3):
        admin_client.get(path)
