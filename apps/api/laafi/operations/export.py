"""Renders reports as CSV for a French Excel: UTF-8 with a byte order mark, and semicolons."""

import csv
import io
import re
from datetime import datetime
from functools import cache

from django.db.models import CharField, Func, QuerySet, Value

from laafi.accounts.models import Language
from laafi.atms.models import Atm
from laafi.operations.history import list_reports
from laafi.operations.labels import FAULT_REASON_LABELS
from laafi.rules.choices import ReportKind

HEADERS: dict[str, list[str]] = {
    Language.FRENCH: ["Date", "GAB", "Repère", "Signalement", "Motif", "Commentaire"],
    Language.ENGLISH: ["Date", "ATM", "Note", "Report", "Reason", "Comment"],
}
KIND_LABELS: dict[str, dict[str, str]] = {
    Language.FRENCH: {ReportKind.FAULT: "Ne fonctionne pas", ReportKind.WORKING: "Fonctionne"},
    Language.ENGLISH: {ReportKind.FAULT: "Not working", ReportKind.WORKING: "Works"},
}
# A spreadsheet that expects another separator starts a cell after each comma, tab or line break.
FORMULA_START = re.compile(r'(?:^|(?<=[,\t\r\n]))(?="*[=+\-@])')
# PostgreSQL formats a timestamp faster than Django decodes it.
CREATED_AT_TEXT = Func(
    "created_at", Value("YYYY-MM-DD HH24:MI:SS"), function="to_char", output_field=CharField()
)


def render_reports_csv(*, atms: QuerySet[Atm], created_since: datetime, language: str) -> bytes:
    rows = (
        list_reports(atms=atms)
        .filter(created_at__gte=created_since)
        .order_by("-created_at")
        .values_list(
            CREATED_AT_TEXT, "atm__name", "atm__note", "kind", "fault_reason", "visible_comment"
        )
    )
    escape_atm_text = cache(_escape_formulas)
    output = io.TextIOWrapper(io.BytesIO(), encoding="utf-8-sig", newline="")
    writer = csv.writer(output, delimiter=";", quoting=csv.QUOTE_ALL)
    writer.writerow(HEADERS[language])
    writer.writerows(
        (
            created_at,
            escape_atm_text(atm_name),
            escape_atm_text(note),
            KIND_LABELS[language][kind],
            FAULT_REASON_LABELS[language][fault_reason] if fault_reason else "",
            _escape_formulas(comment),
        )
        for created_at, atm_name, note, kind, fault_reason, comment in rows.iterator()
    )
    return output.detach().getvalue()


def _escape_formulas(text: str | None) -> str:
    return FORMULA_START.sub("'", text) if text else ""
