from django.urls import path

from laafi.imports.views import CandidateListView, CandidateReviewView, ImportView

urlpatterns = [
    path("admin/import", ImportView.as_view()),
    path("admin/import/candidates", CandidateListView.as_view()),
    path("admin/import/review", CandidateReviewView.as_view()),
]
