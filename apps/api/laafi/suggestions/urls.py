from django.urls import path

from laafi.suggestions import views

urlpatterns = [
    path("suggestions", views.SuggestionView.as_view()),
    path("admin/suggestions", views.SuggestionQueueView.as_view()),
    path("admin/suggestions/<uuid:pk>/accept", views.SuggestionAcceptView.as_view()),
    path("admin/suggestions/<uuid:pk>/dismiss", views.SuggestionDismissView.as_view()),
]
