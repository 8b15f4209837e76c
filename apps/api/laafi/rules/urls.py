from django.urls import path

from laafi.rules.views import ParamsView

urlpatterns = [path("params", ParamsView.as_view())]
