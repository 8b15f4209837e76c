from django.urls import path

from laafi.moderation import device_views

urlpatterns = [
    path("comments/<uuid:pk>", device_views.CommentView.as_view()),
    path("comments/<uuid:pk>/flag", device_views.CommentFlagView.as_view()),
    path("comments/<uuid:pk>/mute", device_views.CommentMuteView.as_view()),
    path("device/mutes", device_views.DeviceMutesView.as_view()),
]
