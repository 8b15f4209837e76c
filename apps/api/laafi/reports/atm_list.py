"""Renders and caches the body of GET /atms."""

import gzip
import hashlib
import threading
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.renderers import JSONRenderer

from laafi.atms.models import Atm
from laafi.atms.selectors import ListRevision, get_list_revision
from laafi.banks.models import Bank
from laafi.banks.serializers import BankSerializer
from laafi.reports.serializers import AtmSerializer
from laafi.reports.statuses import get_statuses
from laafi.rules.scoring import NEVER

render_json = JSONRenderer().render


class RenderedAtm(NamedTuple):
    json: bytes
    valid_until: datetime


@dataclass(frozen=True)
class RenderedAtmList:
    revision: ListRevision
    computed_at: datetime
    valid_until: datetime
    entries: dict[UUID, RenderedAtm]
    etag: str
    body: bytes
    gzipped_body: bytes

    def is_current(self) -> bool:
        is_same_revision = self.revision == get_list_revision()
        return is_same_revision and self.computed_at <= timezone.now() < self.valid_until


class AtmListCache:
    """Keeps the rendered list until the revision changes or a report decays or expires."""

    def __init__(self) -> None:
        self._rendered: RenderedAtmList | None = None
        self._render_lock = threading.Lock()

    def get(self) -> RenderedAtmList:
        rendered = self._rendered
        if rendered is not None and rendered.is_current():
            return rendered
        with self._render_lock:
            if self._rendered is None or not self._rendered.is_current():
                self._rendered = _render_list(previous=self._rendered)
            return self._rendered

    def clear(self) -> None:
        self._rendered = None


atm_list_cache = AtmListCache()


def _render_list(*, previous: RenderedAtmList | None) -> RenderedAtmList:
    # The order is clock, revision, rows. A write that the rows miss then invalidates the result,
    # and its event has a later computed_at.
    now = timezone.now()
    revision = get_list_revision()
    if (
        previous is not None
        and previous.revision.generation == revision.generation
        and previous.computed_at <= now
    ):
        entries = _update_entries(previous, now)
    else:
        entries = _render_entries(Atm.objects.all(), now)

    banks = BankSerializer(Bank.objects.order_by("name"), many=True).data
    atms_json = b",".join(entry.json for entry in entries.values())
    content = b'"banks":%b,"atms":[%b]' % (render_json(banks), atms_json)
    body = b'{"computed_at":%b,%b}' % (render_json(now), content)
    # The ETag is weak and leaves out computed_at, so that every process gives the same one.
    etag = f'W/"{revision.number}-{hashlib.sha256(content).hexdigest()[:16]}"'
    return RenderedAtmList(
        revision=revision,
        computed_at=now,
        valid_until=min((entry.valid_until for entry in entries.values()), default=NEVER),
        entries=entries,
        etag=etag,
        body=body,
        gzipped_body=gzip.compress(body, compresslevel=6),
    )


def _update_entries(previous: RenderedAtmList, now: datetime) -> dict[UUID, RenderedAtm]:
    written = Atm.objects.filter(revision_number__gt=previous.revision.number)
    stale_ids = {
        *written.values_list("id", flat=True),
        *(atm_id for atm_id, entry in previous.entries.items() if entry.valid_until <= now),
    }
    return previous.entries | _render_entries(Atm.objects.filter(id__in=stale_ids), now)


def _render_entries(atms: QuerySet[Atm], now: datetime) -> dict[UUID, RenderedAtm]:
    # Adjacent entries of one bank compress better.
    ordered_atms = atms.filter(active=True).order_by("bank_id", "name", "id")
    serializer = AtmSerializer()
    return {
        status.id: RenderedAtm(
            render_json(serializer.to_representation(status)), status.valid_until
        )
        for status in get_statuses(atms=ordered_atms, now=now)
    }
