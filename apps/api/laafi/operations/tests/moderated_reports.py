from datetime import UTC, datetime

import pytest

# Each keeps a report's comment from bank staff.
MODERATED_FIELDS = [
    pytest.param({"comment_visibility": "held"}, id="held"),
    pytest.param({"comment_visibility": "hidden"}, id="hidden"),
    pytest.param({"voided_at": datetime(2027, 1, 1, tzinfo=UTC)}, id="voided"),
]
