from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation.trans_real import parse_accept_lang_header
from django.views.decorators.http import require_safe

from laafi.accounts.models import Language
from laafi.moderation.comments import HOLD_FLAG_THRESHOLD
from laafi.privacy.tasks import DEVICE_ID_RETENTION
from laafi.rules.selectors import get_params


@require_safe
def render_legal_page(request: HttpRequest, page_name: str) -> HttpResponse:
    context = {
        "contact_email": settings.CONTACT_EMAIL,
        "expiry_hours": get_params().expiry_hours,
        "flag_threshold": HOLD_FLAG_THRESHOLD,
        "retention_days": DEVICE_ID_RETENTION.days,
    }
    return render(request, f"privacy/{page_name}.{_select_language(request)}.html", context)


def _select_language(request: HttpRequest) -> str:
    # get_language_from_request would fall back to LANGUAGE_CODE, the English of API errors.
    accepted = parse_accept_lang_header(request.headers.get("Accept-Language", ""))
    candidates = [request.GET.get("lang", ""), *(tag.partition("-")[0] for tag, _ in accepted)]
    return next((code for code in candidates if code in Language.values), Language.FRENCH)
