import dj_database_url


def build_database_settings(url: str) -> dj_database_url.DBConfig:
    """Parse a SQLite or PostgreSQL `url` and add the options that a threaded server needs."""
    database = dj_database_url.parse(url)
    options = database.setdefault("OPTIONS", {})
    if database["ENGINE"] == "django.db.backends.sqlite3":
        # A deferred transaction that upgrades to a write fails at once with SQLITE_BUSY; an immediate one waits.
        options["transaction_mode"] = "IMMEDIATE"
        options["timeout"] = 10
        options["init_command"] = "PRAGMA journal_mode=WAL; PRAGMA synchronous=NORMAL; PRAGMA secure_delete=ON"
        database["CONN_MAX_AGE"] = None
    else:
        # gunicorn runs more threads than PostgreSQL accepts connections by default.
        options["pool"] = {"min_size": 1, "max_size": 10, "timeout": 10}
        database["CONN_HEALTH_CHECKS"] = True
    return database
