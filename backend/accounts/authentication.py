from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from accounts.models import User


def get_authenticated_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
