from django.apps import AppConfig


class AtmsConfig(AppConfig):
    name = "laafi.atms"
