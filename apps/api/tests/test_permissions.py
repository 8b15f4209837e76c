import pytest
import yaml
from django.core.files.base import ContentFile
from django.utils import timezone
from rest_framework.status import is_success

from laafi.accounts.tests.factories import AdminFactory, DeviceProfileFactory, OperatorFactory
from laafi.atms.tests.factories import AtmFactory
from laafi.banks.tests.factories import BankFactory
from laafi.moderation.models import DeviceBlock
from laafi.moderation.tests.factories import CommentFactory
from laafi.photos.tests.sample_images import encode_image
from laafi.reports.tests.factories import BlockedTermFactory
from laafi.suggestions.tests.factories import SuggestionFactory
from tests.permission_table import COMMENT_AUTHOR_ID, LOGIN_EMAIL, PERMISSION_TABLE, RECORD_ID

CALLERS = ["anonymous", "operator", "other_operator", "deactivated_operator", "admin"]
FILE_CONTENTS = {"photo.jpg": encode_image(), "atms.csv": b"name,lat,lon\nPissy,12.34,-1.56\n"}


@pytest.fixture
def bank(db):
    return BankFactory(id=RECORD_ID)


@pytest.fixture
def records(bank):
    atm = AtmFactory(id=RECORD_ID, bank=bank, photo=create_file("photo.jpg"))
    CommentFactory(id=RECORD_ID, atm=atm, device_user_id=COMMENT_AUTHOR_ID)
    OperatorFactory(id=RECORD_ID, bank=bank, password=None)
    SuggestionFactory(id=RECORD_ID)
    BlockedTermFactory(id=RECORD_ID)
    DeviceBlock.objects.create(
        id=RECORD_ID, profile=DeviceProfileFactory(blocked_at=timezone.now())
    )
    AdminFactory(email=LOGIN_EMAIL)


@pytest.fixture
def deactivated_operator_client(create_staff_client, bank):
    return create_staff_client(OperatorFactory(bank=bank, is_active=False))


def create_file(file_name):
    return ContentFile(FILE_CONTENTS[file_name], file_name)


def send_request(client, row):
    method, path = row.operation.format(id=RECORD_ID).split()
    send = getattr(client, method.lower())
    if row.file_name:
        return send(path, {"file": create_file(row.file_name)}, format="multipart")
    return send(path, row.data, headers={"X-Device-Id": str(row.device_id)})


def test_table_lists_every_operation_of_the_openapi_file(settings):
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())["paths"]

    operations = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert {row.operation for row in PERMISSION_TABLE} == operations


@pytest.mark.usefixtures("records")
@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("row", PERMISSION_TABLE, ids=lambda row: row.operation)
def test_operation_admits_exactly_the_callers_of_its_row(request, row, caller):
    client = request.getfixturevalue(f"{caller}_client")

    status = send_request(client, row).status_code

    assert ("2xx" if is_success(status) else status) == row.refusals.get(caller, "2xx")
