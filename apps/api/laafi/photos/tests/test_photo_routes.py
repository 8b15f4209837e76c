import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from laafi.atms.models import Atm
from laafi.photos.tests.sample_images import encode_image


def upload_photo(client, atm, content=None):
    file = SimpleUploadedFile("blob", content or encode_image())
    return client.put(f"/atms/{atm.id}/photo", {"file": file}, format="multipart")


def list_stored_versions(settings):
    return [path.stem for path in settings.MEDIA_ROOT.rglob("*.jpg")]


@pytest.fixture
def photo_url(operator_client, atm):
    return upload_photo(operator_client, atm).json()["photo_url"]


def test_detail_links_to_the_uploaded_photo(anonymous_client, atm, photo_url):
    assert anonymous_client.get(f"/atms/{atm.id}").json()["photo_url"] == photo_url


def test_current_version_is_an_immutable_jpeg(anonymous_client, photo_url):
    response = anonymous_client.get(photo_url)

    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.usefixtures("photo_url")
@pytest.mark.parametrize("query", ["", "?v=previous"])
def test_other_versions_are_not_cached(anonymous_client, atm, query):
    response = anonymous_client.get(f"/atms/{atm.id}/photo{query}")

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")


def test_download_ignores_a_stale_token(anonymous_client, photo_url):
    response = anonymous_client.get(photo_url, headers={"Authorization": "Token revoked"})

    assert response.status_code == 200


def test_atm_without_photo_returns_not_found(anonymous_client, atm):
    assert anonymous_client.get(f"/atms/{atm.id}/photo").json()["code"] == "not_found"


def test_missing_file_returns_not_found(anonymous_client, photo_url):
    Atm.objects.update(photo="atm-photos/missing.jpg")

    assert anonymous_client.get(photo_url).status_code == 404


@pytest.mark.usefixtures("photo_url")
@pytest.mark.parametrize("query", ["", "?v=previous"])
def test_photo_of_a_retired_atm_requires_the_current_version(anonymous_client, atm, query):
    Atm.objects.update(active=False)

    assert anonymous_client.get(f"/atms/{atm.id}/photo{query}").status_code == 404


@pytest.mark.usefixtures("photo_url")
def test_admin_list_links_to_the_photo_of_a_retired_atm(admin_client, anonymous_client):
    Atm.objects.update(active=False)

    [atm] = admin_client.get("/admin/atms").json()

    assert anonymous_client.get(atm["photo_url"]).status_code == 200


@pytest.mark.usefixtures("transactional_db", "photo_url")
def test_replacement_deletes_the_previous_file(admin_client, atm, settings):
    new_url = upload_photo(admin_client, atm).json()["photo_url"]

    assert list_stored_versions(settings) == [new_url.partition("?v=")[2]]


@pytest.mark.usefixtures("transactional_db", "photo_url")
def test_removal_deletes_the_file_and_the_link(operator_client, atm, settings):
    operator_client.delete(f"/atms/{atm.id}/photo")

    assert (Atm.objects.get().photo_url, list_stored_versions(settings)) == (None, [])


def test_refused_upload_keeps_the_current_photo(operator_client, atm, photo_url):
    response = upload_photo(operator_client, atm, b"not an image")

    assert (response.json()["code"], Atm.objects.get().photo_url) == ("invalid_image", photo_url)


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_upload_limit_is_10_mb(operator_client, atm, extra_bytes, expected_status):
    content = encode_image().ljust(10 * 1024 * 1024 + extra_bytes, b"\0")

    assert upload_photo(operator_client, atm, content).status_code == expected_status


def test_operator_of_another_bank_cannot_upload(other_operator_client, atm):
    assert upload_photo(other_operator_client, atm).status_code == 403
