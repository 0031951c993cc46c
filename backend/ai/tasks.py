from celery import shared_task

from ai.quota import delete_old_usage


@shared_task
def purge_usage() -> None:
    delete_old_usage()
