from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.cache import add_never_cache_headers

Handler = Callable[[HttpRequest], HttpResponse]


def disable_response_caching(get_response: Handler) -> Handler:
    """Keep tokens and document excerpts out of the phone's HTTP cache and any proxy's."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        add_never_cache_headers(response)
        return response

    return handle_request
