"""Creates and drops databases on the PostgreSQL server of DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import unquote, urlsplit

import psycopg
from psycopg import sql

DEFAULT_DATABASE_URL = "postgres:///laafi_gab"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(label: str) -> Iterator[str]:
    """Yield the URL of a database named after DATABASE_URL, `label` and this process."""
    parts = urlsplit(get_database_url())
    url = f"postgres://{parts.netloc}{parts.path}_{label}_{os.getpid()}?{parts.query}".rstrip("?")
    create_database_if_missing(url)
    try:
        yield url
    finally:
        with _connect_to_server(url) as connection:
            name = sql.Identifier(get_database_name(url))
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(name))


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
