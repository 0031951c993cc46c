import logging
from collections.abc import Iterator
from contextlib import contextmanager

from django.db import close_old_connections

from accounts.models import User
from ai.model_client import ModelError
from ai.quota import count_daily_attempt
from api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


@contextmanager
def track_model_call(user: User) -> Iterator[None]:
    """Count an attempt for `user`, and report a ModelError as a 503 whatever status the provider returned."""
    count_daily_attempt(user)
    # Returns the PostgreSQL connection to the pool for the seconds that the model takes.
    close_old_connections()
    try:
        yield
    except ModelError as error:
        logger.error("Model call failed: %s", error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The model returned no usable reply.") from None
