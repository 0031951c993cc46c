from django.urls import include, path

from api.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("ai/", include("ai.urls")),
]

handler400 = "api.error_handlers.handle_bad_request"
handler404 = "api.error_handlers.handle_not_found"
handler500 = "api.error_handlers.handle_server_error"
