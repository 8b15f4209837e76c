from django.urls import path

from laafi.moderation import admin_views, device_views

urlpatterns = [
    path("comments/<uuid:pk>", device_views.CommentView.as_view()),
    path("comments/<uuid:pk>/flag", device_views.CommentFlagView.as_view()),
    path("comments/<uuid:pk>/mute", device_views.CommentMuteView.as_view()),
    path("device/mutes", device_views.DeviceMutesView.as_view()),
    path("admin/moderation/reports", admin_views.QueueView.as_view()),
    path("admin/moderation/comments/<uuid:pk>/review", admin_views.CommentReviewView.as_view()),
    path("admin/moderation/blocks", admin_views.BlockListView.as_view()),
    path("admin/moderation/blocks/<uuid:pk>", admin_views.BlockView.as_view()),
    path("admin/moderation/terms", admin_views.BlockedTermListView.as_view()),
    path("admin/moderation/terms/<uuid:pk>", admin_views.BlockedTermView.as_view()),
]
