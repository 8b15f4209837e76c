from django.apps import AppConfig


class StatisticsConfig(AppConfig):
    name = "laafi.statistics"
