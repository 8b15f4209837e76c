from django.core.mail import send_mail
from django.template import Context, Engine
from django.utils import translation

from laafi.accounts.models import User


def send_localized_mail(*, user: User, template_name: str, context: dict[str, object]) -> None:
    """Send `<template_name>.<user.language>.txt` as plain text. Its first line is the subject.

    Raises OSError, which includes SMTPException, when the message is not accepted.
    """
    template = Engine.get_default().get_template(f"{template_name}.{user.language}.txt")
    with translation.override(user.language):
        text = template.render(Context({"user": user, **context}, autoescape=False))
    subject, *body_lines = text.strip().splitlines()
    send_mail(subject, "\n".join(body_lines).lstrip(), None, [user.email])
