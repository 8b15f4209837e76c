from django.urls import path

from laafi.operations import views

urlpatterns = [
    path("interventions", views.InterventionView.as_view()),
]
