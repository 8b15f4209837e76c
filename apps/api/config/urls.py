from django.urls import include, path

urlpatterns = [
    path("", include("laafi.reports.urls")),
    path("", include("laafi.rules.urls")),
    path("", include("laafi.core.urls")),
    path("", include("laafi.accounts.urls")),
    path("", include("laafi.registry.urls")),
    path("", include("laafi.operations.urls")),
    path("", include("laafi.photos.urls")),
    path("", include("laafi.moderation.urls")),
    path("", include("laafi.imports.urls")),
    path("", include("laafi.suggestions.urls")),
    path("", include("laafi.statistics.urls")),
    path("", include("laafi.privacy.urls")),
    path("", include("laafi.overview.urls")),
]

handler400 = "laafi.core.error_handlers.handle_bad_request"
handler404 = "laafi.core.error_handlers.handle_not_found"
handler500 = "laafi.core.error_handlers.handle_server_error"
