import uuid

import factory

from laafi.accounts.tests.factories import OperatorFactory
from laafi.atms.tests.factories import AtmFactory, ListChangingFactory
from laafi.core.text import normalize_words
from laafi.reports.models import BlockedTerm, Intervention, Report, StatusTransition
from laafi.rules.choices import AtmState, ReportKind

LOWEST_SCORE_BY_STATE = {AtmState.OK: 0, AtmState.WARNING: 1, AtmState.ERROR: 2}


class ReportFactory(ListChangingFactory):
    class Meta:
        model = Report

    atm = factory.SubFactory(AtmFactory)
    device_user_id = factory.LazyFunction(uuid.uuid4)
    kind = ReportKind.FAULT


class InterventionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Intervention

    atm = factory.SubFactory(AtmFactory)
    operator = factory.SubFactory(OperatorFactory, bank=factory.SelfAttribute("..atm.bank"))


class StatusTransitionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StatusTransition

    atm = factory.SubFactory(AtmFactory)
    state = AtmState.ERROR
    score = factory.LazyAttribute(lambda transition: LOWEST_SCORE_BY_STATE[transition.state])


class BlockedTermFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BlockedTerm

    term = factory.Sequence(lambda index: f"term{index}")
    normalized_term = factory.LazyAttribute(lambda blocked: normalize_words(blocked.term))
