from django.utils import timezone

from laafi.atms.models import Atm
from laafi.reports.tests.factories import ReportFactory
from laafi.reports.transitions import record_transitions


def report_fault(atm, **fields):
    ReportFactory(atm=atm, **fields)
    record_transitions(atms=Atm.objects.filter(id=atm.id), now=timezone.now())


def start_outage(atm, **fields):
    report_fault(atm, **fields)
    report_fault(atm, **fields)
