from laafi.accounts.selectors import list_operators
from laafi.atms.models import Atm
from laafi.banks.models import Bank
from laafi.moderation.selectors import count_pending_comments
from laafi.suggestions.selectors import list_pending_suggestions


def get_overview_counts() -> dict[str, int]:
    return {
        "atm_count": Atm.objects.filter(active=True).count(),
        "bank_count": Bank.objects.count(),
        "operator_count": list_operators().filter(is_active=True).count(),
        "pending_comment_count": count_pending_comments(),
        "pending_suggestion_count": list_pending_suggestions().count(),
    }
