from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction

from laafi.atms.models import Atm
from laafi.atms.selectors import get_atm
from laafi.atms.services import increment_list_revision
from laafi.photos.images import compress_photo


def replace_photo(*, atm_id: UUID, content: bytes) -> Atm:
    photo = ContentFile(compress_photo(content), name="photo.jpg")
    return _store_photo(atm_id=atm_id, photo=photo)


def delete_photo(*, atm_id: UUID) -> None:
    _store_photo(atm_id=atm_id, photo=None)


@transaction.atomic
def _store_photo(*, atm_id: UUID, photo: "ContentFile[bytes] | None") -> Atm:
    # The lock keeps a concurrent upload or edit from writing back the previous file name.
    increment_list_revision(only_atm_ids=[atm_id])
    atm = get_atm(atm_id=atm_id)
    previous_name = atm.photo.name
    atm.photo = photo
    atm.save(update_fields=["photo"])
    if previous_name:
        transaction.on_commit(lambda: atm.photo.storage.delete(previous_name), robust=True)
    return atm
