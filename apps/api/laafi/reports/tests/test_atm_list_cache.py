"""Checks the cached list against a fresh one after every step of a random history."""

import json
import uuid
from datetime import UTC, datetime, timedelta

import time_machine
from django.db import transaction
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from laafi.atms.models import Atm
from laafi.atms.services import increment_list_revision
from laafi.atms.tests.factories import AtmFactory
from laafi.reports.atm_list import AtmListCache
from laafi.reports.services import ReportInput, submit_report
from laafi.rules.models import Params

atm_indexes = st.integers(0, 1)


def parse_atms(rendered):
    return json.loads(rendered.body)["atms"]


class AtmListMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.travel = time_machine.travel(datetime(2027, 1, 15, tzinfo=UTC), tick=False)
        self.clock = self.travel.start()
        self.savepoint_id = transaction.savepoint()
        self.atm_ids = [atm.id for atm in AtmFactory.create_batch(2)]
        self.cache = AtmListCache()
        self.atms_by_etag = {}

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)
        self.travel.stop()

    @rule(index=atm_indexes, kind=st.sampled_from(["fault", "working"]), count=st.integers(1, 3))
    def submit_reports(self, index, kind, count):
        if not Atm.objects.get(id=self.atm_ids[index]).active:
            return
        report = ReportInput(atm_id=self.atm_ids[index], kind=kind)
        for _ in range(count):
            self.clock.shift(timedelta(seconds=1))
            submit_report(report=report, device_id=uuid.uuid4(), idempotency_key=None)

    @rule(hours=st.integers(1, 4))
    def advance_clock(self, hours):
        self.clock.shift(timedelta(hours=hours))

    @rule(index=atm_indexes)
    def reset_atm(self, index):
        Atm.objects.filter(id=self.atm_ids[index]).update(last_reset_at=increment_list_revision())

    @rule(index=atm_indexes, name=st.sampled_from(["Cissin", "Pissy"]))
    def rename_atm(self, index, name):
        increment_list_revision()
        Atm.objects.filter(id=self.atm_ids[index]).update(name=name)

    @rule(index=atm_indexes, active=st.booleans())
    def set_active(self, index, active):
        increment_list_revision()
        Atm.objects.filter(id=self.atm_ids[index]).update(active=active)

    @rule(decay_hours=st.integers(1, 6), expiry_hours=st.integers(1, 6))
    def update_params(self, decay_hours, expiry_hours):
        increment_list_revision()
        Params.objects.update(decay_hours=decay_hours, expiry_hours=expiry_hours)

    @invariant()
    def check_cached_list_equals_uncached_list(self):
        assert parse_atms(self.cache.get()) == parse_atms(AtmListCache().get())

    @invariant()
    def check_etag_identifies_one_content(self):
        rendered = self.cache.get()
        atms = parse_atms(rendered)
        assert self.atms_by_etag.setdefault(rendered.etag, atms) == atms


def test_cached_list_equals_the_uncached_list(db):
    run_state_machine_as_test(
        AtmListMachine, settings=settings(max_examples=25, stateful_step_count=15)
    )
