"""Items that wait for an admin: flagged comments and suggested ATMs."""

from datetime import datetime, timedelta
from uuid import uuid4

from demo_data.city import get_or_create_bank
from demo_data.recent_events import FLAGGED_COMMENT, HELD_COMMENT, HIDDEN_COMMENT
from laafi.moderation.comments import HOLD_FLAG_THRESHOLD, flag_comment, review_comment
from laafi.moderation.terms import add_blocked_term
from laafi.reports.models import Report
from laafi.suggestions.models import Suggestion

FLAG_COUNT_BY_COMMENT = {HELD_COMMENT: HOLD_FLAG_THRESHOLD, FLAGGED_COMMENT: 1, HIDDEN_COMMENT: 2}
BLOCKED_TERMS = ["argent facile", "imbécile"]

# Age in hours, latitude, longitude, bank name and note.
SUGGESTIONS = [
    (2, 12.37443, -1.46911, "Coris Bank", "Dassasgo, à côté de la station-service"),
    (20, 12.34747, -1.52444, None, "Cité An II, devant la pharmacie"),
    (51, 12.39548, -1.47914, "UBA", None),
]


def create_moderation_queue() -> None:
    for comment, flag_count in FLAG_COUNT_BY_COMMENT.items():
        report = Report.objects.get(comment=comment)
        for _ in range(flag_count):
            flag_comment(comment_id=report.id, device_id=uuid4())
    review_comment(comment_id=Report.objects.get(comment=HIDDEN_COMMENT).id, is_hidden=True)
    for term in BLOCKED_TERMS:
        add_blocked_term(term=term)


def create_suggestions(*, now: datetime) -> None:
    for age_hours, lat, lon, bank_name, note in SUGGESTIONS:
        Suggestion.objects.create(
            lat=lat,
            lon=lon,
            bank=get_or_create_bank(bank_name) if bank_name else None,
            note=note,
            device_user_id=uuid4(),
            created_at=now - timedelta(hours=age_hours),
        )
