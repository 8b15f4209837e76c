"""Renders and caches the body of GET /atms."""

import gzip
import hashlib
import threading
from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone
from rest_framework.renderers import JSONRenderer

from laafi.atms.models import Atm
from laafi.atms.selectors import get_list_revision
from laafi.banks.models import Bank
from laafi.banks.serializers import BankSerializer
from laafi.reports.serializers import AtmSerializer
from laafi.reports.statuses import get_statuses
from laafi.rules.scoring import NEVER


@dataclass(frozen=True)
class RenderedAtmList:
    revision: str
    computed_at: datetime
    valid_until: datetime
    etag: str
    body: bytes
    gzipped_body: bytes

    def is_current(self, revision: str) -> bool:
        return revision == self.revision and self.computed_at <= timezone.now() < self.valid_until


def render_atm_list() -> RenderedAtmList:
    # The revision is read before the rows, so that a concurrent write invalidates the result.
    revision = get_list_revision()
    now = timezone.now()
    atms = Atm.objects.filter(active=True).order_by("bank_id", "name", "id")
    statuses = get_statuses(atms=atms, now=now)
    valid_until = min((status.valid_until for status in statuses), default=NEVER)
    # The serializer supplies only the field names: running it per row would dominate the rebuild.
    field_names = list(AtmSerializer().fields)
    body = JSONRenderer().render(
        {
            "computed_at": now,
            "banks": list(Bank.objects.order_by("name").values(*BankSerializer.Meta.fields)),
            "atms": [{name: getattr(status, name) for name in field_names} for status in statuses],
        }
    )
    # The ETag is weak and leaves out computed_at, so that every process gives the same one.
    digest = hashlib.sha256(f"{revision} {valid_until} {field_names}".encode()).hexdigest()
    return RenderedAtmList(
        revision=revision,
        computed_at=now,
        valid_until=valid_until,
        etag=f'W/"{digest[:20]}"',
        body=body,
        gzipped_body=gzip.compress(body, compresslevel=6),
    )


class AtmListCache:
    """Keeps the rendered list until the revision changes or a report decays or expires."""

    def __init__(self) -> None:
        self._rendered: RenderedAtmList | None = None
        self._render_lock = threading.Lock()

    def get(self) -> RenderedAtmList:
        rendered = self._rendered
        if rendered is not None and rendered.is_current(get_list_revision()):
            return rendered
        with self._render_lock:
            if self._rendered is None or not self._rendered.is_current(get_list_revision()):
                self._rendered = render_atm_list()
            return self._rendered

    def clear(self) -> None:
        self._rendered = None


atm_list_cache = AtmListCache()
