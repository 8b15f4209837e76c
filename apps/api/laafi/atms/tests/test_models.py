import pytest
from django.core.files.base import ContentFile
from django.db import IntegrityError

from laafi.atms.tests.factories import AtmFactory


@pytest.mark.parametrize("fields", [{"name": ""}, {"lat": float("nan")}, {"lon": 181}], ids=str)
def test_database_refuses_an_invalid_atm(db, fields):
    with pytest.raises(IntegrityError):
        AtmFactory(**fields)


def test_photo_url_changes_when_the_photo_is_replaced(atm):
    atm.photo.save("photo.jpg", ContentFile(b"first"))
    first_url = atm.photo_url

    atm.photo.save("photo.jpg", ContentFile(b"second"))

    assert atm.photo_url != first_url
    assert atm.photo_url.startswith(f"/atms/{atm.id}/photo?v=")
