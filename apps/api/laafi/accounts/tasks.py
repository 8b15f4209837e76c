from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.db import OperationalError

from laafi.accounts.mail import send_localized_mail
from laafi.accounts.models import User
from laafi.accounts.password_links import build_password_link


# The delay doubles from 10 seconds to 30 minutes, so 20 retries cover an SMTP outage of 6 hours.
@shared_task(
    autoretry_for=(OSError, OperationalError),
    retry_backoff=10,
    retry_backoff_max=1800,
    retry_jitter=False,
    max_retries=20,
    acks_late=True,
)
def send_password_link(email: str) -> None:
    """Mail an invitation or a reset link, if `email` belongs to an active account."""
    user = User.objects.filter(email=User.objects.normalize_email(email), is_active=True).first()
    if user is None:
        return
    mail_name = "invitation" if user.invitation_pending else "password_reset"
    send_localized_mail(
        user=user,
        template_name=f"accounts/mail/{mail_name}",
        context={
            "link": build_password_link(user=user),
            "validity_days": timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT).days,
        },
    )
