import pytest

from laafi.moderation.tests.factories import CommentFactory


@pytest.fixture
def comment(atm):
    """A commented report on `atm` from a device other than `device_id`."""
    return CommentFactory(atm=atm)


@pytest.fixture
def own_comment(atm, device_id):
    return CommentFactory(atm=atm, device_user_id=device_id, comment="Plus de billets")
