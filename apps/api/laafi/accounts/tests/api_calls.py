import re

from rest_framework.test import APIClient

from laafi.accounts.tests.factories import PASSWORD

NEW_PASSWORD = "karité du plateau"


def post_login(email, password=PASSWORD, **request_options):
    body = {"email": email, "password": password}
    return APIClient().post("/auth/login", body, **request_options)


def get_account(token):
    return APIClient().get("/auth/me", headers={"Authorization": f"Token {token}"})


def post_password_reset(email):
    return APIClient().post("/auth/password-reset", {"email": email})


def extract_link(mail_body):
    return re.search(r"http\S+", mail_body).group()


def submit_password_page(link, password=NEW_PASSWORD):
    fields = {"new_password1": password, "new_password2": password}
    return APIClient().post(link, fields, format="multipart")
