from celery import shared_task

from laafi.alerts.services import send_due_digests


@shared_task
def send_outage_alerts() -> None:
    send_due_digests()
